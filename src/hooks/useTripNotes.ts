import { t } from '@/locales';
import { clashWords, shiftWords } from '@/locales/trips';
import { alarmObstacle } from '@/rules/alarm';
import { clashesOf } from '@/rules/clashes';
import type { Trip } from '@/rules/model';
import { HOUR } from '@/rules/time';
import { isMovable, isOpen } from '@/rules/trips';
import type { Tone } from '@/theme';
import { useFormats, useNow, usePlanner } from './planner';

const SHIFT_SHOWN_FOR = 3 * HOUR;

export interface TripNote {
  tone: Tone;
  icon: 'trending-up' | 'trending-down' | 'warning-outline' | 'navigate-outline' | 'alarm-outline';
  text: string;
}

/** What the user has to know about a trip besides its times. The trip need not be saved yet. */
export const useTripNotes = (trip: Trip): TripNote[] => {
  const now = useNow();
  const formats = useFormats();
  const trips = usePlanner((state) => state.trips);
  const tasks = usePlanner((state) => state.tasks);
  const leavingNow = usePlanner((state) => state.leavingNow[trip.id]);
  if (!isOpen(trip, now)) return [];

  const notes: TripNote[] = [];
  const warn = (text: string): unknown => notes.push({ tone: 'warning', icon: 'warning-outline', text });
  const { shift, problem } = trip;
  if (shift && now - shift.seenAt < SHIFT_SHOWN_FOR) {
    const text = shiftWords(trip, shift, formats);
    notes.push(
      shift.deltaMin > 0
        ? { tone: 'warning', icon: 'trending-up', text }
        : { tone: 'leaf', icon: 'trending-down', text },
    );
  }
  if (leavingNow && !isMovable(trip, now)) {
    const arriveAt = leavingNow.arriveAt + Math.max(0, now - leavingNow.checkedAt);
    const text = t('trip.leavingNow', { arrive: formats.time(arriveAt) });
    notes.push({ tone: arriveAt > trip.arriveAt ? 'warning' : 'primary', icon: 'navigate-outline', text });
  }
  if (problem) warn(t(`problem.${problem}`));
  for (const clash of clashesOf(trip, trips, now)) warn(clashWords(trip, clash, formats));
  if (trip.alarm && isMovable(trip, now)) {
    const obstacle = alarmObstacle(trip, trips, tasks);
    notes.push({
      tone: obstacle ? 'warning' : 'muted',
      icon: 'alarm-outline',
      text: t(`trip.alarm.${obstacle ?? 'on'}`),
    });
  }
  return notes;
};
