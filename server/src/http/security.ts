import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { rateLimit } from './rateLimits';

/** For one address, over the routes with no limit of their own. A photo export is the heaviest use. */
const REQUESTS_PER_MINUTE = 12_000;
const SELF = "'self'";
const NONE = "'none'";
const LOCAL_DATA = [SELF, 'blob:', 'data:'];

export async function secure(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // The defaults upgrade requests to https, which would break a server on a home network.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        workerSrc: [SELF, 'blob:'],
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: LOCAL_DATA,
        fontSrc: LOCAL_DATA,
        frameSrc: [SELF, 'blob:'],
        // The app's server address is a setting.
        connectSrc: ['*', 'blob:', 'data:'],
        objectSrc: [NONE],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: [SELF],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  // Any origin may call: sessions are bearer tokens, which a browser never sends by itself.
  await app.register(cors, { origin: '*', maxAge: 7_200 });
  await app.register(fastifyRateLimit, rateLimit(settings, REQUESTS_PER_MINUTE));
}
