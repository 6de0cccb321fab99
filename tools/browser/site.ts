import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import serve from 'serve-handler';
import type { Collection, Data } from '@/rules/model';
import { encode, keyOf } from '@/services/storage/format';
import { exportApp, type Settings } from '../commands';
import { TOWN_POSITION, TOWN_ZONE } from '../town/layout';

/** The release build that tests, benchmarks and screenshots use. Its servers' address is part of it, and so is fixed. */
export const RELEASE = { folder: '.cache/release', townPort: 8791 };

export const RELEASE_SETTINGS: Settings = {
  ROUTE_URL: `http://127.0.0.1:${RELEASE.townPort}/route`,
  SEARCH_URL: `http://127.0.0.1:${RELEASE.townPort}/api`,
  EXPO_NO_DOTENV: '1',
};

export const exportRelease = (platforms = ['web']): Promise<void> =>
  exportApp(platforms, RELEASE.folder, RELEASE_SETTINGS, { stdio: ['ignore', 'ignore', 'inherit'] });

export interface Site {
  url: string;
  close(): void;
}

export const serveFolder = async (folder: string): Promise<Site> => {
  const server = createServer((request, response) => void serve(request, response, { public: folder }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
};

/** A phone-sized page in the sample town, with `data` already stored. */
export const phonePage = async (
  browser: Browser,
  url: string,
  data: Partial<Data> = {},
  options: BrowserContextOptions = {},
): Promise<Page> => {
  const stored = Object.fromEntries(
    Object.entries(data).map(([name, value]) => [keyOf(name as Collection), encode(value)]),
  );
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TOWN_ZONE,
    permissions: ['geolocation'],
    geolocation: { latitude: TOWN_POSITION.lat, longitude: TOWN_POSITION.lng },
    ...options,
  });
  context.setDefaultTimeout(20_000);
  // tsx wraps named functions in a helper, which has to exist wherever they are evaluated.
  await context.addInitScript('globalThis.__name = (value) => value');
  // Stored from the page itself: Playwright's `storageState` can drop the last keys of a large set.
  const page = await context.newPage();
  await page.route(`${url}/blank`, (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
  await page.goto(`${url}/blank`);
  await page.evaluate((items) => void Object.assign(localStorage, items), stored);
  return page;
};
