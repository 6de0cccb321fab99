import haversine from 'haversine-distance';
import type { Place, Point, Spot } from './model';

const SAME_PLACE_M = 100;
const AT_DESTINATION_M = 200;

export const metresBetween = (a: Point, b: Point): number => haversine(a, b);

export const isAt = (a: Point, b: Point): boolean => metresBetween(a, b) <= AT_DESTINATION_M;

export const isSamePlace = (a: Point, b: Point): boolean => metresBetween(a, b) <= SAME_PLACE_M;

/** The nearest saved Place that counts as this point. */
export const placeAt = (point: Point, places: Place[]): Place | undefined =>
  places
    .filter((place) => isSamePlace(place, point))
    .sort((a, b) => metresBetween(a, point) - metresBetween(b, point))[0];

export const spotOf = ({ name, address, lat, lng }: Spot): Spot => ({ name, address, lat, lng });
