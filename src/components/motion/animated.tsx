import type { FC, PropsWithChildren } from 'react';
import Animated, { FadeIn, ReduceMotion, ZoomInRotate } from 'react-native-reanimated';

export { SwipeRow } from './SwipeRow';

const GROW_MS = 600;

export const Grow: FC<PropsWithChildren> = ({ children }) => (
  <Animated.View entering={ZoomInRotate.duration(GROW_MS).reduceMotion(ReduceMotion.System)}>{children}</Animated.View>
);

export const Appear: FC<PropsWithChildren> = ({ children }) => (
  <Animated.View entering={FadeIn.reduceMotion(ReduceMotion.System)}>{children}</Animated.View>
);
