import { readFileSync } from 'node:fs';
import { play } from './play';
import type { Scenario } from './scenario';

const main = async (files: string[]): Promise<void> => {
  if (files.length === 0) throw new Error('Usage: npm run replay -- SCENARIO.json...');
  for (const file of files) {
    try {
      const scenario: Scenario = JSON.parse(readFileSync(file, 'utf8'));
      for (const platform of scenario.platforms ?? (['ios', 'android'] as const)) {
        console.log(JSON.stringify({ file, ...(await play(scenario, platform)) }));
      }
    } catch (error) {
      console.error(`${file}: ${String(error)}`);
      process.exitCode = 1;
    }
  }
};

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
