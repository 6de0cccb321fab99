import { readLocale } from './locale';
import type { Device } from './types';

/** The browser preview has no haptics, no map and no settings page of its own to open. */
export const createDevice = (): Device => ({
  hasMap: false,
  locale: readLocale,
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
