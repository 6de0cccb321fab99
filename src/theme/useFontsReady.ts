import { useFonts } from 'expo-font';
import { FONTS } from './fonts';

/** A phone keeps the font that text was first drawn with, so drawing waits. Without them the app still opens. */
export const useFontsReady = (): boolean => {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
};
