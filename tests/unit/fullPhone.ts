import { addTask, addTrip, address, at, does, isoAt, newPhone, reopenAt } from './helpers';

/** A phone on which every collection holds something, with the app open at 09:10. */
export const fullPhone = async (platform = 'ios') => {
  const phone = newPhone(platform);
  const event = (id, title, location) => ({
    id,
    title,
    location,
    start: isoAt('15:00', Number(id)),
    end: isoAt('16:00', Number(id)),
  });
  phone.servers.addresses = [address('418', 'Alder Row', 'Marlow Falls', { lat: 45.11 })];
  phone.calendar.set([
    event('1', 'Visit', '418 Alder Row, Marlow Falls'),
    event('2', 'Review', 'Conference Room B'),
    event('3', 'Unwanted', ''),
    { id: '4', title: 'Fair', firstDay: '2027-03-07', lastDay: '2027-03-11' },
  ]);
  await phone.open();
  for (const name of ['Office', 'School']) await does(phone, { do: 'addPlace', name });
  await addTrip(phone);
  await addTrip(phone, '09:00', { title: 'Früh 🚗', arrive: isoAt('09:00', 1), alarm: true, from: 'Clinic' });
  await addTask(phone, '14:00', { repeat: 'custom', days: [1, 3] });
  await addTask(phone, '16:00', { title: 'Laundry' });
  await does(phone, { do: 'completeTask', title: 'Report' });
  await does(phone, { do: 'deleteTask', title: 'Unwanted' });
  await does(phone, { do: 'hideBanner', title: 'Fair' });
  phone.servers.setTraffic(31);
  await reopenAt(phone, at('09:10'));
  phone.planner.actions.markArrived(phone.planner.store.getState().trips[0].id, at('08:56'));
  await phone.settle();
  return phone;
};
