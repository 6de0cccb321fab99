import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { occurrencesOf } from '@/rules/tasks';
import { dayOf } from '@/rules/time';
import { FakePhone } from '../../tools/phone/phone';
import { about } from '../../tools/replay/observe';
import {
  addTask,
  addTrip,
  at,
  clockOf,
  closedUntil,
  does,
  isoAt,
  lastRung,
  openPhone,
  pendingOf,
  PLATFORMS,
  reopenAt,
  rung,
  stateOf,
} from './helpers';

const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
const once = { title: 'Report', dueAt: at('14:00'), repeat: 'none', repeatDays: [] };
const onDay = (phone, days) => {
  const day = dayOf(at('12:00', days));
  return occurrencesOf(stateOf(phone).tasks, day, day).map(
    ({ title, dueAt, done }) => `${clockOf(dueAt)} ${title}${done ? ' done' : ''}`,
  );
};

test('in every zone, a daily task has one heads-up and one due reminder a day around each clock change of 2027', async () => {
  let changes = 0;
  for (const timeZone of Intl.supportedValuesOf('timeZone')) {
    process.env.TZ = timeZone;
    const wallClock = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const offsetAt = (instant) => new Date(instant).getTimezoneOffset();
    for (let noon = Date.parse('2027-01-01T12:00Z'); noon < Date.parse('2028-01-01'); noon += DAY) {
      if (offsetAt(noon) === offsetAt(noon + DAY)) continue;
      changes += 1;
      const first = new Date(noon - 2 * DAY);
      const startAt = first.setHours(0, 0, 0, 0);
      const phone = new FakePhone(PLATFORMS[changes % 2], startAt).setUp();
      await phone.open();
      const times = { '00:30': 30, '02:30': 150, '14:00': 840 };
      for (const [title, minutes] of Object.entries(times)) {
        assert.equal(
          phone.planner.actions.saveTask({ title, dueAt: startAt + minutes * MINUTE, repeat: 'daily', repeatDays: [] }),
          null,
        );
      }
      await phone.settle();
      await closedUntil(phone, startAt + 6 * DAY - 2 * HOUR);
      for (const title of Object.keys(times)) {
        const timesOf = (kind) =>
          phone.notifications.delivered
            .filter((one) => about(one).kind === kind && about(one).title === title)
            .map(({ deliverAt }) => deliverAt);
        const dues = timesOf('due');
        const where = `${timeZone} ${title}`;
        assert.equal(new Set(dues.map((due) => wallClock.format(due).slice(0, 10))).size, 6, where);
        assert.equal(dues.length, 6, where);
        assert.ok(dues.filter((due) => wallClock.format(due).endsWith(title)).length >= 5, where);
        assert.deepEqual(
          timesOf('headsUp'),
          dues.map((due) => due - 15 * MINUTE),
          where,
        );
      }
    }
  }
  assert.ok(changes > 200);
});

for (const platform of PLATFORMS) {
  describe(platform, () => {
    test('"Done" on yesterday’s reminder, from a cold start, completes that occurrence only', async () => {
      const phone = await openPhone(platform);
      await addTask(phone, '23:50', { repeat: 'daily' });
      await closedUntil(phone, at('07:00', 1));
      await phone.tap(lastRung(phone), { button: true });
      assert.deepEqual([onDay(phone, 0), onDay(phone, 1)], [['23:50 Report done'], ['23:50 Report']]);
      assert.deepEqual(phone.felt, ['success']);
      assert.equal(phone.notifications.shown.size, 0);
    });

    test('"Done" on the heads-up silences the due reminder', async () => {
      const phone = await openPhone(platform);
      await addTask(phone);
      await closedUntil(phone, at('13:50'));
      await phone.tap(lastRung(phone), { button: true });
      await closedUntil(phone, at('15:00'));
      assert.deepEqual(rung(phone), ['13:45 headsUp Report']);
    });

    test('the due reminder clears the heads-up while the app is open', async () => {
      const phone = await openPhone(platform);
      await addTask(phone, '06:30');
      await phone.advanceTo(at('06:30'));
      assert.deepEqual(
        [...phone.notifications.shown.values()].map((one) => about(one).kind),
        ['due'],
      );
    });

    test('flying west does not ring the same day’s occurrence again', async () => {
      const phone = await openPhone(platform);
      await addTask(phone, '10:00', { repeat: 'daily' });
      await closedUntil(phone, at('11:00'));
      phone.notifications.shown.clear();
      process.env.TZ = 'America/New_York';
      await phone.open();
      await closedUntil(phone, at('23:00'));
      assert.equal(phone.notifications.delivered.length, 2);
    });
  });
}

