import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useActions } from '@/hooks/planner';
import { radius, space, usePalette } from '@/theme';
import { Icon, type IconName } from '../base/Icon';
import { Inline } from '../base/Stack';
import { Tap } from '../base/Tap';
import { Txt } from '../base/Txt';

interface PillsProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf(value: Value): string;
  iconOf?(value: Value): IconName;
  /** One value, or a list where several can be chosen. */
  chosen: NoInfer<Value | Value[]> | null;
  onPress(value: NoInfer<Value>): void;
  /** For the welcome gradient. */
  onGlass?: boolean;
}

export const Pills = <Value extends string | number>({
  label,
  options,
  labelOf,
  iconOf,
  chosen,
  onPress,
  onGlass,
}: PillsProps<Value>): ReactNode => {
  const palette = usePalette();
  const { feel } = useActions();
  const several = Array.isArray(chosen);
  const looks = onGlass
    ? ({ on: ['onWelcome', 'welcomeInk'], off: ['welcomeGlass', 'onWelcome'] } as const)
    : ({ on: ['accent', 'onAccent'], off: ['field', 'text'] } as const);
  return (
    <Inline wrap role={several ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((value) => {
        const on = several ? chosen.includes(value) : chosen === value;
        const [fill, ink] = on ? looks.on : looks.off;
        return (
          <Tap
            key={value}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={on}
            aria-label={labelOf(value)}
            onPress={() => {
              feel('select');
              onPress(value);
            }}
            style={[styles.pill, onGlass && styles.wide, { backgroundColor: palette[fill] }]}
          >
            {iconOf && <Icon name={iconOf(value)} tone={ink} size={18} />}
            <Txt variant="strong" tone={ink} numberOfLines={2}>
              {labelOf(value)}
            </Txt>
          </Tap>
        );
      })}
    </Inline>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    borderRadius: radius.card,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
  },
  wide: { flexGrow: 1 },
});
