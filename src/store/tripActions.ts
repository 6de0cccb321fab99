import { t } from '@/locales';
import { withDeletion } from '@/rules/calendar/events';
import { mapKeeping } from '@/rules/lists';
import type { Trip } from '@/rules/model';
import type { Instant } from '@/rules/time';
import type { Core } from './core';

export interface TripActions {
  /** Records the arrival, now or at a corrected time. */
  markArrived(id: string, at?: Instant): void;
  /** Takes back an arrival or a skip. */
  reopenTrip(id: string): void;
  skipTrip(id: string): void;
  confirmLongRoute(id: string): void;
  deleteTrip(id: string): void;
}

export const createTripActions = ({ services, get, set, now, commit }: Core): TripActions => {
  const change = (id: string, patch: Partial<Trip>): void =>
    commit({ trips: mapKeeping(get().trips, (trip) => (trip.id === id ? { ...trip, ...patch } : trip)) });
  const reopenTrip = (id: string): void => change(id, { state: 'planned', arrivedAt: null });
  const offerUndo = (id: string, body: string): void => set({ announcement: { body, undo: () => reopenTrip(id) } });

  return {
    markArrived: (id, at) => {
      const trip = get().trips.find((other) => other.id === id);
      if (!trip || (trip.state === 'arrived' && at === undefined)) return;
      change(id, { state: 'arrived', arrivedAt: at ?? now() });
      if (trip.state === 'arrived') return;
      services.device.feel('success');
      offerUndo(id, t('toast.arrived'));
    },
    reopenTrip,
    skipTrip: (id) => {
      change(id, { state: 'skipped', arrivedAt: null });
      offerUndo(id, t('toast.skipped'));
    },
    confirmLongRoute: (id) => change(id, { longRoute: 'confirmed' }),
    deleteTrip: (id) => {
      const { trips, deletedEvents } = get();
      const trip = trips.find((other) => other.id === id);
      if (trip)
        commit({ trips: trips.filter((other) => other !== trip), deletedEvents: withDeletion(deletedEvents, trip) });
    },
  };
};
