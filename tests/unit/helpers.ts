import assert from 'node:assert/strict';
import { FakePhone } from '../../tools/phone/phone';
import { about } from '../../tools/replay/observe';
import { act } from '../../tools/replay/user';

export const PLATFORMS = ['ios', 'android'];

/** A time in Berlin on Monday 8 March 2027, or some days after. */
export const at = (clock, days = 0) => Date.parse(`2027-03-08T${clock}+01:00`) + days * 86_400_000;
export const isoAt = (clock, days = 0) => new Date(at(clock, days)).toISOString();
export const clockOf = (instant) => new Date(instant).toTimeString().slice(0, 5);

export const newPhone = (platform = 'ios', options = {}) => {
  process.env.TZ = 'Europe/Berlin';
  return new FakePhone(platform, at('06:00')).setUp(options);
};

export const openPhone = async (platform = 'ios', options = {}) => {
  const phone = newPhone(platform, options);
  await phone.open();
  return phone;
};

export const stateOf = (phone) => phone.planner.store.getState();
export const tripOf = (phone, title = 'Work') => stateOf(phone).trips.find((trip) => trip.title === title);

/** Does a scenario step that has to succeed. */
export const does = async (phone, step) => {
  assert.equal(await act(phone, step), null);
  await phone.settle();
};

export const addTrip = (phone, arrive = '09:00', rest = {}) =>
  does(phone, { do: 'addTrip', title: 'Work', to: 'Office', arrive: isoAt(arrive), ...rest });
export const addTask = (phone, due = '14:00', rest = {}) =>
  does(phone, { do: 'addTask', title: 'Report', due: isoAt(due), ...rest });

export const draft = (phone, rest = {}) => ({
  title: 'Work',
  to: phone.spot('Office'),
  from: null,
  arriveAt: at('09:00'),
  mode: 'drive',
  alarm: false,
  lead: '30',
  manual: '',
  ...rest,
});

/** Leaves the app, lets time pass and opens it again. */
export const reopenAt = async (phone, instant) => {
  phone.setVisible(false);
  await phone.advanceTo(instant);
  await phone.open();
};

export const closedUntil = async (phone, instant) => {
  phone.kill();
  await phone.advanceTo(instant);
};

export const rung = (phone) =>
  phone.notifications.delivered.map((one) => `${clockOf(one.deliverAt)} ${about(one).kind} ${about(one).title}`);
export const pendingOf = (phone, kind) =>
  [...phone.notifications.pending.values()].find((one) => about(one).kind === kind);
export const lastRung = (phone) => phone.notifications.delivered.at(-1);

export const address = (housenumber, street, city, rest = {}) => ({
  type: 'house',
  housenumber,
  street,
  city,
  lat: 45.141,
  lng: -30.072,
  ...rest,
});
