import { placeForm, type PlaceDraft } from '@/rules/forms';
import { isSamePlace, spotOf } from '@/rules/geo';
import { isPro, LIMITS, placeRefusal, type Refusal } from '@/rules/limits';
import { mapKeeping, upsert } from '@/rules/lists';
import type { Point, Spot } from '@/rules/model';
import { usualStartOf } from '@/rules/starts';
import { addressLine, oneLine } from '@/rules/text';
import { isMovable } from '@/rules/trips';
import type { Search } from '@/services/routing/types';
import type { Core } from './core';

export interface PlaceActions {
  searchAddress(typed: string): Promise<Search | { kind: 'tooLong' }>;
  /** Creates a place, or with an id edits one. */
  savePlace(draft: PlaceDraft, id?: string): Refusal | null;
  deletePlace(id: string): void;
  /** Also moves the start of every trip that has not left and has no start of its own. */
  setUsualStart(spot: Spot): Refusal | null;
}

export const createPlaceActions = ({ services, get, now, newId, commit, blocked }: Core): PlaceActions => {
  const homeArea = (): Point | null => {
    const { settings, places, trips } = get();
    return settings.usualStart ?? places[0] ?? trips.at(-1) ?? null;
  };

  return {
    searchAddress: async (typed) => {
      const query = addressLine(typed);
      return query.length > LIMITS.addressChars ? { kind: 'tooLong' } : services.routing.search(query, homeArea());
    },
    savePlace: (draft, id) => {
      const { places, entitlement } = get();
      const old = places.find((place) => place.id === id);
      const refusal =
        blocked('places') ?? (old ? null : id ? 'gone' : placeRefusal(places.length, isPro(entitlement, now())));
      if (refusal) return refusal;
      if (!draft.spot || !placeForm().isValidSync(draft)) return 'invalid';
      const spot = { ...spotOf(draft.spot), name: oneLine(draft.name) };
      const place = old
        ? { ...old, ...spot, movedAt: isSamePlace(old, spot) ? old.movedAt : now() }
        : { ...spot, id: newId(), createdAt: now(), movedAt: null };
      commit({ places: upsert(places, place) });
      return null;
    },
    deletePlace: (id) => commit({ places: get().places.filter((place) => place.id !== id) }),
    setUsualStart: (spot) => {
      const refusal = blocked('settings');
      if (refusal) return refusal;
      commit({
        settings: { ...get().settings, usualStart: spotOf(spot) },
        trips: mapKeeping(get().trips, (trip) =>
          isMovable(trip, now()) ? { ...trip, homeStart: usualStartOf(spot) } : trip,
        ),
      });
      return null;
    },
  };
};
