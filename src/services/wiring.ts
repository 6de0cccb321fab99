import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import * as ExpoLocation from 'expo-location';
import { createLocalBilling } from './billing/local';
import { platformCalendar } from './calendar/platform';
import { systemClock } from './device/clock';
import { createDevice } from './device/device';
import type { Services } from './index';
import { createLocation } from './location/device';
import { createNetwork } from './network/device';
import { platformReminders } from './reminders/platform';
import { createRouteService } from './routing/client';
import type { RoutingConfig } from './routing/types';
import { sampleServices } from './sample/services';
import { createStorage } from './storage/device';

/** What `app.config.ts` puts into the build. */
export interface BuildSettings {
  routing: RoutingConfig;
  mapKeys: { ios: boolean; android: boolean };
}

/** The one place where the services meet the real libraries. */
export const deviceServices = (): Services => {
  const settings = Constants.expoConfig?.extra as BuildSettings;
  const clock = systemClock;
  const device = createDevice(settings.mapKeys);
  const network = createNetwork(NetInfo);
  return {
    billing: createLocalBilling(clock),
    calendar: platformCalendar(),
    clock,
    device,
    location: createLocation(ExpoLocation, clock),
    network,
    reminders: platformReminders(clock),
    routing: createRouteService(
      settings.routing,
      { fetch: (url, init) => fetch(url, init), clock, network },
      device.locale().languageTag,
    ),
    storage: createStorage(AsyncStorage, clock),
    sampleTown: null,
    ...sampleServices(settings.routing),
  };
};
