import { groupBy } from './lists';
import type { Streak, Trip } from './model';
import { dayOf, isoDateOf, type Day, type Instant } from './time';
import { lateMinOf, stateAt } from './trips';

/** A day adds one once all its unskipped trips are on time, and any late trip resets. `trips` is in order of arrival. */
export const streakOf = (trips: Trip[], { folded }: Streak, now: Instant): Streak => {
  let { current, best } = folded ?? { current: 0, best: 0 };
  let lastOnTimeDay: Day | null = null;
  const counted = trips.filter(({ state, arriveAt }) => state !== 'skipped' && arriveAt >= (folded?.untilAt ?? 0));
  for (const [day, dayTrips] of groupBy(counted, ({ arriveAt }) => dayOf(arriveAt))) {
    if (dayTrips.some((trip) => (lateMinOf(trip) ?? 0) > 0 || stateAt(trip, now) === 'late')) current = 0;
    else if (dayTrips.every(({ state }) => state === 'arrived')) {
      current += 1;
      best = Math.max(best, current);
      lastOnTimeDay = day;
    }
  }
  const lastOnTimeDate = lastOnTimeDay === null ? (folded?.lastOnTimeDate ?? null) : isoDateOf(lastOnTimeDay);
  return { current, best, lastOnTimeDate, folded };
};

/** Makes the streak independent of `oldTrips`, which are all that arrive before `untilAt`. */
export const foldStreak = (oldTrips: Trip[], streak: Streak, untilAt: Instant, now: Instant): Streak => {
  const { folded, ...run } = streakOf(oldTrips, streak, now);
  return { ...streak, folded: { ...run, untilAt: Math.max(untilAt, folded?.untilAt ?? 0) } };
};
