import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { COLLECTIONS } from '@/rules/model';
import { decode, encode, keyOf } from '@/services/storage/format';
import { FakePhone } from '../../tools/phone/phone';
import { unanswered } from '../../tools/phone/process';
import { seededRandom } from '../../tools/random';
import { act } from '../../tools/replay/user';
import { fullPhone } from './fullPhone';
import {
  addTask,
  addTrip,
  at,
  closedUntil,
  draft,
  isoAt,
  newPhone,
  openPhone,
  PLATFORMS,
  reopenAt,
  rung,
  stateOf,
  tripOf,
} from './helpers';

const DAY = 86_400_000;
const recordsOf = (state, name) => [state[name]].flat();
const idsOf = (state, name) => state[name].map((record) => record.id ?? record.taskTemplateId);
const USER_DATA = ['places', 'trips', 'tasks', 'tray'];

/** A phone that holds these keys, with nothing outside that would change them. */
const holding = (items, platform = 'ios') => {
  const phone = newPhone(platform);
  phone.clock.time = at('09:10');
  phone.calendar.set('error');
  phone.servers.intercept = unanswered;
  for (const [key, text] of items) phone.storage.items.set(key, text);
  return phone;
};

for (const [fixture, addedSince] of [
  ['format-1', ['openings']],
  ['format-1-openings', []],
]) {
  test(`${fixture} opens whole`, async () => {
    const stored = JSON.parse(readFileSync(`tests/fixtures/${fixture}.json`, 'utf8'));
    const phone = holding(Object.entries(stored));
    await phone.open();
    const state = stateOf(phone);
    assert.deepEqual(state.storage, { unread: [], newer: false, damaged: false, writeFailed: false });
    const names = COLLECTIONS.filter((name) => !addedSince.includes(name));
    assert.deepEqual(Object.keys(stored).sort(), names.map(keyOf).sort());
    for (const name of names) {
      assert.ok(recordsOf(state, name).length > 0, name);
      assert.deepEqual(
        JSON.parse(encode(structuredClone(state[name]))).records,
        JSON.parse(stored[keyOf(name)]).records,
        name,
      );
    }
    assert.deepEqual([tripOf(phone, 'Früh 🚗').leaveAt, state.streak.current], [at('08:25', 1), 1]);
  });
}

test('records that were read are written back whole, however their key was laid out', async () => {
  const { trips } = stateOf(await fullPhone());
  const text = encode(trips);
  for (const layout of [text, text.replaceAll('\n', ''), JSON.stringify(JSON.parse(text), null, 2), `${text}\n`]) {
    const [first, , third] = decode('trips', layout).value;
    const changed = [third, { ...first, title: 'A,\nB' }];
    assert.deepEqual(decode('trips', encode(changed)), { value: changed, damaged: false });
  }
});

test('a truncated or garbled key loses no intact record, and its text is set aside', async () => {
  const original = await fullPhone();
  const random = seededRandom(7);
  for (const name of COLLECTIONS) {
    const text = original.storage.items.get(keyOf(name));
    for (let round = 0; round < 30; round += 1) {
      const cut = random.int(0, text.length - 1);
      const broken =
        text.slice(0, cut) + (round % 2 ? '' : random.pick(['\0', '"', '}', '\n', 'null', '9']) + text.slice(cut + 1));
      const phone = holding([...original.storage.items, [keyOf(name), broken]]);
      await phone.open();
      const state = stateOf(phone);
      const where = `${name}, round ${round}`;
      assert.ok(state.loaded && state.settings.onboarded, where);
      const intact = text
        .split('\n')
        .slice(1, -1)
        .map((line) => line.replace(/,$/, ''))
        .filter((line) => broken.split('\n').some((kept) => kept.replace(/,$/, '') === line));
      const isSafe = [...phone.storage.items.values()].includes(broken);
      if (state.storage.damaged || state.storage.newer) assert.ok(isSafe, where);
      else assert.equal(JSON.parse(broken).records.length, text.split('\n').length - 2, where);
      for (const other of USER_DATA.filter((one) => !state.storage.unread.includes(one))) {
        const wanted =
          other === name
            ? idsOf({ [name]: intact.map((line) => JSON.parse(line)) }, name)
            : idsOf(stateOf(original), other);
        assert.deepEqual(
          wanted.filter((id) => !idsOf(state, other).includes(id)),
          [],
          where,
        );
      }
    }
  }
});

