import type { FC } from 'react';
import { Badge, Fact } from '@/components/base/Badge';
import { Blank } from '@/components/base/Blank';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { DeleteButton } from '@/components/base/DeleteButton';
import { Page } from '@/components/base/Page';
import { Inline, Stack } from '@/components/base/Stack';
import { Txt } from '@/components/base/Txt';
import { Leaf } from '@/components/today/Leaf';
import { offerOf, TaskOffer } from '@/components/today/TaskOffer';
import { taskStatus } from '@/components/today/taskStatus';
import { useActions, useFormats, useNow, usePlanner } from '@/hooks/planner';
import { useOnTheWay } from '@/hooks/useOnTheWay';
import { t } from '@/locales';
import { deleteWords, headsUpWords, repeatWords } from '@/locales/tasks';
import type { ScreenProps } from '@/navigation/routes';
import { isNear, nextOccurrence, occurrenceOn, type Occurrence } from '@/rules/tasks';
import { dayOf } from '@/rules/time';

const Summary: FC<{ occurrence: Occurrence }> = ({ occurrence }) => {
  const { setTaskDone } = useActions();
  const formats = useFormats();
  const now = useNow();
  const { task, day, title, dueAt, done } = occurrence;
  const onTheWay = useOnTheWay(dueAt);
  const offer = offerOf(occurrence, now);
  return (
    <Card>
      <Inline spread>
        <Badge {...taskStatus(occurrence, now)} />
        <Leaf grown={done} size={32} />
      </Inline>
      <Txt variant="section" role="heading">
        {title}
      </Txt>
      <Fact
        icon="time-outline"
        text={t('task.dueOn', { day: formats.day(dayOf(dueAt), now), time: formats.time(dueAt) })}
      />
      {task.source ? (
        <Fact icon="calendar-outline" text={t('task.fromCalendar')} />
      ) : (
        <Fact icon="repeat" text={repeatWords(task)} />
      )}
      {task.source?.location ? <Fact icon="location-outline" text={task.source.location} /> : null}
      {!done && dueAt > now && !isNear(occurrence, now) && (
        <Fact icon="notifications-outline" text={headsUpWords(dueAt, formats, now)} />
      )}
      {!done && onTheWay !== null && <Fact tone="warning" icon="navigate-outline" text={onTheWay} />}
      {offer === 'lookup' && <Txt tone="muted">{t('task.lookup')}</Txt>}
      {offer && <TaskOffer taskId={task.id} offer={offer} />}
      <Button
        kind={done ? 'soft' : 'main'}
        icon={done ? 'arrow-undo-outline' : 'checkmark-circle-outline'}
        label={t(done ? 'task.undo' : 'task.complete')}
        onPress={() => setTaskDone(task.id, day, !done)}
      />
    </Card>
  );
};

export const TaskDetailScreen: FC<ScreenProps<'TaskDetail'>> = ({ navigation, route }) => {
  const { id, day } = route.params;
  const actions = useActions();
  const now = useNow();
  const task = usePlanner(({ tasks }) => tasks.find((other) => other.id === id));
  // An edit can take this very day out of the series.
  const occurrence = task && (occurrenceOn(task, day) ?? nextOccurrence(task, now));
  if (!task || !occurrence) {
    return (
      <Page title={t('task.title')}>
        <Blank icon="help-circle-outline" title={t('task.gone')} />
      </Page>
    );
  }
  const leave = (action: 'unrootTask' | 'deleteTask'): void => {
    navigation.goBack();
    actions[action](id);
  };
  return (
    <Page title={t('task.title')}>
      <Summary occurrence={occurrence} />
      <Stack>
        <Button
          icon="create-outline"
          label={t('action.edit')}
          onPress={() => navigation.navigate('TaskForm', { id })}
        />
        {task.taskTemplateId !== null && (
          <Button
            icon="file-tray-outline"
            label={t(task.series ? 'task.unrootSeries' : 'task.unroot')}
            onPress={() => leave('unrootTask')}
          />
        )}
        <DeleteButton {...deleteWords(task)} onDelete={() => leave('deleteTask')} />
      </Stack>
    </Page>
  );
};
