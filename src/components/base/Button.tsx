import { LinearGradient } from 'expo-linear-gradient';
import type { FC } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { t } from '@/locales';
import { DIAGONAL, radius, size, space, usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt, type Ink } from './Txt';

type Kind = 'main' | 'soft' | 'plain' | 'danger' | 'white' | 'glass';

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: Kind;
  icon?: IconName;
  small?: boolean;
  /** Shows a lock. The press should lead to Upgrade. */
  locked?: boolean;
  busy?: boolean;
}

const INKS: Record<Kind, Ink> = {
  main: 'onAccent',
  soft: 'primary',
  plain: 'primary',
  danger: 'danger',
  white: 'welcomeInk',
  glass: 'onWelcome',
};

export const Button: FC<ButtonProps> = ({ label, onPress, kind = 'soft', icon, small, locked, busy }) => {
  const palette = usePalette();
  const fills: Partial<Record<Kind, string>> = {
    main: palette.accent,
    soft: palette.tint,
    danger: palette.dangerFill,
    white: palette.onWelcome,
    glass: palette.welcomeGlass,
  };
  const shownIcon = locked ? 'lock-closed' : icon;
  return (
    <Tap
      aria-label={locked ? t('action.locked', { label }) : label}
      aria-busy={busy}
      onPress={() => onPress()}
      style={[styles.button, small ? styles.small : styles.large, { backgroundColor: fills[kind] }]}
    >
      {kind === 'main' && <LinearGradient colors={palette.button} {...DIAGONAL} style={StyleSheet.absoluteFill} />}
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[INKS[kind]]} />
      ) : (
        shownIcon && <Icon name={shownIcon} tone={INKS[kind]} />
      )}
      <Txt variant={small ? 'strong' : 'label'} tone={INKS[kind]} centred>
        {label}
      </Txt>
    </Tap>
  );
};

export const RoundButton: FC<{ label: string; icon: IconName; onPress(): void; busy?: boolean }> = ({
  label,
  icon,
  onPress,
  busy,
}) => {
  const palette = usePalette();
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      onPress={() => onPress()}
      style={[styles.button, styles.round, { backgroundColor: palette.tint }]}
    >
      {busy ? <ActivityIndicator aria-hidden color={palette.primary} /> : <Icon name={icon} size={22} />}
    </Tap>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.field,
    overflow: 'hidden',
    maxWidth: '100%',
  },
  large: { minHeight: size.button, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  small: { alignSelf: 'flex-start', paddingHorizontal: space.md, paddingVertical: space.xs },
  round: { width: 48, height: 48, borderRadius: radius.full },
});
