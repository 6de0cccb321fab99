import { readdirSync } from 'node:fs';
import { findChromium } from './browser/chromium';
import { exportRelease } from './browser/site';
import { command, finished, spawnNode } from './commands';

const nodeTests = (folder: string, ...flags: string[]): Promise<void> => {
  const files = readdirSync(folder).flatMap((name) => (name.endsWith('.test.ts') ? `${folder}/${name}` : []));
  return finished(spawnNode(['--import', 'tsx', '--test', '--test-reporter=spec', ...flags, ...files]));
};

const SUITES: Record<string, () => Promise<void>> = {
  unit: () => nodeTests('tests/unit'),
  screens: () => finished(spawnNode([require.resolve('jest/bin/jest')])),
  browser: async () => {
    findChromium();
    await exportRelease();
    // One at a time, as each serves the town on the port that the build knows.
    await nodeTests('tests/browser', '--test-concurrency=1');
  },
};

command(async () => {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
  for (const name of names) {
    const suite = SUITES[name];
    if (!suite) throw new Error(`There is no suite "${name}". Choose from ${Object.keys(SUITES).join(', ')}.`);
    await suite();
  }
});
