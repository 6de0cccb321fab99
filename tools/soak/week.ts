import { MODES, REPEATS } from '@/rules/model';
import { nextOccurrence } from '@/rules/tasks';
import { DAY, HOUR, MINUTE, SECOND, type Instant } from '@/rules/time';
import { draftOf } from '@/rules/tripDraft';
import type { Platform } from '../phone/permission';
import { FakePhone } from '../phone/phone';
import { seededRandom, type Random } from '../random';
import { act } from '../replay/user';
import { Oracle } from './oracle';

const ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'Pacific/Auckland',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'America/Santiago',
];
/** All but the first are a few days before the clocks change in one of those zones. */
const FIRST_DAYS = [
  '2027-06-07',
  '2027-03-11',
  '2027-03-25',
  '2027-04-01',
  '2027-09-02',
  '2027-09-23',
  '2027-09-30',
  '2027-10-28',
  '2027-11-04',
];
const POINTS = ['Office', 'School', 'Clinic'];

const weighted = <T>(random: Random, choices: [weight: number, choice: T][]): T =>
  random.pick(choices.flatMap(([weight, choice]) => Array.from({ length: weight }, () => choice)));

/** Something that a user does in the open app. Not awaited, as the app may die in the middle of it. */
const userDoes = (phone: FakePhone, random: Random, newTitle: () => string): void => {
  const { store, actions } = phone.planner;
  const { trips, tasks } = store.getState();
  const now = phone.clock.now();
  const soon = (): Instant => now - (now % MINUTE) + random.int(1, random.pick([20, 120, 1440, 7000])) * MINUTE;
  const trip = trips.length > 0 ? random.pick(trips.slice(-6)) : null;
  const task = tasks.length > 0 ? random.pick(tasks) : null;
  const occurrence = task && nextOccurrence(task, now - HOUR);
  const addTrip = (): unknown =>
    act(phone, {
      do: 'addTrip',
      title: newTitle(),
      to: random.pick(POINTS),
      arrive: new Date(soon()).toISOString(),
      mode: random.pick(MODES),
      lead: random.pick([5, 30, 120]),
      alarm: random.chance(0.3),
      manual: 20,
    });
  const taskDraft = () => ({
    title: newTitle(),
    dueAt: soon(),
    repeat: random.pick(REPEATS),
    repeatDays: [random.int(0, 6), 3],
  });
  weighted<() => unknown>(random, [
    [5, () => {}],
    [6, addTrip],
    [3, () => actions.saveTask(taskDraft())],
    [1, () => Array.from({ length: 6 }, () => actions.saveTask({ ...taskDraft(), repeat: 'daily' }))],
    [2, () => actions.refresh()],
    [
      2,
      () =>
        trip &&
        actions.saveTrip(
          { ...draftOf(trip), title: newTitle(), arriveAt: trip.arriveAt + random.int(1, 200) * MINUTE },
          { tripId: trip.id },
        ),
    ],
    [1, () => trip && actions.saveTrip({ ...draftOf(trip), lead: String(random.int(5, 120)) }, { tripId: trip.id })],
    [3, () => trip && actions[random.pick(['markArrived', 'skipTrip', 'deleteTrip', 'reopenTrip'] as const)](trip.id)],
    [2, () => occurrence && actions.setTaskDone(occurrence.task.id, occurrence.day, true)],
    [1, () => task && actions[random.pick(['unrootTask', 'deleteTask'] as const)](task.id)],
    [
      1,
      () => task && actions.saveTask({ ...taskDraft(), dueAt: soon() + 2 * DAY + (task.series ? 0 : SECOND) }, task.id),
    ],
    [1, () => actions.savePlace({ name: 'Saved', spot: phone.spot(random.pick(POINTS)) })],
  ])();
};

const worldDoes = (phone: FakePhone, random: Random, oracle: Oracle): void => {
  const { notifications, servers } = phone;
  const disturb = (change: () => void) => (): void => {
    oracle.excuse();
    change();
  };
  weighted<() => unknown>(random, [
    [8, () => servers.setTraffic(random.int(3, 90))],
    [1, () => servers.setTraffic(random.pick(['offline', 'noRoute'] as const))],
    [4, () => phone.kill()],
    [2, () => phone.reboot()],
    [3, () => notifications.shown.clear()],
    [2, () => (phone.location.position = phone.spot(random.pick(['Home', ...POINTS])))],
    [1, () => (process.env.TZ = random.pick(ZONES))],
    [1, disturb(() => phone.forceStop())],
    [1, disturb(() => notifications.permission.set(false))],
    [1, disturb(() => phone.setExactAlarms(false))],
    [5, () => [notifications.permission.set(true), phone.setExactAlarms(true)]],
  ])();
};

/** One random week. `prepare` can tamper with the phone before the app first runs. */
export const playWeek = async (
  seed: number,
  platform: Platform,
  prepare?: (phone: FakePhone) => void,
): Promise<Oracle> => {
  const random = seededRandom(seed);
  process.env.TZ = random.pick(ZONES);
  const phone = new FakePhone(platform, Date.parse(random.pick(FIRST_DAYS))).setUp();
  const { clock, notifications } = phone;
  const endAt = clock.now() + 7 * DAY;
  notifications.lateness = () => random.int(0, 3600) * SECOND;
  prepare?.(phone);
  const oracle = new Oracle(phone);
  let titles = 0;

  const visit = async (): Promise<void> => {
    const shown = [...notifications.shown.values()];
    if (shown.length > 0 && random.chance(0.2)) void phone.tap(random.pick(shown), { button: random.chance(0.7) });
    oracle.beforeVisit();
    let running = phone.launch();
    if (random.chance(0.15)) running.app.killAfter(random.int(0, 12));
    await phone.settle();
    // After a change of zone the app has restarted itself.
    running = phone.running ?? running;
    if (phone.running) userDoes(phone, random, () => `Item ${(titles += 1)}`);
    await phone.settle();
    running.app.killAfter(Infinity);
    oracle.afterVisit(running.planner.store.getState(), phone.running !== null);
    phone.setVisible(false);
  };

  const moveClock = async (by: number): Promise<void> => {
    oracle.judge();
    oracle.excuse();
    clock.time += by;
    await phone.advanceTo(clock.time);
    oracle.judge();
  };

  /** Someone sets the clock a little, or sets a wrong date, perhaps opens the app, and sets it right again. */
  const setClock = async (): Promise<void> => {
    const error = random.chance(0.3) ? random.int(1, random.pick([12, 240, 9000])) * HOUR : 0;
    if (error > 0) await moveClock(error);
    if (error > 0 && random.chance(0.5)) await visit();
    if (random.chance(0.5)) notifications.shown.clear();
    await moveClock(-error || random.int(-3000, 1800) * SECOND);
    if (random.chance(0.5)) await visit();
  };

  while (clock.now() < endAt && oracle.faults.length === 0) {
    if (random.chance(0.6)) await visit();
    else if (random.chance(0.1)) await setClock();
    else worldDoes(phone, random, oracle);
    oracle.judge();
    // Most faults are races, so a good share of steps land within seconds of a delivery.
    const nearDeliveryAt = notifications.nextDeliveryAt() + random.int(-70, 70) * SECOND * random.pick([0.03, 1]);
    const nextAt = random.chance(0.3)
      ? nearDeliveryAt
      : clock.now() + random.int(1, random.pick([300, 7200, 30_000, 120_000])) * SECOND;
    await phone.advanceTo(Math.round(Math.min(endAt, Math.max(clock.now(), nextAt === Infinity ? 0 : nextAt))));
    oracle.judge();
  }
  phone.kill();
  return oracle;
};
