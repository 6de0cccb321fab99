import type { LedgerEntry, Trip } from '../model';
import { DAY, SECOND, type Instant } from '../time';
import { momentsOf } from '../trips';
import { LONGEST_CATCH_UP, type History, type ReminderKind, type Subject } from './plan';

// The system forgets a reminder once it has rung. The ledger remembers, so that none is scheduled a second time.

/** A reminder this close is left alone: replacing it could race with its delivery and ring twice. */
export const IMMINENT = 2 * SECOND;
const REMEMBER_FOR = 7 * DAY;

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

/** The system's own list is believed first. What it no longer holds has rung if its moment has passed. */
export const reviewLedger = (
  ledger: LedgerEntry[],
  pending: Listed[],
  shown: Listed[],
  now: Instant,
): Map<string, LedgerEntry> => {
  const entries = new Map<string, LedgerEntry>();
  const note = (id: string, fireAt: Instant, rung: boolean): unknown => entries.set(id, { id, fireAt, rung });
  for (const { id, fireAt } of ledger) if (isImminent(fireAt, now)) note(id, fireAt, true);
  for (const { id, fireAt, subject } of pending) if (subject) note(id, fireAt, isImminent(fireAt, now));
  for (const { id, fireAt, subject } of shown) if (subject) note(id, fireAt, true);
  for (const entry of ledger) if (entry.rung) entries.set(entry.id, entry);
  return entries;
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
