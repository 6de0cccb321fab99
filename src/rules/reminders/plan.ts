import { alarmObstacle } from '../alarm';
import { tripUnderWayAt } from '../clashes';
import type { AlarmSound, Data, Mode, Route, Trip } from '../model';
import { HEADS_UP_LEAD, occurrencesFrom, occurrencesOf, reminderStemsOn, type Occurrence } from '../tasks';
import { dayOf, MINUTE, minutesUntil, SECOND, type Day, type Instant } from '../time';
import { ASSUMED_TRAVEL_MIN, isOpen, momentsOf } from '../trips';

export const REPEAT_DAYS_AHEAD = 14;
const CATCH_UP_DELAY = MINUTE;
/** Leave-now after get-ready, counted from the next whole second. */
export const LONGEST_CATCH_UP = 2 * CATCH_UP_DELAY + SECOND;

/** All that a reminder's words are made from. A reminder is scheduled again only when these or its time change. */
export type Facts =
  | {
      kind: 'ready' | 'alarm' | 'leave' | 'arrive';
      title: string;
      where: string;
      arriveAt: Instant;
      journey?: JourneyFacts;
      sound?: AlarmSound;
    }
  | { kind: 'headsUp' | 'due'; title: string; dueAt: Instant; onWayTo?: string }
  | { kind: 'notice' | TestKind };

/** Sent from Settings: one rings as leave-now does, and one as the alarm. */
export type TestKind = 'test' | 'testAlarm';
export const TEST_ID = 'test';

export interface JourneyFacts {
  leaveAt: Instant;
  mode: Mode;
  travelMin: number;
  basis: Route['basis'] | 'assumed';
  checkedAt: Instant | null;
  /** How late the user arrives by leaving when the reminder rings. */
  lateMin: number;
}

export type ReminderKind = Facts['kind'];

/** The trip or task occurrence that a reminder is about. */
export interface Subject {
  owner: 'trips' | 'tasks';
  id: string;
  day: Day | null;
}

export interface Reminder {
  id: string;
  fireAt: Instant;
  catchUp: boolean;
  subject: Subject | null;
  facts: Facts;
}

/** What has become of the reminders scheduled so far. */
export interface History {
  rung: ReadonlySet<string>;
  catchUps: ReadonlyMap<string, Instant>;
}

export interface Plan {
  /** Soonest first. */
  reminders: Reminder[];
  /** Ids that may stay on the screen, or ring at any moment, because their item is still open. */
  liveIds: Set<string>;
  /** The first reminder of a repeat beyond the days that are planned. */
  beyondAt: Instant;
}

type Timing = Pick<Reminder, 'fireAt' | 'catchUp'>;
export type PlanData = Pick<Data, 'trips' | 'tasks' | 'settings'>;

/** When get-ready, leave-now and arrive ring; null for one that will not. */
const tripTimings = (trip: Trip, { rung, catchUps }: History, now: Instant): (Timing | null)[] => {
  const { readyAt, leaveAt, arriveAt } = momentsOf(trip);
  const [readyId, leaveId, arriveId] = trip.notificationIds;
  const timing = (id: string, momentAt: Instant, afterAt: Instant): Timing | null => {
    if (rung.has(id)) return null;
    const keptAt = catchUps.get(id);
    if (momentAt > (keptAt ?? now)) return { fireAt: momentAt, catchUp: false };
    const fireAt = keptAt ?? afterAt + CATCH_UP_DELAY;
    return fireAt < arriveAt ? { fireAt, catchUp: true } : null;
  };
  const thisSecond = Math.ceil(now / SECOND) * SECOND;
  const leaveAheadAt = leaveAt > now ? leaveAt : (catchUps.get(leaveId) ?? Infinity);
  const wantedReady = rung.has(leaveId) ? null : timing(readyId, readyAt, thisSecond);
  const ready = wantedReady && wantedReady.fireAt < leaveAheadAt ? wantedReady : null;
  const arrive = rung.has(arriveId) || arriveAt <= now ? null : { fireAt: arriveAt, catchUp: false };
  return [ready, timing(leaveId, leaveAt, ready?.fireAt ?? thisSecond), arrive];
};

