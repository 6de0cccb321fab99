import { believedNow, withOpening } from '@/rules/clockError';
import { folded, pruned } from '@/rules/history';
import { unlessSame } from '@/rules/lists';
import { COLLECTIONS, type Collection, type Data } from '@/rules/model';
import { presumedLedger } from '@/rules/reminders/ledger';
import { MINUTE, SECOND } from '@/rules/time';
import { repairedTray } from '@/rules/tray';
import type { Stop } from '@/services/device/types';
import type { Core } from './core';
import { oneAtATime } from './serial';

const FIRST_RETRY = 2 * SECOND;
const SLOWEST_RETRY = 5 * MINUTE;

export interface Persistence {
  /** Reads everything the first time, and after that what could not be read. */
  load(): Promise<void>;
  /** Resolves once each change so far has been written, or has failed to be. */
  flush(): Promise<void>;
  /** Notes the day's opening, and folds and drops old records. */
  tidy(): Promise<void>;
}

export const createPersistence = ({ store, services, get, set, now, commit }: Core): Persistence => {
  const stored: Partial<Record<Collection, unknown>> = {};
  const isDirty = (name: Collection): boolean => get()[name] !== stored[name] && !get().storage.unread.includes(name);
  let retryDelay = FIRST_RETRY;
  let stopRetry: Stop | undefined;

  const flush = oneAtATime(async () => {
    if (!get().loaded) return;
    stopRetry?.();
    const state = get();
    let writeFailed = false;
    for (const name of COLLECTIONS.filter(isDirty)) {
      try {
        await services.storage.save(name, state[name]);
        stored[name] = state[name];
      } catch {
        writeFailed = true;
      }
    }
    if (writeFailed) stopRetry = services.clock.after(retryDelay, () => void flush());
    retryDelay = writeFailed ? Math.min(SLOWEST_RETRY, retryDelay * 2) : FIRST_RETRY;
    if (writeFailed !== get().storage.writeFailed) set({ storage: { ...get().storage, writeFailed } });
  });

  store.subscribe((state, before) => {
    if (COLLECTIONS.some((name) => state[name] !== before[name])) void flush();
  });

  const load = oneAtATime(async () => {
    const names = get().loaded ? get().storage.unread : COLLECTIONS;
    if (names.length === 0) return;
    const results = await Promise.all(names.map(async (name) => ({ name, ...(await services.storage.load(name)) })));
    const data: Partial<Data> = {};
    for (const result of results) {
      if (result.kind !== 'loaded') continue;
      Object.assign(data, { [result.name]: result.value });
      // A damaged key is written again without the damage, now that its text is set aside.
      stored[result.name] = result.damaged ? undefined : result.value;
    }
    const lost = results.filter((result) => result.kind !== 'loaded' || result.damaged).map(({ name }) => name);
    const unread = results.filter(({ kind }) => kind !== 'loaded').map(({ name }) => name);
    const { trips, tasks, tray, ledger, settings } = { ...get(), ...data };
    commit({
      ...data,
      tray: unread.includes('tray') ? tray : repairedTray(tray, tasks, now()),
      ledger: lost.includes('ledger') ? [...presumedLedger(trips, now()), ...ledger] : ledger,
      settings: lost.includes('settings') ? { ...settings, onboarded: true } : settings,
      loaded: true,
      storage: unlessSame(get().storage, {
        ...get().storage,
        unread,
        newer: results.some(({ kind }) => kind === 'newer'),
        damaged: get().storage.damaged || lost.length > unread.length,
      }),
    });
  });

  const tidy = async (): Promise<void> => {
    if (get().storage.unread.length > 0) return;
    set({ openings: withOpening(get().openings, now()) });
    const believedAt = believedNow(get().openings, now());
    const fold = folded(get(), believedAt);
    if (fold) {
      commit(fold);
      await flush();
      if (get().storage.writeFailed) return;
    }
    commit(pruned(get(), believedAt));
  };

  return { load, flush, tidy };
};
