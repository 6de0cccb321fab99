import { useDeferredValue, useMemo, useState } from 'react';
import { t } from '@/locales';
import { dayOf } from '@/rules/time';
import { timelineOf, type Timeline, type TimelineNode } from '@/rules/timeline';
import { useFormats, useNow, usePlanner } from './planner';

/** More than this would push what is still to come off the screen. */
const EARLIER_SHOWN = 2;

export type TimelineRow =
  | TimelineNode
  | { kind: 'heading' | 'date' | 'now' | 'midnight'; key: string; text: string }
  | { kind: 'more'; key: string; text: string; onPress(): void }
  | { kind: 'empty'; key: string };

export const useTimelineRows = (): { rows: TimelineRow[] } & Pick<Timeline, 'nextTrip' | 'leaves'> => {
  // Deferred, so that the screen where a change is made answers first.
  const trips = useDeferredValue(usePlanner((state) => state.trips));
  const tasks = useDeferredValue(usePlanner((state) => state.tasks));
  const now = useNow();
  const formats = useFormats();
  const [showsAll, setShowsAll] = useState(false);
  return useMemo(() => {
    const { unconfirmed, earlier, ahead, coming, nextTrip, leaves } = timelineOf({ trips, tasks }, now);
    const rows: TimelineRow[] = [];
    const label = (kind: 'heading' | 'date' | 'now' | 'midnight', text: string): unknown =>
      rows.push({ kind, key: kind === 'now' ? kind : text, text });
    const folded = showsAll ? 0 : Math.max(0, earlier.length - EARLIER_SHOWN);

    if (unconfirmed.length > 0) label('heading', t('today.unconfirmed'));
    rows.push(...unconfirmed);
    if (earlier.length > 0) label('heading', t('today.earlier'));
    if (folded > 0)
      rows.push({
        kind: 'more',
        key: 'more',
        text: t('today.showAll', { count: folded }),
        onPress: () => setShowsAll(true),
      });
    rows.push(...earlier.slice(folded));
    if (earlier.length + ahead.length === 0) rows.push({ kind: 'empty', key: 'empty' });
    else {
      label('now', t('today.now', { time: formats.time(now) }));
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
  }, [trips, tasks, now, formats, showsAll]);
};
