import type { CalendarEvent } from '@/rules/calendar/events';
import type { Instant } from '@/rules/time';
import type { Permitted } from '../permission';

export interface CalendarSource {
  id: string;
  title: string;
  account: string;
}

/** Both reads reject on failure, which must never be taken for an empty calendar. */
export interface Calendar extends Permitted {
  sources(): Promise<CalendarSource[]>;
  events(sourceIds: string[], fromAt: Instant, untilAt: Instant): Promise<CalendarEvent[]>;
}
