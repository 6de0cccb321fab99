import { cameTooEarly } from './clockError';
import { isAt, metresBetween, spotOf } from './geo';
import type { Mode, Point, Spot, Trip, TripState } from './model';
import { HOUR, MINUTE, type Instant } from './time';

export const BASE_BUFFER_MIN = 5;
/** Stands in for a travel time that is not known yet. */
export const ASSUMED_TRAVEL_MIN = 30;
const CONFIRM_WITHIN = HOUR;
const LONG_KM = 300;
const LONG_MIN = 240;

export interface Moments {
  readyAt: Instant;
  leaveAt: Instant;
  arriveAt: Instant;
}

type Timing = Pick<Trip, 'arriveAt' | 'travelMin' | 'bufferMin' | 'readyLeadMin'>;

export const momentsOf = ({ arriveAt, travelMin, bufferMin, readyLeadMin }: Timing): Moments => {
  const leaveAt = arriveAt - ((travelMin ?? ASSUMED_TRAVEL_MIN) + bufferMin) * MINUTE;
  return { readyAt: leaveAt - readyLeadMin * MINUTE, leaveAt, arriveAt };
};

/** Brings the stored moments in line with the timing. */
export const timed = (trip: Trip): Trip => {
  const { readyAt, leaveAt } = trip.travelMin === null ? { readyAt: null, leaveAt: null } : momentsOf(trip);
  return readyAt === trip.readyAt && leaveAt === trip.leaveAt ? trip : { ...trip, readyAt, leaveAt };
};

/** Only what learning and the streak need is left of it. */
export const isSlimmed = (trip: Trip): boolean => trip.notificationIds[0] === '';

/** Whether only a clock that was far ahead can have brought the trip into its state. */
const isPremature = (trip: Trip, now: Instant): boolean => {
  const { state, arriveAt, leaveAt, readyAt, shift } = trip;
  if (state === 'late') return cameTooEarly(arriveAt + CONFIRM_WITHIN, now) && !isSlimmed(trip);
  if (state === 'leaving') return cameTooEarly(leaveAt ?? arriveAt, now);
  // A jam that clears also moves get-ready ahead.
  return state === 'ready' && cameTooEarly(readyAt ?? now, now) && (shift?.deltaMin ?? 0) >= 0;
};

/** States follow from the clock, since nothing runs while the app is closed. They step back only if it was wrong. */
export const stateAt = (trip: Trip, now: Instant): TripState => {
  const { arriveAt, leaveAt, readyAt } = trip;
  const state = isPremature(trip, now) ? 'planned' : trip.state;
  if (state === 'arrived' || state === 'skipped' || state === 'late') return state;
  if (now >= arriveAt + CONFIRM_WITHIN) return 'late';
  if (state === 'leaving' || now >= (leaveAt ?? arriveAt)) return 'leaving';
  return readyAt !== null && now >= readyAt ? 'ready' : state;
};

/** Not yet left, so traffic may still move the plan. */
export const isMovable = (trip: Trip, now: Instant): boolean => {
  const state = stateAt(trip, now);
  return state === 'planned' || state === 'ready';
};

export const isOpen = (trip: Trip, now: Instant): boolean => {
  const state = stateAt(trip, now);
  return state !== 'arrived' && state !== 'skipped' && state !== 'late';
};

export const isUpcoming = (trip: Trip, now: Instant): boolean => trip.arriveAt > now && isOpen(trip, now);

/** Rounded down, so 09:00:59 is on time for 09:00. Null until the arrival is confirmed. */
export const lateMinOf = ({ arrivedAt, arriveAt }: Trip): number | null =>
  arrivedAt === null ? null : Math.floor((arrivedAt - arriveAt) / MINUTE);

export const isAlreadyThere = (trip: Trip): boolean =>
  trip.start !== null && trip.travelMin === 0 && isAt(trip.start, trip);

export const isLongRoute = (trip: Trip, from: Point | null): boolean =>
  trip.problem === 'tooFar' ||
  (from !== null && metresBetween(from, trip) > LONG_KM * 1000) ||
  (trip.route?.distanceKm != null && (trip.route.distanceKm > LONG_KM || (trip.travelMin ?? 0) > LONG_MIN));

export const withArrival = (trip: Trip, arriveAt: Instant, stem: string): Trip =>
  arriveAt === trip.arriveAt
    ? trip
    : { ...trip, arriveAt, notificationIds: tripReminderIds(stem), state: 'planned', arrivedAt: null, shift: null };

/** The last travel time says nothing about another journey. */
export const withoutRoute = (trip: Trip): Trip => ({
  ...trip,
  ...NO_ROUTE,
  state: trip.state === 'skipped' ? 'skipped' : 'planned',
});

export const withDestination = (trip: Trip, to: Spot): Trip => ({
  ...(isAt(trip, to) ? trip : { ...withoutRoute(trip), longRoute: null }),
  ...spotOf(to),
});

const tripReminderIds = (stem: string): Trip['notificationIds'] => [`${stem}.r`, `${stem}.l`, `${stem}.a`];

const NO_ROUTE = {
  travelMin: null,
  leaveAt: null,
  readyAt: null,
  trafficCheckedAt: null,
  start: null,
  route: null,
  shift: null,
  problem: null,
};

interface TripBasics {
  id: string;
  title: string;
  to: Spot;
  arriveAt: Instant;
  mode: Mode;
  readyLeadMin: number;
}

export const newTrip = ({ to, ...basics }: TripBasics): Trip => ({
  ...basics,
  ...spotOf(to),
  ...NO_ROUTE,
  placeId: null,
  alarm: false,
  bufferMin: BASE_BUFFER_MIN,
  state: 'planned',
  arrivedAt: null,
  calendarEventId: null,
  source: null,
  notificationIds: tripReminderIds(basics.id),
  chosenStart: null,
  homeStart: null,
  longRoute: null,
});
