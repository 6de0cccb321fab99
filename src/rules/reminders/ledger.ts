import { cameTooEarly, ON_SCREEN_DAYS } from '../clockError';
import type { Data, LedgerEntry, Trip } from '../model';
import { DAY, SECOND, type Instant } from '../time';
import { momentsOf } from '../trips';
import { LONGEST_CATCH_UP, type History, type Reminder, type ReminderKind, type Subject } from './plan';

// The system forgets a reminder once it has rung. The ledger remembers, so that none is scheduled a second time.

/** A reminder this close is left alone: replacing it could race with its delivery and ring twice. */
export const IMMINENT = 2 * SECOND;
/** Longer than the largest error of the clock that is believed at once. */
const REMEMBER_FOR = (ON_SCREEN_DAYS + 3) * DAY;

/** A reminder as the system lists it, pending or on the screen. */
export interface Listed {
  id: string;
  kind: ReminderKind;
  fireAt: Instant;
  catchUp: boolean;
  subject: Subject | null;
  /** Equal stamps mean equal words, sound and time. */
  stamp: string;
}

export const isImminent = (fireAt: Instant, now: Instant): boolean => fireAt <= now + IMMINENT;

/**
 * The system's own list is believed first. What it no longer holds has rung if its moment has passed, or if the clock
 * has been put back since. The latter shows by what it still has: a list that is lost is lost whole.
 */
export const reviewLedger = (
  { ledger, openings }: Pick<Data, 'ledger' | 'openings'>,
  pending: Listed[],
  shown: Listed[],
  now: Instant,
): Map<string, LedgerEntry> => {
  const pendingIds = new Set(pending.map(({ id }) => id));
  const listIsKept = [...pending, ...shown].some(({ fireAt }) => fireAt > now);
  const hasRung = ({ id, fireAt, rung, unconfirmed }: LedgerEntry): boolean =>
    rung || (!pendingIds.has(id) && (isImminent(fireAt, now) || (listIsKept && !unconfirmed)));
  const rung = [...shown.filter(({ subject }) => subject), ...ledger.filter(hasRung)];
  // What rang by a clock that was far ahead has reminded nobody, and is due again.
  const clockWasWrong =
    rung.some(({ fireAt }) => cameTooEarly(fireAt, now)) ||
    openings.some(({ openedAt }) => cameTooEarly(openedAt, now));

  const entries = new Map<string, LedgerEntry>();
  const note = (id: string, fireAt: Instant, over: boolean): unknown => entries.set(id, { id, fireAt, rung: over });
  for (const { id, fireAt, subject } of pending) if (subject) note(id, fireAt, isImminent(fireAt, now));
  for (const { id, fireAt } of rung) if (!clockWasWrong || isImminent(fireAt, now)) note(id, fireAt, true);
  return entries;
};

/** The entries as they have to be stored before the calls, so that dying between two of them rings nothing twice. */
export const entriesBeforeCalls = (
  entries: Map<string, LedgerEntry>,
  cancel: Listed[],
  schedule: Reminder[],
): Map<string, LedgerEntry> => {
  const ahead = new Map(entries);
  for (const { id } of cancel) {
    const held = entries.get(id);
    if (held) ahead.set(id, { ...held, unconfirmed: true });
  }
  for (const { id, fireAt } of schedule.filter(({ subject }) => subject)) {
    const held = entries.get(id) ?? { id, fireAt, rung: false, unconfirmed: true };
    ahead.set(id, { ...held, fireAt: Math.min(fireAt, held.fireAt) });
  }
  return ahead;
};

export const historyOf = (entries: Map<string, LedgerEntry>, pending: Listed[], now: Instant): History => ({
  rung: new Set([...entries.values()].filter(({ rung }) => rung).map(({ id }) => id)),
  // One that is further off was set before the clock was put back, and would now ring late.
  catchUps: new Map(
    pending
      .filter(({ catchUp, fireAt }) => catchUp && fireAt - now <= LONGEST_CATCH_UP)
      .map(({ id, fireAt }) => [id, fireAt]),
  ),
});

export const ledgerOf = (
  entries: Map<string, LedgerEntry>,
  liveIds: ReadonlySet<string>,
  now: Instant,
): LedgerEntry[] =>
  [...entries.values()]
    .filter(({ id, fireAt }) => now - fireAt < REMEMBER_FOR || liveIds.has(id))
    .sort((a, b) => (a.id < b.id ? -1 : 1));

/** With the ledger lost, every moment that has passed is taken to have rung. */
export const presumedLedger = (trips: Trip[], now: Instant): LedgerEntry[] =>
  trips
    .filter(({ arriveAt }) => arriveAt > now)
    .flatMap((trip) => {
      const { readyAt, leaveAt } = momentsOf(trip);
      const [readyId, leaveId] = trip.notificationIds;
      return [
        { id: readyId, fireAt: readyAt, rung: false },
        { id: leaveId, fireAt: leaveAt, rung: false },
      ];
    })
    .filter(({ fireAt }) => fireAt <= now);
