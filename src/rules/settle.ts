import { placeAt } from './geo';
import { learn } from './learning';
import { keepList, mapKeeping, unlessSame } from './lists';
import type { Data, Place, PlaceStats, Trip } from './model';
import { streakOf } from './streak';
import type { Instant } from './time';
import { BASE_BUFFER_MIN, isOpen, stateAt, timed, withDestination } from './trips';

type Derived = Pick<Data, 'trips' | 'placeStats' | 'streak'>;

export const inArrivalOrder = (trips: Trip[]): Trip[] =>
  keepList(
    trips,
    [...trips].sort((a, b) => a.arriveAt - b.arriveAt),
  );

export const withClockState = (trip: Trip, now: Instant): Trip => {
  const state = stateAt(trip, now);
  return state === trip.state ? trip : { ...trip, state };
};

/** A destination at a saved Place is that Place: it follows its address and, while planned, takes its buffer. */
export const withPlace = (trip: Trip, places: Place[], stats: PlaceStats[]): Trip => {
  const place = places.find(({ id }) => id === trip.placeId) ?? placeAt(trip, places);
  const placed = { ...(place ? withDestination(trip, place) : trip), placeId: place?.id ?? null };
  const learnt = stats.find(({ placeId }) => placeId === place?.id)?.learnedBufferMin ?? BASE_BUFFER_MIN;
  const bufferMin = placed.state === 'planned' ? learnt : placed.bufferMin;
  return unlessSame(trip, timed({ ...placed, bufferMin }));
};

/** Everything that follows from other records and the clock. It runs after each change and at load, as the repair. */
export const settled = (data: Derived & Pick<Data, 'places'>, now: Instant): Derived => {
  const current = inArrivalOrder(data.trips).map((trip) => withClockState(trip, now));
  const placeStats = unlessSame(data.placeStats, learn(data.places, current, data.placeStats));
  const trips = mapKeeping(current, (trip) =>
    isOpen(trip, now) ? withClockState(withPlace(trip, data.places, placeStats), now) : trip,
  );
  return {
    trips: keepList(data.trips, trips),
    placeStats,
    streak: unlessSame(data.streak, streakOf(trips, data.streak, now)),
  };
};
