import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Keeps Expo's tools from calling home, which also lets them work with no network. */
const QUIET_EXPO = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
};

/**
 * Runs a command in the project's root. Its output goes to stderr when `aside` is set.
 * @param {string[]} command
 * @param {{ cwd?: string, aside?: boolean }} [options]
 * @returns {boolean} whether it succeeded
 */
export function attempt([program = '', ...args], { cwd = ROOT, aside = false } = {}) {
  // npm and npx are batch files on Windows, which only a shell can run.
  const shell = process.platform === 'win32';
  const { status } = spawnSync(program, shell ? args.map((arg) => `"${arg}"`) : args, {
    cwd,
    shell,
    env: { ...QUIET_EXPO, ...process.env },
    stdio: ['inherit', aside ? 2 : 'inherit', 'inherit'],
  });
  return status === 0;
}

/**
 * As `attempt`, but a failure ends this process.
 * @param {string[]} command
 * @param {{ cwd?: string, aside?: boolean }} [options]
 */
export function run(command, options) {
  if (attempt(command, options)) return;
  console.error(`\nFailed: ${command.join(' ')}`);
  process.exit(1);
}
