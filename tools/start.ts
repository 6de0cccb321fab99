import { parseArgs } from 'node:util';
import { tzOffset } from '@date-fns/tz';
import { offsetMinAt } from '@/rules/time';
import appConfig from '../app.config';
import { command, EXPO, finished, loadDotEnv, spawnNode, type Settings } from './commands';
import { HAS_ENGINE } from './town/engine';
import { TOWN_ZONE } from './town/layout';
import { DEFAULT_TOWN_PORT, FIXED_MINUTES, startTown } from './town/server';

const text = { type: 'string' } as const;

const startSample = async (
  options: { map?: string; zones?: string; speeds?: string },
  port: number,
): Promise<Settings> => {
  if (options.map && !HAS_ENGINE)
    throw new Error('The routing engine has no build for this computer, so it cannot serve a map.');
  const shiftMin = offsetMinAt(Date.now()) - tzOffset(TOWN_ZONE, new Date());
  const town = await startTown({ ...options, shiftMin, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'EADDRINUSE') throw new Error(`Port ${port} is in use. Choose another with --town-port.`);
    throw error.code === 'ENOENT' && error.path === 'python3'
      ? new Error('The routing engine’s tools need python3 on the PATH.')
      : error;
  });
  process.on('exit', town.close);
  const examples = town.addresses.slice(1, 4).map(({ name }) => `"${name}"`);
  console.log(
    town.engine
      ? `Sample data: Valhalla is serving ${options.map ?? 'the sample town'} at ${town.routeUrl}.`
      : `Sample data: the routing engine has no build for this computer, so every route takes ${FIXED_MINUTES} minutes.`,
  );
  console.log(`Search for ${examples.join(', ')} and others. Today has a button that starts a jam.`);
  return { ROUTE_URL: town.routeUrl, SEARCH_URL: town.searchUrl, SAMPLE_TOWN: '1' };
};

command(async () => {
  loadDotEnv();
  const { values } = parseArgs({ options: { map: text, zones: text, speeds: text, port: text, 'town-port': text } });
  const { port = '8081', 'town-port': townPort = DEFAULT_TOWN_PORT, ...map } = values;
  const sample = Boolean(map.map) || !(process.env.ROUTE_URL || process.env.SEARCH_URL);
  if (!sample) appConfig();
  const settings = sample ? await startSample(map, Number(townPort)) : {};
  console.log(`\nOpen http://localhost:${port} in a browser. The first load takes a little while.\n`);
  // A phone has to reach the bundler over the network, but cannot reach the sample town.
  const host = sample ? ['--localhost'] : [];
  const expo = spawnNode([EXPO, 'start', '--port', port, ...host], settings);
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => {
      expo.kill();
      process.exit(0);
    });
  }
  await finished(expo);
  process.exit(0);
});
