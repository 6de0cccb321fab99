import type { LocationObject } from 'expo-location';
import type { Point } from '@/rules/model';
import type { LocationLibrary } from '@/services/location/device';
import type { FakeClock } from './clock';
import { FakePermission } from './permission';
import { unanswered, type AppProcess } from './process';

export class FakeLocation {
  readonly permission = new FakePermission();
  /** "hangs" is a request that never settles. */
  position: Point | 'hangs' = 'hangs';
  accuracyM = 20;
  requests = 0;

  constructor(private clock: FakeClock) {}

  link(app: AppProcess): LocationLibrary {
    return {
      getForegroundPermissionsAsync: app.reads(this.permission.read),
      requestForegroundPermissionsAsync: app.reads(this.permission.request),
      getLastKnownPositionAsync: app.reads(() => null),
      getCurrentPositionAsync: app.reads((): LocationObject | Promise<never> => {
        this.requests += 1;
        if (!this.permission.granted) throw new Error('Location permission is required');
        if (this.position === 'hangs') return unanswered();
        const unknown = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
        const coords = {
          latitude: this.position.lat,
          longitude: this.position.lng,
          accuracy: this.accuracyM,
          ...unknown,
        };
        return { coords, timestamp: this.clock.now() };
      }),
    };
  }
}
