import { getAppSettings } from '@cemetery/core/api/appSettings';
import { endpoint } from '@cemetery/core/api/endpoint';
import { LIMITS } from '@cemetery/core/limits';
import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../package.json';
import { accountRoutes } from './accounts/accountRoutes';
import { signInRoutes } from './accounts/signInRoutes';
import { historyRoutes } from './history/routes';
import { photoRoutes } from './photos/routes';
import { cemeteryRoutes } from './records/routes';
import { teamRoutes } from './team/routes';
import { LOGGER } from './http/logging';
import { sendProblem } from './http/problem';
import { MINUTE_MS } from './http/rateLimits';
import { Routes } from './http/routes';
import { secure } from './http/security';
import { serveWebApp } from './http/webApp';
import { publishingRoutes } from './publishing/routes';
import type { Services } from './services';
import { syncRoutes } from './sync/routes';

const health = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 while the server is up.',
  request: z.object({}),
  reply: z.object({ status: z.literal('ok') }),
});

export async function buildApp(services: Services, webRoot?: string): Promise<FastifyInstance> {
  const { settings, db } = services;
  const app = Fastify({
    logger: LOGGER,
    bodyLimit: LIMITS.requestBytes,
    // Long enough for the largest photo on a weak signal.
    requestTimeout: 10 * MINUTE_MS,
    trustProxy: settings.trustProxy,
    frameworkErrors: sendProblem,
    // Fastify's own refusal has another body than ours. Requests that are let in while closing finish.
    return503OnClosing: false,
  });
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error } : { value: data };
  });
  // Replies are typed, and their schemas are there to describe the API.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendProblem);

  await secure(app, settings);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Cemetery Plot Records', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { summary: 'This description.' } }, () => app.swagger());

  const routes = new Routes(app, db);
  routes.open(health, async () => ({ status: 'ok' as const }));
  routes.open(getAppSettings, async () => ({ sentryDsn: settings.sentryDsn ?? null }));
  accountRoutes(routes, services);
  cemeteryRoutes(routes, services);
  teamRoutes(routes, services);
  historyRoutes(routes, services);
  await photoRoutes(routes, services);
  signInRoutes(routes, services);
  syncRoutes(routes, services);
  publishingRoutes(routes, services, webRoot);
  await serveWebApp(app, webRoot);
  return app;
}
