import { loadAsync } from 'expo-font';
import { FONTS } from './fonts';

void loadAsync(FONTS).catch(() => {});

/** A browser draws text again when its font arrives, so nothing has to wait. */
export const useFontsReady = (): boolean => true;
