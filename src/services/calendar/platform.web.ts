import { ALWAYS_PERMITTED } from '../permission';
import type { Calendar } from './types';

/** A browser has no calendars. */
export const platformCalendar = (): Calendar => ({
  ...ALWAYS_PERMITTED,
  sources: async () => [],
  events: async () => [],
});
