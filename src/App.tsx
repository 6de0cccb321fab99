import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import type { FC } from 'react';
import { Root } from '@/navigation/Root';
import { deviceServices } from '@/services/wiring';
import { createPlanner } from '@/store/planner';

void preventAutoHideAsync();

let onReady = (): void => {};
const drawn = new Promise<void>((resolve) => {
  onReady = () => {
    void hideAsync();
    requestAnimationFrame(() => setTimeout(resolve));
  };
});

// Started before the first render, so that reading storage and drawing overlap and no reminder tap is missed.
const planner = createPlanner(deviceServices());
void planner.actions.start(drawn);

export const App: FC = () => <Root planner={planner} onReady={onReady} />;
