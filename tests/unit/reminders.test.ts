import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createMemoryReminders } from '@/services/reminders/memory';
import { about } from '../../tools/replay/observe';
import { act } from '../../tools/replay/user';
import {
  addTask,
  addTrip,
  at,
  clockOf,
  closedUntil,
  does,
  isoAt,
  lastRung,
  newPhone,
  openPhone,
  pendingOf,
  PLATFORMS,
  reopenAt,
  rung,
  stateOf,
  tripOf,
} from './helpers';

const words = ({ content }) => [content.title, content.body];

for (const platform of PLATFORMS) {
  describe(platform, () => {
    test('a reconcile with nothing changed makes no call', async () => {
      const phone = await openPhone(platform);
      await addTrip(phone);
      await addTask(phone, '14:00', { repeat: 'daily' });
      phone.notifications.calls.length = 0;
      const { writes } = phone.storage;
      await phone.advanceTo(at('06:20'));
      await phone.planner.actions.reconcile();
      assert.deepEqual(phone.notifications.calls, []);
      assert.equal(phone.storage.writes, writes);
    });

    test('a cold start arms everything again on Android, and nothing on iOS', async () => {
      const phone = await openPhone(platform);
      await addTask(phone);
      await closedUntil(phone, at('07:00'));
      phone.notifications.calls.length = 0;
      await phone.open();
      assert.equal(phone.notifications.calls.length, platform === 'android' ? 2 : 0);
    });

    test('editing one trip touches only the reminders that it affects', async () => {
      const phone = await openPhone(platform);
      await addTrip(phone);
      await addTrip(phone, '09:00', { title: 'Other', arrive: isoAt('09:00', 1) });
      await addTask(phone);
      const before = tripOf(phone).notificationIds;
      phone.notifications.calls.length = 0;
      await does(phone, { do: 'editTrip', title: 'Work', arrive: isoAt('10:00') });
      const expected = [
        ...before.map((id) => `cancel ${id}`),
        ...tripOf(phone).notificationIds.map((id) => `schedule ${id}`),
      ];
      assert.deepEqual(phone.notifications.calls.toSorted(), expected.sort());
    });

    test('dying at any point of a save or a recheck never doubles a reminder', async () => {
      for (let changes = 0; changes < 9; changes += 1) {
        for (const jam of [false, true]) {
          const phone = await openPhone(platform);
          if (jam) await addTrip(phone);
          phone.running.app.killAfter(changes);
          phone.servers.setTraffic(jam ? 5 : 25);
          void (jam
            ? phone.planner.actions.refresh()
            : act(phone, { do: 'addTrip', title: 'Work', to: 'Office', arrive: isoAt('09:00') }));
          await phone.settle();
          await closedUntil(phone, at('08:10'));
          phone.notifications.shown.clear();
          await phone.open();
          await closedUntil(phone, at('12:00'));
          const kinds = phone.notifications.delivered.map((one) => about(one).kind);
          assert.deepEqual(kinds, [...new Set(kinds)], `after ${changes} changes`);
          if (changes > 0) assert.deepEqual(kinds.slice(-2), ['leave', 'arrive']);
        }
      }
    });

    test('the lock screen says what, where, when, how long and how old the traffic is', async () => {
      const phone = await openPhone(platform);
      await addTrip(phone, '09:00', { arrive: isoAt('09:00', 1) });
      const journey = '25 min drive, typical traffic, checked Mon 8 Mar, 06:00';
      assert.deepEqual(words(pendingOf(phone, 'ready')), [
        'Get ready: Work',
        `Leave at 08:30 for Office. ${journey}. Tap to check traffic again.`,
      ]);
      assert.deepEqual(words(pendingOf(phone, 'leave')), ['Leave now: Work', `To reach Office by 09:00. ${journey}.`]);
    });

    test('a catch-up tells the truth and keeps its time', async () => {
      const phone = await openPhone(platform);
      await addTrip(phone, '06:12');
      await reopenAt(phone, at('06:00:30'));
      assert.equal(pendingOf(phone, 'ready').fireAt, at('06:01'));
      assert.equal(pendingOf(phone, 'leave').fireAt, at('06:02'));
      assert.match(pendingOf(phone, 'ready').content.body, /^Leave right away/);
      assert.equal(pendingOf(phone, 'leave').content.title, 'Leave now: about 15 min late');
    });

    test('get-ready is dropped when leave-now is due first, and nothing catches up after the arrival', async () => {
      const phone = await openPhone(platform);
      await addTrip(phone, '06:31');
      await addTrip(phone, '06:01', { title: 'Dash', to: 'School', from: 'Home', arrive: isoAt('06:00:50') });
      await reopenAt(phone, at('06:05'));
      await closedUntil(phone, at('08:00'));
      assert.deepEqual(rung(phone), ['06:00 arrive Dash', '06:01 leave Work', '06:31 arrive Work']);
    });

    test('a permission granted after a moment has passed catches up', async () => {
      const phone = await openPhone(platform);
      await addTrip(phone);
      phone.notifications.permission.set(false);
      await reopenAt(phone, at('07:00'));
      phone.setVisible(false);
      await phone.advanceTo(at('08:10'));
      phone.notifications.permission.set(true);
      await phone.open();
      await closedUntil(phone, at('10:00'));
      assert.deepEqual(rung(phone), ['08:11 ready Work', '08:30 leave Work', '09:00 arrive Work']);
    });

    test('"I\'m here" from a cold start is applied once, clears the screen and can be undone', async () => {
      const phone = await openPhone(platform);
      await addTrip(phone);
      await closedUntil(phone, at('08:50'));
      await phone.tap(lastRung(phone), { button: true });
      assert.equal(tripOf(phone).arrivedAt, at('08:50'));
      assert.deepEqual(phone.felt, ['success']);
      assert.equal(phone.notifications.shown.size + phone.notifications.pending.size, 0);
      stateOf(phone).announcement.undo();
      await phone.settle();
      await closedUntil(phone, at('10:00'));
      assert.deepEqual(rung(phone), ['08:00 ready Work', '08:30 leave Work', '09:00 arrive Work']);
    });

    test('"I\'m here" hours later opens the trip without teaching that lateness', async () => {
      const phone = await openPhone(platform);
      await addTrip(phone);
      await closedUntil(phone, at('18:00'));
      await phone.tap(lastRung(phone), { button: true });
      assert.deepEqual([tripOf(phone).state, tripOf(phone).arrivedAt], ['late', null]);
      assert.equal(stateOf(phone).opening.id, tripOf(phone).id);
    });

    test('a tap on get-ready opens the trip and rechecks traffic', async () => {
      const phone = await openPhone(platform);
      await addTrip(phone);
      await phone.advanceTo(at('08:01'));
      phone.servers.setTraffic(37);
      await phone.tap(lastRung(phone));
      assert.equal(stateOf(phone).opening.id, tripOf(phone).id);
      assert.equal(stateOf(phone).announcement.body, 'Traffic added 12 min: leave at 08:18');
    });

    test('the alarm uses the chosen sound, and gives way to an earlier task', async () => {
      const phone = await openPhone(platform);
      await addTrip(phone, '09:00', { alarm: true });
      phone.planner.actions.changeSettings({ alarmSound: 'bells' });
      await phone.settle();
      const { content, trigger } = pendingOf(phone, 'alarm');
      assert.deepEqual(
        [content.sound, content.interruptionLevel, trigger.channelId, trigger.delivery],
        ['alarm_bells.wav', 'timeSensitive', 'alarm_bells', 'alarmClock'],
      );
      assert.equal(pendingOf(phone, 'leave').trigger.delivery, 'alarmClock');
      await addTask(phone, '07:00');
      assert.equal(pendingOf(phone, 'alarm'), undefined);
      assert.equal(clockOf(pendingOf(phone, 'ready').fireAt), '08:00');
    });

    test('a refused call is reported, and a retry mends it', async () => {
      const phone = await openPhone(platform);
      phone.notifications.refusing = true;
      await addTrip(phone);
      assert.equal(stateOf(phone).reminders.failed, true);
      phone.notifications.refusing = false;
      await phone.planner.actions.reconcile();
      assert.deepEqual([stateOf(phone).reminders.failed, phone.notifications.pending.size], [false, 3]);
    });

    test('a change to the 12-hour clock rewords what is pending', async () => {
      const phone = await openPhone(platform);
      await addTask(phone);
      phone.locale = { ...phone.locale, uses24h: false };
      await reopenAt(phone, at('07:00'));
      assert.equal(pendingOf(phone, 'due').content.body, 'Due at 2:00\u00A0PM.');
    });

    test('what users type stays text', async () => {
      const phone = await openPhone(platform);
      const title = '$t(app.name) {{time}} $& <b>&';
      await addTask(phone, '14:00', { title });
      assert.equal(pendingOf(phone, 'due').content.title, `Due now: ${title}`);
    });
  });
}

