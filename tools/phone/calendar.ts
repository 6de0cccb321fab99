import type { EntityTypes, Frequency } from 'expo-calendar';
import { DAY, SECOND } from '@/rules/time';
import type { CalendarLibrary, DeviceEvent } from '@/services/calendar/device';
import { FakePermission, type Platform } from './permission';
import type { AppProcess } from './process';

/** An event as a scenario writes it: timed with `start` and `end`, or all-day with `firstDay` and `lastDay`. */
export interface FakeEvent {
  id: string;
  title?: string | null;
  start?: string;
  end?: string;
  firstDay?: string;
  lastDay?: string;
  location?: string;
  url?: string;
  notes?: string;
  status?: string;
  calendarId?: string;
  /** Each guest's answer by address, where the user is me@example.com. */
  guests?: Record<string, string> | 'error';
}

const USER = 'me@example.com';

export class FakeCalendar {
  readonly permission = new FakePermission();
  calendars = [
    { id: 'personal', title: 'Personal', source: { name: 'On this phone' } },
    { id: 'work', title: 'Work', source: { name: 'Exchange' } },
  ];
  private events: FakeEvent[] | 'error' = [];
  private recurring = new Set<string>();

  constructor(private platform: Platform) {}

  set(events: FakeEvent[] | 'error'): void {
    this.events = events;
    if (events === 'error') return;
    for (const event of events)
      if (events.some((other) => other !== event && other.id === event.id)) this.recurring.add(event.id);
  }

  link(app: AppProcess): CalendarLibrary {
    const readable = (): FakeEvent[] => {
      if (this.events === 'error' || !this.permission.granted) throw new Error('The calendar cannot be read');
      return this.events;
    };
    return {
      EntityTypes: { EVENT: 'event' as EntityTypes.EVENT },
      getCalendarPermissions: app.reads(this.permission.read),
      requestCalendarPermissions: app.reads(this.permission.request),
      getCalendars: app.reads((type) => {
        if (this.platform === 'ios' && !type) throw new Error('Reminders permission is required');
        readable();
        return this.platform === 'ios' ? this.calendars : this.calendars.map((one) => ({ ...one, ownerAccount: USER }));
      }),
      listEvents: app.reads((ids, start, end) =>
        readable()
          .map((event) => this.shaped(event))
          .filter(({ calendarId }) => ids.length === 0 || ids.includes(calendarId))
          .filter(
            ({ startDate, endDate }) =>
              !(new Date(startDate) > end) && !(new Date(endDate) < start && new Date(startDate) < start),
          ),
      ),
    };
  }

  private shaped({
    id,
    title,
    location,
    url,
    notes,
    status,
    calendarId = 'personal',
    guests = {},
    ...when
  }: FakeEvent): DeviceEvent {
    const ios = this.platform === 'ios';
    const { firstDay, lastDay, start = '', end = start } = when;
    const allDay = (
      ios
        ? [new Date(`${firstDay}T00:00`).getTime(), new Date(`${lastDay}T23:59`).getTime() + 59 * SECOND]
        : [Date.parse(`${firstDay}`), Date.parse(`${lastDay}`) + DAY]
    ).map((at) => new Date(at).toJSON());
    const [startDate = '', endDate = ''] = firstDay ? allDay : [start, end];
    return {
      id,
      calendarId,
      title: title ?? null,
      startDate,
      endDate,
      allDay: firstDay !== undefined,
      location: location ?? null,
      recurrenceRule: this.recurring.has(id) ? { frequency: 'daily' as Frequency } : null,
      status: /^cancel/i.test(status ?? '') ? (ios ? 'cancelled' : 'canceled') : ios ? 'confirmed' : null,
      getAttendees: async () => {
        if (guests === 'error') throw new Error('Attendees could not be found');
        return Object.entries(guests).map(([email, answer]) => ({
          status: answer,
          ...(ios ? { isCurrentUser: email.toLowerCase() === USER } : { email }),
        }));
      },
      ...(ios
        ? { url, notes: notes ?? null, originalStartDate: startDate }
        : { notes: [notes, url].filter(Boolean).join('\n') }),
    };
  }
}
