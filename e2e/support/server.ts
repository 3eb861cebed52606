import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../../scripts/lib/run.js';

export interface RunningServer {
  url: string;
  dataDir: string;
  /** Stops it, runs `meanwhile`, and starts it again at the same address with the same data. */
  restart(meanwhile?: () => Promise<void>, signal?: NodeJS.Signals): Promise<void>;
  /** Stops it and removes its data. */
  close(): Promise<void>;
}

export const CLI = join(ROOT, 'dist/server/cli.js');

async function launch(
  env: NodeJS.ProcessEnv,
): Promise<{ url: string; stop(signal?: NodeJS.Signals): Promise<void> }> {
  const child = spawn(process.execPath, [CLI], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk: Buffer) => {
      const address = /http:\/\/[\d.]+:\d+/.exec(chunk.toString());
      if (address) resolve(address[0]);
    });
    void exited.then(() => reject(new Error('The server stopped before it was listening.')));
  });
  return {
    url,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}

/** The built server, serving the built web app, on a free port with a new database. */
export async function startServer(settings: Record<string, string> = {}): Promise<RunningServer> {
  const dataDir = mkdtempSync(join(tmpdir(), 'cemetery-'));
  const env = {
    PATH: process.env.PATH,
    PORT: '0',
    DATA_DIR: dataDir,
    RATE_LIMIT_FACTOR: '1000',
    ...settings,
  };
  let running = await launch(env);
  const { url } = running;
  return {
    url,
    dataDir,
    async restart(meanwhile, signal) {
      await running.stop(signal);
      await meanwhile?.();
      running = await launch({ ...env, PORT: new URL(url).port });
    },
    async close() {
      await running.stop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
