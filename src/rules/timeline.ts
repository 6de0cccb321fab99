import type { Banner, Data, Trip } from './model';
import { occurrencesFrom, occurrencesOf, type Occurrence } from './tasks';
import { atClock, dayOf, type Instant } from './time';
import { isOpen, isUpcoming, momentsOf, stateAt } from './trips';

export type TimelineNode =
  | { kind: 'trip'; key: string; at: Instant; trip: Trip }
  | { kind: 'task'; key: string; at: Instant; occurrence: Occurrence };

export interface Timeline {
  /** Trips of yesterday that still wait for an arrival time. */
  unconfirmed: TimelineNode[];
  earlier: TimelineNode[];
  ahead: TimelineNode[];
  coming: TimelineNode[];
  nextTrip: Trip | undefined;
  leaves: number;
}

export interface TodayBanner extends Banner {
  dayNumber: number;
  dayCount: number;
}

// A trip takes its place by when it leaves, since that is when it claims the user.
const tripNode = (trip: Trip): TimelineNode => ({ kind: 'trip', key: trip.id, at: momentsOf(trip).leaveAt, trip });

const taskNode = (occurrence: Occurrence): TimelineNode => ({
  kind: 'task',
  key: `${occurrence.task.id}@${occurrence.day}`,
  at: occurrence.dueAt,
  occurrence,
});

const inOrder = (trips: Trip[], occurrences: Occurrence[]): TimelineNode[] =>
  [...trips.map(tripNode), ...occurrences.map(taskNode)].sort((a, b) => a.at - b.at);

export const hasLeaf = (node: TimelineNode): boolean =>
  node.kind === 'trip' ? node.trip.state === 'arrived' : node.occurrence.done;

export const timelineOf = ({ trips, tasks }: Pick<Data, 'trips' | 'tasks'>, now: Instant): Timeline => {
  const today = dayOf(now);
  const yesterdayAt = atClock(today - 1, 0);
  const todayAt = atClock(today, 0);
  const midnightAt = atClock(today + 1, 0);
  const recent = trips.filter(({ arriveAt }) => arriveAt >= yesterdayAt);
  const isLater = (trip: Trip): boolean => momentsOf(trip).readyAt >= midnightAt;
  const isPast = (node: TimelineNode): boolean =>
    node.kind === 'task' ? node.at <= now : node.trip.arriveAt <= now || (node.at <= now && !isOpen(node.trip, now));
  const todays = inOrder(
    recent.filter((trip) => trip.arriveAt >= todayAt && !isLater(trip)),
    occurrencesOf(tasks, today, today),
  );
  const laterOccurrences = tasks
    .filter(({ series, dueAt }) => series !== null || dueAt >= midnightAt)
    .flatMap((task) => occurrencesFrom(task, today + 1, 1));
  return {
    unconfirmed: recent
      .filter((trip) => trip.arriveAt < todayAt && (isOpen(trip, now) || stateAt(trip, now) === 'late'))
      .map(tripNode),
    earlier: todays.filter(isPast),
    ahead: todays.filter((node) => !isPast(node)),
    coming: inOrder(recent.filter(isLater), laterOccurrences),
    nextTrip: recent
      .filter((trip) => isUpcoming(trip, now))
      .sort((a, b) => momentsOf(a).leaveAt - momentsOf(b).leaveAt)[0],
    leaves: todays.filter(hasLeaf).length,
  };
};

export const bannersOf = (data: Pick<Data, 'banners' | 'hiddenBanners'>, now: Instant): TodayBanner[] => {
  const today = dayOf(now);
  const hidden = new Set(data.hiddenBanners.map(({ calendarEventId }) => calendarEventId));
  return data.banners
    .filter(
      ({ firstDay, lastDay, calendarEventId }) => firstDay <= today && today <= lastDay && !hidden.has(calendarEventId),
    )
    .map((banner) => ({
      ...banner,
      dayNumber: today - banner.firstDay + 1,
      dayCount: banner.lastDay - banner.firstDay + 1,
    }));
};
