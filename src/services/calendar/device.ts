import type {
  EntityTypes,
  ExpoCalendar,
  ExpoCalendarAttendee,
  ExpoCalendarEvent,
  PermissionResponse,
} from 'expo-calendar';
import type { CalendarEvent } from '@/rules/calendar/events';
import { groupBy } from '@/rules/lists';
import { DAY, dayOf, type Day, type Instant } from '@/rules/time';
import { permitted } from '../permission';
import type { Calendar } from './types';

type Always = 'id' | 'calendarId' | 'startDate' | 'endDate' | 'allDay';
type Sometimes = 'title' | 'location' | 'notes' | 'url' | 'recurrenceRule' | 'originalStartDate' | 'isDetached';

/** The systems give null for text that the library's types promise, and iOS spells its status differently. */
export type DeviceEvent = Pick<ExpoCalendarEvent, Always> & {
  [Field in Sometimes]?: ExpoCalendarEvent[Field] | null;
} & { status?: string | null; getAttendees(): Promise<DeviceAttendee[]> };

type DeviceAttendee = Pick<ExpoCalendarAttendee, 'isCurrentUser'> & { status: string | null; email?: string | null };
type DeviceCalendar = Pick<ExpoCalendar, 'id' | 'title'> & { source?: { name: string }; ownerAccount?: string | null };

export interface CalendarLibrary {
  EntityTypes: Pick<typeof EntityTypes, 'EVENT'>;
  getCalendarPermissions(): Promise<PermissionResponse>;
  requestCalendarPermissions(): Promise<PermissionResponse>;
  getCalendars(type?: EntityTypes): Promise<DeviceCalendar[]>;
  listEvents(ids: string[], start: Date, end: Date): Promise<DeviceEvent[]>;
}

const instantOf = (date: string | Date): Instant => new Date(date).getTime();

/** iOS marks the user among the guests. On Android it is the one with the address of the calendar's owner. */
const isDeclined = async (event: DeviceEvent, calendars: DeviceCalendar[]): Promise<boolean> => {
  const owner = calendars.find(({ id }) => id === event.calendarId)?.ownerAccount?.toLowerCase();
  const isUser = ({ isCurrentUser, email }: DeviceAttendee): boolean =>
    isCurrentUser ?? (Boolean(owner) && email?.toLowerCase() === owner);
  // An event whose guests cannot be read stays: a needless reminder is less harm than a missing one.
  const attendees = await event.getAttendees().catch(() => []);
  return attendees.some((attendee) => attendee.status === 'declined' && isUser(attendee));
};

export const createCalendar = (library: CalendarLibrary, platform: 'ios' | 'android'): Calendar => {
  // All-day events run between local midnights on iOS, and between UTC midnights on Android.
  const dateOf = (at: Instant): Day => (platform === 'ios' ? dayOf(at) : Math.floor(at / DAY));

  const eventOf = (event: DeviceEvent, sharesId: boolean, declined: boolean): CalendarEvent => {
    const startAt = instantOf(event.startDate);
    const firstDay = dateOf(startAt);
    const slotAt = instantOf(event.originalStartDate ?? event.startDate);
    const recurs = sharesId || Boolean(event.recurrenceRule) || event.isDetached === true;
    // iOS adds "/RID=…" to the id of an occurrence that was edited.
    const id = event.id.replace(/\/RID=\d+$/, '');
    return {
      key: recurs ? `${id}@${event.allDay ? dateOf(slotAt) : slotAt}` : id,
      title: event.title ?? '',
      startAt,
      days: event.allDay ? { firstDay, lastDay: Math.max(firstDay, dateOf(instantOf(event.endDate) - 1) || 0) } : null,
      location: event.location ?? '',
      notes: event.notes ?? '',
      url: event.url ?? '',
      cancelled: declined || /^cancell?ed$/.test(event.status ?? ''),
    };
  };

  return {
    ...permitted(
      () => library.getCalendarPermissions(),
      () => library.requestCalendarPermissions(),
    ),
    sources: async () =>
      (await library.getCalendars(library.EntityTypes.EVENT)).map(({ id, title, source }) => ({
        id,
        title,
        account: source?.name ?? '',
      })),
    events: async (sourceIds, fromAt, untilAt) => {
      // To both systems an empty list means every calendar.
      if (sourceIds.length === 0) return [];
      const events = (await library.listEvents(sourceIds, new Date(fromAt - DAY), new Date(untilAt + DAY))).filter(
        ({ calendarId, startDate }) => sourceIds.includes(calendarId) && Number.isFinite(instantOf(startDate)),
      );
      const byId = groupBy(events, ({ id }) => id);
      const calendars = await library.getCalendars(library.EntityTypes.EVENT);
      return Promise.all(
        events.map(async (event) =>
          eventOf(event, byId.get(event.id)?.length !== 1, await isDeclined(event, calendars)),
        ),
      );
    },
  };
};
