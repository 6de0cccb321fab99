import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { photonFeature, type Address } from '../phone/servers';
import { searchAddresses, TOWN_ADDRESSES } from './addresses';
import { buildEngine, HAS_ENGINE, type Engine, type MapOptions } from './engine';
import { TOWN_POSITION } from './layout';
import { streetsOf } from './streets';

export const DEFAULT_TOWN_PORT = 8790;
export const FIXED_MINUTES = 25;
const JAM_KMH = 12;
const CORS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Allow-Methods': '*',
};

export interface Town {
  routeUrl: string;
  searchUrl: string;
  addresses: Address[];
  /** Null where the engine has no binaries. Every route then takes `FIXED_MINUTES`. */
  engine: Engine | null;
  close(): void;
}

type Answer = [status: number, body: unknown];

const route = async (engine: Engine | null, body: string): Promise<Answer> => {
  if (!engine) return [200, { trip: { summary: { time: FIXED_MINUTES * 60, length: 10 } } }];
  try {
    return [200, await engine.actor.route(body)];
  } catch (error) {
    const {
      code,
      message,
      httpCode = 400,
      httpMessage,
    } = error as Error & { code?: number; httpCode?: number; httpMessage?: string };
    return [httpCode, { error_code: code, error: message, status_code: httpCode, status: httpMessage }];
  }
};

const search = (addresses: Address[], parameters: URLSearchParams): Answer => {
  const unknown = [...parameters.keys()].find((name) => !['q', 'limit', 'lat', 'lon'].includes(name));
  const query = parameters.get('q')?.trim();
  if (unknown || !query) return [400, { message: unknown ? `Unknown parameter: ${unknown}` : 'q is missing' }];
  const found = searchAddresses(addresses, query).slice(0, Number(parameters.get('limit') ?? 15));
  return [200, { type: 'FeatureCollection', features: found.map(photonFeature) }];
};

/** Valhalla at /route and a stand-in for Photon at /api, on loopback only. */
export const startTown = async ({
  port = 0,
  withEngine = HAS_ENGINE,
  ...map
}: MapOptions & { port?: number; withEngine?: boolean } = {}): Promise<Town> => {
  const engine = withEngine ? await buildEngine(map) : null;
  const addresses = engine && map.map ? await streetsOf(engine) : TOWN_ADDRESSES;
  const { lat, lng } = (map.map && addresses[0]) || TOWN_POSITION;

  const answer = async (request: IncomingMessage): Promise<Answer> => {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://127.0.0.1');
    if (request.method === 'OPTIONS') return [200, {}];
    if (pathname === '/route') return route(engine, await text(request));
    if (pathname === '/api') return search(addresses, searchParams);
    if (pathname === '/position') return [200, { lat, lng }];
    if (pathname !== '/jam' || !engine || !['PUT', 'DELETE'].includes(request.method ?? ''))
      return [404, { message: 'Not found' }];
    engine.setLiveSpeed(request.method === 'PUT' ? JAM_KMH : null);
    return [200, {}];
  };

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request).catch((error: Error): Answer => [500, { message: error.message }]);
    response.writeHead(status, { ...CORS, 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  const close = (): void => {
    server.close().closeAllConnections();
    engine?.remove();
  };
  await once(server.listen(port, '127.0.0.1'), 'listening').catch((error: unknown) => {
    close();
    throw error;
  });
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { routeUrl: `${origin}/route`, searchUrl: `${origin}/api`, addresses, engine, close };
};
