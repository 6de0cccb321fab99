import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Txt } from './Txt';

interface BadgeProps {
  text: string;
  tone: Tone;
  icon?: IconName;
}

export const Badge: FC<BadgeProps> = ({ text, tone, icon }) => (
  <Inline gap="xs" style={[styles.badge, { backgroundColor: usePalette().field }]}>
    {icon && <Icon name={icon} tone={tone} size={14} />}
    <Txt variant="tag" tone={tone}>
      {text}
    </Txt>
  </Inline>
);

/** A line of text after an icon. */
export const Fact: FC<Required<Omit<BadgeProps, 'tone'>> & { tone?: Tone; alert?: boolean }> = ({
  text,
  tone = 'text',
  icon,
  alert,
}) => (
  <Inline role={alert ? 'alert' : undefined}>
    <Icon name={icon} tone={tone === 'text' ? 'primary' : tone} size={18} />
    <Txt tone={tone}>{text}</Txt>
  </Inline>
);

export const ErrorLine: FC<{ text: string }> = ({ text }) => (
  <Fact alert tone="danger" icon="alert-circle" text={text} />
);

const styles = StyleSheet.create({
  badge: { borderRadius: radius.badge, paddingHorizontal: space.sm, paddingVertical: space.xs, maxWidth: '100%' },
});
