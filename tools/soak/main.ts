import { parseArgs } from 'node:util';
import { command } from '../commands';
import { playWeek } from './week';

command(async () => {
  const { values } = parseArgs({ options: { weeks: { type: 'string' }, seed: { type: 'string' } } });
  const [weeks, firstSeed] = [Number(values.weeks ?? 10_000), Number(values.seed ?? 1)];
  if (!Number.isInteger(weeks) || !Number.isInteger(firstSeed))
    throw new Error('--weeks and --seed take whole numbers.');
  let [faulty, checked, farAhead, noTrace] = [0, 0, 0, 0];
  for (let seed = firstSeed; seed < firstSeed + weeks; seed += 1) {
    for (const platform of ['ios', 'android'] as const) {
      const oracle = await playWeek(seed, platform);
      checked += oracle.checked;
      farAhead += oracle.repeats.farAhead;
      noTrace += oracle.repeats.noTrace;
      if (oracle.faults.length === 0) continue;
      faulty += 1;
      console.log(`seed ${seed} on ${platform}: ${oracle.faults[0]}`);
    }
  }
  console.log(`${weeks} weeks, each on both systems: ${checked} reminders checked, ${faulty} runs with a fault`);
  console.log(
    `Set again after the clock was put back: ${farAhead} that rang far too early, ${noTrace} that left no trace`,
  );
  process.exitCode = faulty === 0 ? 0 : 1;
});
