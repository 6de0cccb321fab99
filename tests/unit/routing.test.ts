import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, describe, test } from 'node:test';
import { decode } from '@mapbox/polyline';
import { metresBetween } from '@/rules/geo';
import { systemClock } from '@/services/device/clock';
import { createRouteService } from '@/services/routing/client';
import { townSpot } from '../../tools/browser/morning';
import { photonFeature } from '../../tools/phone/servers';
import { HAS_ENGINE } from '../../tools/town/engine';
import { startTown } from '../../tools/town/server';

const [HOME, OFFICE] = ['Home', 'Harbour Office'].map(townSpot);
const RUSH = Date.parse('2027-01-12T08:00+01:00');
const DAY = 86_400_000;

const client = (routeUrl, searchUrl, rest = {}) => {
  const sent = [];
  const spy = (url, init) => {
    sent.push({ url, ...init });
    return fetch(url, init);
  };
  const config = {
    route: { url: routeUrl, headers: {} },
    search: { url: searchUrl, headers: {} },
    drivingCosting: 'auto',
    ...rest,
  };
  return {
    sent,
    ...createRouteService(config, { fetch: spy, clock: systemClock, network: { isOffline: () => false } }, 'de-CH'),
  };
};

describe('against the real engine', { skip: !HAS_ENGINE }, () => {
  let town;
  const drive = async (departAt, to = OFFICE, mode = 'drive') =>
    client(town.routeUrl, town.searchUrl).travel(HOME, to, mode, departAt);
  before(async () => (town = await startTown()));
  after(() => town.close());

  test('rush hour takes longer than night, and each says what it rests on', async () => {
    const [rush, night] = [(await drive(RUSH)).journey, (await drive(RUSH - 5 * 3_600_000 - 2 * DAY)).journey];
    assert.ok(rush.minutes > night.minutes + 15);
    assert.equal(rush.basis, 'typical');
    assert.ok(Math.abs(rush.baseMin - night.minutes) < 1);
    assert.equal((await drive(RUSH, OFFICE, 'bike')).journey.basis, 'none');
  });

  test('live traffic is claimed only during a jam', async () => {
    const quiet = (await drive(Date.now())).journey;
    town.engine.setLiveSpeed(12);
    const jammed = (await drive(Date.now())).journey;
    town.engine.setLiveSpeed(null);
    assert.notEqual(quiet.basis, 'live');
    assert.equal(jammed.basis, 'live');
    assert.ok(jammed.minutes > quiet.minutes + 5);
  });

  test('today’s closure does not break tomorrow', async () => {
    town.engine.setLiveSpeed(0);
    const kinds = [(await drive(Date.now())).kind, (await drive(Date.now() + DAY)).kind];
    town.engine.setLiveSpeed(null);
    assert.deepEqual(kinds, ['noRoute', 'found']);
  });

  test('a phone in another zone gets the same minutes, and asks twice only the first time', async () => {
    const expected = (await drive(RUSH)).journey.minutes;
    process.env.TZ = 'America/Los_Angeles';
    const routing = client(town.routeUrl, town.searchUrl);
    const answers = [
      await routing.travel(HOME, OFFICE, 'drive', RUSH),
      await routing.travel(HOME, OFFICE, 'drive', RUSH),
    ];
    process.env.TZ = 'Europe/Berlin';
    assert.deepEqual(
      answers.map(({ journey }) => journey.minutes),
      [expected, expected],
    );
    assert.equal(routing.sent.length, 3);
  });

  test('an island and a point far from any road have no route, and a 340 km walk is too far', async () => {
    assert.equal((await drive(RUSH, townSpot('Island Lighthouse'))).kind, 'noRoute');
    assert.equal((await drive(RUSH, { lat: 44.9, lng: -30.19 })).kind, 'noRoute');
    assert.equal((await drive(RUSH, townSpot('Faraway Lodge'), 'walk')).kind, 'tooFar');
  });

  test('the outline runs from the start to the destination', async () => {
    const points = decode((await drive(RUSH)).journey.outline).map(([lat, lng]) => ({ lat, lng }));
    assert.ok(metresBetween(points[0], HOME) < 20 && metresBetween(points.at(-1), OFFICE) < 20);
  });

  test('a costing that the server does not know is a refusal, not "no route"', async () => {
    const routing = client(town.routeUrl, town.searchUrl, { drivingCosting: 'auto_traffic' });
    assert.equal((await routing.travel(HOME, OFFICE, 'drive', RUSH)).kind, 'refused');
  });
});

