import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** One visible character can hold any number of marks, so length is also capped in code units. */
const UNITS_PER_CHAR = 16;

export const oneLine = (text: string): string =>
  text
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** A pasted postal address has a part on each line. */
export const addressLine = (text: string): string =>
  text
    .split(/[\r\n,]+/)
    .map(oneLine)
    .filter(Boolean)
    .join(', ');

/** Counts as people do: an emoji is one character. */
export const fitsIn = (text: string, maxChars: number): boolean =>
  text.length <= maxChars || (text.length <= maxChars * UNITS_PER_CHAR && [...splitGraphemes(text)].length <= maxChars);

export const shortened = (text: string, maxChars: number): string => {
  if (fitsIn(text, maxChars)) return text;
  const chars = [...splitGraphemes(text.slice(0, (maxChars - 1) * UNITS_PER_CHAR))];
  return `${chars
    .slice(0, maxChars - 1)
    .join('')
    .trimEnd()}…`;
};

export const sameText = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();
