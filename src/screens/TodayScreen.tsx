import { useNavigation } from '@react-navigation/native';
import { memo, useState, type FC, type ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { Blank } from '@/components/base/Blank';
import { Button } from '@/components/base/Button';
import { Ground, useContentStyle } from '@/components/base/Page';
import { Txt } from '@/components/base/Txt';
import { useMotion } from '@/components/motion';
import { RootLine } from '@/components/today/RootLine';
import { TaskNode } from '@/components/today/TaskNode';
import { TodayHeader } from '@/components/today/TodayHeader';
import { TripNode } from '@/components/today/TripNode';
import { useActions, useFormats, useNow } from '@/hooks/planner';
import { useTimelineRows, type TimelineRow, type TimelineRows } from '@/hooks/useTimelineRows';
import { t } from '@/locales';
import { space, usePalette } from '@/theme';

/** Enough to fill a screen. The rest is drawn after the first paint. */
const FIRST_ROWS = 6;

const NowMark: FC = () => (
  <RootLine mark="label" tone="text">
    <Txt variant="strong" tone="primary">
      {t('today.now', { time: useFormats().time(useNow()) })}
    </Txt>
  </RootLine>
);

const RowContent: FC<{ row: TimelineRow }> = ({ row }) => {
  const navigation = useNavigation();
  switch (row.kind) {
    case 'trip':
      return <TripNode trip={row.trip} />;
    case 'task':
      return <TaskNode {...row.occurrence} />;
    case 'more':
      return <Button small kind="plain" icon="chevron-up" label={row.text} onPress={row.onPress} />;
    case 'empty':
      return (
        <Blank
          icon="leaf-outline"
          title={t('today.empty')}
          action={{ icon: 'add', label: t('today.plan'), onPress: () => navigation.navigate('TripForm', {}) }}
        />
      );
    case 'heading':
      return (
        <Txt variant="headline" role="heading" style={styles.heading}>
          {row.text}
        </Txt>
      );
    case 'now':
      return <NowMark />;
    default:
      return (
        <RootLine mark="label" tone="muted" ends={row.kind === 'midnight'}>
          <Txt variant="strong" tone="muted">
            {row.text}
          </Txt>
        </RootLine>
      );
  }
};

const TimelineList = memo<TimelineRows>(function TimelineList({ rows, nextTrip, leaves }) {
  const { refresh } = useActions();
  const { Appear } = useMotion();
  const { primary } = usePalette();
  const [firstKeys] = useState(() => new Set(rows.map(({ key }) => key)));
  const [pulled, setPulled] = useState(false);
  const onRefresh = (): void => {
    setPulled(true);
    void refresh().then(() => setPulled(false));
  };
  // Only a node that is planted while the app is open fades in.
  const renderRow = ({ item }: { item: TimelineRow }): ReactElement =>
    'at' in item && !firstKeys.has(item.key) ? (
      <Appear>
        <RowContent row={item} />
      </Appear>
    ) : (
      <RowContent row={item} />
    );
  return (
    <Ground>
      <FlatList
        data={rows}
        renderItem={renderRow}
        initialNumToRender={FIRST_ROWS}
        maxToRenderPerBatch={4}
        windowSize={3}
        ListHeaderComponent={<TodayHeader nextTrip={nextTrip} leaves={leaves} />}
        refreshControl={
          <RefreshControl refreshing={pulled} onRefresh={onRefresh} tintColor={primary} colors={[primary]} />
        }
        contentContainerStyle={useContentStyle(true)}
      />
    </Ground>
  );
});

export const TodayScreen: FC = () => <TimelineList {...useTimelineRows()} />;

const styles = StyleSheet.create({ heading: { marginTop: space.md, marginBottom: space.xs } });
