import type { Task, Trip } from './model';
import { occurrencesOf } from './tasks';
import { DAY, dayOf } from './time';
import { momentsOf } from './trips';

/** Why a trip cannot have the wake-up alarm, or null if it can. */
export const alarmObstacle = (trip: Trip, trips: Trip[], tasks: Task[]): 'notDrive' | 'notFirst' | null => {
  if (trip.mode !== 'drive') return 'notDrive';
  const day = dayOf(trip.arriveAt);
  const { readyAt } = momentsOf(trip);
  const comesFirst = (other: Trip): boolean =>
    Math.abs(other.arriveAt - trip.arriveAt) < 2 * DAY &&
    other.id !== trip.id &&
    other.state !== 'skipped' &&
    dayOf(other.arriveAt) === day &&
    momentsOf(other).readyAt <= readyAt;
  return trips.some(comesFirst) || occurrencesOf(tasks, day, day).some(({ dueAt }) => dueAt <= readyAt)
    ? 'notFirst'
    : null;
};
