import type { Hit } from '@/rules/calendar/match';
import type { Failure, Mode, Point } from '@/rules/model';
import type { Instant } from '@/rules/time';
import type { Travel } from '@/rules/travel';

export type Search = { kind: 'found'; hits: Hit[] } | { kind: Failure };

/** Neither call rejects: what went wrong is the outcome's `kind`. */
export interface RouteService {
  search(query: string, near: Point | null): Promise<Search>;
  travel(from: Point, to: Point, mode: Mode, departAt: Instant): Promise<Travel>;
}

export interface Endpoint {
  url: string;
  headers: Record<string, string>;
}

export interface RoutingConfig {
  route: Endpoint;
  search: Endpoint;
  drivingCosting: string;
}
