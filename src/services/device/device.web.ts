import type { Device } from './types';

/** The browser preview has no haptics, no map and no settings page of its own to open. */
export const createDevice = (): Device => ({
  hasMap: false,
  // A browser has no such settings, and goes by its language.
  locale: () => ({
    languageTag: navigator.language,
    uses24h: !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
    usesMiles: /-(?:US|GB)$/.test(navigator.language),
  }),
  onVisibility: (listener) => {
    const onChange = (): void => listener(document.visibilityState === 'visible');
    document.addEventListener('visibilitychange', onChange);
    return () => document.removeEventListener('visibilitychange', onChange);
  },
  isZoneStale: () => false,
  restart: async () => location.reload(),
  openSettings: () => Promise.reject(new Error('A page cannot open the browser’s settings')),
  feel: () => {},
});
