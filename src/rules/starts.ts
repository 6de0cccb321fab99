import { isAt } from './geo';
import type { Point, Spot, Start, Trip } from './model';
import { DAY, dayOf, HOUR, MINUTE, type Instant } from './time';
import { isUpcoming, momentsOf } from './trips';

const POSITION_WITHIN = 90 * MINUTE;
const CHAIN_WITHIN = 3 * HOUR;

export const startAt = (kind: Start['kind'], { name, lat, lng }: Omit<Spot, 'address'>): Start => ({
  kind,
  name,
  lat,
  lng,
});

export const positionStart = (position: Point): Start => startAt('position', { ...position, name: '' });

export const usualStartOf = (usual: Spot | null): Start | null => usual && startAt('usual', usual);

/** Whether the phone's position decides where this trip starts. */
export const startsFromPhone = (trip: Trip, trips: Trip[], now: Instant): boolean =>
  trip.chosenStart === null &&
  momentsOf(trip).leaveAt - now <= POSITION_WITHIN &&
  !trips.some((other) => other.id !== trip.id && other.arriveAt < trip.arriveAt && isUpcoming(other, now));

/** The last unskipped trip before this one on its day. `trips` is in order of arrival. */
const previousTrip = (trip: Trip, trips: Trip[]): Trip | null => {
  for (let index = trips.length - 1; index >= 0; index -= 1) {
    const other = trips[index];
    if (!other || trip.arriveAt - other.arriveAt > 2 * DAY) break;
    if (other.arriveAt >= trip.arriveAt || other.id === trip.id || other.state === 'skipped') continue;
    return dayOf(other.arriveAt) === dayOf(trip.arriveAt) ? other : null;
  }
  return null;
};

/**
 * Where the trip may start, the phone's present position aside. Of two, the longer journey counts.
 * With none the user has to say: being saved at its destination must not give a trip 0 minutes.
 */
export const startsOf = (trip: Trip, trips: Trip[], usual: Spot | null): Start[] => {
  if (trip.chosenStart) return [startAt('chosen', trip.chosenStart)];
  const home = trip.homeStart ?? usualStartOf(usual);
  const homes = home && !isAt(home, trip) ? [home] : [];
  const previous = previousTrip(trip, trips);
  if (!previous) return homes;
  const chained = startAt('previous', previous);
  return trip.arriveAt - previous.arriveAt <= CHAIN_WITHIN ? [chained] : [...homes, chained];
};
