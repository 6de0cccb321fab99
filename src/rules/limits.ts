import type { Entitlement } from './model';
import type { Instant } from './time';

export const LIMITS = {
  freePlaces: 1,
  places: 100,
  upcomingTrips: 500,
  plantedTasks: 500,
  importedEvents: 300,
  titleChars: 80,
  addressChars: 200,
  manualMin: 1440,
  minLeadMin: 5,
  maxLeadMin: 120,
  replyChars: 2_000_000,
  /** Android cannot read a key over about 2 MB, nor store over 6 MB in all. */
  keyBytes: 1_700_000,
  historyDays: 90,
} as const;

/** Why an action changed nothing. */
export type Refusal =
  'needsPro' | 'tooManyPlaces' | 'tooManyTrips' | 'tooManyTasks' | 'storageFull' | 'unreadable' | 'gone' | 'invalid';

export const isPro = ({ pro, expiresAt }: Entitlement, now: Instant): boolean =>
  pro && (expiresAt === null || expiresAt > now);

export const hasLapsed = (entitlement: Entitlement, now: Instant): boolean =>
  entitlement.productId !== null && !isPro(entitlement, now);

export const placeRefusal = (placeCount: number, pro: boolean): Refusal | null => {
  if (!pro && placeCount >= LIMITS.freePlaces) return 'needsPro';
  return placeCount >= LIMITS.places ? 'tooManyPlaces' : null;
};
