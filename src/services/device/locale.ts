import { getCalendars, getLocales } from 'expo-localization';
import type { Locale } from './types';

const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

/** The phone's own settings. A browser has none, and goes by its language. */
export const readLocale = (): Locale => {
  const [{ languageTag, measurementSystem, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    languageTag,
    uses24h: uses24hourClock ?? !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
    usesMiles: measurementSystem ? measurementSystem !== 'metric' : MILE_REGIONS.includes(regionCode ?? ''),
  };
};
