import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useActions, usePlanner } from '@/hooks/planner';
import { useDataTroubles, useReminderTroubles } from '@/hooks/useNotices';
import { t } from '@/locales';
import type { Timeline } from '@/rules/timeline';
import { space } from '@/theme';
import { Badge } from '../base/Badge';
import { RoundButton } from '../base/Button';
import { Notice } from '../base/Notice';
import { Inline, Stack } from '../base/Stack';
import { Txt } from '../base/Txt';
import { AllDayBanners } from './AllDayBanners';
import { NextDeparture } from './NextDeparture';
import { SampleNotice } from './SampleNotice';

export const TodayHeader: FC<Pick<Timeline, 'nextTrip' | 'leaves'>> = ({ nextTrip, leaves }) => {
  const { refresh } = useActions();
  const refreshing = usePlanner((state) => state.refreshing);
  const sample = usePlanner((state) => state.build.sample);
  const troubles = [...useReminderTroubles(), ...useDataTroubles()];
  return (
    <Stack gap="md" style={styles.header}>
      <Inline>
        <Inline fill wrap spread gap="xs">
          <Txt variant="wordmark" role="heading" aria-label={t('app.name')} style={styles.wordmark}>
            {t('app.wordmark')}
          </Txt>
          {leaves > 0 && <Badge icon="leaf" tone="leaf" text={t('today.leaves', { count: leaves })} />}
        </Inline>
        <RoundButton label={t('today.refresh')} icon="refresh" busy={refreshing} onPress={() => void refresh()} />
      </Inline>
      <NextDeparture trip={nextTrip} />
      {troubles.map((trouble) => (
        <Notice key={trouble.text} {...trouble} />
      ))}
      {sample && <SampleNotice />}
      <AllDayBanners />
    </Stack>
  );
};

const styles = StyleSheet.create({
  header: { marginBottom: space.sm },
  // The script's flourishes reach outside its box, where Android would clip them.
  wordmark: { paddingHorizontal: space.xs, paddingTop: space.xs },
});
