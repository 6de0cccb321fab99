import type { Trip } from './model';
import { MINUTE, type Instant } from './time';
import { isOpen, momentsOf } from './trips';

/** `second` has to leave before `first` arrives. */
export interface Clash {
  first: Trip;
  second: Trip;
  earliestAt: Instant;
}

/** Each clash under both of its trips' ids. `trips` is in order of arrival. */
export const clashesOf = (trips: Trip[], now: Instant): Map<string, Clash[]> => {
  const clashes = new Map<string, Clash[]>();
  const open = trips.filter((trip) => isOpen(trip, now));
  open.forEach((second, index) => {
    const first = open[index - 1];
    if (!first || second.travelMin === null || momentsOf(second).leaveAt >= first.arriveAt) return;
    const clash = { first, second, earliestAt: first.arriveAt + second.travelMin * MINUTE };
    for (const { id } of [first, second]) clashes.set(id, [...(clashes.get(id) ?? []), clash]);
  });
  return clashes;
};

/** The trip that the user will be travelling on at that moment. */
export const tripUnderWayAt = (openTrips: Trip[], at: Instant): Trip | undefined =>
  openTrips.find((trip) => at < trip.arriveAt && trip.leaveAt !== null && at >= trip.leaveAt);
