import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useActions, useFormats, useNow } from '@/hooks/planner';
import { useOnTheWay } from '@/hooks/useOnTheWay';
import { t } from '@/locales';
import { deleteWords, repeatWords } from '@/locales/tasks';
import type { Occurrence } from '@/rules/tasks';
import { Badge, Fact } from '../base/Badge';
import { StripedCard } from '../base/Card';
import { DeleteSheet } from '../base/DeleteButton';
import { Inline } from '../base/Stack';
import { Txt } from '../base/Txt';
import { useMotion } from '../motion';
import { RootLine } from './RootLine';
import { offerOf, TaskOffer } from './TaskOffer';
import { taskStatus } from './taskStatus';

export const TaskNode = memo<Occurrence>(function TaskNode(occurrence) {
  const { SwipeRow } = useMotion();
  const navigation = useNavigation();
  const actions = useActions();
  const formats = useFormats();
  const now = useNow();
  // A browser follows a drag with a click, which must not open the task.
  const [dragging, setDragging] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const { task, day, title, dueAt, done } = occurrence;
  const onTheWay = useOnTheWay(dueAt);
  const { tone, text } = taskStatus(occurrence, now);
  const offer = offerOf(occurrence, now);
  const kind = task.source ? t('task.fromCalendar') : task.series ? repeatWords(task) : t('task.title');
  return (
    <RootLine mark="node" tone={tone} leaf={done}>
      <SwipeRow
        dragging={dragging}
        onDragging={setDragging}
        onComplete={() => actions.setTaskDone(task.id, day, true)}
        onDelete={() => setDeleting(true)}
      >
        <StripedCard
          tone={tone}
          accessibilityHint={t('today.taskHint')}
          onPress={() => dragging || navigation.navigate('TaskDetail', { id: task.id, day })}
          footer={offer && <TaskOffer taskId={task.id} offer={offer} />}
        >
          <Txt variant="title" numberOfLines={3}>
            {title}
          </Txt>
          <Inline wrap spread gap="xs">
            <Txt variant="tag" tone={tone === 'text' ? 'primary' : tone}>
              {tone === 'text' ? kind : text}
            </Txt>
            <Badge icon="time-outline" tone={tone} text={formats.time(dueAt)} />
          </Inline>
          {onTheWay !== null && !done && <Fact tone="muted" icon="navigate-outline" text={onTheWay} />}
        </StripedCard>
      </SwipeRow>
      {deleting && (
        <DeleteSheet
          {...deleteWords(task)}
          onDelete={() => actions.deleteTask(task.id)}
          onClose={() => setDeleting(false)}
        />
      )}
    </RootLine>
  );
});
