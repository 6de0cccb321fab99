import { Platform } from 'react-native';
import type { CalendarEvent } from '@/rules/calendar/events';
import type { Point } from '@/rules/model';
import { atClock, dayOf, type Day } from '@/rules/time';
import type { Calendar } from '../calendar/types';
import type { Services } from '../index';
import { ALWAYS_PERMITTED } from '../permission';
import type { RoutingConfig } from '../routing/types';

const eventOn = (day: Day, clockMin: number, title: string, details: Partial<CalendarEvent>): CalendarEvent => ({
  key: `${title}@${day}`,
  title,
  startAt: atClock(day, clockMin),
  days: null,
  location: '',
  notes: '',
  url: '',
  cancelled: false,
  ...details,
});

const sampleEvents = (today: Day): CalendarEvent[] => [
  eventOn(today - 2, 0, 'Harvest fair', { days: { firstDay: today - 2, lastDay: today + 2 } }),
  ...[today - 1, today, today + 1].flatMap((day) => [
    eventOn(day, 10 * 60, 'Team call', { location: 'https://meet.jit.si/sample-town' }),
    eventOn(day, 14 * 60, 'Design review', { location: 'Conference Room B' }),
    eventOn(day, 18 * 60, 'Swimming', { location: 'Lakeside Pool, 3 Weir Walk, Sampleton' }),
  ]),
];

const sampleCalendar: Calendar = {
  ...ALWAYS_PERMITTED,
  sources: async () => [{ id: 'sample', title: 'Sample calendar', account: 'Sample town' }],
  events: async (sourceIds) => (sourceIds.length > 0 ? sampleEvents(dayOf(Date.now())) : []),
};

export const sampleServices = ({ route }: RoutingConfig): Partial<Services> => {
  const call = async (path: string, method: string): Promise<Response> => {
    const response = await fetch(route.url.replace(/route$/, path), { method });
    if (!response.ok) throw new Error(await response.text());
    return response;
  };
  return {
    sampleTown: { setJam: async (on) => void (await call('jam', on ? 'PUT' : 'DELETE')) },
    location: {
      ...ALWAYS_PERMITTED,
      position: () =>
        call('position', 'GET').then(
          (response): Promise<Point> => response.json(),
          () => null,
        ),
    },
    ...(Platform.OS === 'web' && { calendar: sampleCalendar }),
  };
};
