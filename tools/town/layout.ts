import type { Point } from '@/rules/model';

// Sampleton is invented, and lies in the open Atlantic. `zones.sqlite` puts it in this zone.
export const TOWN_ZONE = 'Europe/Berlin';

const BLOCKS = 14;
const MAIN_ROAD_EVERY = 7;

export interface Road {
  points: Point[];
  highway: 'primary' | 'residential';
  speedKmh: number;
  /** The share of its speed that it loses at the height of the rush hour. */
  congestion: number;
}

export const corner = (row: number, column: number): Point => ({
  lat: Number((45.05 + row * 0.007).toFixed(6)),
  lng: Number((-30.2 + column * 0.00987).toFixed(6)),
});

const steps = (count: number): number[] => Array.from({ length: count + 1 }, (_, index) => index);

const grid = (firstRow: number, firstColumn: number, blocks: number): Road[] =>
  steps(blocks).flatMap((line) => {
    const kind: Omit<Road, 'points'> =
      line % MAIN_ROAD_EVERY === 0
        ? { highway: 'primary', speedKmh: 60, congestion: 0.55 }
        : { highway: 'residential', speedKmh: 30, congestion: 0.35 };
    return [
      { ...kind, points: steps(blocks).map((step) => corner(firstRow + line, firstColumn + step)) },
      { ...kind, points: steps(blocks).map((step) => corner(firstRow + step, firstColumn + line)) },
    ];
  });

export const ISLAND = corner(34, -16);
export const FAR_AWAY = corner(7, 434);
export const TOWN_POSITION = corner(1, 1);

export const ROADS: Road[] = [
  ...grid(0, 0, BLOCKS),
  // The island has no bridge. It needs this many streets for the engine not to dismiss it as a mapping error.
  ...grid(30, -20, 8),
  ...steps(41).map((leg): Road => ({
    highway: 'primary',
    speedKmh: 100,
    congestion: 0,
    points: [corner(7, 14 + leg * 10), corner(7, 24 + leg * 10)],
  })),
];

export const townOsm = (): string => {
  const ids = new Map<string, number>();
  const nodes: string[] = [];
  const idOf = ({ lat, lng }: Point): number => {
    const key = `${lat},${lng}`;
    if (!ids.has(key)) ids.set(key, nodes.push(`<node id="${nodes.length + 1}" lat="${lat}" lon="${lng}"/>`));
    return ids.get(key) ?? 0;
  };
  const ways = ROADS.map(({ points, highway, speedKmh }, index) => {
    const refs = points.map((point) => `<nd ref="${idOf(point)}"/>`).join('');
    return `<way id="${index + 1}">${refs}<tag k="highway" v="${highway}"/><tag k="maxspeed" v="${speedKmh}"/></way>`;
  });
  return ['<?xml version="1.0" encoding="UTF-8"?>', '<osm version="0.6">', ...nodes, ...ways, '</osm>'].join('\n');
};
