import type { Task } from '@/rules/model';
import { t } from './index';

/** Monday first. 0 is Sunday. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0] as const;

export const repeatWords = ({ repeat, repeatDays }: Pick<Task, 'repeat' | 'repeatDays'>): string =>
  repeat === 'custom'
    ? WEEK.filter((weekday) => repeatDays.includes(weekday))
        .map((weekday) => t(`weekdays.d${weekday}`))
        .join(', ')
    : t(`repeat.${repeat}`);
