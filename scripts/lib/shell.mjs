// The scripts run before anything is installed, so they use only what Node brings.
import { spawn } from 'node:child_process';
import { constants } from 'node:os';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const ENV = {
  PATH: `${join(ROOT, 'node_modules', '.bin')}${delimiter}${process.env.PATH}`,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Runs a program on this terminal, and resolves to its exit code. Stopping us stops it. */
export function exitCodeOf(command, args, { cwd = '.', env = {}, stdio = 'inherit' } = {}) {
  const child = spawn(command, args, {
    cwd: join(ROOT, cwd),
    env: { ...process.env, ...ENV, ...env },
    stdio,
  });
  const pass = (signal) => child.kill(signal);
  process.on('SIGINT', pass).on('SIGTERM', pass);
  return new Promise((resolve, reject) => {
    child.on('error', reject).on('exit', (code, signal) => {
      process.off('SIGINT', pass).off('SIGTERM', pass);
      resolve(code ?? 128 + constants.signals[signal]);
    });
  });
}

export async function run(command, args, options) {
  const code = await exitCodeOf(command, args, options);
  if (code !== 0) fail(`\`${[command, ...args].join(' ')}\` failed.`);
}

export function announce(step) {
  console.log(`\n▸ ${step}`);
}

export function fail(message) {
  console.error(`\n${message}`);
  process.exit(1);
}
