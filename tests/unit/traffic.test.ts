import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clashesOf } from '@/rules/clashes';
import { isAlreadyThere } from '@/rules/trips';
import { unanswered } from '../../tools/phone/process';
import { addTrip, at, clockOf, does, draft, isoAt, newPhone, openPhone, reopenAt, stateOf, tripOf } from './helpers';

const departures = (phone) => phone.servers.sent.map(({ body }) => JSON.parse(body).date_time.value.slice(11));
const startOf = (phone, title) => phone.servers.nameOf(tripOf(phone, title).start);

test('an answer that never settles stops at three requests and keeps the larger of the last two', async () => {
  const phone = await openPhone();
  phone.servers.setTraffic([{ minutes: 10 }, { after: '08:20', minutes: 50 }, { after: '08:40', minutes: 45 }]);
  await addTrip(phone);
  assert.deepEqual(departures(phone), ['08:25', '08:05', '08:45']);
  assert.equal(tripOf(phone).travelMin, 45);
});

test('a departure in the past is priced now, once', async () => {
  const phone = await openPhone();
  phone.servers.setTraffic(50);
  await addTrip(phone, '06:20');
  assert.deepEqual(departures(phone), ['06:00']);
});

test('trips beyond a day are rechecked once a day, and all of them on a refresh', async () => {
  const phone = await openPhone();
  await addTrip(phone, '09:00', { arrive: isoAt('09:00', 4) });
  const asked = async (step) => {
    phone.servers.sent.length = 0;
    await step();
    return phone.servers.sent.length;
  };
  assert.equal(await asked(() => reopenAt(phone, at('20:00'))), 0);
  assert.equal(await asked(() => reopenAt(phone, at('06:30', 1))), 1);
  assert.equal(await asked(phone.planner.actions.refresh), 1);
});

test('answers that come out of order, or after an edit or a deletion, are dropped', async () => {
  const phone = await openPhone();
  await addTrip(phone);
  const slowRefresh = async (minutes) => {
    let release;
    const gate = new Promise((resolve) => (release = resolve));
    phone.servers.setTraffic(minutes);
    phone.servers.intercept = (_sent, usual) => {
      const answer = usual();
      return gate.then(() => answer);
    };
    void phone.planner.actions.refresh();
    await phone.settle();
    phone.servers.intercept = null;
    return async () => {
      release();
      await phone.settle();
    };
  };
  let arrive = await slowRefresh(26);
  phone.servers.setTraffic(40);
  await phone.planner.actions.refresh();
  await arrive();
  assert.equal(tripOf(phone).travelMin, 40);

  arrive = await slowRefresh(41);
  phone.servers.setTraffic(20);
  await does(phone, { do: 'editTrip', title: 'Work', arrive: isoAt('11:00') });
  await arrive();
  assert.deepEqual([tripOf(phone).travelMin, clockOf(tripOf(phone).arriveAt)], [20, '11:00']);

  arrive = await slowRefresh(21);
  await does(phone, { do: 'deleteTrip', title: 'Work' });
  await arrive();
  assert.deepEqual(stateOf(phone).trips, []);
});

const FAILURES = {
  timeout: unanswered,
  refused: () => ({ status: 403, text: '<html>Forbidden</html>' }),
  busy: () => ({ status: 429, text: '{}' }),
  badReply: () => ({ status: 200, text: '' }),
  offline: () => Promise.reject(new TypeError('Network request failed')),
};

for (const [problem, intercept] of Object.entries(FAILURES)) {
  test(`a recheck that ends in ${problem} keeps the last value and its time`, async () => {
    const phone = await openPhone();
    await addTrip(phone);
    phone.servers.intercept = intercept;
    await reopenAt(phone, at('06:30'));
    await phone.advanceTo(at('06:30:08'));
    const trip = tripOf(phone);
    assert.deepEqual([trip.problem, trip.travelMin, trip.trafficCheckedAt], [problem, 25, at('06:00')]);
    assert.equal(phone.notifications.pending.size, 3);
  });
}

test('coming back online rechecks what failed', async () => {
  const phone = await openPhone();
  await addTrip(phone);
  phone.servers.setTraffic('offline');
  await phone.planner.actions.refresh();
  phone.servers.setTraffic(40);
  await phone.settle();
  assert.deepEqual([tripOf(phone).problem, tripOf(phone).travelMin], [null, 40]);
});

test('manual minutes give way to a route, with a notice', async () => {
  const phone = await openPhone();
  phone.servers.setTraffic('noRoute');
  await addTrip(phone, '09:00', { manual: 40 });
  phone.servers.setTraffic(25);
  await reopenAt(phone, at('06:30'));
  assert.equal(stateOf(phone).announcement.body, 'A route replaced the minutes you entered: leave at 08:30');
});

test('an edit offline keeps the last value only for the same journey', async () => {
  const phone = await openPhone();
  await addTrip(phone);
  phone.servers.setTraffic('offline');
  const edit = (rest) => phone.planner.actions.saveTrip(draft(phone, rest), { tripId: tripOf(phone).id });
  assert.equal((await edit({ arriveAt: at('10:00') })).trip.travelMin, 25);
  for (const other of [{ mode: 'walk' }, { to: phone.spot('Clinic') }, { from: phone.spot('School') }]) {
    assert.equal((await edit(other)).kind, 'needsMinutes');
  }
});

test('a position that never comes, or is approximate, gives way to the usual start', async () => {
  for (const [position, accuracyM] of [
    ['hangs', 20],
    [{ lat: 45.12, lng: -30.19 }, 2000],
  ]) {
    const phone = await openPhone();
    Object.assign(phone.location, { position, accuracyM });
    const saving = addTrip(phone, '07:00');
    await phone.settle();
    await phone.advanceTo(at('06:00:04'));
    await saving;
    assert.equal(tripOf(phone).start.kind, 'usual');
  }
});

