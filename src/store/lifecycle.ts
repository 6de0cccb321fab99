import { formatsFor } from '@/locales/formats';
import { stateAt } from '@/rules/trips';
import { dayOf, MINUTE } from '@/rules/time';
import type { Stop } from '@/services/device/types';
import type { Tap } from '@/services/reminders/types';
import type { AccessActions } from './accessActions';
import type { Autopilot } from './autopilot';
import type { Core } from './core';
import type { Persistence } from './persistence';
import type { Reconciler } from './reconciler';
import type { TaskActions } from './taskActions';
import type { Traffic } from './traffic';
import type { TripActions } from './tripActions';

export interface Lifecycle {
  /** Loads the data and starts listening. Traffic and the calendar wait until the first screen is `drawn`. */
  start(drawn?: Promise<void>): Promise<void>;
  /** Imports the calendar and rechecks every trip. */
  refresh(): Promise<void>;
  /** Reads again what could not be read, and writes again what could not be written. */
  retryStorage(): Promise<void>;
  openSubject(tap: Tap): void;
}

type Parts = Persistence & Reconciler & Traffic & Autopilot & AccessActions & TripActions & TaskActions;

export const createLifecycle = ({ services, get, set, now, commit }: Core, parts: Parts): Lifecycle => {
  const { clock, device, network, reminders } = services;
  let stopTick: Stop | undefined;
  let visible = true;

  /** The only timer of an idle app. It touches neither storage nor the network, except to begin a new day. */
  const tickAtNextMinute = (): void => {
    stopTick?.();
    if (!visible) return;
    stopTick = clock.after(MINUTE - (now() % MINUTE), () => {
      const isNewDay = dayOf(now()) !== dayOf(get().now);
      set({ now: now() });
      if (isNewDay) void parts.reconcile();
      tickAtNextMinute();
    });
  };

  const retryStorage = async (): Promise<void> => {
    await parts.load();
    await parts.flush();
  };

  const bringUpToDate = async (): Promise<void> => {
    const formats = formatsFor(device.locale());
    commit({ formats, leavingNow: {} });
    tickAtNextMinute();
    const reconciled = parts.reconcile();
    const rechecked = parts.recheckDue();
    await Promise.all([parts.readPermissions(), retryStorage()]);
    // Tidying forgets that the clock was wrong, which the reconciler has to see first.
    await Promise.all([reconciled.then(parts.tidy), rechecked, parts.importCalendar()]);
  };

  const comeForward = (): Promise<void> =>
    device.isZoneStale() ? parts.flush().then(device.restart).catch(bringUpToDate) : bringUpToDate();

  const openSubject = ({ subject, action }: Tap): void => {
    const { owner, id, day } = subject;
    const trip = get().trips.find((other) => other.id === id);
    if (action === 'finish' && owner === 'tasks') parts.setTaskDone(id, day, true);
    // A tap on an old reminder says nothing about when the user arrived, so Trip Detail asks for the time.
    if (action === 'finish' && trip && !['late', 'skipped'].includes(stateAt(trip, now()))) parts.markArrived(id);
    set({ opening: subject });
    if (trip) void parts.recheck((other) => other.id === id);
  };

  return {
    start: async (drawn) => {
      const loading = parts.load();
      reminders.onTap((tap) => void loading.then(() => openSubject(tap)));
      await loading;
      reminders.onRing((words, subject) => {
        if (reminders.needsOpenApp) set({ announcement: { ...words, subject } });
        void parts.reconcile();
      });
      network.onReconnect(() => {
        if (visible) void Promise.all([parts.recheck(({ problem }) => problem === 'offline'), parts.importCalendar()]);
      });
      device.onVisibility((isVisible) => {
        const wasVisible = visible;
        visible = isVisible;
        if (!visible) stopTick?.();
        else if (!wasVisible) void comeForward();
      });
      await drawn;
      await comeForward();
    },
    refresh: async () => {
      commit({ refreshing: true });
      await Promise.all([parts.recheck(), parts.importCalendar(), parts.reconcile()]);
      set({ refreshing: false });
    },
    retryStorage,
    openSubject,
  };
};
