import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { t } from '@/locales';
import { unlessSame } from '@/rules/lists';
import { dayOf } from '@/rules/time';
import { timelineOf, type Timeline, type TimelineNode } from '@/rules/timeline';
import { useFormats, useNow, usePlanner } from './planner';

/** More than this would push what is still to come off the screen. */
const EARLIER_SHOWN = 2;

export type TimelineRow =
  | TimelineNode
  | { kind: 'heading' | 'date' | 'midnight'; key: string; text: string }
  | { kind: 'more'; key: string; text: string; onPress(): void }
  | { kind: 'empty'; key: string }
  | { kind: 'now'; key: string };

export interface TimelineRows extends Pick<Timeline, 'nextTrip' | 'leaves'> {
  rows: TimelineRow[];
}

export const useTimelineRows = (): TimelineRows => {
  // Deferred, so that the screen where a change is made answers first.
  const trips = useDeferredValue(usePlanner((state) => state.trips));
  const tasks = useDeferredValue(usePlanner((state) => state.tasks));
  const now = useNow();
  const formats = useFormats();
  const [showsAll, setShowsAll] = useState(false);
  const showAll = useCallback(() => setShowsAll(true), []);
  const current = useMemo(() => {
    const { unconfirmed, earlier, ahead, coming, nextTrip, leaves } = timelineOf({ trips, tasks }, now);
    const rows: TimelineRow[] = [];
    const label = (kind: 'heading' | 'date' | 'midnight', text: string): unknown =>
      rows.push({ kind, key: text, text });
    const folded = showsAll ? 0 : Math.max(0, earlier.length - EARLIER_SHOWN);

    if (unconfirmed.length > 0) label('heading', t('today.unconfirmed'));
    rows.push(...unconfirmed);
    if (earlier.length > 0) label('heading', t('today.earlier'));
    if (folded > 0)
      rows.push({
        kind: 'more',
        key: 'more',
        text: t('today.showAll', { count: folded }),
        onPress: showAll,
      });
    rows.push(...earlier.slice(folded));
    if (earlier.length + ahead.length === 0) rows.push({ kind: 'empty', key: 'empty' });
    else {
      rows.push({ kind: 'now', key: 'now' });
      rows.push(...ahead);
      label('midnight', t('today.midnight'));
    }
    if (coming.length > 0) label('heading', t('today.coming'));
    let lastDay = NaN;
    for (const node of coming) {
      if (dayOf(node.at) !== lastDay) label('date', formats.day((lastDay = dayOf(node.at)), now));
      rows.push(node);
    }
    return { rows, nextTrip, leaves };
  }, [trips, tasks, now, formats, showsAll, showAll]);
  // Most minutes change no row, and a list that is handed new rows sets timers of its own.
  const [kept, keep] = useState(current);
  if (unlessSame(kept, current) !== kept) keep(current);
  return kept;
};
