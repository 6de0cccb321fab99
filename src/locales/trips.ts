import type { Clash } from '@/rules/clashes';
import type { Trip } from '@/rules/model';
import type { Instant } from '@/rules/time';
import { ASSUMED_TRAVEL_MIN, lateMinOf, momentsOf, stateAt } from '@/rules/trips';
import { duration, type Formats } from './formats';
import { t } from './index';

export const startWords = ({ start }: Trip): string | null => {
  if (!start) return null;
  return start.kind === 'position' || start.kind === 'saved'
    ? t(`trip.from.${start.kind}`)
    : t('trip.from.named', { name: start.name });
};

/** "25 min drive from Home". */
export const journeyLine = (trip: Trip): string => {
  if (trip.travelMin === null) return t('trip.needsTravelTime', { minutes: ASSUMED_TRAVEL_MIN });
  return [t(`journey.${trip.mode}`, { duration: duration(trip.travelMin) }), startWords(trip)]
    .filter(Boolean)
    .join(' ');
};

/** What the travel time rests on, and how old that is. */
export const basisWords = (
  { route, problem, trafficCheckedAt }: Trip,
  sample: boolean,
  formats: Formats,
  now: Instant,
): string | null => {
  if (!route) return null;
  if (trafficCheckedAt === null) return t('basis.manual');
  const checked = formats.moment(trafficCheckedAt, now);
  const words = problem
    ? t('basis.stale', { checked })
    : t('basis.checked', { basis: t(`basis.${route.basis}`), checked });
  return sample && route.basis !== 'sample' ? t('basis.inSample', { words }) : words;
};

export const shiftWords = (trip: Trip, { cause, deltaMin }: NonNullable<Trip['shift']>, formats: Formats): string => {
  const values = { duration: duration(Math.abs(deltaMin)), leave: formats.time(momentsOf(trip).leaveAt) };
  return cause === 'route'
    ? t('shift.route', values)
    : t(`shift.${cause}.${deltaMin > 0 ? 'longer' : 'shorter'}`, values);
};

export const clashWords = (trip: Trip, { first, second, earliestAt }: Clash, formats: Formats): string => {
  const values = { first: first.title, second: second.title, earliest: formats.time(earliestAt) };
  return t(trip.id === first.id ? 'trip.clashFirst' : 'trip.clashSecond', values);
};

export const stateWords = (trip: Trip, now: Instant): string => {
  const lateMin = lateMinOf(trip);
  if (lateMin !== null)
    return lateMin > 0 ? t('state.arrivedLate', { duration: duration(lateMin) }) : t('state.arrived');
  const state = stateAt(trip, now);
  return state === 'leaving' && trip.arriveAt <= now ? t('state.unconfirmed') : t(`state.${state}`);
};

export const longRouteWords = ({ address, route, travelMin }: Trip, formats: Formats): string => {
  const extent = route?.distanceKm
    ? `${formats.distance(route.distanceKm)}, ${duration(travelMin ?? 0)}`
    : t('trip.longUnknown');
  return t('trip.longBody', { address, extent });
};
