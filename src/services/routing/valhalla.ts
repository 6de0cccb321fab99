import * as v from 'valibot';
import type { Mode, Point } from '@/rules/model';
import { HOUR, MINUTE, offsetMinAt, type Instant } from '@/rules/time';
import type { Journey, Travel } from '@/rules/travel';
import { failureOf, requestJson, type Reply, type Wire } from './http';
import { outlineOf } from './outline';
import type { RouteService, RoutingConfig } from './types';

/** Without it the server snaps to a road up to 35 km away, and answers as if all were well. */
const SEARCH_CUTOFF_M = 1000;
const WITHOUT_LIVE = ['freeflow', 'constrained', 'predicted'];
const NO_ROUTE_CODES = [170, 171, 442];
const TOO_FAR_CODE = 154;
const MAX_SECONDS = 1e7;

const amount = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_SECONDS));
const errorSchema = v.object({ error_code: v.number() });
const routeSchema = v.object({
  trip: v.object({
    summary: v.object({ time: amount, length: amount, time_base: v.nullish(amount), time_nolive: v.nullish(amount) }),
    locations: v.optional(v.array(v.object({ time_zone_offset: v.optional(v.string()) }))),
    legs: v.optional(v.array(v.object({ shape: v.optional(v.string()) }))),
  }),
});

type RouteReply = v.InferOutput<typeof routeSchema>['trip'];

/** No field says whether traffic counted. The proof is the same path, retimed without it, taking another time. */
const journeyOf = ({ summary, legs }: RouteReply): Journey => {
  const withoutLive = summary.time_nolive ?? summary.time;
  const base = summary.time_base ?? withoutLive;
  const differ = (a: number, b: number): boolean => Math.abs(a - b) > 1;
  const shape = legs?.[0]?.shape;
  return {
    minutes: summary.time / 60,
    baseMin: base / 60,
    distanceKm: summary.length,
    basis: differ(summary.time, withoutLive) ? 'live' : differ(withoutLive, base) ? 'typical' : 'none',
    outline: shape ? outlineOf(shape) : null,
  };
};

const read = (reply: Reply): { travel: Travel; offsetMin?: number } => {
  if (reply.kind !== 'json') return { travel: reply };
  if (reply.status === 200 && v.is(routeSchema, reply.body)) {
    const { trip } = reply.body;
    const [, sign, hours, minutes] = /^([+-])(\d\d):(\d\d)$/.exec(trip.locations?.[0]?.time_zone_offset ?? '') ?? [];
    const offsetMin = sign ? (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) : undefined;
    return { travel: { kind: 'found', journey: journeyOf(trip) }, offsetMin };
  }
  // No route and a bad request are both HTTP 400.
  const code = v.is(errorSchema, reply.body) ? reply.body.error_code : 0;
  if (NO_ROUTE_CODES.includes(code)) return { travel: { kind: 'noRoute' } };
  return { travel: { kind: code === TOO_FAR_CODE ? 'tooFar' : failureOf(reply.status) } };
};

export const createValhalla = ({ route, drivingCosting }: RoutingConfig, wire: Wire): RouteService['travel'] => {
  const costings: Record<Mode, string> = { drive: drivingCosting, walk: 'pedestrian', bike: 'bicycle' };
  /** How far each start's zone is from the phone's, so that a start abroad costs its second request only once. */
  const zoneGaps = new Map<string, number>();

  const trafficOptions = (departAt: Instant): object => ({
    recostings: [
      { costing: drivingCosting, name: 'base', speed_types: [] },
      { costing: drivingCosting, name: 'nolive', speed_types: WITHOUT_LIVE },
    ],
    // Live speeds fade out within an hour but closures do not, so today's would break tomorrow's trip.
    ...(departAt - wire.clock.now() > HOUR && { costing_options: { auto: { speed_types: WITHOUT_LIVE } } }),
  });

  const ask = async (from: Point, to: Point, mode: Mode, departAt: Instant, offsetMin: number) => {
    const body = JSON.stringify({
      locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng, search_cutoff: SEARCH_CUTOFF_M })),
      costing: costings[mode],
      units: 'kilometers',
      directions_type: 'none',
      // The server takes the wall clock at the start, and cannot be sent an instant.
      date_time: { type: 1, value: new Date(departAt + offsetMin * MINUTE).toISOString().slice(0, 16) },
      ...(mode === 'drive' && trafficOptions(departAt)),
    });
    const headers = { 'Content-Type': 'application/json', ...route.headers };
    return read(await requestJson(wire, route.url, { method: 'POST', headers, body }));
  };

  return async (from, to, mode, departAt) => {
    const area = `${from.lat.toFixed(1)},${from.lng.toFixed(1)}`;
    const sentMin = offsetMinAt(departAt) + (zoneGaps.get(area) ?? 0);
    const { travel, offsetMin = sentMin } = await ask(from, to, mode, departAt, sentMin);
    if (offsetMin === sentMin) return travel;
    zoneGaps.set(area, offsetMin - offsetMinAt(departAt));
    return (await ask(from, to, mode, departAt, offsetMin)).travel;
  };
};
