import { StatusBar } from 'expo-status-bar';
import { useEffect, type FC } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Guard } from '@/components/base/Guard';
import { Toasts } from '@/components/base/Toasts';
import { MotionProvider } from '@/components/motion';
import { PlannerContext } from '@/hooks/planner';
import type { Planner } from '@/store/planner';
import { PaletteContext } from '@/theme';
import { DARK, LIGHT } from '@/theme/palette';
import { useFontsReady } from '@/theme/useFontsReady';
import { Navigator } from './Navigator';

interface RootProps {
  planner: Planner;
  /** The data and the fonts are there, and the first screen is drawn. */
  onReady?(): unknown;
}

export const Root: FC<RootProps> = ({ planner, onReady }) => {
  const palette = useColorScheme() === 'dark' ? DARK : LIGHT;
  const fontsReady = useFontsReady();
  const ready = useStore(planner.store, ({ loaded }) => loaded) && fontsReady;
  useEffect(() => {
    if (ready) onReady?.();
  }, [ready, onReady]);
  if (!ready) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PlannerContext value={planner}>
        <StatusBar style="auto" />
        <PaletteContext value={palette}>
          <MotionProvider>
            <Guard>
              <Navigator />
              <Toasts />
            </Guard>
          </MotionProvider>
        </PaletteContext>
      </PlannerContext>
    </SafeAreaProvider>
  );
};
