import type * as ExpoLocation from 'expo-location';
import type { Point } from '@/rules/model';
import { MINUTE, SECOND } from '@/rules/time';
import { within } from '../device/clock';
import type { Clock } from '../device/types';
import { permitted } from '../permission';
import type { Location } from './types';

const WAIT = 4 * SECOND;
const MAX_AGE = 2 * MINUTE;
/** An approximate fix can be kilometres off, which is worse than the usual start. */
const MAX_ERROR_M = 500;
/** `maximumAge` is for browsers, where the library would otherwise take a cached fix of any age. */
const FRESH_FIX = { mayShowUserSettingsDialog: false, maximumAge: MAX_AGE };

export type LocationLibrary = Pick<
  typeof ExpoLocation,
  | 'getForegroundPermissionsAsync'
  | 'requestForegroundPermissionsAsync'
  | 'getLastKnownPositionAsync'
  | 'getCurrentPositionAsync'
>;

export const createLocation = (library: LocationLibrary, clock: Clock): Location => {
  const usable = (fix: ExpoLocation.LocationObject | null): Point | null =>
    fix && clock.now() - fix.timestamp <= MAX_AGE && (fix.coords.accuracy ?? 0) <= MAX_ERROR_M
      ? { lat: fix.coords.latitude, lng: fix.coords.longitude }
      : null;

  const locate = async (): Promise<Point | null> => {
    if (!(await library.getForegroundPermissionsAsync()).granted) return null;
    return (
      usable(await library.getLastKnownPositionAsync({ maxAge: MAX_AGE, requiredAccuracy: MAX_ERROR_M })) ??
      usable(await library.getCurrentPositionAsync(FRESH_FIX))
    );
  };

  let asking: Promise<Point | null> | null = null;
  return {
    ...permitted(library.getForegroundPermissionsAsync, library.requestForegroundPermissionsAsync),
    // The library has no timeout, and is known to hang.
    position: () =>
      (asking ??= within(
        clock,
        WAIT,
        locate().catch(() => null),
        () => null,
      ).finally(() => (asking = null))),
  };
};
