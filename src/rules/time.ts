export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Milliseconds since 1970. Fields that hold one end in "At", and are stored as ISO strings. */
export type Instant = number;

/** A calendar date, counted from 1 January 1970, so that clock changes cannot disturb date arithmetic. */
export type Day = number;

/** Minutes that the phone's zone is ahead of UTC at that instant. */
export const offsetMinAt = (at: Instant): number => 0 - new Date(at).getTimezoneOffset();

export const dayOf = (at: Instant): Day => Math.floor((at + offsetMinAt(at) * MINUTE) / DAY);

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => (day + 4) % 7;

export const clockMinOf = (at: Instant): number => {
  const date = new Date(at);
  return date.getHours() * 60 + date.getMinutes();
};

/** A time that the clocks skip moves forward by the gap, and one that occurs twice is the first, as `Date` specifies. */
export const atClock = (day: Day, clockMin: number): Instant => new Date(1970, 0, 1 + day, 0, clockMin).getTime();

export const isoDateOf = (day: Day): string => new Date(day * DAY).toISOString().slice(0, 10);

export const minutesUntil = (at: Instant, now: Instant): number => Math.ceil((at - now) / MINUTE);

/** The first full hour that is at least `hours` away: what a new form proposes. */
export const fullHourAfter = (now: Instant, hours: number): Instant => {
  const at = now + hours * HOUR;
  return atClock(dayOf(at), Math.ceil(clockMinOf(at) / 60) * 60);
};

/** The same clock time on the first weekday after both `at` and `now`. */
export const nextWeekdayAt = (at: Instant, now: Instant): Instant => {
  let day = dayOf(at) + 1;
  while (weekdayOf(day) % 6 === 0 || atClock(day, clockMinOf(at)) <= now) day += 1;
  return atClock(day, clockMinOf(at));
};
