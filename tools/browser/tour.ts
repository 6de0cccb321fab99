import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';
import type { Data } from '@/rules/model';
import { ONBOARDED, townPlace, tuesdayAt } from './morning';
import { phonePage } from './site';

/** The visible control with that name. Screens further down the stack stay in the page, hidden. */
export const control = (
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
): Locator => page.getByRole(role, { name, exact: true }).last();

export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true }).first();

export const openAt = async (
  browser: Browser,
  url: string,
  data: Partial<Data>,
  at: number,
  options?: BrowserContextOptions,
): Promise<Page> => {
  const page = await phonePage(browser, url, data, options);
  await page.clock.setSystemTime(at);
  await page.goto(url);
  return page;
};

/** Opens every screen in turn, and stops at each. */
export const tour = async (
  browser: Browser,
  url: string,
  data: Partial<Data>,
  options: BrowserContextOptions,
  stop: (name: string, page: Page) => Promise<void>,
): Promise<void> => {
  let page: Page;
  const start = async (stored: Partial<Data>): Promise<void> =>
    void (page = await openAt(browser, url, stored, tuesdayAt('07:20'), options));
  const press = (name: string | RegExp, role?: Parameters<typeof control>[2]): Promise<void> =>
    control(page, name, role).click();
  const at = async (name: string, text: string | RegExp): Promise<void> => {
    await shown(page, text).waitFor();
    await stop(name, page);
  };
  const search = (text: string): Promise<void> => page.getByLabel('Destination address').fill(text);
  const finish = (): Promise<void> => page.context().close();

  await start({});
  await at('onboarding', 'Planned backward');
  await press('Get started');
  await at('permission', 'Step 1 of 3');
  await finish();

  await start({ settings: ONBOARDED, places: [townPlace('Harbour Office')] });
  await at('today-empty', 'Nothing planted today');
  await press('Tray', 'tab');
  await at('tray-locked', 'part of Pro');
  await press('Add');
  await at('add', 'What are you planning?');
  await press('New task, locked');
  await at('upgrade', 'No money is taken');
  await press('Not now');
  await press('Add');
  await press('New trip');
  await search('copper');
  await at('trip-search', 'Tannery Row');
  await search('lighthouse');
  await press(/Island Lighthouse/);
  await at('trip-no-route', 'Couldn’t find a route');
  await press('Change');
  await press('Harbour Office', 'radio');
  await at('trip-form', /^Leave at/);
  await finish();

  await start(data);
  await at('today', /Typical traffic/);
  await press(/^Leave in/);
  await at('trip-detail', 'Why this leave time');
  await press('Back');
  await press(/Send the report.*Weekdays/);
  await at('task-detail', 'Unroot the series');
  await press('Edit');
  await press('Chosen days', 'radio');
  await press('Save task');
  await at('task-form', 'Choose at least one day.');
  await press('Back');
  await press('Discard');
  await press('Back');
  await press('Tray', 'tab');
  await at('tray', 'Tasks you can plant again');
  await press(/Water the plants.*Once/);
  await at('plant', 'Remove from Tray');
  await press('Cancel');
  await press('Places', 'tab');
  await at('places', 'Add place');
  await press(/Lakeside Pool.*Buffer/);
  await at('place-form', 'Save place');
  await press('Back');
  await press('Settings', 'tab');
  await at('settings', 'Alarm sound');
  await press(/Usual start/);
  await at('usual-start', 'Trips start here');
  await press('Back');
  await press(/Calendar Sources/);
  await at('calendar-sources', 'This device has no calendars.');
  await finish();
};
