import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Root } from '@/navigation/Root';
import { newPhone as phoneOn, address } from '../unit/helpers';

export { at, isoAt, lastRung, rung, stateOf } from '../unit/helpers';

const PATIENCE = { timeout: 10_000 };

export const ADDRESSES = [
  address('200', 'Dock Road', 'Sampleton', { name: 'Harbour Office' }),
  address('418', 'Alder Row', 'Marlow Falls', { lat: 45.12, lng: -30.19 }),
];

/** A phone of the preset's system, at 06:00 on a Monday. With `office`, that is its one Place. */
export const newPhone = ({ pro = true, office = true } = {}) => {
  const phone = phoneOn(Platform.OS, { pro });
  phone.servers.addresses = ADDRESSES;
  return office
    ? phone.seed({ places: [{ ...phone.spot('Office'), id: 'office', createdAt: 0, movedAt: null }] })
    : phone;
};

let current;

/** Lets the store and the screen catch up with whatever `work` does. */
export const during = (work = () => {}) =>
  act(async () => {
    await work();
    await current.settle();
  });

/** Draws the app, and starts it first unless a notification has. */
export const show = async (phone) => {
  current = phone;
  await render(<Root planner={phone.launch().planner} />);
  await during();
  return phone;
};

export const quit = async (phone) => {
  await screen.unmount();
  phone.kill();
};

export const restartAt = async (phone, instant) => {
  await quit(phone);
  await phone.advanceTo(instant);
  await show(phone);
};

export const see = async (text) => (await screen.findAllByText(text, {}, PATIENCE))[0];
export const seeLabel = async (label) => (await screen.findAllByLabelText(label, {}, PATIENCE))[0];
export const absent = (text) => expect(screen.queryByText(text)).toBeNull();

export const press = async (name, role = 'button') => {
  await fireEvent.press((await screen.findAllByRole(role, { name }, PATIENCE))[0]);
  await during();
};

export const type = async (label, text) => {
  await fireEvent.changeText(
    (await screen.findAllByLabelText(label, {}, PATIENCE)).find((element) => element.type === 'TextInput'),
    text,
  );
  await during();
};

/** Chooses in the system's picker: a dialog on Android, wheels on iOS. */
export const pick = async (part, instant) => {
  await press(part);
  if (Platform.OS === 'android')
    await during(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(instant)));
  else {
    await fireEvent(screen.getByTestId('wheels'), 'valueChange', {}, new Date(instant));
    await press(part);
  }
};

export const pickWhen = async (instant) => {
  await pick('Date', instant);
  await pick('Time', instant);
};

export const newTrip = async () => {
  await press('Add');
  await press('New trip');
};

/** Four taps besides the time. */
export const planTrip = async (arriveAt) => {
  await newTrip();
  await press('Office', 'radio');
  await pickWhen(arriveAt);
  await press('Save trip');
};

export const planTask = async (title, dueAt, repeat = 'Once') => {
  await press('Add');
  await press('New task');
  await type('Title', title);
  await pickWhen(dueAt);
  await press(repeat, 'radio');
  await press('Save task');
};

export const pullToRefresh = () =>
  during(() =>
    screen.container.queryAll(({ props }) => props.refreshControl)[0].props.refreshControl.props.onRefresh(),
  );