test('the heads-up says when the user will be travelling, for as long as that is so', async () => {
  const phone = await openPhone();
  await addTask(phone, '08:45');
  await addTrip(phone);
  assert.equal(pendingOf(phone, 'headsUp').content.body, 'Due at 08:45. You’ll be on your way to Office.');
  await does(phone, { do: 'skipTrip', title: 'Work' });
  assert.equal(pendingOf(phone, 'headsUp').content.body, 'Due at 08:45.');
});

test('editing a series changes future occurrences only', async () => {
  const phone = await openPhone();
  await addTask(phone, '07:00', { repeat: 'daily' });
  await reopenAt(phone, at('08:00'));
  await does(phone, { do: 'completeTask', title: 'Report' });
  phone.planner.actions.saveTask(
    { ...once, title: 'Review', dueAt: at('15:00'), repeat: 'daily' },
    stateOf(phone).tasks[0].id,
  );
  await phone.settle();
  assert.deepEqual([onDay(phone, 0), onDay(phone, 1)], [['07:00 Report done'], ['15:00 Review']]);
  await closedUntil(phone, at('16:00', 1));
  assert.deepEqual(rung(phone).slice(2), ['14:45 headsUp Review', '15:00 due Review']);
});

test('a series starts on its first matching day', async () => {
  const phone = await openPhone();
  await addTask(phone, '14:00', { repeat: 'custom', days: [0, 3] });
  assert.deepEqual(
    [0, 1, 2, 3, 4, 5, 6].map((days) => onDay(phone, days).length),
    [0, 0, 1, 0, 0, 0, 1],
  );
});

test('planting a running series adds one occurrence, and an unrooted one starts again', async () => {
  const phone = await openPhone();
  await addTask(phone, '14:00', { repeat: 'daily' });
  await does(phone, { do: 'plantTask', title: 'Report', due: isoAt('20:00') });
  assert.deepEqual([onDay(phone, 0).length, onDay(phone, 1).length], [2, 1]);
  assert.deepEqual(
    stateOf(phone).tray.map(({ repeat }) => repeat),
    ['daily'],
  );
  phone.planner.actions.unrootTask(stateOf(phone).tasks[0].id);
  await does(phone, { do: 'plantTask', title: 'Report', due: isoAt('09:00', 1) });
  assert.deepEqual(onDay(phone, 3), ['09:00 Report']);
});

test('Delete removes the Tray entry only with its last planting', async () => {
  const phone = await openPhone();
  await addTask(phone);
  await addTask(phone, '15:00', { title: '  report ' });
  const sizes = [stateOf(phone).tray.length];
  for (const { id } of stateOf(phone).tasks) {
    phone.planner.actions.deleteTask(id);
    sizes.push(stateOf(phone).tray.length);
  }
  assert.deepEqual(sizes, [1, 1, 0]);
});

test('the limits hold in the store’s actions', async () => {
  const free = await openPhone('ios', { pro: false });
  const place = { name: 'Office', spot: free.spot('Office') };
  assert.equal(free.planner.actions.saveTask(once), 'needsPro');
  assert.deepEqual([free.planner.actions.savePlace(place), free.planner.actions.savePlace(place)], [null, 'needsPro']);

  const { actions } = (await openPhone()).planner;
  for (const bad of [{ title: ' \n' }, { dueAt: at('05:00') }, { dueAt: NaN }, { repeat: 'custom' }])
    assert.equal(actions.saveTask({ ...once, ...bad }), 'invalid');
  const results = (count, save) => Array.from({ length: count }, save).slice(-2);
  assert.deepEqual(
    results(501, () => actions.saveTask(once)),
    [null, 'tooManyTasks'],
  );
  assert.deepEqual(
    results(101, () => actions.savePlace(place)),
    [null, 'tooManyPlaces'],
  );
});

test('after a lapse a task can be completed and edited, but not planted', async () => {
  const phone = await openPhone('ios', { expiresAt: at('07:00') });
  await addTask(phone);
  await reopenAt(phone, at('08:00'));
  const { actions } = phone.planner;
  const [{ id, taskTemplateId }] = stateOf(phone).tasks;
  assert.equal(actions.plantTask(taskTemplateId, at('18:00')), 'needsPro');
  assert.equal(actions.saveTask({ ...once, dueAt: at('15:00') }, id), null);
  actions.setTaskDone(id, null, true);
  assert.deepEqual(onDay(phone, 0), ['15:00 Report done']);
});
