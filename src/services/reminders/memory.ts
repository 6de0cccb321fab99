import type { Listed } from '@/rules/reminders/ledger';
import { DAY } from '@/rules/time';
import type { Clock, Stop } from '../device/types';
import { ALWAYS_PERMITTED } from '../permission';
import type { Reminders, Words } from './types';

/** Keeps the schedule in memory and rings from one timer: the stand-in for tests, and the browser preview. */
export const createMemoryReminders = (clock: Clock): Reminders => {
  const scheduled = new Map<string, Listed & Words>();
  const listeners = new Set<Parameters<Reminders['onRing']>[0]>();
  let stopTimer: Stop | undefined;

  const wind = (): void => {
    stopTimer?.();
    if (scheduled.size === 0) return;
    const nextAt = Math.min(...[...scheduled.values()].map(({ fireAt }) => fireAt));
    // A delay over 24 days overflows a timer, which then fires at once.
    stopTimer = clock.after(Math.min(DAY, nextAt - clock.now()), () => {
      for (const { id, fireAt, title, body, subject } of [...scheduled.values()]) {
        if (fireAt > clock.now()) continue;
        scheduled.delete(id);
        listeners.forEach((listener) => listener({ title, body }, subject));
      }
      wind();
    });
  };

  const cancel = async (ids: string[]): Promise<void> => {
    ids.forEach((id) => scheduled.delete(id));
    wind();
  };

  return {
    ...ALWAYS_PERMITTED,
    budget: 60,
    losesAlarms: false,
    needsOpenApp: true,
    schedule: async (id, fireAt, kind, payload) => {
      scheduled.set(id, { id, fireAt, kind, ...payload });
      wind();
      return id;
    },
    cancel,
    cancelAll: (itemId) =>
      cancel([...scheduled.values()].filter(({ subject }) => subject?.id === itemId).map(({ id }) => id)),
    dismiss: async () => {},
    pending: async () => [...scheduled.values()],
    shown: async () => [],
    delivery: async () => ({ exact: true, muted: false }),
    requestExact: async () => {},
    onTap: () => () => {},
    onRing: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
