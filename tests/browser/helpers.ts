import { after, before } from 'node:test';
import { launchChromium } from '../../tools/browser/chromium';
import { RELEASE, serveFolder } from '../../tools/browser/site';
import { control } from '../../tools/browser/tour';
import { startTown } from '../../tools/town/server';

/** Serves the release build and the town for the tests of one file. */
export const serveRelease = (townOptions = {}) => {
  const served = {};
  before(async () => {
    const [town, site, browser] = await Promise.all([
      startTown({ port: RELEASE.townPort, ...townOptions }),
      serveFolder(RELEASE.folder),
      launchChromium(),
    ]);
    Object.assign(served, { town, site, browser });
  });
  after(async () => {
    await served.browser.close();
    served.site.close();
    served.town.close();
  });
  return served;
};

export const press = async (page, ...names) => {
  for (const name of names) await (Array.isArray(name) ? control(page, ...name) : control(page, name)).click();
};

export const labelled = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).first();

/** Fills the date and the time, in the zone of the page, which is that of this process. */
export const fillWhen = async (page, instant) => {
  const [date, time] = new Date(instant).toLocaleString('sv-SE').split(' ');
  await labelled(page, 'Date').fill(date);
  await labelled(page, 'Time').fill(time.slice(0, 5));
};

export const searchFor = async (page, text, result) => {
  await labelled(page, 'Destination address').fill(text);
  await press(page, result);
};

export const longPress = (locator) => locator.click({ delay: 900 });
