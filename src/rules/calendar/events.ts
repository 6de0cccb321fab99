import { LIMITS } from '../limits';
import { groupBy, unlessSame } from '../lists';
import type { Banner, Data, DeletedEvent, EventSource, Spot, Task, Trip } from '../model';
import { oneLine, shortened } from '../text';
import { DAY, type Day, type Instant } from '../time';
import { whereaboutsOf } from './location';
import { hasVideoLink } from './videoLinks';

export const IMPORT_AHEAD = 7 * DAY;
export const IMPORT_BEHIND = DAY;
const MAX_LOCATION_CHARS = 500;
const CANCELLED_TITLE = /^\s*(?:\[cancell?ed\]|cancell?ed(?: event)?\s*:)/i;

/** One occurrence of an event, in the same shape on both systems. */
export interface CalendarEvent {
  /** The event's id, with the occurrence if it recurs. */
  key: string;
  title: string;
  startAt: Instant;
  /** The dates of an all-day event. */
  days: { firstDay: Day; lastDay: Day } | null;
  location: string;
  notes: string;
  url: string;
  /** By its organiser, or declined by the user. */
  cancelled: boolean;
}

/** A timed event. It has several keys when it is on several calendars. */
export interface Appointment {
  keys: [string, ...string[]];
  source: EventSource;
}

export type Meaning = { kind: 'trip'; to: Spot } | { kind: 'task'; offer: Task['offer']; query?: string };

/** Equal for copies of one event. */
export const twinKey = ({ title, startAt, location }: EventSource): string =>
  `${startAt}|${title}|${oneLine(location)}`.toLowerCase();

const isOn = ({ cancelled, title }: CalendarEvent): boolean => !cancelled && !CANCELLED_TITLE.test(title);

const titleOf = ({ title }: CalendarEvent, untitled: string): string =>
  shortened(oneLine(title), LIMITS.titleChars) || untitled;

/** Soonest first. */
export const appointmentsOf = (events: CalendarEvent[], untitled: string): Appointment[] => {
  const single = events
    .filter((event) => event.days === null && isOn(event))
    .map((event) => ({
      key: event.key,
      source: {
        title: titleOf(event, untitled),
        startAt: event.startAt,
        location: event.location.trim().slice(0, MAX_LOCATION_CHARS),
        video: hasVideoLink(event.location, event.notes, event.url),
      },
    }))
    .sort((a, b) => a.source.startAt - b.source.startAt);
  return [...groupBy(single, ({ source }) => twinKey(source)).values()].flatMap(([first, ...copies]) => {
    if (!first) return [];
    const video = [first, ...copies].some(({ source }) => source.video);
    return { keys: [first.key, ...copies.map(({ key }) => key)], source: { ...first.source, video } };
  });
};

/** Without `mayAdd`, only the banners that exist follow their events. */
export const bannersFrom = (events: CalendarEvent[], data: Data, mayAdd: boolean, untitled: string): Banner[] => {
  const known = new Set([...data.banners, ...data.hiddenBanners].map(({ calendarEventId }) => calendarEventId));
  const all = events.flatMap((event) =>
    event.days && isOn(event) && (mayAdd || known.has(event.key))
      ? { calendarEventId: event.key, title: titleOf(event, untitled), ...event.days }
      : [],
  );
  const copies = groupBy(all, ({ title, firstDay, lastDay }) => `${firstDay}|${lastDay}|${title.toLowerCase()}`);
  const merged = [...copies.values()].flatMap(
    (group) => group.find(({ calendarEventId }) => known.has(calendarEventId)) ?? group.slice(0, 1),
  );
  return unlessSame(data.banners, merged.slice(0, LIMITS.importedEvents));
};

/** A trip only where the destination is certain. `query` is a look-up that would settle it. */
export const meaningOf = (
  { location, video }: EventSource,
  { places, lookups }: Pick<Data, 'places' | 'lookups'>,
): Meaning => {
  const where = whereaboutsOf(location, places);
  if (where.kind === 'nowhere') return { kind: 'task', offer: null };
  if (video) return { kind: 'task', offer: where.kind === 'vague' ? null : 'inPerson' };
  if (where.kind === 'vague') return { kind: 'task', offer: 'address' };
  if (where.kind === 'place') return { kind: 'trip', to: where.place };
  if (where.kind === 'point') {
    const name = `${where.point.lat.toFixed(4)}, ${where.point.lng.toFixed(4)}`;
    return { kind: 'trip', to: { name, address: name, ...where.point } };
  }
  const lookup = lookups.find(({ query }) => query === where.query);
  if (!lookup) return { kind: 'task', offer: 'lookup', query: where.query };
  return lookup.match ? { kind: 'trip', to: lookup.match } : { kind: 'task', offer: 'address' };
};

/** Remembers that the user deleted an imported item, so that the next import does not bring it back. */
export const withDeletion = (deleted: DeletedEvent[], { calendarEventId, source }: Trip | Task): DeletedEvent[] =>
  calendarEventId !== null && source !== null ? [...deleted, { calendarEventId, source }] : deleted;
