import type { Instant } from '@/rules/time';

export type Stop = () => void;

export interface Clock {
  now(): Instant;
  after(delayMs: number, run: () => void): Stop;
}

export interface Locale {
  languageTag: string;
  uses24h: boolean;
  usesMiles: boolean;
}

export type Feel = 'select' | 'press' | 'success' | 'error';

export interface Device {
  /** Whether this build can show the Google map. */
  hasMap: boolean;
  locale(): Locale;
  onVisibility(listener: (visible: boolean) => void): Stop;
  /** True when the phone has changed zone and `Date` has not followed. Only `restart` mends that. */
  isZoneStale(): boolean;
  restart(): Promise<void>;
  openSettings(): Promise<void>;
  feel(kind: Feel): void;
}
