import { reminderWords } from '@/locales/reminders';
import { believedNow } from '@/rules/clockError';
import { unlessSame } from '@/rules/lists';
import { changesFor, type Changes } from '@/rules/reminders/changes';
import { entriesBeforeCalls, IMMINENT, isImminent, ledgerOf, type Listed } from '@/rules/reminders/ledger';
import { TEST_ID, type Reminder, type TestKind } from '@/rules/reminders/plan';
import { offsetMinAt, SECOND } from '@/rules/time';
import { isOpen } from '@/rules/trips';
import type { Core } from './core';
import type { Persistence } from './persistence';
import { oneAtATime } from './serial';
import type { ReminderStatus } from './state';

const TEST_DELAY = 5 * SECOND;

export interface Reconciler {
  /** Makes the system's pending reminders match the plan. */
  reconcile(): Promise<void>;
  /** Resolves to whether the system took it. */
  sendTest(kind: TestKind): Promise<boolean>;
}

/** The words depend on the facts, the clock style and the zone. */
const stampOf = ({ fireAt, catchUp, facts }: Reminder, uses24h: boolean): string =>
  JSON.stringify([facts, fireAt, catchUp, uses24h, offsetMinAt(fireAt)]);

export const createReconciler = ({ store, services, get, set, now }: Core, { flush }: Persistence): Reconciler => {
  const os = services.reminders;
  let rearm = os.losesAlarms;
  const stamp = (reminder: Reminder): string => stampOf(reminder, get().formats.uses24h);
  const report = (status: Partial<ReminderStatus>): void => set({ reminders: { ...get().reminders, ...status } });

  const arm = (reminder: Reminder): Promise<unknown> =>
    // iOS rejects a time under a second away, and Android drops one that has passed.
    os.schedule(reminder.id, Math.max(reminder.fireAt, now() + IMMINENT), reminder.facts.kind, {
      ...reminderWords(reminder, get().formats),
      subject: reminder.subject,
      catchUp: reminder.catchUp,
      sound: get().settings.alarmSound,
      stamp: stamp(reminder),
    });

  const record = async (entries: Changes['entries'], liveIds: Changes['liveIds']): Promise<void> => {
    const { ledger, openings } = get();
    set({ ledger: unlessSame(ledger, ledgerOf(entries, liveIds, believedNow(openings, now()))) });
    await flush();
  };

  const remove = async ({ cancel, dismiss, entries }: Changes): Promise<void> => {
    const openTrips = new Set(get().trips.flatMap((trip) => (isOpen(trip, now()) ? trip.id : [])));
    const isOfFinishedTrip = ({ subject }: Listed): boolean => subject?.owner === 'trips' && !openTrips.has(subject.id);
    const finished = new Set(
      [...cancel, ...dismiss].filter(isOfFinishedTrip).flatMap(({ subject }) => subject?.id ?? []),
    );
    const otherIds = (listed: Listed[]): string[] => listed.filter((one) => !isOfFinishedTrip(one)).map(({ id }) => id);
    await Promise.all([...[...finished].map(os.cancelAll), os.cancel(otherIds(cancel)), os.dismiss(otherIds(dismiss))]);
    for (const { id, fireAt } of cancel) if (fireAt > now()) entries.delete(id);
  };

  /** Resolves to the ids that the system refused. */
  const apply = async (changes: Changes, pending: Listed[]): Promise<Set<string>> => {
    const { cancel, schedule, entries, liveIds } = changes;
    // The ledger is written first. If the app dies before the call, a catch-up is forgone, but nothing rings twice.
    await record(entriesBeforeCalls(entries, cancel, schedule), liveIds);
    // Removing comes first, so that the system never holds more than the budget.
    await remove(changes);
    const pendingAt = new Map(pending.map(({ id, fireAt }) => [id, fireAt]));
    const refused = new Set<string>();
    for (const reminder of schedule) {
      const { id, fireAt, subject } = reminder;
      // The app can be suspended between two calls, and time has then overtaken the plan.
      if (subject && (isImminent(pendingAt.get(id) ?? Infinity, now()) || fireAt < now() - IMMINENT)) {
        void reconcile();
        continue;
      }
      try {
        await arm(reminder);
        if (subject) entries.set(id, { id, fireAt, rung: false });
      } catch {
        refused.add(id);
      }
    }
    await record(entries, liveIds);
    return refused;
  };

  const run = async (): Promise<void> => {
    const [{ status }, delivery] = await Promise.all([os.permission(), os.delivery(get().settings.alarmSound)]);
    // Alarms that were set while inexact stay inexact, and revoking the permission cancels the exact ones.
    rearm ||= delivery.exact !== get().reminders.exact;
    report(delivery);
    const [pending, shown] = await Promise.all([os.pending(), os.shown()]);
    const changes = changesFor({
      data: get(),
      pending,
      shown,
      unread: get().storage.unread,
      allowed: status === 'granted',
      rearm,
      budget: os.budget,
      stampOf: stamp,
      now: now(),
    });
    const refused = await apply(changes, pending);
    // Reminders of an unread collection were left alone, and still need arming once it is read.
    rearm &&= refused.size > 0 || get().storage.unread.some((name) => name === 'trips' || name === 'tasks');
    report({
      failed: refused.size > 0,
      scheduled: changes.wanted.filter(({ id }) => !refused.has(id)),
      coveredUntilAt: changes.coveredUntilAt,
    });
  };

  const reconcile = oneAtATime(async () => {
    if (get().loaded) await run().catch(() => report({ failed: true }));
  });

  store.subscribe((state, before) => {
    const inputs = ['trips', 'tasks', 'settings', 'formats'] as const;
    if (before.loaded && inputs.some((name) => state[name] !== before[name])) void reconcile();
  });

  return {
    reconcile,
    sendTest: (kind) =>
      arm({ id: TEST_ID, fireAt: now() + TEST_DELAY, catchUp: false, subject: null, facts: { kind } }).then(
        () => true,
        () => false,
      ),
  };
};
