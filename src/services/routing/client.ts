import type { Wire } from './http';
import { createPhoton } from './photon';
import type { RouteService, RoutingConfig } from './types';
import { createValhalla } from './valhalla';

export const createRouteService = (config: RoutingConfig, wire: Wire, languageTag: string): RouteService => ({
  search: createPhoton(config.search, wire, languageTag),
  travel: createValhalla(config, wire),
});
