import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { whereaboutsOf } from '@/rules/calendar/location';
import { hasVideoLink } from '@/rules/calendar/videoLinks';
import { bannersOf } from '@/rules/timeline';
import { draftOf } from '@/rules/tripDraft';
import {
  address,
  at,
  clockOf,
  closedUntil,
  does,
  draft,
  isoAt,
  newPhone,
  pendingOf,
  PLATFORMS,
  reopenAt,
  rung,
  stateOf,
  tripOf,
} from './helpers';

const ADDRESSES = [
  address('418', 'Alder Row', 'Marlow Falls', { postcode: '97999' }),
  address('14', 'Kiebitzstraße', 'Grünwalde', { countrycode: 'DE', lat: 45.1 }),
  address('5', 'High Street', 'Marlow Falls', { lat: 45.06 }),
  address('5', 'High Street', 'Eastmere', { lat: 45.07 }),
  address('1', 'Mill Bank', 'Marlow Falls', { name: 'Copper Kettle Coffee', lat: 45.08 }),
  address('90', 'Tannery Row', 'Eastmere', { name: 'Copper Kettle Coffee', lat: 45.09 }),
  address('3', 'Dock Road', 'Eastmere', { name: 'Gym', lat: 45.11 }),
];

const visit = (rest = {}) => ({
  id: '1',
  title: 'Visit',
  start: isoAt('09:00', 1),
  end: isoAt('10:00', 1),
  location: '418 Alder Row, Marlow Falls',
  ...rest,
});

const importing = async (events, platform = 'ios', prepare = () => {}) => {
  const phone = newPhone(platform);
  phone.servers.addresses = ADDRESSES;
  phone.calendar.set(events);
  prepare(phone);
  await phone.open();
  return phone;
};

const changeTo = async (phone, events) => {
  phone.calendar.set(events);
  await reopenAt(phone, phone.clock.now());
};

const searches = (phone) => phone.servers.sent.filter(({ body }) => !body);

for (const [location, lat] of [
  ['418 ALDER ROW,MARLOW FALLS', 45.141],
  ['418  alder row\r\nmarlow falls', 45.141],
  ['418 Alder Row', 45.141],
  ['418 Alder Row, Suite 200, Marlow Falls', 45.141],
  ['418 Alder Row #4 97999', 45.141],
  ['Dentist (418 Alder Row, Marlow Falls)', 45.141],
  ['418 Alder Row, Marlow Falls. Tel: +1 503 555 0175', 45.141],
  ['Kiebitzstraße 14, Gruenwalde', 45.1],
  ['5 High St, Eastmere', 45.07],
  ['Copper Kettle Coffee, Eastmere', 45.09],
  ['Copper Kettle Coffee, Mill Bank', 45.08],
  ['geo:45.5,-30.1', null],
  ['geo:45.52,-30.15', 45.52],
  ['45.52° S, 30.15° W', -45.52],
  ['https://www.google.com/maps/place/X/@45.53,-30.15,17z', 45.53],
  ['418 Alder Row, Springfield', null],
  ['420 Alder Row, Marlow Falls', null],
  ['41 Alder Row', null],
  ['Alder Row', null],
  ['5 High Street', null],
  ['Copper Kettle Coffee, 7 Weir Walk, Eastmere', null],
  ['Copper Kettle Coffee, Springfield', null],
  ['Gym', null],
  ['Room 418', null],
  ['99.123, 200.456', null],
]) {
  test(`"${location.replace(/\s+/g, ' ')}" ${lat === null ? 'is not guessed at' : 'is a trip'}`, async () => {
    const { trips, tasks } = stateOf(await importing([visit({ location })]));
    assert.deepEqual(
      trips.map((trip) => trip.lat),
      lat === null ? [] : [lat],
    );
    assert.equal(tasks.length, lat === null ? 1 : 0);
  });
}

test('a saved Place is matched by name, whatever the case or the room', () => {
  const place = { name: 'Office', address: '1 Dock Road' };
  const german = { name: 'Oma', address: 'Kiebitzstraße 14' };
  assert.equal(whereaboutsOf('Kiebitzstr. 14', [german]).place, german);
  for (const text of [' OFFICE ', 'the office, Room 4', '1 Dock Rd'])
    assert.equal(whereaboutsOf(text, [place]).place, place);
  assert.equal(whereaboutsOf('Office Supplies', [place]).kind, 'query');
});

