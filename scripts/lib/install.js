import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

/**
 * @param {string} file
 * @returns {Record<string, { version?: string, optional?: boolean, devOptional?: boolean }>}
 */
function packagesIn(file) {
  const path = join(ROOT, file);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

export function ensureInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  const stale = Object.entries(packagesIn('package-lock.json')).some(
    ([path, { version, optional, devOptional }]) =>
      path.includes('node_modules/') &&
      !optional &&
      !devOptional &&
      installed[path]?.version !== version,
  );
  if (!stale) return;
  console.error('Installing packages. The first time, this takes a few minutes.');
  const command = Object.keys(installed).length > 0 ? 'install' : 'ci';
  run(['npm', command, '--include=dev', '--no-audit', '--no-fund'], { aside: true });
}
