import type { FC, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, size, space, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

interface CardProps extends ViewProps {
  title?: string;
  icon?: IconName;
}

export const Card: FC<CardProps> = ({ title, icon, style, children, ...props }) => {
  const { card, shadows } = usePalette();
  return (
    <View {...props} style={[styles.card, { backgroundColor: card, boxShadow: shadows.card }, style]}>
      {title !== undefined && (
        <Inline>
          {icon && <Icon name={icon} />}
          <Txt variant="label" role="heading">
            {title}
          </Txt>
        </Inline>
      )}
      {children}
    </View>
  );
};

interface StripedCardProps extends TapProps {
  tone: Tone;
  /** Buttons under the content. They are beside the card's own target, not inside it. */
  footer?: ReactNode;
}

/** A list card with a status stripe. */
export const StripedCard: FC<StripedCardProps> = ({ tone, footer, ...props }) => {
  const { card, border, stripes, shadows } = usePalette();
  return (
    <View style={[styles.striped, { backgroundColor: card, borderColor: border, boxShadow: shadows.node }]}>
      <View style={[styles.stripe, { backgroundColor: stripes[tone] }]} />
      <Tap {...props} style={styles.content} />
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.gutter, gap: space.md },
  striped: { borderRadius: radius.field, borderWidth: 1, overflow: 'hidden', paddingLeft: size.stripe },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: size.stripe },
  content: { padding: space.md, gap: space.sm },
  footer: { paddingHorizontal: space.md, paddingBottom: space.md, gap: space.sm },
});
