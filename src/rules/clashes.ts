import type { Trip } from './model';
import { MINUTE, type Instant } from './time';
import { isOpen } from './trips';

/** `second` has to leave before `first` arrives. */
export interface Clash {
  first: Trip;
  second: Trip;
  earliestAt: Instant;
}

const clashBetween = (first: Trip | undefined, second: Trip | undefined): Clash[] =>
  first && second && second.leaveAt !== null && second.leaveAt < first.arriveAt
    ? [{ first, second, earliestAt: first.arriveAt + (second.travelMin ?? 0) * MINUTE }]
    : [];

/** A trip's clashes with the trips before and after it. `trips` is in order of arrival, and need not hold it. */
export const clashesOf = (trip: Trip, trips: Trip[], now: Instant): Clash[] => {
  const others = trips.filter((other) => other.arriveAt > now && other.id !== trip.id && isOpen(other, now));
  const isBefore = ({ arriveAt, id }: Trip): boolean =>
    arriveAt < trip.arriveAt || (arriveAt === trip.arriveAt && id < trip.id);
  const next = others.find((other) => !isBefore(other));
  return trip.arriveAt > now ? [...clashBetween(others.findLast(isBefore), trip), ...clashBetween(trip, next)] : [];
};

/** The open trip that the user will be travelling on at that moment. */
export const tripUnderWayAt = (trips: Trip[], at: Instant, now: Instant): Trip | undefined =>
  trips.find((trip) => at < trip.arriveAt && trip.leaveAt !== null && at >= trip.leaveAt && isOpen(trip, now));
