import type { FC } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export const Stack: FC<StackProps> = ({ gap = 'sm', fill, style, ...props }) => (
  <View {...props} style={[{ gap: space[gap] }, fill && styles.fill, style]} />
);

export const Inline: FC<StackProps & { wrap?: boolean; spread?: boolean }> = ({ wrap, spread, style, ...props }) => (
  <Stack {...props} style={[styles.inline, wrap && styles.wrap, spread && styles.spread, style]} />
);

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
