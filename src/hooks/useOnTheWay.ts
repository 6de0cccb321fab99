import { t } from '@/locales';
import { tripUnderWayAt } from '@/rules/clashes';
import type { Instant } from '@/rules/time';
import { usePlanner } from './planner';

/** "You'll be on your way to Office", when a task is due during a trip. */
export const useOnTheWay = (dueAt: Instant): string | null => {
  const where = usePlanner(({ trips, now }) => (dueAt > now ? tripUnderWayAt(trips, dueAt, now)?.name : undefined));
  return where === undefined ? null : t('task.onTheWay', { where });
};
