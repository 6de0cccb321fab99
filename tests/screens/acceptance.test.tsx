import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFixedRouteService } from '@/services/routing/fixed';
import { FakePhone } from '../../tools/phone/phone';
import {
  absent,
  at,
  during,
  isoAt,
  newPhone,
  newTrip,
  pickWhen,
  planTask,
  planTrip,
  press,
  pullToRefresh,
  quit,
  restartAt,
  rung,
  see,
  seeLabel,
  show,
  stateOf,
  type,
} from './app';

const FARAWAY = { name: 'Faraway Lodge', address: '900 Long Road', lat: 45.099, lng: -25.9, localities: [] };

const withStandIn = (phone, routing = createFixedRouteService([FARAWAY])) =>
  Object.assign(phone, { overrides: () => ({ routing }) });

test('1. First launch', async () => {
  const phone = new FakePhone(Platform.OS, at('06:00'));
  phone.calendar.permission.answer = 'denied';
  await show(phone);
  await see(/Only coordinates and address text go to the routing and search servers/);
  await press('Get started');
  await press('Allow notifications');
  if (Platform.OS === 'android') await press('Allow exact alarms');
  await press('Allow calendar');
  await press('Not now');
  await see('Nothing planted today');
  absent(/Notifications are off|Exact alarms are off/);
  await restartAt(phone, at('06:05'));
  await see('Nothing planted today');
  expect(JSON.parse(phone.storage.items.get('ltp.settings')).records[0].permissions).toEqual({
    notif: 'granted',
    calendar: 'denied',
    location: 'undetermined',
  });
});

test('2. Leave-time calculation', async () => {
  await show(withStandIn(newPhone({ pro: false })));
  await planTrip(at('09:00'));
  await see('Leave in 2 h 30 min');
  await seeLabel('Leave 08:30');
  await seeLabel('Get ready 08:00');
  await see('25 min drive from Home');
  await see(/^Sample data/);
});

test('3. Place limit', async () => {
  await show(newPhone({ pro: false }));
  await press('Places', 'tab');
  await press('Add place, locked');
  await see('Upgrade');
});

test('4. Learned buffer', async () => {
  const phone = await show(newPhone({ pro: false }));
  await planTrip(at('09:00'));
  for (const day of [0, 1, 2]) {
    await restartAt(phone, at('09:10', day));
    await press(/Did you arrive/);
    await press('Mark arrived');
    await press('Same trip next weekday');
    await press('Save trip');
  }
  await press('Back');
  await press(/^Tomorrow, leave at/);
  await see('Learned buffer here: 12 min, from 3 arrivals.');
  await seeLabel('Leave 08:23');
});

test('5. Closed-app reminder', async () => {
  const phone = await show(newPhone());
  await planTrip(at('06:10'));
  await see('Trip saved. It’s already time to leave.');
  await quit(phone);
  await phone.advanceTo(at('06:01'));
  expect([...phone.notifications.shown.values()].map(({ content }) => content.title)).toEqual(['Get ready: Office']);
});

test('6. Calendar split', async () => {
  const phone = newPhone();
  phone.calendar.set([
    { id: '1', title: 'Dentist', start: isoAt('10:00'), end: isoAt('11:00'), location: '418 Alder Row, Marlow Falls' },
    { id: '2', title: 'Stand-up', start: isoAt('12:00'), end: isoAt('12:15'), url: 'https://zoom.us/j/123' },
  ]);
  await show(phone);
  await seeLabel('Leave 09:30');
  await press(/Stand-up/);
  await see('Today at 12:00');
  expect(screen.queryByLabelText(/^Leave \d/)).toBeNull();
});

test('7. All-day banner', async () => {
  const phone = newPhone();
  phone.calendar.set([{ id: '1', title: 'Fair', firstDay: '2027-03-06', lastDay: '2027-03-10' }]);
  await show(phone);
  await fireEvent(await see('day 3 of 5'), 'longPress');
  await during();
  absent('day 3 of 5');
  await restartAt(phone, at('07:00'));
  absent('day 3 of 5');
  await press('Settings', 'tab');
  await press(/Fair/);
  await press('Today', 'tab');
  await fireEvent(await screen.findByRole('button', { name: /day 3 of 5/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'hide' },
  });
  absent('day 3 of 5');
});

test('8. Task repeat and heads-up', async () => {
  const phone = newPhone();
  await phone.advanceTo(at('09:00', 4));
  await show(phone);
  await planTask('Report', at('14:00', 4), 'Weekdays');
  await restartAt(phone, at('10:00', 5));
  expect(rung(phone)).toEqual(['13:45 headsUp Report', '14:00 due Report']);
  await see('Nothing planted today');
  await restartAt(phone, at('13:50', 7));
  await see('Due in 10 min');
  expect(rung(phone).slice(2)).toEqual(['13:45 headsUp Report']);
});

test('9. Tray', async () => {
  const phone = await show(newPhone());
  await planTask('Laundry', at('10:00'));
  await press(/Laundry/);
  await press('Complete');
  await press('Back');
  await seeLabel('Leaf');
  await press('Tray', 'tab');
  await press(/Laundry/);
  await pickWhen(at('17:00', 1));
  await press('Plant');
  expect(stateOf(phone).tasks.map(({ state, dueAt }) => [state, dueAt])).toEqual([
    ['done', at('10:00')],
    ['planted', at('17:00', 1)],
  ]);
  await press('Today', 'tab');
  await see('Tomorrow');
});

test('10. Long-route prompt', async () => {
  const phone = await show(withStandIn(newPhone()));
  await newTrip();
  await type('Destination address', 'faraway');
  await press(/Faraway Lodge/);
  await press('Save trip');
  await see('Is this address right?');
  expect(stateOf(phone).trips).toEqual([]);
  await press('Edit');
  await press(/Faraway Lodge/);
  await press('Save trip');
  await press('Confirm');
  await see(/^Trip saved/);
  absent('Is this address right?');
});

test('11. Offline refresh', async () => {
  const phone = await show(newPhone());
  await planTrip(at('09:00'));
  await during(() => phone.advanceTo(at('06:20')));
  phone.servers.setTraffic('offline');
  await pullToRefresh();
  await see(/traffic from 06:00$/);
  await seeLabel('Leave 08:30');
  await restartAt(phone, at('06:40'));
  await see(/traffic from 06:00$/);
});

test('12. Overnight traffic', async () => {
  const routing = createFixedRouteService([]);
  const phone = withStandIn(newPhone(), routing);
  await phone.advanceTo(at('21:00'));
  await show(phone);
  await planTrip(at('07:00', 1));
  await see(/^Trip saved/);
  expect(routing.departures.slice(-2)).toEqual([at('06:25', 1), at('06:30', 1)]);
});