test('wrapped call links are seen, and pages that only mention a service are not', () => {
  const calls = [
    'https://urldefense.proofpoint.com/v2/url?u=https-3A__zoom.us_j_123&d=x',
    'https://urldefense.com/v3/__https://teams.microsoft.com/l/meetup-join/1__;!!x',
    'https://a.example/?u=https%253A%252F%252Fmeet.google.com%252Fabc 100%',
    'HTTPS://ZOOM.US/J/1',
  ];
  assert.deepEqual(
    calls.filter((text) => !hasVideoLink(text)),
    [],
  );
  assert.deepEqual(
    ['https://zoom.us/pricing', 'https://notzoom.us/j/1', 'zoom in on the map'].filter((text) => hasVideoLink(text)),
    [],
  );
});

for (const platform of PLATFORMS) {
  describe(platform, () => {
    test('no title, note, link or phone number reaches a request', async () => {
      const secrets = {
        title: 'SECRET title',
        notes: 'SECRET note, 5 High St, Eastmere',
        url: 'https://example.com/SECRET',
      };
      const locations = [
        '418 Alder Row, Marlow Falls https://example.com/SECRET',
        'www.example.com/SECRET; 5 High St, Eastmere',
        'example.org/SECRET',
        'SECRET@example.com',
        'https://maps.example.com/?q=SECRET+street',
        'Gym, door code SECRET, +1 503 555 0175',
        'https://zoom.us/j/SECRET',
        '',
      ];
      const phone = await importing(
        locations.map((location, id) => visit({ id: String(id), location, ...secrets })),
        platform,
      );
      assert.ok(searches(phone).length >= 3 && stateOf(phone).trips.length === 2);
      assert.doesNotMatch(JSON.stringify(phone.servers.sent), /secret|example|0175/i);
    });

    test('a moved event moves its trip, and keeps the user’s title, mode and head start', async () => {
      const phone = await importing([visit()], platform);
      const trip = tripOf(phone, 'Visit');
      await phone.planner.actions.saveTrip(
        { ...draftOf(trip), title: 'Mine', mode: 'bike', arriveAt: at('08:50', 1) },
        { tripId: trip.id },
      );
      await changeTo(phone, [visit({ title: 'Renamed', start: isoAt('11:00', 1), end: isoAt('12:00', 1) })]);
      assert.deepEqual(
        stateOf(phone).trips.map(({ title, mode, arriveAt }) => [title, mode, clockOf(arriveAt)]),
        [['Mine', 'bike', '10:50']],
      );
    });

    test('a skip, a completion and a deletion survive imports and restarts, also when a copy takes over', async () => {
      const events = [
        visit(),
        visit({ id: '2', title: 'Call', location: '' }),
        visit({ id: '3', title: 'Gone', location: '' }),
      ];
      const phone = await importing(events, platform);
      await does(phone, { do: 'skipTrip', title: 'Visit' });
      await does(phone, { do: 'completeTask', title: 'Call' });
      await does(phone, { do: 'deleteTask', title: 'Gone' });
      phone.kill();
      await changeTo(
        phone,
        events.map((event) => ({ ...event, id: `copy${event.id}`, calendarId: 'work' })),
      );
      const { trips, tasks, tray } = stateOf(phone);
      assert.deepEqual(
        [...trips, ...tasks].map(({ title, state }) => `${title} ${state}`),
        ['Visit skipped', 'Call done'],
      );
      assert.deepEqual([phone.notifications.pending.size, tray], [0, []]);
    });

    test('an invitation goes when the user declines it, and for nobody else’s answer', async () => {
      const phone = await importing([], platform);
      for (const [guests, reminders] of [
        [{ 'me@example.com': 'accepted', 'other@example.com': 'declined' }, 3],
        ['error', 3],
        [{ 'Me@Example.com': 'declined', 'other@example.com': 'accepted' }, 0],
        [{ 'me@example.com': 'tentative' }, 3],
      ]) {
        await changeTo(phone, [visit({ guests })]);
        assert.equal(phone.notifications.pending.size, reminders, JSON.stringify(guests));
      }
    });

    test('switching a calendar off removes its items, and none selected means none', async () => {
      const phone = await importing(
        [visit(), visit({ id: '2', title: 'Call', location: '', calendarId: 'work' })],
        platform,
      );
      const counts = [];
      for (const calendarIds of [['work'], []]) {
        phone.planner.actions.changeSettings({ calendarIds });
        await phone.settle();
        counts.push([stateOf(phone).trips.length, stateOf(phone).tasks.length]);
      }
      assert.deepEqual(counts, [
        [0, 1],
        [0, 0],
      ]);
    });

    test('banners count dates east and west of UTC, and hide per occurrence', async () => {
      for (const zone of ['Pacific/Auckland', 'America/Los_Angeles']) {
        const fair = (firstDay, lastDay) => ({ id: 'f', title: 'Fair', firstDay, lastDay });
        const phone = await importing(
          [fair('2027-03-06', '2027-03-10'), fair('2027-03-12', '2027-03-13')],
          platform,
          (fake) => {
            process.env.TZ = zone;
            fake.clock.time = new Date('2027-03-08T12:00').getTime();
          },
        );
        const days = () =>
          bannersOf(stateOf(phone), phone.clock.now()).map(({ dayNumber, dayCount }) => [dayNumber, dayCount]);
        assert.deepEqual(days(), [[3, 5]]);
        await does(phone, { do: 'hideBanner', title: 'Fair' });
        assert.deepEqual(days(), []);
        await reopenAt(phone, new Date('2027-03-13T23:30').getTime());
        assert.deepEqual(days(), [[2, 2]]);
      }
    });
  });
}

