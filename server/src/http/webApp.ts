import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Problem } from './problem';

/** Expo names a bundle or an asset for the MD5 of its contents. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the built app. It routes in the browser, so any page that is no file gets index.html. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  const built = root !== undefined && existsSync(join(root, 'index.html'));
  if (built) {
    await app.register(fastifyStatic, {
      root,
      cacheControl: false,
      setHeaders: (response, path) => {
        const lasting = HASHED_NAME.test(basename(path));
        response.setHeader(
          'cache-control',
          lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (built && isPage) return reply.sendFile('index.html');
    throw new Problem(404, 'not-found', 'There is nothing at this address.');
  });
}
