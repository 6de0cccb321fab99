import { t } from '@/locales';
import { appointmentsOf, bannersFrom, IMPORT_AHEAD, IMPORT_BEHIND, type CalendarEvent } from '@/rules/calendar/events';
import { clearMatch, searchAttempts } from '@/rules/calendar/match';
import { mergeCalendar } from '@/rules/calendar/merge';
import { isPro } from '@/rules/limits';
import { unlessSame } from '@/rules/lists';
import type { AddressLookup, Banner } from '@/rules/model';
import type { CalendarSource } from '@/services/calendar/types';
import type { Core } from './core';
import { fewAtATime, oneAtATime } from './serial';

export interface Autopilot {
  importCalendar(): Promise<void>;
  /** Null when they cannot be read. */
  calendarSources(): Promise<CalendarSource[] | null>;
  hideBanner(banner: Banner): void;
  unhideBanner(calendarEventId: string): void;
}

export const createAutopilot = ({ store, services, get, set, now, newId, commit, blocked, full }: Core): Autopilot => {
  const isOn = (): boolean => {
    const { entitlement, settings } = get();
    const everPaid = entitlement.pro || entitlement.productId !== null;
    const readable = !blocked('settings', 'entitlement', 'places', 'trips', 'tasks', 'deletedEvents');
    return everPaid && readable && settings.permissions.calendar === 'granted';
  };

  const readEvents = async (): Promise<CalendarEvent[]> => {
    const chosen = get().settings.calendarIds;
    const ids = (await services.calendar.sources()).map(({ id }) => id).filter((id) => chosen?.includes(id) ?? true);
    return services.calendar.events(ids, now() - IMPORT_BEHIND, now() + IMPORT_AHEAD);
  };

  /** Returns the location texts that have to be looked up. */
  const merge = (events: CalendarEvent[], willLookUp: boolean): string[] => {
    const mayAdd = isPro(get().entitlement, now());
    const room = full('trips', 'tasks') === null;
    const options = { mayAdd, room, willLookUp, newId, now: now() };
    const { trips, tasks, queries, overflow } = mergeCalendar(
      appointmentsOf(events, t('task.untitled')),
      get(),
      options,
    );
    commit({
      trips,
      tasks,
      banners: bannersFrom(events, get(), mayAdd, t('task.untitled')),
      calendar: unlessSame(get().calendar, { readFailed: false, overflow }),
    });
    return queries;
  };

  /** Null when the search failed: that is not cached, and so is tried again at the next import. */
  const lookUp = async (query: string): Promise<AddressLookup | null> => {
    for (const attempt of searchAttempts(query)) {
      const result = await services.routing.search(attempt, get().settings.usualStart);
      if (result.kind !== 'found') return null;
      const match = clearMatch(query, result.hits);
      if (match) return { query, match, checkedAt: now() };
    }
    return { query, match: null, checkedAt: now() };
  };

  const importCalendar = oneAtATime(async () => {
    if (!isOn()) return;
    const events = await readEvents().catch(() => null);
    if (!events) return set({ calendar: { ...get().calendar, readFailed: true } });
    const queries = merge(events, true);
    if (queries.length === 0) return;
    const found: AddressLookup[] = [];
    await fewAtATime(queries, async (query) => {
      const lookup = await lookUp(query);
      if (lookup) found.push(lookup);
    });
    if (found.length > 0) set({ lookups: [...get().lookups, ...found] });
    merge(events, false);
  });

  store.subscribe((state, before) => {
    const changed =
      state.entitlement !== before.entitlement ||
      state.places !== before.places ||
      state.settings.calendarIds !== before.settings.calendarIds ||
      state.settings.permissions.calendar !== before.settings.permissions.calendar;
    if (before.loaded && changed) void importCalendar();
  });

  return {
    importCalendar,
    calendarSources: () => services.calendar.sources().catch(() => null),
    hideBanner: ({ calendarEventId, title, lastDay }) =>
      commit({ hiddenBanners: [...get().hiddenBanners, { calendarEventId, title, lastDay, hiddenAt: now() }] }),
    unhideBanner: (id) =>
      commit({ hiddenBanners: get().hiddenBanners.filter(({ calendarEventId }) => calendarEventId !== id) }),
  };
};
