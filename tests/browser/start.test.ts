import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { launchChromium } from '../../tools/browser/chromium';
import { ONBOARDED, PRO } from '../../tools/browser/morning';
import { phonePage } from '../../tools/browser/site';
import { control, shown } from '../../tools/browser/tour';
import { spawnNode } from '../../tools/commands';
import { HAS_ENGINE } from '../../tools/town/engine';
import { fillWhen, labelled, longPress, press, searchFor } from './helpers';

// What a newcomer gets from `npm start`: the development server, the sample town and the real engine.

const URL = 'http://localhost:8793';
let start;
let browser;

const open = async (data, options) => {
  const page = await phonePage(browser, URL, data, { permissions: [], ...options });
  await page.goto(URL, { timeout: 400_000 });
  return page;
};

before(async () => {
  const args = ['--import', 'tsx', 'tools/start.ts', '--port', '8793', '--town-port', '8792'];
  start = spawnNode(args, { ROUTE_URL: '', SEARCH_URL: '', CI: '1' }, { stdio: 'ignore' });
  browser = await launchChromium();
  for (let tries = 0; tries < 240 && start.exitCode === null; tries += 1) {
    if (await fetch(URL).catch(() => false)) return;
    await setTimeout(500);
  }
  assert.fail('npm start did not serve the app');
});

after(async () => {
  start.kill();
  await browser.close();
});

test(
  'rush hour takes longer than night, and a jam and a refresh move the leave time',
  { skip: !HAS_ENGINE },
  async () => {
    const page = await open({});
    await press(page, 'Get started', 'Allow notifications', 'Not now', 'Allow location');
    await shown(page, /Sample town/).waitFor();
    await press(page, 'Plan a trip');
    await searchFor(page, 'central st', /Central Station/);

    const tuesday = new Date();
    tuesday.setDate(tuesday.getDate() + 9 - tuesday.getDay());
    const minutesFor = async (hour) => {
      await fillWhen(page, tuesday.setHours(hour, 0, 0, 0));
      await labelled(page, `Arrive 0${hour}:00`).waitFor();
      return parseInt(await shown(page, /min drive from/).innerText());
    };
    assert.ok((await minutesFor(8)) > (await minutesFor(3)) + 5);

    await fillWhen(page, Date.now() + 42 * 60_000);
    await press(page, 'Save trip');
    const leaveTime = () => control(page, /^Leave in/).innerText();
    const [, quiet] = /(\d\d:\d\d)/.exec(await leaveTime());
    await press(page, 'Start a jam');
    await shown(page, /The roads are jammed/).waitFor();
    await press(page, 'Refresh traffic');
    const [, jammed] = /leave at (.*)/.exec(await shown(page, /^Traffic added \d+ min: leave at/).innerText());
    assert.notEqual(jammed, quiet);
    await labelled(page, `Leave ${jammed}`).waitFor();
    await shown(page, /^Live traffic, checked .* \(sample data\)/).waitFor();
    await page.context().close();
  },
);

test('6. Calendar split, and 7. All-day banner', async () => {
  const page = await open({ settings: ONBOARDED, entitlement: PRO }, { viewport: { width: 390, height: 2400 } });
  await control(page, /^Swimming.*Leave/).waitFor();
  assert.doesNotMatch(await control(page, /^Team call/).innerText(), /Leave/);
  await longPress(shown(page, 'day 3 of 5'));
  await shown(page, 'Banner hidden.').waitFor();
  await page.reload();
  await control(page, /^Team call/).waitFor();
  assert.equal(await page.getByText('day 3 of 5').count(), 0);
});
