import Ionicons from '@expo/vector-icons/Ionicons';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { unanswered } from '../../tools/phone/process';
import {
  absent,
  at,
  during,
  isoAt,
  lastRung,
  newPhone,
  newTrip,
  pickWhen,
  planTask,
  planTrip,
  press,
  quit,
  restartAt,
  see,
  seeLabel,
  show,
  stateOf,
  type,
} from './app';

const onAndroid = Platform.OS === 'android' ? test : test.skip;

test('with no route the form takes minutes, refuses a bad number and keeps what was typed', async () => {
  const phone = await show(newPhone());
  phone.servers.setTraffic('noRoute');
  await planTrip(at('09:00'));
  await see('Couldn’t find a route.');
  await type('Title', 'Ferry');
  await type('Travel minutes', 'forty');
  await press('Save trip');
  await see('Enter whole minutes from 1 to 1440.');
  await type('Travel minutes', ' 40 min');
  await press('Save trip');
  await see('Ferry');
  await see('Entered by hand');
  await seeLabel('Leave 08:15');
});

test('a server that does not answer is given 8 seconds, and a retry mends it', async () => {
  const phone = await show(newPhone());
  phone.servers.intercept = unanswered;
  await planTrip(at('09:00'));
  await see('Checking the route…');
  await during(() => phone.advanceTo(at('06:00:08')));
  await see('The routing server didn’t answer within 8 seconds.');
  phone.servers.intercept = null;
  await press('Try again');
  await see('Leave at 08:30');
});

test('a past arrival and a bad lead are refused, and leaving asks first', async () => {
  const phone = await show(newPhone());
  await planTrip(at('05:00'));
  await see('That arrival time has passed. Choose one in the future.');
  await pickWhen(at('09:00'));
  await type('Minutes to get ready', '121');
  await press('Save trip');
  await see('Enter whole minutes from 5 to 120.');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('121')).toBeOnTheScreen();
  await press('Back');
  await press('Discard');
  await see('Nothing planted today');
  expect(stateOf(phone).trips).toEqual([]);
});

test('search says when it is offline or finds nothing, and drops a reply that was overtaken', async () => {
  const phone = await show(newPhone());
  await newTrip();
  phone.servers.setTraffic('offline');
  await type('Destination address', 'dock');
  await see(/You’re offline/);
  await during(() => phone.servers.setTraffic(25));
  await type('Destination address', 'nowhere');
  await see(/No address matches/);

  let release;
  const asked = new Promise((resolve) => {
    phone.servers.intercept = (_sent, usual) => new Promise((answer) => resolve((release = () => answer(usual()))));
  });
  await type('Destination address', 'alder');
  await asked;
  phone.servers.intercept = null;
  await type('Destination address', 'harbour');
  await see('Harbour Office');
  await during(release);
  absent('418 Alder Row');
});

test('with location denied and no usual start, the form asks where the trip starts', async () => {
  const phone = newPhone();
  phone.location.permission.set(false);
  phone.storage.items.set('ltp.settings', phone.storage.items.get('ltp.settings').replace(/,"usualStart":{.*?}/, ''));
  await show(phone);
  await planTrip(at('09:00'));
  await see('Choose where this trip starts.');
  await type('Start address', 'alder');
  await press(/418 Alder Row/);
  await press('Save trip');
  await see('25 min drive from 418 Alder Row');
  await press('Settings', 'tab');
  await press(/Usual start.*418 Alder Row/);
  await see(/Trips start here/);
});

test('the task form names each fault beside its field, and previews the heads-up and a trip in the way', async () => {
  await show(newPhone());
  await planTrip(at('09:00'));
  await planTask('  ', at('05:00'), 'Chosen days');
  await see('Give the task a title.');
  await see('That time has passed. Choose one in the future.');
  await see('Choose at least one day.');
  await pickWhen(at('08:45'));
  await press('Mon', 'checkbox');
  await see('Quiet heads-up: 08:30');
  await see('Mon 22 Mar at 08:45');
  await see('You’ll be on your way to Office');
});

