import { LIMITS } from '../limits';
import { keepList, unlessSame } from '../lists';
import type { Data, EventSource, Task, Trip } from '../model';
import { usualStartOf } from '../starts';
import { newTask, taskReminderIds } from '../tasks';
import { DAY, type Instant } from '../time';
import { newTrip, withArrival, withDestination } from '../trips';
import { IMPORT_AHEAD, IMPORT_BEHIND, meaningOf, twinKey, type Appointment, type Meaning } from './events';

type Item = Trip | Task;
type Linked = Pick<Item, 'calendarEventId' | 'source'>;

export interface ImportOptions {
  /** False after paid access has lapsed: linked items still follow their events. */
  mayAdd: boolean;
  /** False when storage is full. */
  room: boolean;
  /** Whether look-ups are about to be made. Until then, an existing trip is not turned into a task for want of one. */
  willLookUp: boolean;
  newId: () => string;
  now: Instant;
}

export interface Imported extends Pick<Data, 'trips' | 'tasks'> {
  queries: string[];
  /** Events that were left out for being over the limit. */
  overflow: number;
}

const isTrip = (item: Item): item is Trip => 'arriveAt' in item;
const timeOf = (item: Item): Instant => (isTrip(item) ? item.arriveAt : item.dueAt);
const isClosedByUser = ({ state }: Item): boolean => ['arrived', 'skipped', 'done', 'unrooted'].includes(state);

/** Finds what belongs to an event by its key or, when a copy on another calendar took over, by its looks. */
const finder = <T extends Linked>(records: T[]): ((appointment: Appointment) => T[]) => {
  const index = new Map<string, T[]>();
  for (const record of records) {
    if (record.calendarEventId === null || record.source === null) continue;
    for (const key of [record.calendarEventId, twinKey(record.source)])
      index.set(key, [...(index.get(key) ?? []), record]);
  }
  return ({ keys, source }) => {
    const byKey = keys.flatMap((key) => index.get(key) ?? []);
    return byKey.length > 0 ? byKey : (index.get(twinKey(source)) ?? []);
  };
};

const itemFor = (meaning: Meaning, title: string, at: Instant, { settings }: Data, id: string): Item => {
  if (meaning.kind === 'task') {
    return { ...newTask(id, { title, dueAt: at, repeat: 'none', repeatDays: [] }), offer: meaning.offer };
  }
  const basics = { id, title, to: meaning.to, arriveAt: at };
  const trip = newTrip({ ...basics, mode: settings.defaultMode, readyLeadMin: settings.defaultReadyLeadMin });
  return { ...trip, homeStart: usualStartOf(settings.usualStart) };
};

/** Takes over what changed in the event, and keeps what the user changed: a time that they moved stays as far off. */
const followed = (item: Item, was: EventSource, source: EventSource, newId: () => string): Item => {
  const title = item.title === was.title ? source.title : item.title;
  const at = timeOf(item) + source.startAt - was.startAt;
  if (at === timeOf(item)) return { ...item, title };
  if (!isTrip(item)) return { ...item, title, dueAt: at, notificationIds: taskReminderIds(newId()) };
  const moved = { ...withArrival(item, at, newId()), title };
  return isClosedByUser(item) ? { ...moved, state: item.state, arrivedAt: item.arrivedAt } : moved;
};

const reclassified = (item: Item, meaning: Meaning, data: Data, newId: () => string): Item => {
  if (isTrip(item) && meaning.kind === 'trip') return { ...withDestination(item, meaning.to), placeId: null };
  if (!isTrip(item) && meaning.kind === 'task') return { ...item, offer: meaning.offer };
  return itemFor(meaning, item.title, timeOf(item), data, newId());
};

/** The trips and tasks after a successful read of the calendar. */
export const mergeCalendar = (appointments: Appointment[], data: Data, options: ImportOptions): Imported => {
  const { mayAdd, willLookUp, newId, now } = options;
  const items: Item[] = [...data.trips, ...data.tasks];
  const itemsOf = finder(items);
  const deletionsOf = finder(data.deletedEvents);
  const outcomes = new Map<Item, Item | null>();
  const fresh: Appointment[] = [];
  const queries = new Set<string>();

  const meaningFor = (source: EventSource): Meaning => {
    const meaning = meaningOf(source, data);
    if (meaning.kind === 'task' && meaning.query) queries.add(meaning.query);
    return meaning;
  };

  const updated = (item: Item, link: { calendarEventId: string; source: EventSource }): Item => {
    const was = item.source ?? link.source;
    const next = { ...followed(item, was, link.source, newId), ...link };
    const relocated = was.location !== link.source.location || was.video !== link.source.video;
    if (isClosedByUser(next) || timeOf(next) <= now || (isTrip(next) && !relocated)) return next;
    const meaning = meaningFor(link.source);
    if (isTrip(next) && willLookUp && meaning.kind === 'task' && meaning.query) return item;
    return { ...reclassified(next, meaning, data, newId), ...link };
  };

  for (const appointment of appointments) {
    const { keys, source } = appointment;
    const link = { calendarEventId: keys[0], source };
    const [item, ...spares] = itemsOf(appointment).filter((candidate) => !outcomes.has(candidate));
    for (const spare of spares) outcomes.set(spare, null);
    const isRerun = item && isClosedByUser(item) && (item.source?.startAt ?? 0) <= now && source.startAt > now;
    if (deletionsOf(appointment).length > 0) {
      if (item) outcomes.set(item, null);
    } else if (item && !isRerun) {
      outcomes.set(item, unlessSame(item, updated(item, link)));
    } else {
      // A finished event that is moved into the future happens again, and the old item stays as history.
      if (item) outcomes.set(item, { ...item, calendarEventId: null, source: null });
      if (mayAdd && source.startAt > now && source.startAt <= now + IMPORT_AHEAD) fresh.push(appointment);
    }
  }

  // The calendar is read with a day's margin. An item lies further ahead only while the clock is wrong.
  const wasRead = ({ startAt }: EventSource): boolean =>
    startAt > now - IMPORT_BEHIND && startAt <= now + IMPORT_AHEAD + DAY;
  const hasVanished = ({ source, state }: Item): boolean =>
    source !== null && wasRead(source) && state !== 'arrived' && state !== 'done';
  const kept = items.flatMap((item) =>
    outcomes.has(item) ? (outcomes.get(item) ?? []) : hasVanished(item) ? [] : item,
  );
  const room = options.room
    ? LIMITS.importedEvents - kept.filter((item) => item.source && timeOf(item) > now).length
    : 0;
  const added = fresh.slice(0, Math.max(0, room)).map(({ keys: [calendarEventId], source }) => ({
    ...itemFor(meaningFor(source), source.title, source.startAt, data, newId()),
    calendarEventId,
    source,
  }));
  const all = [...kept, ...added];
  return {
    trips: keepList(data.trips, all.filter(isTrip)),
    tasks: keepList(
      data.tasks,
      all.filter((item): item is Task => !isTrip(item)),
    ),
    queries: [...queries],
    overflow: fresh.length - added.length,
  };
};
