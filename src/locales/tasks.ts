import type { Task } from '@/rules/model';
import { HEADS_UP_LEAD } from '@/rules/tasks';
import type { Instant } from '@/rules/time';
import type { Formats } from './formats';
import { t } from './index';

/** Monday first. 0 is Sunday. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0] as const;

export const repeatWords = ({ repeat, repeatDays }: Pick<Task, 'repeat' | 'repeatDays'>): string =>
  repeat === 'custom'
    ? WEEK.filter((weekday) => repeatDays.includes(weekday))
        .map((weekday) => t(`weekdays.d${weekday}`))
        .join(', ')
    : t(`repeat.${repeat}`);

export const deleteWords = ({ series }: Task): { title: string; body: string } => ({
  title: t('task.deleteTitle'),
  body: t(series ? 'task.deleteSeriesBody' : 'task.deleteBody'),
});

export const headsUpWords = (dueAt: Instant, formats: Formats, now: Instant): string =>
  dueAt - HEADS_UP_LEAD > now
    ? t('task.headsUp', { time: formats.moment(dueAt - HEADS_UP_LEAD, now) })
    : t('task.noHeadsUp');
