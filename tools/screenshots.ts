import { copyFileSync, mkdirSync } from 'node:fs';
import { launchChromium } from './browser/chromium';
import { busyMorning } from './browser/morning';
import { exportRelease, RELEASE, serveFolder } from './browser/site';
import { tour } from './browser/tour';
import { command } from './commands';
import { startTown } from './town/server';

const ALL = '.cache/screens';
const IN_README = ['today-light', 'trip-form-light', 'trip-detail-dark'];

command(async () => {
  await exportRelease();
  const [town, site, browser] = await Promise.all([
    startTown({ port: RELEASE.townPort }),
    serveFolder(RELEASE.folder),
    launchChromium(),
  ]);
  try {
    for (const colorScheme of ['light', 'dark'] as const) {
      await tour(browser, site.url, busyMorning(), { colorScheme, deviceScaleFactor: 2 }, async (name, page) => {
        await page.screenshot({ path: `${ALL}/${name}-${colorScheme}.png` });
      });
    }
  } finally {
    await browser.close();
    site.close();
    town.close();
  }
  mkdirSync('docs/images', { recursive: true });
  for (const name of IN_README) copyFileSync(`${ALL}/${name}.png`, `docs/images/${name}.png`);
  console.log(`Every screen is in ${ALL}.`);
});
