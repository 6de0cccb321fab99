import { useState, type FC } from 'react';
import { Fact } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { FormPage, Question } from '@/components/fields/FormPage';
import { Pills } from '@/components/fields/Pills';
import { TextField } from '@/components/fields/TextField';
import { WhenField } from '@/components/fields/WhenField';
import { useActions, useFormats, useNow, usePlanner } from '@/hooks/planner';
import { useForm, type Form } from '@/hooks/useForm';
import { useOnTheWay } from '@/hooks/useOnTheWay';
import { useRefusal } from '@/hooks/useRefusal';
import { t } from '@/locales';
import { headsUpWords, WEEK } from '@/locales/tasks';
import type { ScreenProps } from '@/navigation/routes';
import { taskForm } from '@/rules/forms';
import { REPEATS, type Task } from '@/rules/model';
import { newTask, nextOccurrence, occurrencesFrom, type Occurrence, type TaskDraft } from '@/rules/tasks';
import { dayOf, fullHourAfter, type Instant } from '@/rules/time';

const PREVIEWED = 3;

const initialDraft = (task: Task | undefined, now: Instant): TaskDraft =>
  task
    ? {
        title: task.title,
        repeat: task.repeat,
        repeatDays: task.repeatDays,
        dueAt: nextOccurrence(task, now)?.dueAt ?? task.dueAt,
      }
    : { title: '', dueAt: fullHourAfter(now, 0.5), repeat: 'none', repeatDays: [] };

const DueLine: FC<{ occurrence: Occurrence }> = ({ occurrence: { dueAt } }) => {
  const formats = useFormats();
  const onTheWay = useOnTheWay(dueAt);
  return (
    <>
      <Fact
        icon="time-outline"
        text={t('task.dueOn', { day: formats.day(dayOf(dueAt), useNow()), time: formats.time(dueAt) })}
      />
      {onTheWay !== null && <Fact tone="warning" icon="navigate-outline" text={onTheWay} />}
    </>
  );
};

const Preview: FC<{ draft: TaskDraft }> = ({ draft }) => {
  const formats = useFormats();
  const now = useNow();
  const occurrences = draft.dueAt > now ? occurrencesFrom(newTask('', draft), dayOf(draft.dueAt), PREVIEWED) : [];
  if (!occurrences[0]) return null;
  return (
    <Card title={t('taskForm.preview')} icon="sparkles-outline">
      <Fact icon="notifications-outline" text={headsUpWords(occurrences[0].dueAt, formats, now)} />
      {occurrences.map((occurrence) => (
        <DueLine key={occurrence.dueAt} occurrence={occurrence} />
      ))}
    </Card>
  );
};

export const TaskFormScreen: FC<ScreenProps<'TaskForm'>> = ({ route }) => {
  const { id } = route.params;
  const actions = useActions();
  const accepted = useRefusal();
  const task = usePlanner(({ tasks }) => tasks.find((other) => other.id === id));
  const [config] = useState(() => ({
    initialValues: initialDraft(task, actions.now()),
    validationSchema: taskForm(actions.now),
  }));
  const form: Form<TaskDraft> = useForm({
    ...config,
    onSubmit: async (draft) => accepted(actions.saveTask(draft, id)) && form.finish(t('taskForm.saved')),
  });
  const { values, set, errorOf } = form;
  const toggleDay = (day: number): void =>
    set(
      'repeatDays',
      values.repeatDays.includes(day)
        ? values.repeatDays.filter((other) => other !== day)
        : [...values.repeatDays, day],
    );

  return (
    <FormPage
      form={form}
      title={t(id ? 'taskForm.edit' : 'taskForm.new')}
      subtitle={t(task?.series ? 'taskForm.editSeries' : 'taskForm.subtitle')}
      saveLabel={t('taskForm.save')}
    >
      <Question title={t('taskForm.title')} icon="create-outline" error={errorOf('title')}>
        <TextField label={t('taskForm.title')} value={values.title} onChangeText={(typed) => set('title', typed)} />
      </Question>
      <Question title={t('taskForm.when')} icon="time-outline" error={errorOf('dueAt')}>
        <WhenField at={values.dueAt} onChange={(at) => set('dueAt', at)} />
      </Question>
      {/* A calendar task repeats when its event does. */}
      {!task?.source && (
        <Question title={t('taskForm.repeat')} icon="repeat" error={errorOf('repeatDays')}>
          <Pills
            label={t('taskForm.repeat')}
            options={REPEATS}
            labelOf={(repeat) => t(`repeat.${repeat}`)}
            chosen={values.repeat}
            onPress={(repeat) => set('repeat', repeat)}
          />
          {values.repeat === 'custom' && (
            <Pills
              label={t('taskForm.days')}
              options={WEEK}
              labelOf={(day) => t(`weekdays.d${day}`)}
              chosen={WEEK.filter((day) => values.repeatDays.includes(day))}
              onPress={toggleDay}
            />
          )}
        </Question>
      )}
      <Preview draft={values} />
    </FormPage>
  );
};
