import type { Hit } from '@/rules/calendar/match';
import { wordsOf } from '@/rules/calendar/words';
import { metresBetween } from '@/rules/geo';
import type { Instant } from '@/rules/time';
import type { RouteService } from './types';

export interface FixedRouteService extends RouteService {
  /** Every `departAt` that it was given. */
  departures: Instant[];
}

/** The stand-in for tests. Its minutes are labelled as sample data, never as traffic. */
export const createFixedRouteService = (addresses: Hit[], minutes = 25): FixedRouteService => {
  const departures: Instant[] = [];
  return {
    departures,
    search: async (query) => ({
      kind: 'found',
      hits: addresses.filter(({ name, address }) =>
        wordsOf(`${name} ${address}`).some((word) => wordsOf(query).includes(word)),
      ),
    }),
    travel: async (from, to, _mode, departAt) => {
      departures.push(departAt);
      const distanceKm = metresBetween(from, to) / 1000;
      return { kind: 'found', journey: { minutes, baseMin: minutes, distanceKm, basis: 'sample', outline: null } };
    },
  };
};
