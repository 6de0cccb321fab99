import { writeFileSync } from 'node:fs';
import { ALARM_SOUNDS } from '@/rules/model';
import { soundFileOf } from '@/services/reminders/channels';
import { LIGHT } from '@/theme/palette';
import { launchChromium } from '../browser/chromium';
import { command } from '../commands';
import { alarmWav } from './sounds';

/** A clock whose ring ends in a leaf, in a 100 × 100 box. */
const MARK = `<g fill="none" stroke="#fff" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round">
  <path d="M55 20.5A33 33 0 1 0 81.5 50"/><path d="M48.5 36v17.500l-11 8"/></g>
  <path fill="#fff" d="M66 39C62 22 72 11 92 10c1 20-9 31-26 29z"/>`;

const picture = (scale: number, ground = ''): string =>
  `<body style="margin:0;${ground}"><svg viewBox="0 0 100 100" style="display:block;width:100vw;height:100vh;scale:${scale}">${MARK}</svg>`;

const PICTURES = [
  { file: 'icon.png', pixels: 1024, html: picture(0.74, `background:${LIGHT.primary}`) },
  // Android crops an adaptive icon to its middle.
  { file: 'mark.png', pixels: 1024, html: picture(0.5) },
  { file: 'notification.png', pixels: 96, html: picture(1) },
];

command(async () => {
  for (const sound of ALARM_SOUNDS) writeFileSync(`assets/${soundFileOf(sound)}`, alarmWav(sound));
  const browser = await launchChromium();
  for (const { file, pixels, html } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(html);
    await page.screenshot({ path: `assets/${file}`, omitBackground: file !== 'icon.png' });
  }
  await browser.close();
});
