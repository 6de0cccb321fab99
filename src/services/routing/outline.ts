import { decode, encode } from '@mapbox/polyline';
import simplify from 'simplify-js';

const MAX_POINTS = 60;
const VALHALLA_DECIMALS = 6;

/** A route's shape, cut down to what a small drawing needs, so that it can be stored with the trip. */
export const outlineOf = (shape: string): string => {
  let points = decode(shape, VALHALLA_DECIMALS).map(([y, x]) => ({ x, y }));
  for (let degrees = 0.00005; points.length > MAX_POINTS; degrees *= 2) points = simplify(points, degrees);
  return encode(points.map(({ x, y }) => [y, x]));
};
