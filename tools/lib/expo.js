import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIR = fileURLToPath(new URL('../..', import.meta.url));

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

export const spawnExpo = (args, env = {}, stdio = 'inherit') =>
  spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: PROJECT_DIR,
    stdio,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
  });

/** Writes the platforms' bundles to `outputDir`, with no network and no phone SDK. */
export const exportBundles = async (platforms, outputDir, env = {}) => {
  // React Native ships no Hermes compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const args = ['export', ...platforms.flatMap((platform) => ['-p', platform]), '--output-dir', outputDir, ...bytecode];
  const quiet = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  // Progress goes to standard error, which leaves standard output to the caller's results.
  const [code] = await once(spawnExpo(args, { ...quiet, ...env }, ['ignore', 2, 2]), 'exit');
  if (code !== 0) throw new Error(`Exporting ${platforms.join(' and ')} failed.`);
};
