import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type FC } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Guard } from '@/components/base/Guard';
import { Toasts } from '@/components/base/Toasts';
import { PlannerContext } from '@/hooks/planner';
import type { Planner } from '@/store/planner';
import { FONTS } from '@/theme/fonts';
import { Navigator } from './Navigator';

interface RootProps {
  planner: Planner;
  /** The data and the fonts are there, and the first screen is drawn. */
  onReady?(): unknown;
}

export const Root: FC<RootProps> = ({ planner, onReady }) => {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const ready = useStore(planner.store, ({ loaded }) => loaded) && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) onReady?.();
  }, [ready, onReady]);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlannerContext value={planner}>
          <StatusBar style="auto" />
          {ready && (
            <Guard>
              <Navigator />
              <Toasts />
            </Guard>
          )}
        </PlannerContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
