import { format } from 'date-fns/format';
import { atClock, clockMinOf, dayOf, type Day, type Instant } from '@/rules/time';
import { t } from './index';

const KM_PER_MILE = 1.609344;

/** Times, dates and distances, as the phone's settings want them. */
export interface Formats {
  uses24h: boolean;
  time(at: Instant): string;
  /** "Today", "Tomorrow" or "Mon 8 Mar". */
  day(day: Day, now: Instant): string;
  date(at: Instant): string;
  /** The time, with its date when that is not the date of `now`. */
  moment(at: Instant, now: Instant): string;
  distance(km: number): string;
}

export const duration = (minutes: number): string => {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (hours === 0) return t('units.minutes', { minutes });
  return t(rest === 0 ? 'units.hours' : 'units.hoursMinutes', { hours, minutes: rest });
};

const createFormats = (uses24h: boolean, usesMiles: boolean): Formats => {
  // Every node and reminder shows several times, and `format` would parse its pattern for each.
  const times = new Map<number, string>();
  const time = (at: Instant): string => {
    const clockMin = clockMinOf(at);
    const text = times.get(clockMin) ?? format(at, uses24h ? 'HH:mm' : 'h:mm\u00A0a');
    times.set(clockMin, text);
    return text;
  };
  const date = (at: Instant): string => format(at, 'EEE d MMM');
  return {
    uses24h,
    time,
    date,
    day: (day, now) => {
      const name = (['yesterday', 'today', 'tomorrow'] as const)[day - dayOf(now) + 1];
      return name ? t(`days.${name}`) : date(atClock(day, 720));
    },
    moment: (at, now) => (dayOf(at) === dayOf(now) ? time(at) : `${date(at)}, ${time(at)}`),
    distance: (km) => {
      const amount = usesMiles ? km / KM_PER_MILE : km;
      return t(usesMiles ? 'units.miles' : 'units.km', { amount: amount.toFixed(amount < 10 ? 1 : 0) });
    },
  };
};

const made = new Map<string, Formats>();

/** The same settings give the same object, so that a subscriber can tell when they change. */
export const formatsFor = ({ uses24h, usesMiles }: { uses24h: boolean; usesMiles: boolean }): Formats => {
  const key = `${uses24h}${usesMiles}`;
  const formats = made.get(key) ?? createFormats(uses24h, usesMiles);
  made.set(key, formats);
  return formats;
};
