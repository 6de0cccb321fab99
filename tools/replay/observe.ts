import { t } from '@/locales';
import type { Listed } from '@/rules/reminders/ledger';
import type { Facts } from '@/rules/reminders/plan';
import { streakOf } from '@/rules/streak';
import { occurrencesOf } from '@/rules/tasks';
import { dayOf, type Instant } from '@/rules/time';
import { bannersOf } from '@/rules/timeline';
import { stateAt } from '@/rules/trips';
import type { Request } from '../phone/notificationSystem';
import type { FakePhone } from '../phone/phone';

export const iso = (at: Instant | null): string | null => (at === null ? null : new Date(at).toISOString());

/** What a notification says about itself. */
export const about = ({ content }: Request): Omit<Listed, 'id'> & { title: string } => {
  const listed: Omit<Listed, 'id'> = JSON.parse(String(content.data?.listing));
  const [facts]: [Facts] = JSON.parse(listed.stamp);
  return { ...listed, title: 'title' in facts ? facts.title : (content.title ?? '') };
};

/** What the user would see now. */
export const look = (phone: FakePhone): object => {
  const state = phone.planner.store.getState();
  const now = phone.clock.now();
  return {
    trips: state.trips.map((trip) => ({
      title: trip.title,
      from: trip.start && (phone.servers.nameOf(trip.start) ?? trip.start.name),
      travelMin: trip.travelMin,
      bufferMin: trip.bufferMin,
      readyAt: iso(trip.readyAt),
      leaveAt: iso(trip.leaveAt),
      arriveAt: iso(trip.arriveAt),
      state: stateAt(trip, now),
    })),
    tasks: occurrencesOf(state.tasks, dayOf(now), dayOf(now))
      .sort((a, b) => a.dueAt - b.dueAt)
      .map(({ title, dueAt, done }) => ({ title, dueAt: iso(dueAt), state: done ? 'done' : 'planted' })),
    banners: bannersOf(state, now).map((banner) => ({ title: banner.title, text: t('today.banner', { ...banner }) })),
    tray: state.tray.map(({ title }) => title),
    streak: streakOf(state.trips, state.streak, now).current,
  };
};
