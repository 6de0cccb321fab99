import { isAt } from './geo';
import type { Failure, Point, Problem, Route, Start, Trip } from './model';
import { DAY, MINUTE, type Instant } from './time';
import { ASSUMED_TRAVEL_MIN, isLongRoute, isOpen, momentsOf, timed } from './trips';

const MAX_REQUESTS = 3;

/** What a routing server knows about one departure. Minutes are fractional. */
export interface Journey extends Route {
  minutes: number;
}

export type Travel = { kind: 'found'; journey: Journey } | { kind: Failure | 'noRoute' | 'tooFar' };

export type Quote =
  { kind: 'found'; start: Start; travelMin: number; route: Route } | { kind: Problem; start: Start | null };

type Found = Extract<Quote, { kind: 'found' }>;

export type AskTravel = (from: Point, departAt: Instant) => Promise<Travel>;

const HERE: Route = { basis: 'none', baseMin: 0, distanceKm: 0, outline: null };

export const quoteAt = async (start: Start, to: Point, departAt: Instant, ask: AskTravel): Promise<Quote> => {
  if (isAt(start, to)) return { kind: 'found', start, travelMin: 0, route: HERE };
  const answer = await ask(start, departAt);
  if (answer.kind !== 'found') return { kind: answer.kind, start };
  const { minutes, ...route } = answer.journey;
  const travelMin = Math.ceil(minutes);
  return {
    kind: 'found',
    start,
    travelMin,
    route: { ...route, baseMin: Math.min(travelMin, Math.ceil(route.baseMin)) },
  };
};

const longer = (a: Found | null, b: Found): Found => (a && a.travelMin >= b.travelMin ? a : b);

/** Traffic depends on the departure and the departure on traffic, so ask until the two agree. */
const quoteFrom = async (start: Start, trip: Trip, now: Instant, ask: AskTravel): Promise<Quote> => {
  const departureFor = (travelMin: number): Instant =>
    Math.max(now, trip.arriveAt - (travelMin + trip.bufferMin) * MINUTE);
  let guessMin = trip.travelMin ?? ASSUMED_TRAVEL_MIN;
  let last: Found | null = null;
  for (let request = 1; ; request += 1) {
    const quote = await quoteAt(start, trip, departureFor(guessMin), ask);
    // A jam seen before the connection failed is still a jam.
    if (quote.kind !== 'found') return last && last.travelMin > (trip.travelMin ?? -1) ? last : quote;
    if (Math.abs(quote.travelMin - guessMin) <= 1 || departureFor(quote.travelMin) === departureFor(guessMin))
      return quote;
    if (request === MAX_REQUESTS) return longer(last, quote);
    last = quote;
    guessMin = quote.travelMin;
  }
};

/** The longest journey from any of the starts. A start with no route to the destination does not count. */
export const quoteTrip = async (starts: Start[], trip: Trip, now: Instant, ask: AskTravel): Promise<Quote> => {
  const quotes = await Promise.all(starts.map((start) => quoteFrom(start, trip, now, ask)));
  const failed = quotes.find(({ kind }) => kind !== 'found' && kind !== 'noRoute' && kind !== 'tooFar');
  const longest = quotes.filter((quote) => quote.kind === 'found').reduce<Found | null>(longer, null);
  return failed ?? longest ?? quotes[0] ?? { kind: 'noStart', start: null };
};

const shiftOf = (trip: Trip, quote: Found, now: Instant): Trip['shift'] => {
  if (trip.travelMin === null) return null;
  const deltaMin = quote.travelMin - trip.travelMin;
  if (trip.route?.basis === 'manual') return { cause: 'route', deltaMin, seenAt: now };
  if (deltaMin === 0) return trip.shift;
  return { cause: trip.start && isAt(trip.start, quote.start) ? 'traffic' : 'start', deltaMin, seenAt: now };
};

/** A failure keeps the last travel time, and the start that it was for. */
export const withQuote = (trip: Trip, quote: Quote, now: Instant): Trip => {
  const next: Trip =
    quote.kind === 'found'
      ? {
          ...trip,
          travelMin: quote.travelMin,
          route: quote.route,
          start: quote.start,
          trafficCheckedAt: now,
          shift: shiftOf(trip, quote, now),
          problem: null,
        }
      : { ...trip, problem: quote.kind, start: trip.start ?? quote.start };
  if (next.longRoute !== 'confirmed') next.longRoute = isLongRoute(next, next.start) ? 'ask' : null;
  return timed(next);
};

export const withManualMinutes = (trip: Trip, travelMin: number): Trip =>
  timed({
    ...trip,
    travelMin,
    trafficCheckedAt: null,
    route: { basis: 'manual', baseMin: travelMin, distanceKm: null, outline: null },
  });

/** On opening the app: trips that leave within a day every time, later ones once a day. */
export const isDueForRecheck = (trip: Trip, now: Instant): boolean =>
  isOpen(trip, now) && (momentsOf(trip).leaveAt - now <= DAY || Math.abs(now - (trip.trafficCheckedAt ?? 0)) >= DAY);