test('with no usual start the position at saving is kept, unless it is the destination', async () => {
  const phone = newPhone();
  phone.storage.items.delete('ltp.settings');
  await phone.open();
  await addTrip(phone, '12:00');
  phone.location.position = phone.spot('Office');
  await reopenAt(phone, at('07:00'));
  assert.equal(startOf(phone), 'Home');
  assert.equal(
    (await phone.planner.actions.saveTrip(draft(phone, { arriveAt: at('09:00', 1) }), {})).kind,
    'needsStart',
  );
});

test('a start that is entered becomes the usual one for new trips, and leaves planned ones alone', async () => {
  const phone = await openPhone();
  await addTrip(phone, '12:00');
  await addTrip(phone, '09:00', { title: 'Second', from: 'Clinic', arrive: isoAt('09:00', 1) });
  await addTrip(phone, '09:00', { title: 'Third', arrive: isoAt('09:00', 2) });
  await phone.planner.actions.refresh();
  assert.deepEqual(
    ['Work', 'Second', 'Third'].map((title) => startOf(phone, title)),
    ['Home', 'Clinic', 'Clinic'],
  );
  phone.planner.actions.setUsualStart(phone.spot('School'));
  await phone.settle();
  assert.deepEqual(
    ['Work', 'Second', 'Third'].map((title) => startOf(phone, title)),
    ['School', 'Clinic', 'School'],
  );
});

test('after a long gap the longer journey counts, and skipping the trip before replans', async () => {
  const phone = await openPhone();
  phone.servers.setTraffic([{ minutes: 20 }, { from: 'Office', minutes: 45 }]);
  await addTrip(phone);
  await addTrip(phone, '18:00', { title: 'Evening', to: 'Clinic' });
  assert.deepEqual([startOf(phone, 'Evening'), tripOf(phone, 'Evening').travelMin], ['Office', 45]);
  await does(phone, { do: 'skipTrip', title: 'Work' });
  assert.deepEqual([startOf(phone, 'Evening'), tripOf(phone, 'Evening').travelMin], ['Home', 20]);
});

test('a trip home after work starts at work, and a second meeting there is already here', async () => {
  const phone = await openPhone();
  await addTrip(phone);
  await addTrip(phone, '11:00', { title: 'Meeting' });
  await addTrip(phone, '19:00', { title: 'Dinner', to: 'Home' });
  assert.ok(isAlreadyThere(tripOf(phone, 'Meeting')));
  assert.deepEqual([startOf(phone, 'Dinner'), tripOf(phone, 'Dinner').travelMin], ['Office', 25]);
});

test('both trips of a clash know the earliest arrival', async () => {
  const phone = await openPhone();
  await addTrip(phone);
  await addTrip(phone, '09:10', { title: 'Checkup', to: 'Clinic' });
  const { trips, now } = stateOf(phone);
  assert.deepEqual(
    trips.map((trip) => clashesOf(trip, trips, now).map(({ earliestAt }) => clockOf(earliestAt))),
    [['09:25'], ['09:25']],
  );
});

test('once leaving, a recheck only says when the user would arrive', async () => {
  const phone = await openPhone();
  await addTrip(phone);
  phone.servers.setTraffic(29);
  await reopenAt(phone, at('08:35'));
  assert.equal(clockOf(tripOf(phone).leaveAt), '08:30');
  assert.equal(clockOf(stateOf(phone).leavingNow[tripOf(phone).id].arriveAt), '09:04');
});

test('a route is questioned when over 4 hours, over 300 km in a line or refused as too long', async () => {
  const phone = await openPhone();
  const kindOf = async (rest) => (await phone.planner.actions.saveTrip(draft(phone, rest), {})).kind;
  phone.servers.setTraffic(241);
  assert.equal(await kindOf({ arriveAt: at('20:00') }), 'confirmLong');
  phone.servers.setTraffic('offline');
  assert.equal(await kindOf({ to: { name: 'Far', address: 'Far', lat: 48, lng: -30 }, manual: '60' }), 'confirmLong');
  phone.servers.setTraffic(25);
  phone.servers.intercept = () => ({ status: 400, text: '{"error_code":154}' });
  assert.equal(await kindOf({ mode: 'walk' }), 'confirmLong');
  assert.deepEqual(stateOf(phone).trips, []);
});

test('a moved Place replans its trips and forgets; a deleted one keeps them; a correction recomputes', async () => {
  const phone = await openPhone();
  const { actions } = phone.planner;
  await does(phone, { do: 'addPlace', name: 'Office' });
  await addTrip(phone);
  await addTrip(phone, '09:00', { title: 'Next', arrive: isoAt('09:00', 1) });
  await reopenAt(phone, at('09:10'));
  await does(phone, { do: 'markArrived', title: 'Work' });
  assert.deepEqual([tripOf(phone, 'Next').bufferMin, stateOf(phone).streak.current], [8, 0]);
  actions.markArrived(tripOf(phone).id, at('08:50'));
  assert.deepEqual([tripOf(phone, 'Next').bufferMin, stateOf(phone).streak.current], [2, 1]);

  const [{ id }] = stateOf(phone).places;
  phone.servers.setTraffic([{ minutes: 25 }, { to: 'Clinic', minutes: 12 }]);
  actions.savePlace({ name: 'Office', spot: phone.spot('Clinic') }, id);
  await phone.settle();
  assert.deepEqual([tripOf(phone, 'Next').travelMin, tripOf(phone, 'Next').bufferMin], [12, 5]);
  actions.deletePlace(id);
  assert.deepEqual([stateOf(phone).trips.length, tripOf(phone, 'Next').placeId], [2, null]);
});
