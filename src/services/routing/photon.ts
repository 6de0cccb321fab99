import * as v from 'valibot';
import type { Hit } from '@/rules/calendar/match';
import { LIMITS } from '@/rules/limits';
import { coordinates } from '@/rules/model';
import { oneLine, shortened } from '@/rules/text';
import { failureOf, requestJson, type Wire } from './http';
import type { Endpoint, RouteService } from './types';

const MAX_HITS = 8;

const part = v.fallback(v.optional(v.pipe(v.string(), v.transform(oneLine)), ''), '');
const collectionSchema = v.object({ features: v.array(v.unknown()) });
const featureSchema = v.object({
  geometry: v.object({ coordinates: v.tuple([coordinates.lng, coordinates.lat]) }),
  properties: v.object(
    v.entriesFromList(
      [
        'type',
        'name',
        'housenumber',
        'street',
        'postcode',
        'locality',
        'district',
        'city',
        'state',
        'country',
        'countrycode',
      ],
      part,
    ),
  ),
});

/** Countries that write "Street 14" rather than "14 Street". */
const NUMBER_LAST = /^(?:AR|AT|BE|BR|CH|CL|CZ|DE|DK|EE|ES|FI|GR|HR|HU|IS|IT|LI|MX|NL|NO|PL|PT|RO|SE|SI|SK|TR)$/i;

const hitOf = ({ geometry, properties: p }: v.InferOutput<typeof featureSchema>): Hit => {
  const [lng, lat] = geometry.coordinates;
  const postcode = p.postcode.includes(';') ? '' : p.postcode;
  const line = oneLine(
    NUMBER_LAST.test(p.countrycode) ? `${p.street} ${p.housenumber}` : `${p.housenumber} ${p.street}`,
  );
  const town = p.city || p.district || p.locality;
  const parts = new Set([line || p.name, town, postcode, p.state, p.country].filter(Boolean));
  return {
    name: shortened(p.name || line || town, LIMITS.titleChars),
    address: shortened([...parts].join(', '), LIMITS.addressChars),
    lat,
    lng,
    precision: p.type === 'house' || p.type === 'street' ? p.type : 'area',
    venue: p.name,
    houseNumber: p.housenumber,
    street: p.street,
    localities: [p.city, p.district, p.locality, postcode].filter(Boolean),
  };
};

export const createPhoton =
  ({ url, headers }: Endpoint, wire: Wire, languageTag: string): RouteService['search'] =>
  async (query, near) => {
    // Two decimals are about a kilometre: enough to rank results, and no more than the server needs to know.
    const bias = near && { lat: near.lat.toFixed(2), lon: near.lng.toFixed(2) };
    const parameters = new URLSearchParams({ q: query, limit: String(MAX_HITS), ...bias });
    const reply = await requestJson(wire, `${url}${url.includes('?') ? '&' : '?'}${parameters}`, {
      method: 'GET',
      headers: { 'Accept-Language': languageTag, ...headers },
    });
    if (reply.kind !== 'json') return reply;
    if (reply.status !== 200 || !v.is(collectionSchema, reply.body)) return { kind: failureOf(reply.status) };
    const hits = reply.body.features.slice(0, MAX_HITS).flatMap((feature) => {
      const result = v.safeParse(featureSchema, feature);
      return result.success ? hitOf(result.output) : [];
    });
    return { kind: 'found', hits: hits.filter(({ name }) => name !== '') };
  };