test('without the engine the town serves fixed minutes that claim no traffic', async (t) => {
  const town = await startTown({ withEngine: false });
  t.after(town.close);
  const routing = client(town.routeUrl, town.searchUrl);
  const { journey } = await routing.travel(HOME, OFFICE, 'drive', RUSH);
  assert.deepEqual([journey.minutes, journey.basis], [25, 'none']);
  for (const typed of ['HARBOUR off', '200 dock rd, sampleton'])
    assert.equal((await routing.search(typed, HOME)).hits[0].name, 'Harbour Office');
});

describe('against a server that misbehaves', () => {
  let url;
  let reply;
  const server = createServer((_request, response) => response.writeHead(reply[0]).end(reply[1]));
  before(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    url = `http://127.0.0.1:${server.address().port}`;
  });
  after(() => server.close().closeAllConnections());

  for (const [name, status, body, kind] of [
    ['an empty reply', 200, '', 'badReply'],
    ['a web page', 200, '<html>Sign in to the Wi-Fi</html>', 'badReply'],
    ['null', 200, 'null', 'badReply'],
    ['a negative time', 200, '{"trip":{"summary":{"time":-5,"length":1}}}', 'badReply'],
    ['3 MB', 200, `{"features":[],"trip":{"summary":{"time":5,"length":1}},"pad":"${'x'.repeat(3e6)}"}`, 'badReply'],
    ['a rate limit', 429, 'Slow down', 'busy'],
    ['a bad key', 401, '{"message":"no"}', 'refused'],
    ['a fault', 500, '{"error_code":199}', 'refused'],
  ]) {
    test(`${name} is ${kind}`, async () => {
      reply = [status, body];
      const routing = client(url, url);
      assert.deepEqual(
        [(await routing.travel(HOME, OFFICE, 'drive', RUSH)).kind, (await routing.search('x', null)).kind],
        [kind, kind],
      );
    });
  }

  test('search results are composed from optional parts, and a broken one is left out', async () => {
    const point = { lat: 48.1, lng: 2.3 };
    const features = [
      {
        ...point,
        type: 'house',
        housenumber: '14',
        street: 'Kiebitzweg',
        city: 'Grünwalde',
        postcode: '99999',
        countrycode: 'DE',
      },
      { ...point, type: 'street', name: 'Alder Row', city: 'Marlow Falls', postcode: '1;2;3' },
      { ...point, type: 'city', name: 'Eastmere', country: 7 },
      { lat: 200, lng: 0, name: 'Nowhere' },
    ].map(photonFeature);
    reply = [200, JSON.stringify({ features: [...features, null] })];
    const { hits } = await client(url, url).search('x', null);
    assert.deepEqual(
      hits.map(({ name, address, precision, lat }) => [name, address, precision, lat]),
      [
        ['Kiebitzweg 14', 'Kiebitzweg 14, Grünwalde, 99999', 'house', 48.1],
        ['Alder Row', 'Alder Row, Marlow Falls', 'street', 48.1],
        ['Eastmere', 'Eastmere', 'area', 48.1],
      ],
    );
  });

  test('typed text stays one parameter, the position is blurred, and each header goes to its own server', async () => {
    reply = [200, '{"features":[]}'];
    const routing = client(url, url, {
      search: { url: `${url}/api?key=1`, headers: { 'X-Search': 's' } },
      route: { url, headers: { 'X-Route': 'r' } },
    });
    await routing.search('a&limit=99#b +%', { lat: 45.05678, lng: -30.19123 });
    await routing.travel(HOME, OFFICE, 'walk', RUSH);
    const [search, route] = routing.sent;
    assert.deepEqual(Object.fromEntries(new URL(search.url).searchParams), {
      key: '1',
      q: 'a&limit=99#b +%',
      limit: '8',
      lat: '45.06',
      lon: '-30.19',
    });
    assert.deepEqual(search.headers, { 'Accept-Language': 'de-CH', 'X-Search': 's' });
    assert.deepEqual(route.headers, { 'Content-Type': 'application/json', 'X-Route': 'r' });
  });
});
