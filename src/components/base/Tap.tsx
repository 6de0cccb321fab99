import type { FC } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from '@/theme';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: big enough for a thumb, and it shows that it is pressed. */
export const Tap: FC<TapProps> = ({ style, ...props }) => (
  <Pressable role="button" {...props} style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} />
);

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.75, transform: [{ scale: 0.97 }] },
});
