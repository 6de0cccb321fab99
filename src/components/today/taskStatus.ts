import { t } from '@/locales';
import { duration } from '@/locales/formats';
import { isNear, type Occurrence } from '@/rules/tasks';
import { minutesUntil, type Instant } from '@/rules/time';
import type { Tone } from '@/theme';

export const taskStatus = (occurrence: Occurrence, now: Instant): { tone: Tone; text: string } => {
  if (occurrence.done) return { tone: 'leaf', text: t('task.done') };
  if (occurrence.dueAt <= now) return { tone: 'danger', text: t('task.overdue') };
  if (!isNear(occurrence, now)) return { tone: 'text', text: t('task.planted') };
  return { tone: 'warning', text: t('task.near', { duration: duration(minutesUntil(occurrence.dueAt, now)) }) };
};
