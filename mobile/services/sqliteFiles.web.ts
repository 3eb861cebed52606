/**
 * expo-sqlite's file layer for the web, mended; metro.config.js puts it in the worker. The original
 * lets the browser's exception for a full disk fly through SQLite, which is then stuck in mid-commit
 * and reports later writes as done. Given an error code, SQLite rolls back and carries on.
 */
import { AccessHandlePoolVFS } from 'expo-sqlite-file-layer';

const SQLITE_IOERR = 10;

const layer = AccessHandlePoolVFS.prototype;
for (const name of ['jWrite', 'jTruncate', 'jSync', 'jDelete'] as const) {
  const original = layer[name];
  layer[name] = function (...args: unknown[]): number {
    try {
      return original.apply(this, args);
    } catch {
      return SQLITE_IOERR;
    }
  };
}

export { AccessHandlePoolVFS };
