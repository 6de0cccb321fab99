import { groupBy } from './lists';
import type { Place, PlaceStats, Trip } from './model';
import type { Instant } from './time';
import { BASE_BUFFER_MIN, lateMinOf } from './trips';

const ALPHA = 0.3;
const MAX_BUFFER_MIN = 30;

const statsOf = (place: Place, trips: Trip[], old: PlaceStats | undefined): PlaceStats => {
  const folded = old?.folded && old.folded.movedAt === place.movedAt ? old.folded : null;
  let { samples, meanLateMin } = folded ?? { samples: 0, meanLateMin: 0 };
  for (const trip of trips) {
    const lateMin = lateMinOf(trip);
    const learntElsewhere = trip.arriveAt < (folded?.untilAt ?? 0) || (trip.arrivedAt ?? 0) <= (place.movedAt ?? 0);
    if (lateMin === null || learntElsewhere) continue;
    samples += 1;
    meanLateMin += ALPHA * (lateMin - meanLateMin);
  }
  const learnedBufferMin = Math.min(MAX_BUFFER_MIN, Math.max(0, BASE_BUFFER_MIN + Math.round(meanLateMin)));
  return { placeId: place.id, samples, meanLateMin, learnedBufferMin, folded };
};

/** Recomputed from the trips, in order of arrival, so that corrections and undo need no bookkeeping. */
export const learn = (places: Place[], trips: Trip[], old: PlaceStats[]): PlaceStats[] => {
  const tripsByPlace = groupBy(trips, ({ placeId }) => placeId);
  return places.map((place) =>
    statsOf(
      place,
      tripsByPlace.get(place.id) ?? [],
      old.find(({ placeId }) => placeId === place.id),
    ),
  );
};

/** Makes the statistics independent of `oldTrips`, which are all that arrive before `untilAt`. */
export const foldLearning = (places: Place[], oldTrips: Trip[], stats: PlaceStats[], untilAt: Instant): PlaceStats[] =>
  learn(places, oldTrips, stats).map((taught, index) => ({
    ...taught,
    folded: {
      samples: taught.samples,
      meanLateMin: taught.meanLateMin,
      untilAt: Math.max(untilAt, taught.folded?.untilAt ?? 0),
      movedAt: places[index]?.movedAt ?? null,
    },
  }));
