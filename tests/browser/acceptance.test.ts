import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { afterEach, test } from 'node:test';
import { ONBOARDED, PRO, townPlace, tuesdayAt } from '../../tools/browser/morning';
import { RELEASE } from '../../tools/browser/site';
import { control, openAt, shown } from '../../tools/browser/tour';
import { fillWhen, labelled, press, searchFor, serveRelease } from './helpers';

// The release build, against a server whose every route takes 25 minutes. Checks 6 and 7 are in start.test.ts,
// as only the sample town has a calendar in a browser. Check 5 needs a closed app.

const DAY = 86_400_000;
const COMMUTER = { settings: ONBOARDED, places: [townPlace('Harbour Office')] };
const served = serveRelease({ withEngine: false });
let page;

const open = async (data, at = tuesdayAt('06:00')) => (page = await openAt(served.browser, served.site.url, data, at));
const see = (text) => shown(page, text).waitFor();
const skipTo = async (at) => page.clock.fastForward(at - (await page.evaluate(() => Date.now())));
afterEach(() => page?.context().close());

const planTrip = async (arriveAt) => {
  await press(page, 'Add', 'New trip', ['Harbour Office', 'radio']);
  await fillWhen(page, arriveAt);
  await press(page, 'Save trip');
  await see(/^Trip saved/);
};

const planTask = async (title, dueAt, repeat = 'Once') => {
  await press(page, 'Add', 'New task');
  await labelled(page, 'Title').fill(title);
  await fillWhen(page, dueAt);
  await press(page, [repeat, 'radio'], 'Save task');
  await see('Task planted.');
};

test('1. First launch', async () => {
  await open({});
  await press(page, 'Get started', 'Allow notifications', 'Allow calendar', 'Allow location');
  await see('Nothing planted today');
});

test('2. Leave-time calculation', async () => {
  await open(COMMUTER);
  await planTrip(tuesdayAt('09:00'));
  await labelled(page, 'Leave 08:30').waitFor();
  await labelled(page, 'Get ready 08:00').waitFor();
});

test('3. Place limit', async () => {
  await open(COMMUTER);
  await press(page, ['Places', 'tab'], 'Add place, locked');
  await see('Upgrade');
});

test('4. Learned buffer', async () => {
  await open(COMMUTER);
  await planTrip(tuesdayAt('09:00'));
  for (const day of [0, 1, 2]) {
    await skipTo(tuesdayAt('09:10') + day * DAY);
    await press(page, 'Close', /Did you arrive/, 'Mark arrived', 'Same trip next weekday', 'Save trip');
    await see(/^Trip saved/);
    await press(page, 'Back');
  }
  await labelled(page, 'Leave 08:23').waitFor();
});

test('8. Task repeat and heads-up, from the locked "+" through Upgrade', async () => {
  const friday = 3 * DAY;
  await open(COMMUTER, tuesdayAt('09:00') + friday);
  await press(page, 'Add', 'New task, locked', 'Buy');
  await planTask('Report', tuesdayAt('14:00') + friday, 'Weekdays');
  await skipTo(tuesdayAt('13:44') + friday);
  assert.equal(await page.getByText('In 15 min: Report').count(), 0);
  await skipTo(tuesdayAt('13:45') + friday);
  await see('In 15 min: Report');
  await skipTo(tuesdayAt('13:50') + 6 * DAY);
  await see('Due in 10 min');
});

test('9. Tray, completing with a swipe', async () => {
  await open({ ...COMMUTER, entitlement: PRO });
  await planTask('Laundry', tuesdayAt('10:00'));
  const { x, y } = await control(page, /^Laundry/).boundingBox();
  await page.mouse.move(x + 40, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 220, y + 30, { steps: 12 });
  await page.mouse.up();
  await labelled(page, 'Leaf').waitFor();
  await press(page, ['Tray', 'tab'], /^Laundry/, ['Tomorrow', 'radio'], 'Plant', ['Today', 'tab']);
  await see('Coming up');
  assert.equal(await page.getByRole('button', { name: /^Laundry/ }).count(), 2);
});

test('10. Long-route prompt', async () => {
  await open(COMMUTER);
  await press(page, 'Add', 'New trip');
  await searchFor(page, 'faraway', /Faraway Lodge/);
  await press(page, 'Save trip');
  await see('Is this address right?');
  await press(page, 'Confirm');
  await see(/^Trip saved/);
});

test('11. Offline refresh', async () => {
  await open(COMMUTER);
  await planTrip(tuesdayAt('09:00'));
  await page.context().setOffline(true);
  await press(page, 'Refresh traffic');
  await see(/traffic from 06:00/);
  await labelled(page, 'Leave 08:30').waitFor();
});

test('12. Overnight traffic', async () => {
  await open(COMMUTER, tuesdayAt('21:00'));
  const departures = [];
  page.on(
    'request',
    (request) => request.method() === 'POST' && departures.push(request.postDataJSON().date_time.value),
  );
  await planTrip(tuesdayAt('07:00') + DAY);
  assert.equal(departures.at(-1), '2027-01-06T06:30');
});

test('a full day makes requests only to the two servers, and throws nothing', async () => {
  await open({ ...COMMUTER, entitlement: PRO });
  const [requests, errors] = [[], []];
  page.context().on('request', (request) => requests.push(request));
  page.on('pageerror', (error) => errors.push(error));
  await page.reload();
  await planTrip(tuesdayAt('09:00'));
  await planTask('Secret plan', tuesdayAt('14:00'), 'Daily');
  await press(page, 'Add', 'New trip');
  await searchFor(page, 'pool', /Lakeside Pool/);
  await fillWhen(page, tuesdayAt('18:00'));
  await press(page, 'Save as a place', 'Save trip');
  await see(/^Trip saved/);
  for (const [clock, text] of [
    ['08:00', 'Get ready: Harbour Office'],
    ['08:30', 'Leave now: Harbour Office'],
    ['13:45', 'In 15 min'],
    ['17:30', 'Leave now: Lakeside Pool'],
  ]) {
    await skipTo(tuesdayAt(clock));
    await see(text);
    await press(page, 'Open', 'Back', 'Refresh traffic');
  }
  await press(page, ['Tray', 'tab'], ['Places', 'tab'], ['Settings', 'tab']);
  await skipTo(tuesdayAt('23:59'));

  const isOwnFile = (request) =>
    request.url().startsWith(served.site.url) && !['fetch', 'xhr', 'ping'].includes(request.resourceType());
  const sent = requests.filter((request) => !isOwnFile(request));
  assert.deepEqual([...new Set(sent.map((request) => request.url().split('?')[0]))].sort(), [
    served.town.searchUrl,
    served.town.routeUrl,
  ]);
  assert.doesNotMatch(sent.map((request) => request.url() + request.postData()).join(), /Secret/);
  assert.deepEqual(errors, []);
});

test('the release holds no sample data and no test stand-in', () => {
  const folder = `${RELEASE.folder}/_expo/static/js/web`;
  const bundle = readdirSync(folder)
    .map((name) => readFileSync(`${folder}/${name}`, 'utf8'))
    .join();
  assert.match(bundle, /Nothing planted today/);
  assert.doesNotMatch(bundle, /Sampleton|Harvest fair|Sample calendar|departures|killAfter|\.invalid\//);
});
