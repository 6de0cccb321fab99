import { shiftWords } from '@/locales/trips';
import { mapKeeping, unlessSame } from '@/rules/lists';
import type { Start, Trip } from '@/rules/model';
import { withClockState } from '@/rules/settle';
import { positionStart, startsFromPhone, startsOf } from '@/rules/starts';
import { MINUTE } from '@/rules/time';
import { isDueForRecheck, quoteAt, quoteTrip, withQuote, type AskTravel, type Quote } from '@/rules/travel';
import { isMovable, isOpen, momentsOf } from '@/rules/trips';
import type { Core } from './core';
import { fewAtATime } from './serial';

export interface Quoted {
  quote: Quote;
  /** The trip's own, or the position that it has just been given for want of one. */
  homeStart: Start | null;
}

export interface Traffic {
  /** Equal for two trips when one quote serves both. */
  questionOf(trip: Trip): string;
  quote(trip: Trip): Promise<Quoted>;
  /** Says that this trip is being stored with a fresh quote, and needs no recheck. */
  markQuoted(trip: Trip): void;
  recheck(test?: (trip: Trip) => boolean): Promise<void>;
  recheckDue(): Promise<void>;
}

export const createTraffic = ({ store, services, get, set, now, commit }: Core): Traffic => {
  /** For each trip, the question that its travel time answers, or is about to. */
  let asked = new Map<string, string>();
  const latestRequest = new Map<string, object>();

  const find = (id: string): Trip | undefined => get().trips.find((trip) => trip.id === id);
  const startsFor = (trip: Trip): Start[] => startsOf(trip, get().trips, get().settings.usualStart);
  const askFor =
    (trip: Trip): AskTravel =>
    (from, departAt) =>
      services.routing.travel(from, trip, trip.mode, departAt);
  const phoneStart = async (): Promise<Start | null> => {
    const position = await services.location.position();
    return position && positionStart(position);
  };

  const questionOf = (trip: Trip): string =>
    [trip, ...startsFor(trip)].map(({ lat, lng }) => `${lat},${lng}`).join() +
    `|${trip.arriveAt}|${trip.mode}|${trip.bufferMin}`;

  const quote = async (trip: Trip): Promise<Quoted> => {
    const needsHome = !trip.homeStart && !trip.chosenStart && !get().settings.usualStart;
    const isClose = startsFromPhone(trip, get().trips, now());
    const here = needsHome || isClose ? await phoneStart() : null;
    const homeStart = needsHome && here ? { ...here, kind: 'saved' as const } : trip.homeStart;
    const first = await quoteTrip(
      isClose && here ? [here] : startsFor({ ...trip, homeStart }),
      trip,
      now(),
      askFor(trip),
    );
    // A longer journey than expected can bring the departure close enough for the position to count.
    const quoted = withQuote(trip, first, now());
    const late = !isClose && !needsHome && startsFromPhone(quoted, get().trips, now()) ? await phoneStart() : null;
    const second = late && (await quoteTrip([late], quoted, now(), askFor(trip)));
    return { quote: second?.kind === 'found' ? second : first, homeStart };
  };

  const replace = (trip: Trip): void =>
    commit({ trips: mapKeeping(get().trips, (old) => (old.id === trip.id ? unlessSame(old, trip) : old)) });

  const replan = (trip: Trip, { quote: answer, homeStart }: Quoted): void => {
    const next = withQuote({ ...withClockState(trip, now()), homeStart }, answer, now());
    asked.set(trip.id, questionOf(next));
    replace(next);
    if (next.shift && next.shift !== trip.shift) {
      set({ announcement: { title: next.title, body: shiftWords(next, next.shift, get().formats) } });
    }
  };

  const quoteLeavingNow = async (trip: Trip): Promise<Quoted> => {
    const start = (await phoneStart()) ?? trip.start;
    const answer: Quote = start ? await quoteAt(start, trip, now(), askFor(trip)) : { kind: 'noStart', start };
    return { quote: answer, homeStart: trip.homeStart };
  };

  const noteLeavingNow = (trip: Trip, answer: Quote): void => {
    if (answer.kind !== 'found') return replace({ ...trip, problem: answer.kind });
    const estimate = { arriveAt: now() + answer.travelMin * MINUTE, checkedAt: now() };
    set({ leavingNow: { ...get().leavingNow, [trip.id]: estimate } });
    if (trip.route?.basis !== 'manual') replace({ ...trip, problem: null });
  };

  const recheckOne = async (id: string): Promise<void> => {
    const before = find(id);
    if (!before || !isOpen(before, now())) return;
    const request = {};
    latestRequest.set(id, request);
    const question = questionOf(before);
    const movable = isMovable(before, now());
    const quoted = await (movable ? quote(before) : quoteLeavingNow(before));
    if (latestRequest.get(id) !== request) return;
    latestRequest.delete(id);
    const trip = find(id);
    if (!trip || !isOpen(trip, now()) || questionOf(trip) !== question) return;
    if (!movable) noteLeavingNow(trip, quoted.quote);
    else if (isMovable(trip, now())) replan(trip, quoted);
    else await recheckOne(id);
  };

  const recheck: Traffic['recheck'] = async (test = () => true) => {
    const trips = get().trips.filter((trip) => isOpen(trip, now()) && test(trip));
    trips.sort((a, b) => momentsOf(a).leaveAt - momentsOf(b).leaveAt);
    await fewAtATime(
      trips.map(({ id }) => id),
      recheckOne,
    );
  };

  // Whatever changes a trip's question rechecks it: an edit, a skipped trip before it, a new buffer, a moved Place.
  store.subscribe((state, before) => {
    if (state.trips === before.trips && state.settings.usualStart === before.settings.usualStart) return;
    const previous = asked;
    asked = new Map(get().trips.flatMap((trip) => (isMovable(trip, now()) ? [[trip.id, questionOf(trip)]] : [])));
    const changed = new Set([...asked].flatMap(([id, question]) => (previous.get(id) === question ? [] : id)));
    if (before.loaded && changed.size > 0) void recheck(({ id }) => changed.has(id));
  });

  return {
    questionOf,
    quote,
    markQuoted: (trip) => {
      asked.set(trip.id, questionOf(trip));
      latestRequest.delete(trip.id);
      const { [trip.id]: _outdated, ...leavingNow } = get().leavingNow;
      set({ leavingNow });
    },
    recheck,
    recheckDue: () => recheck((trip) => isDueForRecheck(trip, now())),
  };
};