for (const platform of PLATFORMS) {
  test(`on ${platform}, a key that fails to read or is newer is never written, and keeps its reminders`, async () => {
    for (const name of COLLECTIONS) {
      for (const newer of [false, true]) {
        const phone = await fullPhone(platform);
        const { storage, notifications } = phone;
        const [key, before, pending] = [keyOf(name), stateOf(phone), [...notifications.pending.keys()]];
        const text = newer ? '{"version":2,"records":"another shape"}' : storage.items.get(key);
        phone.kill();
        storage.items.set(key, text);
        storage.failsRead = (asked) => !newer && asked === key;
        await phone.open();
        assert.deepEqual([stateOf(phone).storage.unread, stateOf(phone).storage.newer], [[name], newer]);
        assert.deepEqual(
          pending.filter((id) => !notifications.pending.has(id)),
          [],
          name,
        );
        const refusals = [
          await act(phone, { do: 'addTrip', title: 'New', to: 'Office', from: 'School', arrive: isoAt('09:00', 5) }),
          await act(phone, { do: 'addTask', title: 'New', due: isoAt('20:00') }),
          await act(phone, { do: 'addPlace', name: 'Clinic' }),
        ];
        await phone.settle();
        assert.equal(storage.items.get(key), text, name);
        assert.equal(refusals.includes('unreadable'), [...USER_DATA, 'entitlement'].includes(name), name);
        if (newer) continue;
        storage.failsRead = () => false;
        await reopenAt(phone, at('09:11'));
        assert.deepEqual(stateOf(phone).storage.unread, []);
        for (const other of USER_DATA)
          assert.deepEqual(
            idsOf(before, other).filter((id) => !idsOf(stateOf(phone), other).includes(id)),
            [],
            name,
          );
        assert.equal(stateOf(phone).streak.current, 1, name);
      }
    }
  });
}

test('damage that cannot be set aside is not overwritten', async () => {
  const phone = holding([['ltp.trips', '{"version":1,"rec']]);
  phone.storage.failsWrite = (key) => key.includes('damaged');
  await phone.open();
  assert.deepEqual(
    [stateOf(phone).storage.unread, phone.storage.items.get('ltp.trips')],
    [['trips'], '{"version":1,"rec'],
  );
});

test('a lost ledger does not ring again what has rung', async () => {
  const phone = await openPhone();
  await addTrip(phone);
  await closedUntil(phone, at('08:10'));
  phone.notifications.shown.clear();
  phone.storage.items.set('ltp.ledger', '');
  await phone.open();
  await closedUntil(phone, at('10:00'));
  assert.deepEqual(rung(phone), ['08:00 ready Work', '08:30 leave Work', '09:00 arrive Work']);
});

test('a failed write is shown and retried, and the reminders are set meanwhile', async () => {
  const phone = await openPhone();
  phone.storage.failsWrite = () => true;
  await addTask(phone);
  assert.deepEqual([stateOf(phone).storage.writeFailed, phone.notifications.pending.size], [true, 2]);
  phone.storage.failsWrite = () => false;
  await phone.advanceTo(at('06:05'));
  assert.equal(stateOf(phone).storage.writeFailed, false);
  phone.kill();
  await phone.open();
  assert.equal(stateOf(phone).tasks.length, 1);
});

const CHANGES = {
  'a new task': (actions) => actions.saveTask({ title: 'New', dueAt: at('20:00'), repeat: 'daily', repeatDays: [] }),
  'a deleted task': (actions, { tasks }) => actions.deleteTask(tasks.find(({ title }) => title === 'Laundry').id),
  'a moved place': (actions, { places }, phone) =>
    actions.savePlace({ name: 'Office', spot: phone.spot('Home') }, places[0].id),
  'a deleted place': (actions, { places }) => actions.deletePlace(places[0].id),
  'a corrected arrival': (actions, { trips }) => actions.markArrived(trips[0].id, at('09:10')),
  'a calendar task that becomes a trip': (actions, { tasks }, phone) =>
    actions.saveTrip(draft(phone, { title: 'Review', arriveAt: at('15:00', 2) }), {
      taskId: tasks.find(({ title }) => title === 'Review').id,
    }),
};

for (const [name, change] of Object.entries(CHANGES)) {
  test(`dying between any two writes of ${name} leaves data that agrees with itself`, async () => {
    for (let writes = 0; writes < 8; writes += 1) {
      const phone = await fullPhone();
      phone.running.app.killAfter(writes);
      void change(phone.planner.actions, stateOf(phone), phone);
      await phone.settle();
      phone.kill();
      await phone.open();
      const { trips, tasks, tray, places, placeStats, streak } = stateOf(phone);
      const titles = [...trips, ...tasks]
        .map(({ title }) => title)
        .filter((title) => !['New', 'Laundry'].includes(title));
      assert.deepEqual(titles.sort(), ['Früh 🚗', 'Report', 'Review', 'Visit', 'Work']);
      for (const { taskTemplateId } of tasks)
        assert.ok(taskTemplateId === null || tray.some((item) => item.taskTemplateId === taskTemplateId));
      const next = tripOf(phone, 'Früh 🚗');
      const place = places.find(({ id }) => id === next.placeId);
      assert.equal(next.lat, place?.lat ?? phone.spot('Office').lat);
      assert.equal(next.bufferMin, placeStats.find(({ placeId }) => placeId === next.placeId)?.learnedBufferMin ?? 5);
      assert.equal(streak.current, tripOf(phone).arrivedAt > at('09:00') ? 0 : 1);
    }
  });
}