test('a failed purchase changes nothing, and a good one returns to where the user was', async () => {
  const phone = newPhone({ pro: false });
  let fails = true;
  phone.overrides = ({ billing }) => ({
    billing: { ...billing, buy: (id) => (fails ? Promise.reject(new Error('Cancelled')) : billing.buy(id)) },
  });
  await show(phone);
  await press('Places', 'tab');
  await press('Add place, locked');
  await press('Yearly', 'radio');
  await press('Buy');
  await see(/Nothing has changed/);
  expect(stateOf(phone).entitlement.pro).toBe(false);
  fails = false;
  await press('Buy');
  expect(stateOf(phone).entitlement.productId).toBe('pro.yearly');
  await press('Add place');
  await type('Address', 'alder');
  await press(/418 Alder Row/);
  await press('Save place');
  await press(/418 Alder Row.*Buffer/);
  await press('Delete');
  await press('Yes, delete');
  await see('Place deleted.');
  expect(stateOf(phone).places).toHaveLength(1);
});

test('denied notifications and a refused call each show a banner with the button that mends it', async () => {
  const phone = newPhone();
  phone.notifications.permission.set(false);
  await show(phone);
  await planTrip(at('09:00'));
  expect(phone.notifications.pending.size).toBe(0);
  await press('Allow notifications');
  expect(phone.settingsOpened).toBe(1);
  phone.notifications.permission.set(true);
  phone.notifications.refusing = true;
  await restartAt(phone, at('06:01'));
  await see('The phone refused to set some reminders.');
  phone.notifications.refusing = false;
  await press('Try again');
  absent('The phone refused to set some reminders.');
  await press('Settings', 'tab');
  await see('Everything you have planned is covered.');
  await press('Send a test reminder');
  await during(() => phone.advanceTo(at('06:01:05')));
  expect(lastRung(phone).content.title).toBe('Reminders are working');
  await press('Bells', 'radio');
  await press('Try this sound');
  await during(() => phone.planner.actions.reconcile());
  await during(() => phone.advanceTo(at('06:01:10')));
  const { content, trigger } = lastRung(phone);
  expect([content.sound, trigger.channelId, trigger.delivery]).toEqual([
    'alarm_bells.wav',
    'alarm_bells',
    'alarmClock',
  ]);
});

test('Trip Detail does not promise a reminder that rang before the clock was put back', async () => {
  const phone = await show(newPhone());
  await planTrip(at('09:00'));
  await restartAt(phone, at('08:05'));
  await restartAt(phone, at('07:45'));
  await press(/^Office/);
  await see('08:00, passed');
});

onAndroid('exact alarms off and a muted channel each show a banner', async () => {
  const phone = newPhone();
  phone.setExactAlarms(false);
  phone.notifications.exact.canAskAgain = true;
  phone.notifications.channels.set('due', { importance: 4 });
  await show(phone);
  await see(/Some reminders are muted/);
  await press('Allow exact alarms');
  absent(/Exact alarms are off/);
});

test('"I\'m here" from a cold start opens the trip, and a late mark can be corrected', async () => {
  const phone = await show(newPhone());
  await planTrip(at('09:00'));
  await quit(phone);
  await phone.advanceTo(at('09:04'));
  await phone.tap(lastRung(phone), { button: true });
  await show(phone);
  await see('4 min late');
  await press('I was on time');
  await see('Arrived at 09:00');
  await press('Change time');
  await pickWhen(at('10:00'));
  await see('That time is still to come.');
  await pickWhen(at('08:55'));
  await press('Save');
  await see('Arrived at 08:55');
  await press('Back');
  await seeLabel('On-time streak: 1 day, best 1');
});

test('yesterday’s unconfirmed trip can still be put right', async () => {
  const phone = await show(newPhone());
  await planTrip(at('09:00'));
  await restartAt(phone, at('07:00', 1));
  await see('Nothing planted today');
  await press(/Not confirmed/);
  await press('I was on time');
  expect(stateOf(phone).streak.current).toBe(1);
});

