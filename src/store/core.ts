import { createStore, type StoreApi } from 'zustand/vanilla';
import { LIMITS, type Refusal } from '@/rules/limits';
import type { Collection, Data } from '@/rules/model';
import { inArrivalOrder, settled } from '@/rules/settle';
import type { Instant } from '@/rules/time';
import type { Services } from '@/services';
import { initialState, type State } from './state';

/** What every part of the store works with. */
export interface Core {
  store: StoreApi<State>;
  services: Services;
  get(): State;
  set(patch: Partial<State>): void;
  now(): Instant;
  newId(): string;
  /** Changes data together with all that follows from it. Storage, reminders and traffic react by subscription. */
  commit(patch: Partial<State>): void;
  /** Why these collections cannot be changed. */
  blocked(...names: Collection[]): Refusal | null;
  /** Why these collections cannot take another record. */
  full(...names: Collection[]): Refusal | null;
}

const SETTLED_FROM: (keyof Data)[] = ['trips', 'places', 'placeStats', 'streak'];

export const createCore = (services: Services): Core => {
  const store = createStore<State>(() => initialState(services));
  const isUnread = ({ storage }: State, names: Collection[]): boolean =>
    names.some((name) => storage.unread.includes(name));
  const blocked: Core['blocked'] = (...names) => (isUnread(store.getState(), names) ? 'unreadable' : null);
  return {
    store,
    services,
    get: store.getState,
    set: store.setState,
    now: services.clock.now,
    newId: () => Math.random().toString(36).slice(2, 12),
    commit: (patch) => {
      const now = services.clock.now();
      const next = { ...store.getState(), ...patch };
      // What is derived from half of the data would be wrong, and would then be stored.
      const derived = isUnread(next, SETTLED_FROM) ? { trips: inArrivalOrder(next.trips) } : settled(next, now);
      store.setState({ ...patch, ...derived, now });
    },
    blocked,
    full: (...names) =>
      blocked(...names) ??
      (names.some((name) => services.storage.bytesOf(name) > LIMITS.keyBytes) ? 'storageFull' : null),
  };
};
