import { DAY, MINUTE, type Instant } from '../time';
import type { Plan, Reminder } from './plan';

export const NOTICE_ID = 'notice';
const FIRST_CLAIM = 2 * DAY;

export interface Selection {
  /** Soonest first, with the notice if there is one. */
  reminders: Reminder[];
  /** The time of the first reminder that is left out, or null when none is. */
  coveredUntilAt: Instant | null;
}

/** The notice follows the last reminder before the gap, when the user is likely to be awake, and has time to act. */
const noticeFor = (kept: Reminder[], gapAt: Instant): Reminder => {
  const lastAt = kept.findLast(({ fireAt }) => fireAt + MINUTE <= gapAt)?.fireAt ?? 0;
  const fireAt = gapAt - lastAt <= DAY ? lastAt + MINUTE : gapAt;
  return { id: NOTICE_ID, fireAt, catchUp: false, subject: null, facts: { kind: 'notice' } };
};

/** When not all fit: the next 48 hours, then leave-now and alarms, then the rest, each soonest first. */
export const withinBudget = ({ reminders, beyondAt }: Plan, places: number, now: Instant): Selection => {
  const ranks: [Reminder[], Reminder[], Reminder[]] = [[], [], []];
  for (const reminder of reminders) {
    const { fireAt, facts } = reminder;
    ranks[fireAt <= now + FIRST_CLAIM ? 0 : facts.kind === 'leave' || facts.kind === 'alarm' ? 1 : 2].push(reminder);
  }
  const chosen = new Set(ranks.flat().slice(0, Math.max(0, places)));
  const kept = reminders.filter((reminder) => chosen.has(reminder));
  const gapAt = Math.min(beyondAt, reminders.find((reminder) => !chosen.has(reminder))?.fireAt ?? Infinity);
  if (gapAt === Infinity) return { reminders: kept, coveredUntilAt: null };
  return { reminders: [...kept, noticeFor(kept, gapAt)].sort((a, b) => a.fireAt - b.fireAt), coveredUntilAt: gapAt };
};
