import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '@/hooks/planner';
import { t } from '@/locales';
import type { Trip } from '@/rules/model';
import { dayOf } from '@/rules/time';
import { momentsOf } from '@/rules/trips';
import { radius, space, usePalette } from '@/theme';
import { Inline } from '../base/Stack';
import { Txt } from '../base/Txt';

const MOMENTS = ['readyAt', 'leaveAt', 'arriveAt'] as const;

/** Get ready, leave and arrive, with the leave time stressed. */
export const ThreeMoments: FC<{ trip: Trip }> = ({ trip }) => {
  const formats = useFormats();
  const { tint } = usePalette();
  const moments = momentsOf(trip);
  const spansDays = dayOf(moments.readyAt) !== dayOf(moments.arriveAt);
  return (
    <Inline wrap gap="xs">
      {MOMENTS.map((name) => {
        const stressed = name === 'leaveAt';
        const [label, time] = [t(`moments.${name}`), formats.time(moments[name])];
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${label} ${time}`}
            style={[styles.moment, stressed && { backgroundColor: tint }]}
          >
            <Txt variant="caption" tone={stressed ? 'primary' : 'muted'}>
              {label}
            </Txt>
            <Txt variant="label" tone={stressed ? 'primary' : 'text'}>
              {time}
            </Txt>
            {spansDays && (
              <Txt variant="caption" tone="muted">
                {formats.date(moments[name])}
              </Txt>
            )}
          </View>
        );
      })}
    </Inline>
  );
};

const styles = StyleSheet.create({
  moment: { flexGrow: 1, alignItems: 'center', borderRadius: radius.badge, padding: space.xs },
});
