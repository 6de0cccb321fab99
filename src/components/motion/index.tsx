import { createContext, useContext, useEffect, useState, type FC, type PropsWithChildren } from 'react';
import type * as Animated from './animated';

type Motion = Pick<typeof Animated, 'Appear' | 'Grow' | 'SwipeRow'>;

const Still: FC<PropsWithChildren> = ({ children }) => children;

const MotionContext = createContext<Motion>({ Appear: Still, Grow: Still, SwipeRow: Still });

/** Nothing moves in the first frame, so Reanimated and the gesture handler, a third of the code, load after it. */
export const MotionProvider: FC<PropsWithChildren> = ({ children }) => {
  const [motion, setMotion] = useState(useContext(MotionContext));
  useEffect(() => {
    // A browser can fail to fetch them. Every swipe is also a button, so the app then goes on without.
    const timer = setTimeout(() => void import('./animated').then(setMotion, () => {}));
    return () => clearTimeout(timer);
  }, []);
  return <MotionContext value={motion}>{children}</MotionContext>;
};

export const useMotion = (): Motion => useContext(MotionContext);
