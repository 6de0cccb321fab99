import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Actor } from '@valhallajs/valhallajs';
import { groupBy } from '@/rules/lists';
import { ROADS, type Road } from './layout';

const SLOTS_A_DAY = 288;
const SLOTS = 7 * SLOTS_A_DAY;
const COEFFICIENTS = 200;

interface EdgeId {
  level: number;
  tile_id: number;
  id: number;
}

/** 0 on empty roads and 1 at the height of the rush. The peaks are wide because the engine cannot store sharp ones. */
const rushAt = (slot: number): number => {
  const weekday = Math.floor(slot / SLOTS_A_DAY);
  const hour = ((slot % SLOTS_A_DAY) / SLOTS_A_DAY) * 24;
  const peak = (at: number): number => Math.exp(-(((hour - at) / 1.6) ** 2));
  return weekday % 6 === 0 ? 0 : Math.max(peak(8), 0.85 * peak(17.5));
};

/** A week of speeds as the engine stores it: the first terms of an orthonormal DCT-II, as big-endian int16 in base64. */
const profileOf = ({ speedKmh, congestion }: Road, shiftMin: number): string => {
  const speeds = Array.from(
    { length: SLOTS },
    (_, slot) => speedKmh * (1 - congestion * rushAt((slot + shiftMin / 5 + SLOTS) % SLOTS)),
  );
  const bytes = Buffer.alloc(2 * COEFFICIENTS);
  for (let term = 0; term < COEFFICIENTS; term += 1) {
    const sum = speeds.reduce(
      (total, speed, slot) => total + speed * Math.cos((Math.PI / SLOTS) * (slot + 0.5) * term),
      0,
    );
    bytes.writeInt16BE(Math.round(sum * Math.sqrt((term === 0 ? 1 : 2) / SLOTS)), 2 * term);
  }
  return bytes.toString('base64');
};

const fileOf = ({ level, tile_id }: EdgeId): string =>
  `${level}/${String(tile_id)
    .padStart(level === 2 ? 9 : 6, '0')
    .replace(/(\d{3})(?=\d)/g, '$1/')}.csv`;

/** Writes the town's predicted speeds. `shiftMin` moves the rush hour onto the clock of someone in another zone. */
export const writeRushHour = async (actor: Actor, folder: string, shiftMin: number): Promise<void> => {
  const rows: { file: string; line: string }[] = [];
  for (const [, alike] of groupBy(
    ROADS.filter(({ congestion }) => congestion > 0),
    ({ highway }) => highway,
  )) {
    const [sample] = alike;
    if (!sample) continue;
    const profile = profileOf(sample, shiftMin);
    const middles = alike.flatMap(({ points }) =>
      points.slice(1).map((to, index) => ({
        lat: (to.lat + (points[index] ?? to).lat) / 2,
        lon: (to.lng + (points[index] ?? to).lng) / 2,
      })),
    );
    // Edge ids differ from build to build, so they are looked up each time.
    const located = (await actor.locate({ locations: middles, costing: 'auto', verbose: true })) as {
      edges: { edge_id: EdgeId }[];
    }[];
    for (const { edge_id: edge } of located.flatMap(({ edges }) => edges)) {
      rows.push({
        file: fileOf(edge),
        line: `${edge.level}/${edge.tile_id}/${edge.id},${sample.speedKmh},${sample.speedKmh},${profile}`,
      });
    }
  }
  for (const [file, inFile] of groupBy(rows, (row) => row.file)) {
    mkdirSync(dirname(join(folder, file)), { recursive: true });
    writeFileSync(join(folder, file), `${[...new Set(inFile.map(({ line }) => line))].join('\n')}\n`);
  }
};
