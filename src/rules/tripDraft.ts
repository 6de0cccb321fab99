import { isManualMinutes, minutesIn, type TripDraft } from './forms';
import { isAt, spotOf } from './geo';
import type { Data, Spot, Trip } from './model';
import { withPlace } from './settle';
import { usualStartOf } from './starts';
import { oneLine } from './text';
import type { Instant } from './time';
import { withManualMinutes, withQuote, type Quote } from './travel';
import { newTrip, withArrival, withDestination, withoutRoute } from './trips';

export const draftOf = (trip: Trip): TripDraft => ({
  title: trip.title === trip.name ? '' : trip.title,
  to: spotOf(trip),
  from: trip.chosenStart,
  arriveAt: trip.arriveAt,
  mode: trip.mode,
  alarm: trip.alarm,
  lead: String(trip.readyLeadMin),
  manual: trip.route?.basis === 'manual' ? String(trip.travelMin) : '',
});

const sameStart = (a: Spot | null, b: Spot | null): boolean => (a && b ? isAt(a, b) : a === b);

/** The trip that a form describes, before any route is known. `id` names a new trip, or an edited one's new reminders. */
export const tripFromDraft = (draft: TripDraft, to: Spot, old: Trip | undefined, id: string, data: Data): Trip => {
  const { arriveAt, mode, alarm, from } = draft;
  const readyLeadMin = minutesIn(draft.lead);
  const base = old
    ? withArrival(withDestination(old, to), arriveAt, id)
    : newTrip({ id, title: '', to, arriveAt, mode, readyLeadMin });
  const sameJourney = base.mode === mode && sameStart(base.chosenStart, from);
  const trip = withPlace(
    {
      ...(sameJourney ? base : withoutRoute(base)),
      mode,
      alarm,
      readyLeadMin,
      placeId: null,
      state: 'planned',
      arrivedAt: null,
      chosenStart: from && spotOf(from),
      homeStart: base.homeStart ?? usualStartOf(data.settings.usualStart),
    },
    data.places,
    data.placeStats,
  );
  return { ...trip, title: oneLine(draft.title) || trip.name };
};

/** Whether the form has to ask for minutes: there is no route, and no earlier one to fall back on. */
export const needsManualMinutes = (trip: Trip, quote: Quote): boolean =>
  quote.kind !== 'found' && quote.kind !== 'noStart' && (trip.route === null || trip.route.basis === 'manual');

export const quotedDraft = (trip: Trip, quote: Quote, manual: string, now: Instant): Trip => {
  const quoted = { ...withQuote(trip, quote, now), shift: null };
  if (!needsManualMinutes(trip, quote)) return quoted;
  if (isManualMinutes(manual)) return withManualMinutes(quoted, minutesIn(manual));
  return { ...quoted, travelMin: null, leaveAt: null, readyAt: null, route: null };
};
