import type { Collection, Data, LedgerEntry } from '../model';
import { HOUR, type Instant } from '../time';
import { NOTICE_ID, withinBudget } from './budget';
import { historyOf, isImminent, reviewLedger, type Listed } from './ledger';
import { planReminders, TEST_ID, type PlanData, type Reminder } from './plan';

/** Android may deliver an inexact alarm over an hour late. One that is listed for longer was lost to a force stop. */
const OVERDUE_GRACE = 3 * HOUR;

export interface Situation {
  data: PlanData & Pick<Data, 'ledger' | 'openings'>;
  pending: Listed[];
  shown: Listed[];
  /** Collections that could not be read. Their reminders stay as they are. */
  unread: Collection[];
  allowed: boolean;
  /** Schedule everything, whatever the system claims to hold. */
  rearm: boolean;
  budget: number;
  stampOf: (reminder: Reminder) => string;
  now: Instant;
}

export interface Changes {
  cancel: Listed[];
  dismiss: Listed[];
  schedule: Reminder[];
  /** What is pending once the changes are made. */
  wanted: Reminder[];
  coveredUntilAt: Instant | null;
  entries: Map<string, LedgerEntry>;
  liveIds: Set<string>;
}

/** The fewest calls that make the system hold what the plan wants. */
export const changesFor = ({
  data,
  pending,
  shown,
  unread,
  allowed,
  rearm,
  budget,
  stampOf,
  now,
}: Situation): Changes => {
  const entries = reviewLedger(data, pending, shown, now);
  const plan = planReminders(data, historyOf(entries, pending, now), now);
  const isForeign = ({ id, subject }: Listed): boolean =>
    id === TEST_ID || (subject !== null && unread.includes(subject.owner));
  const isArriving = ({ id, fireAt }: Listed): boolean =>
    isImminent(fireAt, now) && now - fireAt < OVERDUE_GRACE && plan.liveIds.has(id);
  const stillApplies = ({ id }: Listed): boolean => plan.liveIds.has(id) && entries.get(id)?.rung === true;
  const untouched = new Set(pending.filter((listed) => isForeign(listed) || isArriving(listed)));
  const taken = [...untouched].filter(({ subject }) => subject !== null).length;

  const { reminders, coveredUntilAt } = withinBudget(plan, budget - taken, now);
  const wanted = allowed ? reminders : [];
  const wantedIds = new Set(wanted.map(({ id }) => id));
  // An unread collection may be what the pending notice warns about.
  if (unread.includes('trips') || unread.includes('tasks')) wantedIds.add(NOTICE_ID);
  const stamps = new Map(pending.map(({ id, stamp }) => [id, stamp]));
  // One that was overdue by a wrong clock was left out of any arming meanwhile, so its being listed proves nothing.
  for (const { id, rung } of data.ledger) if (rung) stamps.delete(id);
  return {
    cancel: pending.filter((listed) => !wantedIds.has(listed.id) && !untouched.has(listed)),
    dismiss: shown.filter((listed) => !stillApplies(listed) && !isForeign(listed)),
    schedule: wanted.filter((reminder) => rearm || stamps.get(reminder.id) !== stampOf(reminder)),
    wanted,
    coveredUntilAt,
    entries,
    liveIds: plan.liveIds,
  };
};
