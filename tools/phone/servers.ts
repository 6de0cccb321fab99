import type { NetInfoState } from '@react-native-community/netinfo';
import { metresBetween } from '@/rules/geo';
import type { Point } from '@/rules/model';
import type { NetInfoLibrary } from '@/services/network/device';
import type { Fetch } from '@/services/routing/http';
import type { RoutingConfig } from '@/services/routing/types';
import type { AppProcess } from './process';

/** The fake `fetch` answers these itself: nothing is sent to them. */
export const FAKE_ROUTING: RoutingConfig = {
  route: { url: 'https://routes.invalid/route', headers: {} },
  search: { url: 'https://search.invalid/api', headers: {} },
  drivingCosting: 'auto',
};

export interface TrafficRule {
  from?: string;
  to?: string;
  after?: string;
  minutes: number;
}

export type Traffic = number | TrafficRule[] | 'offline' | 'noRoute' | { url: string };

/** Photon's `properties`, with the position. */
export type Address = Point & { name?: string; street?: string } & Record<string, unknown>;

export interface Answer {
  status: number;
  text: string;
}

export interface Sent {
  url: string;
  headers: Record<string, string>;
  body: string;
}

interface RouteRequest {
  locations: { lat: number; lon: number }[];
  date_time: { value: string };
}

const json = (status: number, body: unknown): Answer => ({ status, text: JSON.stringify(body) });
const wordsIn = (text: string): string[] => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

export const photonFeature = ({ lat, lng, ...properties }: Address): object => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lng, lat] },
  properties,
});

/** The network and the two servers behind it. */
export class FakeServers {
  points: Record<string, Point> = {
    Home: { lat: 45.057, lng: -30.19 },
    Office: { lat: 45.141, lng: -30.072 },
    School: { lat: 45.099, lng: -30.15 },
    Clinic: { lat: 45.12, lng: -30.19 },
  };
  addresses: Address[] = [];
  readonly sent: Sent[] = [];
  /** Requests to a real server that are still under way. */
  readonly underWay = new Set<Promise<unknown>>();
  /** Answers in the servers' place: slowly, wrongly or never. */
  intercept: ((sent: Sent, usual: () => Answer | Promise<Answer>) => Answer | Promise<Answer>) | null = null;
  private traffic: Traffic = 25;
  private onChange: (() => void) | undefined;

  setTraffic(traffic: Traffic): void {
    this.traffic = traffic;
    this.onChange?.();
  }

  nameOf(point: Point): string | undefined {
    return Object.entries(this.points).find(([, named]) => metresBetween(named, point) < 1)?.[0];
  }

  linkNetInfo(app: AppProcess): NetInfoLibrary {
    return {
      configure: () => {},
      addEventListener: (listener) => {
        // With its polling off, NetInfo always calls the internet unreachable on iOS.
        this.onChange = () =>
          app.alive &&
          listener({ isConnected: this.traffic !== 'offline', isInternetReachable: false } as NetInfoState);
        this.onChange();
        return () => (this.onChange = undefined);
      },
    };
  }

  linkFetch(app: AppProcess): Fetch {
    return app.reads(async (url, { headers, body = '' }) => {
      if (this.traffic === 'offline') throw new TypeError('Network request failed');
      const sent = { url, headers, body };
      this.sent.push(sent);
      const usual = (): Answer | Promise<Answer> =>
        url === FAKE_ROUTING.route.url ? this.route(body) : this.search(url);
      const { status, text } = await (this.intercept ? this.intercept(sent, usual) : usual());
      return { status, text: async () => text, headers: { get: () => null } };
    });
  }

  private route(body: string): Answer | Promise<Answer> {
    const { traffic } = this;
    if (typeof traffic === 'string') return json(400, { error_code: 442, error: 'No path could be found for input' });
    if (typeof traffic === 'object' && 'url' in traffic) return this.forward(traffic.url, body);
    const { locations, date_time }: RouteRequest = JSON.parse(body);
    const [from, to] = locations.map(({ lat, lon }) => this.nameOf({ lat, lng: lon }) ?? `${lat},${lon}`);
    const rules = typeof traffic === 'number' ? [{ minutes: traffic }] : traffic;
    const applies = (rule: TrafficRule): boolean =>
      (rule.from ?? from) === from && (rule.to ?? to) === to && (rule.after ?? '') <= date_time.value.slice(11);
    const [time, length] = from === to ? [0, 0] : [(rules.findLast(applies)?.minutes ?? 25) * 60, 10];
    return json(200, { trip: { summary: { time, length, time_nolive: time, time_base: Math.min(time, 15 * 60) } } });
  }

  private forward(url: string, body: string): Promise<Answer> {
    const answer = fetch(url, { method: 'POST', body }).then(async (response) => ({
      status: response.status,
      text: await response.text(),
    }));
    const done: Promise<unknown> = answer.catch(() => {}).finally(() => this.underWay.delete(done));
    this.underWay.add(done);
    return answer;
  }

  /** Every address that shares a word with the query, most shared first: far more tempting than a real search. */
  private search(url: string): Answer {
    const words = new Set(wordsIn(new URL(url).searchParams.get('q') ?? ''));
    const shared = ({ name = '', street = '' }: Address): number =>
      new Set(wordsIn(`${name} ${street}`).filter((word) => words.has(word))).size;
    const found = this.addresses.filter(shared).sort((a, b) => shared(b) - shared(a));
    return json(200, { type: 'FeatureCollection', features: found.map(photonFeature) });
  }
}
