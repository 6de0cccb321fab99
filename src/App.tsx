import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import type { FC } from 'react';
import { Root } from '@/navigation/Root';
import { deviceServices } from '@/services/wiring';
import { createPlanner } from '@/store/planner';

void preventAutoHideAsync();

// Started before the first render, so that reading storage and drawing overlap and no reminder tap is missed.
const planner = createPlanner(deviceServices());
void planner.actions.start();

export const App: FC = () => <Root planner={planner} onReady={hideAsync} />;
