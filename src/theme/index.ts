import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';
import { LIGHT, type Palette } from './palette';

export type { Palette, Tone } from './palette';

/** Provided once, so that every line of text does not subscribe to the system's scheme itself. */
export const PaletteContext = createContext(LIGHT);

export const usePalette = (): Palette => useContext(PaletteContext);

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { badge: 8, field: 16, card: 24, sheet: 28, full: 999 } as const;

export const size = {
  target: 44,
  button: 52,
  row: 64,
  bar: 70,
  stripe: 7,
  icon: 20,
  largeIcon: 26,
  content: 560,
} as const;

export const WORDMARK_FONT = 'GreatVibes';

export const type = {
  caption: { fontSize: 13 },
  tag: { fontSize: 13, fontWeight: '700' },
  body: { fontSize: 15 },
  strong: { fontSize: 15, fontWeight: '700' },
  input: { fontSize: 17 },
  label: { fontSize: 17, fontWeight: '700' },
  title: { fontSize: 19, fontWeight: '700' },
  headline: { fontSize: 24, fontWeight: '800' },
  section: { fontSize: 28, fontWeight: '800', letterSpacing: -0.5 },
  display: { fontSize: 36, fontWeight: '800', letterSpacing: -1 },
  wordmark: { fontSize: 36, fontFamily: WORDMARK_FONT, letterSpacing: 1.5 },
} as const satisfies Record<string, TextStyle>;

/** Gradient directions. */
export const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } } as const;
