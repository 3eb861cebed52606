import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';

async function administer(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for a fresh server: on PostgreSQL where TEST_DATABASE_URL is set, and else on SQLite. */
export async function freshPlace() {
  const dataDir = mkdtempSync(join(tmpdir(), 'cemetery-test-'));
  const database = `test_${randomUUID().replaceAll('-', '')}`;
  const url = process.env.TEST_DATABASE_URL ? new URL(process.env.TEST_DATABASE_URL) : null;
  if (url) {
    await administer(`create database ${database}`);
    url.pathname = database;
  }
  return {
    env: {
      PORT: '0',
      HOST: '127.0.0.1',
      DATA_DIR: dataDir,
      DATABASE_URL: url?.href ?? '',
      RATE_LIMIT_FACTOR: '100000',
      BACKUP_KEEP: '0',
    },
    async remove() {
      if (url) await administer(`drop database ${database} with (force)`);
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

/** The real server, in this process, on a free port. `close` removes its data. */
export async function startTestServer(overrides: Record<string, string> = {}, webRoot?: string) {
  const place = await freshPlace();
  const env = { ...place.env, ...overrides };
  const server = await startServer(readSettings(env), webRoot);
  return {
    ...server,
    env,
    db: server.services.db,
    async close() {
      await server.close();
      await place.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
