import { afterAll, beforeAll } from 'vitest';
import { startTestServer, type TestServer } from './server';

/** One server for the file's tests. It is filled in before the first of them runs. */
export function sharedServer(overrides: Record<string, string> = {}) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(overrides)));
  afterAll(() => server.close());
  return server;
}
