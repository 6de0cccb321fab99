import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';

export type Settings = Record<string, string>;

/** Keeps Expo's tools off the network: no telemetry, no version check and no debugger download. */
const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export const spawnNode = (args: string[], settings: Settings = {}, options: SpawnOptions = {}): ChildProcess =>
  spawn(process.execPath, args, { stdio: 'inherit', ...options, env: { ...process.env, ...QUIET_EXPO, ...settings } });

export const EXPO = require.resolve('expo/bin/cli');

/** Rejects unless the process exits with 0. */
export const finished = async (child: ChildProcess): Promise<void> => {
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`${child.spawnargs.slice(1, 4).join(' ')} failed`);
};

export const exportApp = (
  platforms: string[],
  folder: string,
  settings: Settings = {},
  options: SpawnOptions = {},
): Promise<void> => {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const args = [...platforms.flatMap((platform) => ['--platform', platform]), '--output-dir', folder, ...bytecode];
  return finished(spawnNode([EXPO, 'export', ...args], settings, options));
};

export const loadDotEnv = (): void => {
  if (existsSync('.env')) process.loadEnvFile('.env');
};

/** Runs a command's body, and ends with its message rather than a stack when it fails. */
export const command = (main: () => Promise<void>): void =>
  void main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
