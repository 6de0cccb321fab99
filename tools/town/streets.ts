import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Address } from '../phone/servers';
import { seededRandom } from '../random';
import type { Engine } from './engine';

const TILE_DEGREES = 0.25;
const TILES_A_ROW = 360 / TILE_DEGREES;
const PROBES = 6000;

interface Located {
  edges: { correlated_lat: number; correlated_lon: number; edge_info: { names?: string[] } }[] | null;
}

/** Named streets of an extract, found by probing its tiles. They stand in for its addresses. */
export const streetsOf = async ({ actor, tileDir }: Engine): Promise<Address[]> => {
  const tiles = readdirSync(join(tileDir, '2'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.gph'))
    .map((file) => Number(file.replace(/\D/g, '')));
  const random = seededRandom(1);
  const streets = new Map<string, Address>();
  for (let probe = 0; probe < PROBES; probe += 1) {
    const tile = random.pick(tiles);
    const lat = (Math.floor(tile / TILES_A_ROW) + random.next()) * TILE_DEGREES - 90;
    const lon = ((tile % TILES_A_ROW) + random.next()) * TILE_DEGREES - 180;
    const query = { locations: [{ lat, lon, search_cutoff: 300 }], costing: 'auto', verbose: true };
    const [located] = (await actor.locate(query)) as Located[];
    const edge = located?.edges?.[0];
    const name = edge?.edge_info.names?.[0];
    if (edge && name) streets.set(name, { type: 'street', name, lat: edge.correlated_lat, lng: edge.correlated_lon });
  }
  if (streets.size === 0) throw new Error('No named street was found in that extract.');
  return [...streets.values()];
};
