import { reloadAppAsync } from 'expo';
import * as Haptics from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import type { Device, Feel } from './types';

const FEELS: Record<Feel, () => Promise<void>> = {
  select: () => Haptics.selectionAsync(),
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const createDevice = (mapKeys: Record<string, boolean>): Device => {
  const zoneAtLaunch = getCalendars()[0].timeZone;
  return {
    hasMap: mapKeys[Platform.OS] ?? false,
    locale: () => {
      const [{ languageTag, measurementSystem }] = getLocales();
      const usesMiles = measurementSystem === 'us' || measurementSystem === 'uk';
      return { languageTag, uses24h: getCalendars()[0].uses24hourClock ?? true, usesMiles };
    },
    onVisibility: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
    // Hermes caches the zone for the life of the runtime (facebook/hermes#1751).
    isZoneStale: () => getCalendars()[0].timeZone !== zoneAtLaunch,
    restart: () => reloadAppAsync('The time zone changed'),
    openSettings,
    feel: (kind) => void FEELS[kind]().catch(() => {}),
  };
};
