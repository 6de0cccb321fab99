import type { Repeat, Task } from './model';
import { atClock, clockMinOf, dayOf, MINUTE, weekdayOf, type Day, type Instant } from './time';

export const HEADS_UP_LEAD = 15 * MINUTE;

/** One dated appearance of a task. `day` tells the occurrences of a series apart, and is null for a one-off. */
export interface Occurrence {
  task: Task;
  day: Day | null;
  title: string;
  dueAt: Instant;
  done: boolean;
}

export interface TaskDraft {
  title: string;
  dueAt: Instant;
  repeat: Repeat;
  repeatDays: number[];
}

type Series = NonNullable<Task['series']>;

const repeatsOn = ({ repeat, repeatDays }: Task, day: Day): boolean => {
  const weekday = weekdayOf(day);
  return repeat === 'daily' || (repeat === 'weekdays' ? weekday % 6 !== 0 : repeatDays.includes(weekday));
};

const seriesOccurrence = (task: Task, series: Series, day: Day): Occurrence | null => {
  const done = series.doneDays.includes(day);
  if (series.kept?.day === day) return { task, day, title: series.kept.title, dueAt: series.kept.dueAt, done };
  if (day < series.firstDay || !repeatsOn(task, day)) return null;
  return { task, day, title: task.title, dueAt: atClock(day, series.clockMin), done };
};

export const occurrenceOn = (task: Task, day: Day | null): Occurrence | null => {
  if (task.state === 'unrooted') return null;
  if (!task.series) return { task, day: null, title: task.title, dueAt: task.dueAt, done: task.state === 'done' };
  return day === null ? null : seriesOccurrence(task, task.series, day);
};

/** All occurrences from one day to another. One-offs are included up to `lastOneOffDay`. */
export const occurrencesOf = (tasks: Task[], firstDay: Day, lastDay: Day, lastOneOffDay = lastDay): Occurrence[] => {
  const fromAt = atClock(firstDay, 0);
  const untilAt = lastOneOffDay === Infinity ? Infinity : atClock(lastOneOffDay + 1, 0);
  const found: (Occurrence | null)[] = [];
  for (const task of tasks) {
    if (task.series) for (let day = firstDay; day <= lastDay; day += 1) found.push(occurrenceOn(task, day));
    else if (task.dueAt >= fromAt && task.dueAt < untilAt) found.push(occurrenceOn(task, null));
  }
  return found.filter((occurrence) => occurrence !== null);
};

/** The next `count` occurrences on or after a day. */
export const occurrencesFrom = (task: Task, day: Day, count: number): Occurrence[] => {
  const firstDay = task.series ? Math.max(day, task.series.firstDay) : day;
  return occurrencesOf([task], firstDay, firstDay + 7 * count, Infinity).slice(0, count);
};

export const nextOccurrence = (task: Task, now: Instant): Occurrence | undefined =>
  occurrencesFrom(task, dayOf(now), 8).find(({ dueAt, done }) => dueAt > now && !done);

export const isNear = ({ dueAt, done }: Occurrence, now: Instant): boolean =>
  !done && dueAt > now && dueAt - now <= HEADS_UP_LEAD;

export const withDone = (task: Task, day: Day | null, done: boolean): Task => {
  if (occurrenceOn(task, day)?.done !== !done) return task;
  if (!task.series || day === null) return { ...task, state: done ? 'done' : 'planted' };
  const others = task.series.doneDays.filter((doneDay) => doneDay !== day);
  return { ...task, series: { ...task.series, doneDays: done ? [...others, day] : others } };
};

export const taskReminderIds = (stem: string): Task['notificationIds'] => [`${stem}.h`, `${stem}.d`];

/** The ids that a day's reminders are made from. An occurrence that an edit left as it was keeps those it had. */
export const reminderStemsOn = ({ series, notificationIds }: Task, day: Day | null): Task['notificationIds'] =>
  (series?.kept?.day === day && series.kept.notificationIds) || notificationIds;

export const newTask = (id: string, { title, dueAt, repeat, repeatDays }: TaskDraft): Task => ({
  id,
  title,
  dueAt,
  repeat,
  repeatDays: repeat === 'custom' ? [...new Set(repeatDays)].sort() : [],
  state: 'planted',
  calendarEventId: null,
  source: null,
  notificationIds: taskReminderIds(id),
  taskTemplateId: null,
  series: repeat === 'none' ? null : { firstDay: dayOf(dueAt), clockMin: clockMinOf(dueAt), doneDays: [], kept: null },
  offer: null,
});

const editedSeries = (old: Task, fresh: Series, sameTime: boolean, now: Instant): Series => {
  if (!old.series) return fresh;
  const today = dayOf(now);
  const current = occurrenceOn(old, today);
  // Choosing a later time today moves an unfinished occurrence. Otherwise what has happened stays as it was.
  const stays = current && (current.done || (current.dueAt <= now && fresh.firstDay > today));
  return {
    firstDay: fresh.firstDay,
    // On the night that the clocks skip it, the form shows 03:30 for a series that is set to 02:30.
    clockMin: sameTime ? old.series.clockMin : fresh.clockMin,
    doneDays: old.series.doneDays,
    kept: stays
      ? { day: today, dueAt: current.dueAt, title: current.title, notificationIds: reminderStemsOn(old, today) }
      : null,
  };
};

/** An edit changes future occurrences only, and a new time gets new reminders. */
export const editedTask = (old: Task, draft: TaskDraft, stem: string, now: Instant): Task => {
  const fresh = newTask(stem, draft);
  const sameTime = occurrenceOn(old, dayOf(draft.dueAt))?.dueAt === draft.dueAt;
  return {
    ...old,
    title: fresh.title,
    dueAt: fresh.dueAt,
    repeat: fresh.repeat,
    repeatDays: fresh.repeatDays,
    state: sameTime && !fresh.series ? old.state : 'planted',
    notificationIds: sameTime ? old.notificationIds : fresh.notificationIds,
    series: fresh.series && editedSeries(old, fresh.series, sameTime, now),
  };
};
