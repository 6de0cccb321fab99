import { tripForm, type TripDraft } from '@/rules/forms';
import { LIMITS, type Refusal } from '@/rules/limits';
import { filterKeeping, upsert } from '@/rules/lists';
import type { Spot, Trip } from '@/rules/model';
import { MINUTE, type Instant } from '@/rules/time';
import { needsManualMinutes, quotedDraft, tripFromDraft } from '@/rules/tripDraft';
import { isOpen } from '@/rules/trips';
import type { Core } from './core';
import type { Quoted, Traffic } from './traffic';

const QUOTE_LASTS = 2 * MINUTE;

/** What a form is for: a new trip, an edit, or a calendar task that becomes a trip. */
export interface TripTarget {
  tripId?: string;
  taskId?: string;
}

export interface TripPreview {
  trip: Trip;
  needsStart: boolean;
  needsMinutes: boolean;
}

export type TripSave =
  { kind: 'saved' | 'needsStart' | 'needsMinutes' | 'confirmLong'; trip: Trip } | { kind: 'refused'; refusal: Refusal };

export interface TripEditor {
  /** The trip as it would be saved. `fresh` asks the server again. */
  previewTrip(draft: TripDraft, to: Spot, target: TripTarget, fresh?: boolean): Promise<TripPreview>;
  /** Saves unless the form has something to ask first. `options.wanted` lets a form that has closed call it off. */
  saveTrip(
    draft: TripDraft,
    target: TripTarget,
    options?: { confirmedLong?: boolean; wanted?: () => boolean },
  ): Promise<TripSave>;
}

export const createTripEditor = ({ get, now, newId, commit, blocked, full }: Core, traffic: Traffic): TripEditor => {
  /** Save uses the answer that the preview has shown, rather than making the user wait for it again. */
  let last: { question: string; askedAt: Instant; answer: Promise<Quoted> } | null = null;

  const previewTrip: TripEditor['previewTrip'] = async (draft, to, { tripId }, fresh = false) => {
    const id = newId();
    const build = (): Trip =>
      tripFromDraft(
        draft,
        to,
        get().trips.find((trip) => trip.id === tripId),
        id,
        get(),
      );
    const asking = build();
    const question = `${tripId}|${asking.chosenStart?.name}|${traffic.questionOf(asking)}`;
    if (fresh || last?.question !== question || now() - last.askedAt > QUOTE_LASTS) {
      last = { question, askedAt: now(), answer: traffic.quote(asking) };
    }
    const { askedAt, answer } = last;
    const { quote, homeStart } = await answer;
    const trip = { ...build(), homeStart };
    return {
      trip: quotedDraft(trip, quote, draft.manual, askedAt),
      needsStart: quote.kind === 'noStart',
      needsMinutes: needsManualMinutes(trip, quote),
    };
  };

  const refusalOf = (draft: TripDraft, { tripId }: TripTarget): Refusal | null => {
    const { trips } = get();
    if (!tripForm(now).isValidSync(draft)) return 'invalid';
    if (tripId) return blocked('trips') ?? (trips.some(({ id }) => id === tripId) ? null : 'gone');
    return (
      full('trips') ??
      (trips.filter((trip) => isOpen(trip, now())).length >= LIMITS.upcomingTrips ? 'tooManyTrips' : null)
    );
  };

  const store = (trip: Trip, from: Spot | null, { tripId, taskId }: TripTarget): void => {
    const { trips, tasks, settings } = get();
    const task = tasks.find(({ id }) => id === taskId);
    const isNewStart = from && from.lat !== trips.find(({ id }) => id === tripId)?.chosenStart?.lat;
    last = null;
    traffic.markQuoted(trip);
    commit({
      trips: upsert(trips, task ? { ...trip, calendarEventId: task.calendarEventId, source: task.source } : trip),
      tasks: filterKeeping(tasks, (other) => other !== task),
      settings: isNewStart ? { ...settings, usualStart: trip.chosenStart } : settings,
    });
  };

  return {
    previewTrip,
    saveTrip: async (draft, target, { confirmedLong = false, wanted = () => true } = {}) => {
      const early = refusalOf(draft, target);
      if (early || !draft.to) return { kind: 'refused', refusal: early ?? 'invalid' };
      const { trip, needsStart, needsMinutes } = await previewTrip(draft, draft.to, target);
      // The answer can take seconds, in which the arrival may pass or the trip be deleted.
      const refusal = wanted() ? refusalOf(draft, target) : 'gone';
      if (refusal) return { kind: 'refused', refusal };
      if (needsStart) return { kind: 'needsStart', trip };
      if (trip.longRoute === 'ask' && !confirmedLong) return { kind: 'confirmLong', trip };
      if (needsMinutes && trip.travelMin === null) return { kind: 'needsMinutes', trip };
      store({ ...trip, longRoute: trip.longRoute && 'confirmed' }, draft.from, target);
      return { kind: 'saved', trip };
    },
  };
};
