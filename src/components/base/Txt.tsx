import type { FC } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type, usePalette, type Tone } from '@/theme';

export type Ink = Tone | 'onAccent' | 'onWelcome' | 'welcomeInk';

interface TxtProps extends TextProps {
  variant?: keyof typeof type;
  tone?: Ink;
  centred?: boolean;
}

/** Headings start large, so they grow less than body text and still fit a word on a line. */
const MAX_SCALES: Partial<Record<keyof typeof type, number>> = {
  wordmark: 1,
  display: 1.3,
  section: 1.5,
  headline: 1.6,
};

export const Txt: FC<TxtProps> = ({ variant = 'body', tone = 'text', centred, style, ...props }) => (
  <Text
    maxFontSizeMultiplier={MAX_SCALES[variant]}
    {...props}
    style={[styles.text, type[variant], { color: usePalette()[tone] }, centred && styles.centred, style]}
  />
);

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