test('over budget, leave-now outlasts the other reminders and the notice comes before the first gap', async () => {
  const phone = await openPhone('ios');
  for (const due of ['10:00', '11:00', '12:00', '13:00', '14:00'])
    await addTask(phone, due, { title: due, repeat: 'daily' });
  await addTrip(phone, '09:00', { arrive: isoAt('09:00', 30) });
  assert.equal(phone.notifications.pending.size, 61);
  assert.equal(pendingOf(phone, 'leave').fireAt, at('08:30', 30));
  assert.equal(pendingOf(phone, 'ready'), undefined);
  assert.ok(pendingOf(phone, 'notice').fireAt <= stateOf(phone).reminders.coveredUntilAt);
});

test('granting exact alarms arms the inexact ones again', async () => {
  const phone = newPhone('android');
  phone.setExactAlarms(false);
  await phone.open();
  await addTrip(phone);
  assert.equal(stateOf(phone).reminders.exact, false);
  phone.setExactAlarms(true);
  await reopenAt(phone, at('06:00'));
  await closedUntil(phone, at('12:00'));
  assert.deepEqual(rung(phone), ['08:00 ready Work', '08:30 leave Work', '09:00 arrive Work']);
});

test('an inexact alarm that is running late is neither cancelled nor repeated', async () => {
  const phone = newPhone('android');
  phone.setExactAlarms(false);
  phone.notifications.lateness = () => 600_000;
  await phone.open();
  await addTrip(phone);
  await reopenAt(phone, at('08:05'));
  await closedUntil(phone, at('12:00'));
  assert.deepEqual(rung(phone), ['08:10 ready Work', '08:40 leave Work', '09:10 arrive Work']);
});