const tripReminders = (trip: Trip, data: PlanData, history: History, now: Instant): Reminder[] => {
  const [ready, leave, arrive] = tripTimings(trip, history, now);
  const [readyId, leaveId, arriveId] = trip.notificationIds;
  const subject: Subject = { owner: 'trips', id: trip.id, day: null };
  const about = { title: trip.title, where: trip.name, arriveAt: trip.arriveAt };
  const travelMin = trip.travelMin ?? ASSUMED_TRAVEL_MIN;
  const journeyAt = (fireAt: Instant): JourneyFacts => ({
    leaveAt: momentsOf(trip).leaveAt,
    mode: trip.mode,
    travelMin,
    basis: trip.route?.basis ?? 'assumed',
    checkedAt: trip.trafficCheckedAt && trip.trafficCheckedAt - (trip.trafficCheckedAt % MINUTE),
    lateMin: Math.max(0, minutesUntil(fireAt + travelMin * MINUTE, trip.arriveAt)),
  });
  const reminders: Reminder[] = [];
  if (ready) {
    const wakes = trip.alarm && alarmObstacle(trip, data.trips, data.tasks) === null;
    const style = wakes ? ({ kind: 'alarm', sound: data.settings.alarmSound } as const) : ({ kind: 'ready' } as const);
    reminders.push({ id: readyId, ...ready, subject, facts: { ...style, ...about, journey: journeyAt(ready.fireAt) } });
  }
  if (leave) {
    reminders.push({
      id: leaveId,
      ...leave,
      subject,
      facts: { kind: 'leave', ...about, journey: journeyAt(leave.fireAt) },
    });
  }
  if (arrive) reminders.push({ id: arriveId, ...arrive, subject, facts: { kind: 'arrive', ...about } });
  return reminders;
};

const reminderIdsOf = ({ task, day }: Occurrence): [headsUp: string, due: string] => {
  const [headsUp, due] = reminderStemsOn(task, day);
  return day === null ? [headsUp, due] : [`${headsUp}.${day}`, `${due}.${day}`];
};

/** Every reminder that should ring from now on: a pure function of the stored data and the clock. */
export const planReminders = (data: PlanData, history: History, now: Instant): Plan => {
  const openTrips = data.trips.filter((trip) => isOpen(trip, now));
  const reminders = openTrips.flatMap((trip) => tripReminders(trip, data, history, now));
  const liveIds = new Set(openTrips.flatMap((trip) => trip.notificationIds));
  const today = dayOf(now);
  const lastDay = today + REPEAT_DAYS_AHEAD;

  for (const occurrence of occurrencesOf(data.tasks, today - 1, lastDay, Infinity)) {
    if (occurrence.done) continue;
    const { task, day, title, dueAt } = occurrence;
    const [headsUpId, dueId] = reminderIdsOf(occurrence);
    liveIds.add(dueId);
    if (dueAt <= now) continue;
    liveIds.add(headsUpId);
    if (history.rung.has(dueId)) continue;
    const subject: Subject = { owner: 'tasks', id: task.id, day };
    reminders.push({ id: dueId, fireAt: dueAt, catchUp: false, subject, facts: { kind: 'due', title, dueAt } });
    const fireAt = dueAt - HEADS_UP_LEAD;
    if (fireAt <= now || history.rung.has(headsUpId)) continue;
    const onWayTo = tripUnderWayAt(openTrips, dueAt, now)?.name;
    reminders.push({
      id: headsUpId,
      fireAt,
      catchUp: false,
      subject,
      facts: { kind: 'headsUp', title, dueAt, onWayTo },
    });
  }

  const beyond = data.tasks.filter(({ series }) => series).flatMap((task) => occurrencesFrom(task, lastDay + 1, 1));
  return {
    reminders: reminders.sort((a, b) => a.fireAt - b.fireAt),
    liveIds,
    beyondAt: Math.min(...beyond.map(({ dueAt }) => dueAt - HEADS_UP_LEAD)),
  };
};
