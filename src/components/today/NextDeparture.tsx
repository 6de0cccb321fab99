import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats, useNow, usePlanner } from '@/hooks/planner';
import { t } from '@/locales';
import { duration } from '@/locales/formats';
import type { Trip } from '@/rules/model';
import { streakOf } from '@/rules/streak';
import { dayOf, HOUR, minutesUntil } from '@/rules/time';
import { momentsOf } from '@/rules/trips';
import { DIAGONAL, radius, space, usePalette } from '@/theme';
import { Stack } from '../base/Stack';
import { Tap } from '../base/Tap';
import { Txt } from '../base/Txt';

const COUNTS_DOWN_FROM = 12 * HOUR;

const StreakRing: FC = () => {
  const { ring, card } = usePalette();
  const trips = usePlanner((state) => state.trips);
  const stored = usePlanner((state) => state.streak);
  const now = useNow();
  // A trip that goes unconfirmed while the app is open resets the streak with no change to the store.
  const { current, best } = useMemo(() => streakOf(trips, stored, now), [trips, stored, now]);
  return (
    <View accessible role="img" aria-label={t('today.streak', { count: current, best })} style={styles.streak}>
      <LinearGradient colors={ring} {...DIAGONAL} style={styles.ring}>
        <View style={[styles.ringFace, { backgroundColor: card }]}>
          <Txt variant="headline" maxFontSizeMultiplier={1}>
            {current}
          </Txt>
          <Txt variant="caption" tone="muted" maxFontSizeMultiplier={1} style={styles.unit}>
            {t('today.streakUnit')}
          </Txt>
        </View>
      </LinearGradient>
      <Txt variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
        {t('today.best', { best })}
      </Txt>
    </View>
  );
};

const Departure: FC<{ trip: Trip }> = ({ trip }) => {
  const navigation = useNavigation();
  const formats = useFormats();
  const now = useNow();
  const { leaveAt, readyAt } = momentsOf(trip);
  const countdown =
    leaveAt <= now
      ? t('today.leaveNow')
      : leaveAt - now > COUNTS_DOWN_FROM
        ? t('today.leaveOn', { day: formats.day(dayOf(leaveAt), now) })
        : t('today.leaveIn', { duration: duration(minutesUntil(leaveAt, now)) });
  return (
    <Tap accessibilityHint={t('today.tripHint')} onPress={() => navigation.navigate('TripDetail', { id: trip.id })}>
      <Txt variant="label" tone={readyAt <= now ? 'warning' : 'primary'}>
        {countdown}
      </Txt>
      <Txt variant="display">{formats.time(leaveAt)}</Txt>
      <Txt variant="strong" numberOfLines={2}>
        {trip.title}
      </Txt>
      <Txt tone="muted">
        {trip.travelMin === null ? t('today.assumed') : t('today.arriveBy', { arrive: formats.time(trip.arriveAt) })}
      </Txt>
    </Tap>
  );
};

/** The top card: when to leave next, beside the streak. */
export const NextDeparture: FC<{ trip: Trip | undefined }> = ({ trip }) => {
  const { glass, shadows } = usePalette();
  return (
    <LinearGradient
      colors={glass}
      {...DIAGONAL}
      style={[styles.card, { backgroundColor: glass[0], boxShadow: shadows.float }]}
    >
      <Stack fill gap="xs">
        {trip ? (
          <Departure trip={trip} />
        ) : (
          <>
            <Txt variant="headline">{t('today.noTrip')}</Txt>
            <Txt tone="muted">{t('today.noTripBody')}</Txt>
          </>
        )}
      </Stack>
      <StreakRing />
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.sheet,
    padding: space.gutter,
  },
  streak: { alignItems: 'center', gap: space.xs },
  ring: { width: 76, height: 76, borderRadius: radius.full, padding: space.xs },
  ringFace: { flex: 1, borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
  unit: { marginTop: -space.xs },
});
