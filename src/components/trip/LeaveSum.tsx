import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlanner } from '@/hooks/planner';
import { t } from '@/locales';
import { duration } from '@/locales/formats';
import type { Trip } from '@/rules/model';
import { ASSUMED_TRAVEL_MIN } from '@/rules/trips';
import { radius, usePalette } from '@/theme';
import { Card } from '../base/Card';
import { Inline, Stack } from '../base/Stack';
import { Txt } from '../base/Txt';

const partsOf = ({ readyLeadMin, travelMin, route, bufferMin }: Trip) => {
  const baseMin = route?.baseMin ?? ASSUMED_TRAVEL_MIN;
  const travel =
    route?.basis === 'live' || route?.basis === 'typical'
      ? ([
          { name: 'base', tone: 'primary', minutes: baseMin },
          { name: 'traffic', tone: 'warning', minutes: (travelMin ?? baseMin) - baseMin },
        ] as const)
      : ([{ name: 'travel', tone: 'primary', minutes: travelMin ?? baseMin }] as const);
  return [
    { name: 'lead', tone: 'muted', minutes: readyLeadMin } as const,
    ...travel,
    { name: 'buffer', tone: 'leaf', minutes: bufferMin } as const,
  ];
};

/** The sum behind the leave time, as a bar from getting ready to arriving. */
export const LeaveSum: FC<{ trip: Trip }> = ({ trip }) => {
  const { stripes } = usePalette();
  const stats = usePlanner(({ placeStats }) => placeStats.find(({ placeId }) => placeId === trip.placeId));
  const parts = partsOf(trip);
  const learnt = stats?.samples
    ? t('tripDetail.learnt', { count: stats.samples, minutes: stats.learnedBufferMin })
    : null;
  return (
    <Card title={t('tripDetail.sum')} icon="calculator-outline">
      <View aria-hidden style={styles.bar}>
        {parts.map(
          ({ name, tone, minutes }) =>
            minutes > 0 && <View key={name} style={{ flex: minutes, minWidth: 4, backgroundColor: stripes[tone] }} />,
        )}
      </View>
      <Stack>
        {parts.map(({ name, tone, minutes }) => (
          <Inline key={name} accessible>
            <View style={[styles.key, { backgroundColor: stripes[tone] }]} />
            <Stack fill>
              <Txt>{t(`tripDetail.parts.${name}`)}</Txt>
            </Stack>
            <Txt variant="strong">{duration(minutes)}</Txt>
          </Inline>
        ))}
      </Stack>
      <Txt variant="caption" tone="muted">
        {learnt ?? t(stats ? 'tripDetail.notLearnt' : 'tripDetail.noPlace')}
      </Txt>
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 22, gap: 2, borderRadius: radius.badge, overflow: 'hidden' },
  key: { width: 12, height: 12, borderRadius: radius.full },
});
