import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { fullPhone } from './fullPhone';
import {
  addTask,
  addTrip,
  at,
  clockOf,
  closedUntil,
  does,
  isoAt,
  openPhone,
  pendingOf,
  PLATFORMS,
  reopenAt,
  rung,
  stateOf,
  tripOf,
} from './helpers';

const THE_THREE = ['08:00 ready Work', '08:30 leave Work', '09:00 arrive Work'];

for (const platform of PLATFORMS) {
  describe(`a clock that is set by hand on ${platform}`, () => {
    test('a catch-up does not keep its time when the clock is put back', async () => {
      const phone = await openPhone(platform);
      await addTrip(phone, '06:12');
      await reopenAt(phone, at('05:45'));
      assert.deepEqual(
        ['ready', 'leave'].map((kind) => clockOf(pendingOf(phone, kind).fireAt)),
        ['05:46', '05:47'],
      );
    });

    test('what rang with the app closed and was swiped away does not ring again', async () => {
      const phone = await openPhone(platform);
      await addTrip(phone);
      await closedUntil(phone, at('08:05'));
      phone.notifications.shown.clear();
      await reopenAt(phone, at('07:45'));
      await closedUntil(phone, at('10:00'));
      assert.deepEqual(rung(phone), THE_THREE);
    });

    test('a list that the system has lost is not taken to have rung', async () => {
      const phone = await openPhone(platform);
      await addTrip(phone);
      await closedUntil(phone, at('07:45'));
      phone.notifications.pending.clear();
      await phone.open();
      await closedUntil(phone, at('10:00'));
      assert.deepEqual(rung(phone), THE_THREE);
    });

    test('a reminder that the app died setting is not taken to have rung', async () => {
      for (let changes = 1; changes < 8; changes += 1) {
        const phone = await openPhone(platform);
        await addTrip(phone);
        phone.running.app.killAfter(changes + 1);
        phone.planner.actions.saveTask({ title: 'Call', dueAt: at('06:30'), repeat: 'none', repeatDays: [] });
        await phone.settle();
        await closedUntil(phone, at('06:01'));
        await phone.open();
        await closedUntil(phone, at('07:00'));
        assert.deepEqual(rung(phone), ['06:15 headsUp Call', '06:30 due Call'], `after ${changes} changes`);
      }
    });

    for (const [days, opened] of [
      [1, false],
      [1, true],
      [400, true],
    ]) {
      test(`after a date ${days * 24} hours ahead, ${opened ? 'seen' : 'unseen'} by the app, all ring at their real times`, async () => {
        const phone = await openPhone(platform);
        await addTrip(phone);
        await addTask(phone);
        await closedUntil(phone, at('06:00', days));
        if (opened) await phone.open();
        phone.notifications.delivered.length = 0;
        await reopenAt(phone, at('07:30'));
        assert.deepEqual([tripOf(phone).state, phone.notifications.shown.size], ['planned', 0]);
        await closedUntil(phone, at('15:00'));
        assert.deepEqual(rung(phone), [...THE_THREE, '13:45 headsUp Report', '14:00 due Report']);
      });
    }

    test('what rang at its real time stays rung through a wrong date', async () => {
      const phone = await openPhone(platform);
      await addTrip(phone);
      await reopenAt(phone, at('08:05', 30));
      // Leave-now and arrive rang as the date leapt.
      phone.notifications.delivered.splice(1);
      await reopenAt(phone, at('08:10'));
      await closedUntil(phone, at('10:00'));
      assert.deepEqual(rung(phone), THE_THREE);
    });

    test('an occurrence that rang before its series was edited does not ring again', async () => {
      const phone = await openPhone(platform);
      await addTask(phone, '14:00', { repeat: 'daily' });
      await reopenAt(phone, at('14:10'));
      for (const clock of ['16:00', '17:00']) {
        const edit = { title: 'Report', dueAt: at(clock, 1), repeat: 'daily', repeatDays: [] };
        assert.equal(phone.planner.actions.saveTask(edit, stateOf(phone).tasks[0].id), null);
      }
      await phone.settle();
      await reopenAt(phone, at('13:40'));
      await closedUntil(phone, at('23:00'));
      assert.deepEqual(rung(phone), ['13:45 headsUp Report', '14:00 due Report']);
    });

    test('a clock that was reset to years ago rings nothing again', async () => {
      const phone = await openPhone(platform);
      await addTrip(phone);
      await addTask(phone);
      await reopenAt(phone, at('15:00'));
      await reopenAt(phone, Date.parse('2001-01-01'));
      assert.deepEqual([tripOf(phone).state, phone.notifications.pending.size], ['late', 0]);
    });
  });
}

test('an alarm that a force stop lost, and a wrong clock made overdue, is armed again', async () => {
  const phone = await openPhone('android');
  await addTask(phone);
  phone.forceStop();
  await reopenAt(phone, at('14:30'));
  await reopenAt(phone, at('07:00'));
  await closedUntil(phone, at('15:00'));
  assert.deepEqual(rung(phone), ['13:45 headsUp Report', '14:00 due Report']);
});

test('a trip that a wrong clock made ready or leaving is planned again', async () => {
  for (const [clock, state] of [
    ['08:10', 'ready'],
    ['08:40', 'leaving'],
  ]) {
    const phone = await openPhone();
    await addTrip(phone);
    await reopenAt(phone, at(clock));
    await reopenAt(phone, at('07:50'));
    assert.equal(tripOf(phone).state, state);
    await reopenAt(phone, at('06:30'));
    assert.equal(tripOf(phone).state, 'planned');
  }
});

test('two days with a date far ahead or behind lose nothing', async () => {
  const kept = ({ trips, tasks, deletedEvents, placeStats, streak }) => ({
    trips: trips.map(({ id, address, state, calendarEventId }) => [id, address, state, calendarEventId]),
    tasks,
    deletedEvents,
    placeStats,
    streak,
  });
  for (const days of [7, 8, 100, 3000, -30]) {
    const phone = await fullPhone();
    await does(phone, { do: 'addTrip', title: 'Later', to: 'School', arrive: isoAt('18:00') });
    const before = kept(stateOf(phone));
    await reopenAt(phone, at('23:00', days));
    if (days !== 7) await reopenAt(phone, at('23:00', days + 1));
    await reopenAt(phone, at('09:15'));
    assert.deepEqual(kept(stateOf(phone)), before, `${days} days`);
  }
});

test('after a long absence, old records are dropped on the third day of use', async () => {
  const phone = await fullPhone();
  const counts = [];
  for (const days of [200, 200, 201, 202]) {
    await reopenAt(phone, at('12:00', days));
    counts.push(stateOf(phone).trips.length);
  }
  assert.deepEqual(counts, [3, 3, 3, 0]);
});
