import type { Trip, TripState } from '@/rules/model';
import type { Instant } from '@/rules/time';
import { lateMinOf, stateAt } from '@/rules/trips';
import type { Tone } from '@/theme';

const TONES: Record<TripState, Tone> = {
  planned: 'primary',
  ready: 'warning',
  leaving: 'warning',
  arrived: 'leaf',
  late: 'danger',
  skipped: 'muted',
};

export const tripTone = (trip: Trip, now: Instant): Tone =>
  (lateMinOf(trip) ?? 0) > 0 ? 'warning' : TONES[stateAt(trip, now)];