test('dying between any two writes of the folding neither loses nor repeats what old trips taught', async () => {
  for (let writes = 0; writes < 8; writes += 1) {
    const phone = await fullPhone();
    const { samples, meanLateMin } = stateOf(phone).placeStats[0];
    for (const days of [89, 90]) await reopenAt(phone, at('06:00', days));
    await closedUntil(phone, at('06:00', 91));
    phone.launch().app.killAfter(writes);
    await phone.settle();
    phone.kill();
    await phone.open();
    const { placeStats, streak } = stateOf(phone);
    assert.equal(tripOf(phone), undefined);
    assert.deepEqual([placeStats[0].samples, placeStats[0].meanLateMin, streak.best], [samples, meanLateMin, 1]);
  }
});

test('five years of heavy use fit on Android, and the folding changes neither streak nor buffer', async () => {
  process.env.TZ = 'UTC';
  const phone = new FakePhone('android', Date.parse('2027-01-04')).setUp();
  const random = seededRandom(5);
  await phone.open();
  await act(phone, { do: 'addPlace', name: 'Office' });
  const expected = { mean: 0, current: 0, best: 0 };
  for (let week = 0; week < 261; week += 1) {
    const { actions } = phone.planner;
    const monday = phone.clock.now();
    const slots = (perDay) =>
      Array.from(
        { length: 7 * perDay },
        (_, index) => monday + Math.floor(index / perDay) * DAY + (8 + (index % perDay) * 3) * 3_600_000,
      );
    const saves = await Promise.all(
      slots(4).map((arriveAt) =>
        actions.saveTrip(
          draft(phone, { title: 'Meeting at the harbour office', arriveAt, from: phone.spot('Home') }),
          {},
        ),
      ),
    );
    for (const dueAt of slots(5))
      assert.equal(
        actions.saveTask({ title: `Something to do, no. ${dueAt / 3_600_000}`, dueAt, repeat: 'none', repeatDays: [] }),
        null,
      );
    await reopenAt(phone, monday + 7 * DAY);
    let dayIsLate = false;
    saves.forEach(({ trip }, index) => {
      const lateMin = random.chance(0.02) ? random.int(1, 40) : -random.int(0, 4);
      actions.markArrived(trip.id, trip.arriveAt + lateMin * 60_000);
      expected.mean = 0.7 * expected.mean + 0.3 * lateMin;
      dayIsLate ||= lateMin > 0;
      if (index % 4 < 3) return;
      expected.current = dayIsLate ? 0 : expected.current + 1;
      expected.best = Math.max(expected.best, expected.current);
      dayIsLate = false;
    });
    await phone.settle();
  }
  phone.kill();
  await phone.open();
  const { placeStats, streak, trips, tray, storage } = stateOf(phone);
  const sizes = [...phone.storage.items.values()].map((text) => Buffer.byteLength(text));
  assert.deepEqual(storage, { unread: [], newer: false, damaged: false, writeFailed: false });
  assert.ok(Math.max(...sizes) < 1_500_000 && sizes.reduce((sum, size) => sum + size) < 3_000_000);
  assert.deepEqual([trips.length, tray.length, placeStats[0].samples], [90 * 4, 261 * 35, 261 * 28]);
  assert.deepEqual([streak.current, streak.best], [expected.current, expected.best]);
  assert.ok(Math.abs(placeStats[0].meanLateMin - expected.mean) < 1e-9);
});

test('a key near Android’s limit refuses more, and so does the 501st trip', async () => {
  const entry = (index) => ({
    taskTemplateId: String(index),
    title: 'x'.repeat(80),
    repeat: 'none',
    repeatDays: [],
    lastPlantedAt: 0,
  });
  const phone = newPhone('android').seed({ tray: Array.from({ length: 10_000 }, (_, index) => entry(index)) });
  await phone.open();
  assert.equal(await act(phone, { do: 'addTask', title: 'More', due: isoAt('20:00') }), 'storageFull');

  await addTrip(phone, '09:00', { arrive: isoAt('09:00', 9) });
  const trip = tripOf(phone);
  phone.kill();
  phone.seed({
    trips: Array.from({ length: 500 }, (_, index) => ({
      ...trip,
      id: String(index),
      notificationIds: ['r', 'l', 'a'].map((kind) => index + kind),
    })),
  });
  await phone.open();
  assert.equal(
    await act(phone, { do: 'addTrip', title: 'More', to: 'Office', arrive: isoAt('20:00') }),
    'tooManyTrips',
  );
  assert.equal(phone.notifications.pending.size, 401);
});
