import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { scheduleBackups } from './backups/daily';
import { openDatabase } from './database/open';
import { createServices, type Services } from './services';
import { OperatorError, originOf, type Settings } from './settings';

/** How long requests that are under way get to finish when the server stops. */
const GRACE_MS = 8_000;

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  services: Services;
  close(): Promise<void>;
}

function listenError({ code }: NodeJS.ErrnoException, { host, port }: Settings): OperatorError {
  if (code === 'EADDRINUSE')
    return new OperatorError(
      `Port ${port} is in use. Stop what is using it, or set PORT to another.`,
    );
  if (code === 'EACCES')
    return new OperatorError(`This user may not use port ${port}. Set PORT to 1024 or above.`);
  return new OperatorError(`HOST must be an address of this machine, and ${host} gave ${code}.`);
}

export async function startServer(settings: Settings, webRoot?: string): Promise<RunningServer> {
  const db = await openDatabase(settings);
  const services = createServices(settings, db);
  const app = await buildApp(services, webRoot);
  await app.ready();
  try {
    await app.listen({ host: settings.host, port: settings.port });
  } catch (error) {
    await db.destroy();
    throw listenError(error as NodeJS.ErrnoException, settings);
  }

  const stopBackups = scheduleBackups(settings, db);
  async function close(): Promise<void> {
    const impatience = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await app.close();
    clearTimeout(impatience);
    await stopBackups();
    await db.destroy();
  }
  const { port } = app.server.address() as AddressInfo;
  services.mailer.origin = originOf({ ...settings, port });
  return { url: originOf({ host: settings.host, port }), app, services, close };
}
