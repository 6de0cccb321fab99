import { spotOf } from '@/rules/geo';
import { EMPTY_DATA, type Data, type Place, type Repeat, type Spot, type Task, type Trip } from '@/rules/model';
import { newTask } from '@/rules/tasks';
import { DAY, MINUTE, type Instant } from '@/rules/time';
import { newTrip } from '@/rules/trips';
import { TOWN_ADDRESSES } from '../town/addresses';
import { TOWN_ZONE } from '../town/layout';

process.env.TZ = TOWN_ZONE;

/** A time on an ordinary Tuesday in the town. It is in the past, so that the browser's position is never too old for it. */
export const tuesdayAt = (clock: string): Instant => Date.parse(`2027-01-05T${clock}+01:00`);

export const townSpot = (name: string): Spot => {
  const found = TOWN_ADDRESSES.find((address) => address.name === name);
  if (!found) throw new Error(`The town has no ${name}`);
  return spotOf({ ...found, name, address: `${String(found.housenumber)} ${found.street}, ${String(found.city)}` });
};

export const townPlace = (name: string): Place => ({ ...townSpot(name), id: name, createdAt: 0, movedAt: null });

export const ONBOARDED = { ...EMPTY_DATA.settings, onboarded: true, usualStart: townSpot('Home') };
export const PRO = { pro: true, productId: 'pro.monthly', expiresAt: null, checkedAt: 0 };

/** A planner's morning, for screenshots and layout checks. `title` can make the titles awkward. */
export const busyMorning = (title = (text: string): string => text): Partial<Data> => {
  const trip = (text: string, to: string, arriveAt: Instant, rest: Partial<Trip> = {}): Trip => ({
    ...newTrip({
      id: `${text}${arriveAt}`,
      title: title(text),
      to: townSpot(to),
      arriveAt,
      mode: 'drive',
      readyLeadMin: 30,
    }),
    ...rest,
  });
  const task = (text: string, clock: string, repeat: Repeat, rest: Partial<Task> = {}): Task => ({
    ...newTask(text, { title: title(text), dueAt: tuesdayAt(clock), repeat, repeatDays: [] }),
    taskTemplateId: text,
    ...rest,
  });
  const commute = (daysAgo: number): Trip => {
    const arriveAt = tuesdayAt('09:00') - daysAgo * DAY;
    return trip('Work', 'Harbour Office', arriveAt, {
      state: 'arrived',
      arrivedAt: arriveAt - MINUTE,
      placeId: 'Harbour Office',
    });
  };
  return {
    settings: ONBOARDED,
    entitlement: PRO,
    places: ['Harbour Office', 'Lakeside Pool'].map((name) => ({ ...townPlace(name), name: title(name) })),
    trips: [
      ...[7, 6, 5, 4, 1].map(commute),
      trip('Work', 'Harbour Office', tuesdayAt('09:00')),
      trip('Swimming', 'Lakeside Pool', tuesdayAt('18:30')),
      trip('Dentist', 'Dental Practice', tuesdayAt('08:30') + DAY, { alarm: true }),
    ],
    tasks: [task('Water the plants', '06:45', 'none', { state: 'done' }), task('Send the report', '14:00', 'weekdays')],
  };
};
