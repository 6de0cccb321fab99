import assert from 'node:assert/strict';
import { test } from 'node:test';
import { playWeek } from '../../tools/soak/week';
import { PLATFORMS } from './helpers';

const WEEKS = 100;

for (const platform of PLATFORMS) {
  test(`${WEEKS} random weeks on ${platform} have no late, missing or doubled reminder`, async () => {
    let checked = 0;
    for (let seed = 1; seed <= WEEKS; seed += 1) {
      const oracle = await playWeek(seed, platform);
      assert.deepEqual(oracle.faults, [], `seed ${seed}`);
      checked += oracle.checked;
    }
    assert.ok(checked > 10 * WEEKS);
  });
}

const reminders = (change) => (real) => ({ reminders: { ...real.reminders, ...change } });
const nothing = async () => {};

const SABOTAGE = [
  ['never cancels', 'ios', /finished item|overflowed/, reminders({ cancel: nothing, cancelAll: nothing })],
  ['ignores the limit', 'ios', /overflowed/, reminders({ budget: 90 })],
  ['trusts the list after a force stop', 'android', /was due at/, reminders({ losesAlarms: false })],
  [
    'forgets what has rung',
    'ios',
    /rang twice/,
    ({ storage }) => ({
      storage: { ...storage, save: (name, value) => storage.save(name, name === 'ledger' ? [] : value) },
    }),
  ],
];

for (const [flaw, platform, fault, overrides] of SABOTAGE) {
  test(`the random weeks catch a reconciler that ${flaw}`, async () => {
    for (let seed = 1; seed <= 3 * WEEKS; seed += 1) {
      const { faults } = await playWeek(seed, platform, (phone) => (phone.overrides = overrides));
      if (faults.some((found) => fault.test(found))) return;
    }
    assert.fail('no week showed the fault');
  });
}