test('Android has a silent channel for the heads-up and an alarm-volume one for each sound, and sees one muted', async () => {
  const phone = await openPhone('android');
  const { channels } = phone.notifications;
  assert.deepEqual([channels.get('headsUp').sound, channels.get('headsUp').enableVibrate], [null, false]);
  for (const sound of ['sunrise', 'bells', 'pulse'])
    assert.equal(channels.get(`alarm_${sound}`).audioAttributes.usage, 4);
  assert.equal(stateOf(phone).reminders.muted, false);
  channels.get('leave').importance = 2;
  await reopenAt(phone, at('07:00'));
  assert.equal(stateOf(phone).reminders.muted, true);
});

test('the in-memory stand-in rings through the open app', async () => {
  const phone = newPhone();
  phone.overrides = ({ clock }) => ({ reminders: createMemoryReminders(clock) });
  await phone.open();
  await addTask(phone, '07:00');
  await phone.advanceTo(at('06:45'));
  assert.equal(stateOf(phone).announcement.title, 'In 15 min: Report');
});

test('an idle app neither reads, writes nor asks', async () => {
  const phone = await openPhone();
  await addTrip(phone);
  const counts = () => [phone.storage.reads, phone.storage.writes, phone.servers.sent.length, phone.location.requests];
  const before = counts();
  await phone.advanceTo(at('07:55'));
  assert.deepEqual(counts(), before);
  assert.equal(stateOf(phone).now, at('07:55'));
});
