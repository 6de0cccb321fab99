import { ON_SCREEN_DAYS } from './clockError';
import { foldLearning } from './learning';
import { LIMITS } from './limits';
import { filterKeeping, mapKeeping } from './lists';
import type { Data, Task, Trip } from './model';
import { foldStreak } from './streak';
import { atClock, DAY, dayOf, type Day, type Instant } from './time';
import { isSlimmed, withoutRoute } from './trips';

const LOOKUP_DAYS = { matched: 90, unmatched: 7 };

const historyStartAt = (now: Instant): Instant => atClock(dayOf(now) - LIMITS.historyDays, 0);

/** The first half of dropping old trips. It has to be stored before the second, `pruned`. */
export const folded = (data: Data, now: Instant): Pick<Data, 'placeStats' | 'streak'> | null => {
  const untilAt = historyStartAt(now);
  const oldTrips = data.trips.filter(({ arriveAt }) => arriveAt < untilAt);
  if (oldTrips.length === 0) return null;
  return {
    placeStats: foldLearning(data.places, oldTrips, data.placeStats, untilAt),
    streak: foldStreak(oldTrips, data.streak, untilAt, now),
  };
};

const slimTrip = (trip: Trip): Trip =>
  isSlimmed(trip)
    ? trip
    : {
        ...withoutRoute(trip),
        state: trip.state,
        address: '',
        homeStart: null,
        chosenStart: null,
        source: null,
        calendarEventId: null,
        notificationIds: ['', '', ''],
      };

const slimSeries = (task: Task, firstDay: Day): Task =>
  task.series?.doneDays.some((day) => day < firstDay)
    ? { ...task, series: { ...task.series, doneDays: task.series.doneDays.filter((day) => day >= firstDay) } }
    : task;

export const pruned = (data: Data, now: Instant): Partial<Data> => {
  const untilAt = historyStartAt(now);
  const today = dayOf(now);
  const offScreenAt = atClock(today - ON_SCREEN_DAYS, 0);
  return {
    trips: mapKeeping(
      filterKeeping(data.trips, ({ arriveAt }) => arriveAt >= untilAt),
      (trip) => (trip.arriveAt < offScreenAt ? slimTrip(trip) : trip),
    ),
    tasks: mapKeeping(
      filterKeeping(
        data.tasks,
        ({ dueAt, series, state }) => dueAt >= untilAt || (series !== null && state === 'planted'),
      ),
      (task) => slimSeries(task, today - LIMITS.historyDays),
    ),
    deletedEvents: filterKeeping(data.deletedEvents, ({ source }) => source.startAt >= offScreenAt),
    hiddenBanners: filterKeeping(data.hiddenBanners, ({ lastDay }) => lastDay >= today - 1),
    lookups: filterKeeping(
      data.lookups,
      ({ match, checkedAt }) => now - checkedAt < LOOKUP_DAYS[match ? 'matched' : 'unmatched'] * DAY,
    ),
  };
};
