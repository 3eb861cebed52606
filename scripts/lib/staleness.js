import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

const NOT_SOURCE =
  /^(node_modules|dist|test|fonts|android|ios|\.expo|expo-env\.d\.ts|.*\.tsbuildinfo)$/;

/**
 * @param {string} path
 * @returns {string[]}
 */
function filesUnder(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path))
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/**
 * Builds `dist/<name>` unless it was already built from these very sources.
 * @param {string} name
 * @param {string[]} sources
 * @param {(folder: string) => Promise<void>} build
 */
export async function buildIfStale(name, sources, build) {
  const hash = createHash('sha256');
  for (const file of [...sources, 'package-lock.json', 'scripts/build.js'].flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  const digest = hash.digest('hex');
  const folder = join(ROOT, 'dist', name);
  const stamp = join(ROOT, 'dist', `.${name}.stamp`);
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  console.error(`Building the ${name === 'web' ? 'web app' : name}…`);
  for (const path of [stamp, folder]) rmSync(path, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  await build(folder);
  writeFileSync(stamp, digest);
}