test('look-ups are cached, and one that failed offline is made again', async () => {
  const phone = await importing([visit()], 'ios', (fake) => fake.servers.setTraffic('offline'));
  assert.equal(stateOf(phone).tasks[0].offer, 'lookup');
  phone.servers.setTraffic(25);
  await phone.settle();
  assert.deepEqual([stateOf(phone).tasks.length, tripOf(phone, 'Visit').travelMin], [0, 25]);
  phone.kill();
  await changeTo(phone, [
    visit(),
    visit({ id: '2', title: 'Again', start: isoAt('09:00', 2), end: isoAt('10:00', 2) }),
  ]);
  assert.deepEqual([searches(phone).length, stateOf(phone).trips.length], [1, 2]);
});

test('an imported trip with no travel time assumes 30 minutes and says so', async () => {
  const phone = await importing([visit({ location: '45.141, -30.072' })], 'ios', (fake) =>
    fake.servers.setTraffic('offline'),
  );
  assert.equal(tripOf(phone, 'Visit').travelMin, null);
  assert.match(pendingOf(phone, 'leave').content.body, /30 min drive assumed/);
  await closedUntil(phone, at('12:00', 1));
  assert.deepEqual(rung(phone), ['07:55 ready Visit', '08:25 leave Visit', '09:00 arrive Visit']);
});

test('a changed location follows, and a call that the user attends in person stays a trip', async () => {
  const call = visit({
    id: '2',
    title: 'Call',
    notes: 'https://zoom.us/j/1',
    start: isoAt('15:00', 1),
    end: isoAt('16:00', 1),
  });
  const phone = await importing([visit(), call]);
  const [{ id: taskId, offer }] = stateOf(phone).tasks;
  assert.equal(offer, 'inPerson');
  await phone.planner.actions.saveTrip(draft(phone, { title: 'Call', arriveAt: at('15:00', 1) }), { taskId });
  const { id } = tripOf(phone, 'Visit');
  await changeTo(phone, [visit({ location: '5 High St, Eastmere' }), call]);
  assert.deepEqual([tripOf(phone, 'Visit').id, tripOf(phone, 'Visit').lat], [id, 45.07]);
  assert.deepEqual([stateOf(phone).trips.length, stateOf(phone).tasks.length], [2, 0]);
});

test('begun, distant, untitled, long and too many events', async () => {
  const task = (id, start, title) => ({ id, title, start, end: start });
  const phone = await importing([
    { ...task('begun', isoAt('05:30'), 'Begun'), end: isoAt('07:00') },
    task('far', isoAt('12:00', 7), 'Far'),
    task('none', isoAt('10:00'), null),
    task('long', isoAt('11:00'), '👩‍👩‍👧'.repeat(200)),
    task('bad', 'not a date', 'Bad'),
  ]);
  assert.deepEqual(
    stateOf(phone).tasks.map(({ title }) => title),
    ['Untitled', `${'👩‍👩‍👧'.repeat(79)}…`],
  );
  await changeTo(
    phone,
    Array.from({ length: 310 }, (_, index) => task(String(index), isoAt('10:00', 1 + index / 100), `Event ${index}`)),
  );
  assert.deepEqual([stateOf(phone).tasks.length, stateOf(phone).calendar.overflow], [300, 10]);
});

test('the free tier and a denied calendar import nothing, and after a lapse linked events still follow', async () => {
  const free = await importing([visit()], 'ios', (fake) => fake.storage.items.delete('ltp.entitlement'));
  const denied = await importing([visit()], 'ios', (fake) => fake.calendar.permission.set(false));
  for (const phone of [free, denied]) assert.deepEqual([stateOf(phone).trips, phone.servers.sent], [[], []]);

  const lapsed = await importing([visit()], 'ios', (fake) => fake.setUp({ expiresAt: at('07:00') }));
  await reopenAt(lapsed, at('08:00'));
  await changeTo(lapsed, [visit({ start: isoAt('09:30', 1) }), visit({ id: '2', title: 'New' })]);
  assert.deepEqual(
    stateOf(lapsed).trips.map(({ title, arriveAt }) => [title, clockOf(arriveAt)]),
    [['Visit', '09:30']],
  );
});
