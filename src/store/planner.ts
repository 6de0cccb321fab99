import type { StoreApi } from 'zustand/vanilla';
import type { Instant } from '@/rules/time';
import type { Services } from '@/services';
import type { Feel } from '@/services/device/types';
import { createAccessActions, type AccessActions } from './accessActions';
import { createAutopilot, type Autopilot } from './autopilot';
import { createCore } from './core';
import { createLifecycle, type Lifecycle } from './lifecycle';
import { createPersistence } from './persistence';
import { createPlaceActions, type PlaceActions } from './placeActions';
import { createReconciler, type Reconciler } from './reconciler';
import type { Announcement, State } from './state';
import { createTaskActions, type TaskActions } from './taskActions';
import { createTraffic } from './traffic';
import { createTripActions, type TripActions } from './tripActions';
import { createTripEditor, type TripEditor } from './tripEditor';

export interface Actions
  extends AccessActions, Autopilot, Lifecycle, PlaceActions, Reconciler, TaskActions, TripActions, TripEditor {
  now(): Instant;
  feel(kind: Feel): void;
  announce(announcement: Announcement): void;
  recheckTrip(id: string): Promise<void>;
  allowExactAlarms(): Promise<void>;
  acknowledgeDamage(): void;
  markOpened(): void;
  /** Resolves to whether the sample town did it. */
  setSampleJam(on: boolean): Promise<boolean>;
}

export interface Planner {
  store: StoreApi<State>;
  actions: Actions;
}

export const createPlanner = (services: Services): Planner => {
  const core = createCore(services);
  const { get, set } = core;
  const persistence = createPersistence(core);
  const traffic = createTraffic(core);
  const parts = {
    ...createReconciler(core, persistence),
    ...createAutopilot(core),
    ...createAccessActions(core),
    ...createTripActions(core),
    ...createTaskActions(core),
  };
  return {
    store: core.store,
    actions: {
      ...parts,
      ...createPlaceActions(core),
      ...createTripEditor(core, traffic),
      ...createLifecycle(core, { ...parts, ...persistence, ...traffic }),
      now: core.now,
      feel: services.device.feel,
      announce: (announcement) => set({ announcement }),
      recheckTrip: (id) => traffic.recheck((trip) => trip.id === id),
      allowExactAlarms: () => services.reminders.requestExact().then(parts.reconcile, parts.openSystemSettings),
      acknowledgeDamage: () => set({ storage: { ...get().storage, damaged: false } }),
      markOpened: () => set({ opening: null }),
      setSampleJam: async (on) =>
        services.sampleTown?.setJam(on).then(
          () => true,
          () => false,
        ) ?? false,
    },
  };
};
