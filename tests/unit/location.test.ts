import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocation } from '@/services/location/device';
import { FakeClock } from '../../tools/phone/clock';
import { at } from './helpers';

const fix = (latitude, timestamp) => ({ coords: { latitude, longitude: 9, accuracy: 20 }, timestamp });

/** Like the library in a browser, it gives the cached fix unless that is older than `maximumAge`. */
const positionWith = (cached) =>
  createLocation(
    {
      getForegroundPermissionsAsync: async () => ({ granted: true }),
      getLastKnownPositionAsync: async () => cached,
      getCurrentPositionAsync: async ({ maximumAge = Infinity }) =>
        at('08:00') - cached.timestamp <= maximumAge ? cached : fix(48, at('08:00')),
    },
    new FakeClock(at('08:00')),
  ).position();

test('a cached position is used for two minutes, and then a fresh one is taken', async () => {
  assert.deepEqual(await positionWith(fix(47, at('07:58:00'))), { lat: 47, lng: 9 });
  assert.deepEqual(await positionWith(fix(47, at('07:57:59'))), { lat: 48, lng: 9 });
});