test('Trip Detail lists the reminders, loads the map only when asked, and skips, edits and deletes', async () => {
  const phone = newPhone();
  phone.overrides = ({ device }) => ({ device: { ...device, hasMap: true } });
  await show(phone);
  await planTrip(at('09:00'));
  await press(/^Leave in/);
  await see('Leave now');
  expect(screen.queryByTestId('map')).toBeNull();
  await press('Show map');
  expect(screen.getByTestId('map').props.provider).toBe('google');
  await press('Skip');
  expect(phone.notifications.pending.size).toBe(0);
  await press('Undo skip');
  await press('Edit');
  await press(/Wake-up alarm/, 'switch');
  await press('Walk', 'radio');
  await press('Save trip');
  await see(/The alarm is for drives/);
  await press('Delete');
  await press('Yes, delete');
  await see('Nothing planted today');
  expect(phone.notifications.pending.size).toBe(0);
});

test('a calendar task gets its address from the user, and a calendar can be switched off', async () => {
  const phone = newPhone();
  phone.calendar.set([
    { id: '1', title: 'Review', start: isoAt('10:00'), end: isoAt('11:00'), location: 'Conference Room B' },
  ]);
  await show(phone);
  await press('Add address');
  await press('Office', 'radio');
  await press('Save trip');
  await seeLabel('Leave 09:30');
  await press('Settings', 'tab');
  await press(/Calendar Sources/);
  await press(/Personal/, 'switch');
  expect([stateOf(phone).trips, stateOf(phone).tasks]).toEqual([[], []]);
});

test('an imported trip carries its questions on its node', async () => {
  const phone = newPhone();
  const event = (id, clock, location) => ({
    id,
    title: `Event ${id}`,
    start: isoAt(clock),
    end: isoAt(clock),
    location,
  });
  phone.calendar.set([event('1', '12:00', '48.500, -30.100')]);
  phone.servers.setTraffic('noRoute');
  await show(phone);
  await see('Is this address right?');
  await press('Confirm');
  await see(/^Needs travel time/);
  await press('Enter travel minutes');
  await type('Travel minutes', '3 h');
  await press('Save trip');
  await seeLabel('Leave 08:55');

  phone.calendar.set([event('2', '07:00', '45.057, -30.190')]);
  await restartAt(phone, at('06:01'));
  await press('Already here');
  await seeLabel('Leaf');
  expect(stateOf(phone).streak.current).toBe(1);
});

test('a task node gets its gestures after the first frame, still opens, and can be unrooted', async () => {
  const phone = await show(newPhone());
  await planTask('Laundry', at('10:00'));
  const behindTheCard = String.fromCodePoint(Ionicons.glyphMap.trash);
  await screen.findByText(behindTheCard, { includeHiddenElements: true }, { timeout: 10_000 });
  await press(/Laundry/);
  await press('Unroot');
  await see('Nothing planted today');
  expect(stateOf(phone).tray).toHaveLength(1);
});

test('damaged data, a failed write and a lapse are each told on Today', async () => {
  const phone = newPhone().setUp({ expiresAt: at('05:00') });
  phone.storage.items.set('ltp.trips', '{"version":1,"records":[\n{"id":');
  phone.storage.failsWrite = (key) => key === 'ltp.trips';
  await show(phone);
  await see(/has been set aside/);
  await see(/could not be saved yet/);
  await see(/Pro has ended/);
  await press('Add');
  await seeLabel('New task, locked');
});

test('a screen that throws shows a way back', async () => {
  const phone = await show(newPhone());
  await press('Places', 'tab');
  const { places } = stateOf(phone);
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await during(() => phone.planner.store.setState({ placeStats: null, places }));
  await see('Something went wrong');
  logged.mockRestore();
  await press('Back to Today');
  await see('Nothing planted today');
});
