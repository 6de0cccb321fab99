import { filterKeeping } from './lists';
import type { Opening } from './model';
import { dayOf, HOUR, type Instant } from './time';

// A phone's clock can be wrong for a while. What the app concluded from it then must not outlast the error.

/** A clock that is put back by less takes nothing back: what rang that little early has done its work. */
const SLIP = HOUR;
/** A longer gap between two days of use may be a wrong date. After this many days no screen shows a past item. */
export const ON_SCREEN_DAYS = 7;
const DAYS_TO_BELIEVE = 2;
/** A clock from before the app existed has been reset, and is itself the one that is wrong. */
const EARLIEST_AT = Date.UTC(2026, 0);

/** Whether something that is on record as past lies so far ahead that the clock must have been wrong. */
export const cameTooEarly = (at: Instant, now: Instant): boolean => at > now + SLIP && now > EARLIEST_AT;

/** The first opening on each of the last few days of use, oldest first, ending with today's. */
export const withOpening = (openings: Opening[], now: Instant): Opening[] => {
  const past = filterKeeping(openings, ({ openedAt }) => openedAt <= now);
  const isNoted = past.some(({ openedAt }) => dayOf(openedAt) === dayOf(now));
  return isNoted ? past : [...past.slice(-DAYS_TO_BELIEVE), { openedAt: now }];
};

/** The time that decides what is old enough to drop. After a leap it stays behind, until the new date has held. */
export const believedNow = (openings: Opening[], now: Instant): Instant => {
  const times = [0, ...withOpening(openings, now).map(({ openedAt }) => openedAt)].slice(-DAYS_TO_BELIEVE - 1);
  return times.find((at, index) => dayOf(times[index + 1] ?? at) - dayOf(at) > ON_SCREEN_DAYS) ?? now;
};
