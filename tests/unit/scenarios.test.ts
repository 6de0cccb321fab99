import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { play } from '../../tools/replay/play';
import { PLATFORMS } from './helpers';

const FOLDER = 'tests/scenarios';
const TWO_DAYS = 48 * 3_600_000;

const inUtc = (_key, value) =>
  typeof value === 'string' && /^\d{4}-\d\d-\d\dT/.test(value) ? new Date(value).toISOString() : value;

/** `got`, cut down to the keys that `wanted` names. */
const like = (wanted, got) => {
  if (Array.isArray(got)) return got.map((item, index) => like(wanted?.[index], item));
  if (!wanted || !got || typeof wanted !== 'object') return got;
  return Object.fromEntries(Object.keys(wanted).map((key) => [key, like(wanted[key], got[key])]));
};

for (const file of readdirSync(FOLDER, { recursive: true }).filter((name) => name.endsWith('.json'))) {
  const text = readFileSync(`${FOLDER}/${file}`, 'utf8');
  const scenario = JSON.parse(text);
  const { looks, fired, wanted } = JSON.parse(text, inUtc).expect;
  for (const platform of scenario.platforms ?? PLATFORMS) {
    test(`${file} on ${platform}: ${scenario.about}`, async () => {
      const run = await play(scenario, platform);
      assert.deepEqual(run.refused, []);
      if (looks) assert.deepEqual(like(looks, run.looks), looks);
      const got = run.fired
        .filter(({ kind }) => kind !== 'notice')
        .map(({ at, kind, title }) => [at, kind, title].join(' '));
      if (fired) assert.deepEqual(got.toSorted(), fired.map((entry) => entry.join(' ')).sort());
      if (wanted) {
        const noticeAt = Date.parse(run.fired.find(({ kind }) => kind === 'notice')?.at);
        const excusedFrom = Math.max(noticeAt, Date.parse(scenario.steps.at(-1).at) + TWO_DAYS + 1);
        const mustRing = wanted.filter(
          (entry) => got.includes(entry.join(' ')) || !(Date.parse(entry[0]) >= excusedFrom),
        );
        assert.deepEqual(got.toSorted(), mustRing.map((entry) => entry.join(' ')).sort());
      }
      for (const { kind, sound } of run.fired) assert.equal(sound, kind !== 'headsUp');
      assert.ok(platform === 'android' || run.mostPending <= 64);
    });
  }
}
