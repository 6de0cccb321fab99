import { array, mixed, number, object, string, type AnyObjectSchema } from 'yup';
import { LIMITS } from './limits';
import type { Mode, Repeat, Spot } from './model';
import { fitsIn, oneLine } from './text';
import { DAY, type Instant } from './time';

// Each input's rules, for the forms and for the store's actions alike. A message is the name of a fault.

export type Fault =
  | 'blankTitle'
  | 'blankName'
  | 'longTitle'
  | 'noDestination'
  | 'noAddress'
  | 'noTime'
  | 'pastArrival'
  | 'pastDue'
  | 'farAhead'
  | 'badLead'
  | 'badMinutes'
  | 'noDays';

export interface TripDraft {
  title: string;
  to: Spot | null;
  from: Spot | null;
  arriveAt: Instant;
  mode: Mode;
  alarm: boolean;
  lead: string;
  manual: string;
}

export interface PlaceDraft {
  name: string;
  spot: Spot | null;
}

const MAX_AHEAD = 5 * 366 * DAY;
const DURATION = /^(?:(\d+) ?(?:h|hrs?|hours?) ?)?(?:(\d+)(?:[.,]0)? ?(?:m|mins?|minutes?)?\.?)?$/i;

const fault = (name: Fault): Fault => name;

/** Reads "45", " 45 min" and "1 h 15". Anything else is NaN. */
export const minutesIn = (typed: string): number => {
  const [, hours, minutes] = DURATION.exec(oneLine(typed.slice(0, 40).normalize('NFKC'))) ?? [];
  return hours || minutes ? Number(hours ?? 0) * 60 + Number(minutes ?? 0) : NaN;
};

const isWithin = (typed: string, min: number, max: number): boolean =>
  minutesIn(typed) >= min && minutesIn(typed) <= max;

export const isLead = (typed: string): boolean => isWithin(typed, LIMITS.minLeadMin, LIMITS.maxLeadMin);

export const isManualMinutes = (typed: string): boolean => isWithin(typed, 1, LIMITS.manualMin);

const title = string().test('length', fault('longTitle'), (typed = '') => fitsIn(oneLine(typed), LIMITS.titleChars));

const required = (blank: Fault) => title.test('blank', blank, (typed = '') => oneLine(typed) !== '');

const timeFault = (at: Instant, now: Instant, past: Fault): Fault | null =>
  Number.isNaN(at) ? 'noTime' : at <= now ? past : at > now + MAX_AHEAD ? 'farAhead' : null;

export const dueFault = (dueAt: Instant, now: Instant): Fault | null => timeFault(dueAt, now, 'pastDue');

const future = (now: () => Instant, past: Fault) =>
  mixed<Instant>().test('future', (at = NaN, { createError }) => {
    const message = timeFault(at, now(), past);
    return message === null || createError({ message });
  });

export const tripForm = (now: () => Instant): AnyObjectSchema =>
  object({
    title,
    to: mixed().required(fault('noDestination')),
    arriveAt: future(now, 'pastArrival'),
    lead: string().test('range', fault('badLead'), (typed = '') => isLead(typed)),
    manual: string().test(
      'range',
      fault('badMinutes'),
      (typed = '') => oneLine(typed) === '' || isManualMinutes(typed),
    ),
  });

export const taskForm = (now: () => Instant): AnyObjectSchema =>
  object({
    title: required('blankTitle'),
    dueAt: future(now, 'pastDue'),
    repeatDays: array(number().integer().min(0).max(6)).when('repeat', {
      is: 'custom' satisfies Repeat,
      then: (days) => days.min(1, fault('noDays')),
    }),
  });

export const placeForm = (): AnyObjectSchema =>
  object({ name: required('blankName'), spot: mixed().required(fault('noAddress')) });
