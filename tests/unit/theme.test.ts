import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DARK, LIGHT } from '@/theme/palette';

const channels = (hex) => [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16) / 255);
const over = (top, ground) => {
  const alpha = parseInt(top.slice(7) || 'ff', 16) / 255;
  return channels(top).map((value, index) => value * alpha + channels(ground)[index] * (1 - alpha));
};
const luminance = (rgb) => {
  const [r, g, b] = rgb.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
};
const contrast = (ink, ground) => {
  const [a, b] = [luminance(channels(ink)), luminance(ground)].map((value) => value + 0.05);
  return Math.max(a, b) / Math.min(a, b);
};

for (const palette of [LIGHT, DARK]) {
  test(`all ${palette.scheme} text meets WCAG AA, on gradients too`, () => {
    const grounds = [palette.page, palette.card, palette.field, palette.tint, ...palette.wash, ...palette.glass].map(
      channels,
    );
    const pairs = [
      ...['text', 'muted', 'primary', 'leaf', 'warning', 'danger'].map((ink) => [ink, grounds]),
      ['warning', [channels(palette.warningFill)]],
      ['danger', [channels(palette.dangerFill)]],
      ['onAccent', [palette.accent, ...palette.button].map(channels)],
      ['onWelcome', palette.welcome.flatMap((stop) => [channels(stop), over(palette.welcomeGlass, stop)])],
      ['welcomeInk', [channels(palette.onWelcome)]],
    ];
    assert.deepEqual(
      pairs.filter(([ink, on]) => on.some((ground) => contrast(palette[ink], ground) < 4.5)).map(([ink]) => ink),
      [],
    );
    assert.ok(contrast(palette.outline, channels(palette.card)) >= 3);
  });
}
