import type { Endpoint } from '@cemetery/core/api/endpoint';
import { problemSchema } from '@cemetery/core/sync/protocol';
import type { RateLimitOptions } from '@fastify/rate-limit';
import type {
  FastifyInstance,
  FastifyRequest,
  FastifySchema,
  RouteShorthandOptions,
} from 'fastify';
import type { z } from 'zod';
import { authenticate, type Caller } from '../accounts/sessions';
import type { Db } from '../database/tables';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes that need a sign-in. */
    caller: Caller;
  }
}

type Handler<Request extends z.ZodType, Reply, Extra> = (
  input: z.output<Request>,
  extra: Extra,
) => Promise<Reply>;

/** Options for a route that needs a sign-in, which is checked before any body is read. */
export function signedInOptions(db: Db, schema: FastifySchema): RouteShorthandOptions {
  return {
    schema: { ...schema, security: [{ bearer: [] }] },
    preParsing: async (request) => {
      request.caller = await authenticate(db, request.headers.authorization);
    },
  };
}

export function schemaOf({ method, summary, request, reply }: Endpoint): FastifySchema {
  return {
    summary,
    [method === 'GET' ? 'querystring' : 'body']: request,
    response: { 200: reply, default: problemSchema },
  };
}

/** Serves the endpoints that core declares. */
export class Routes {
  constructor(
    readonly app: FastifyInstance,
    private readonly db: Db,
  ) {}

  open<Request extends z.ZodType, Reply>(
    endpoint: Endpoint<Request, Reply>,
    handle: Handler<Request, Reply, FastifyRequest>,
    rateLimit?: RateLimitOptions,
  ): void {
    this.add(endpoint, handle, { schema: schemaOf(endpoint), config: { rateLimit } });
  }

  signedIn<Request extends z.ZodType, Reply>(
    endpoint: Endpoint<Request, Reply>,
    handle: Handler<Request, Reply, Caller>,
    rateLimit?: RateLimitOptions,
  ): void {
    this.add(endpoint, (input, request) => handle(input, request.caller), {
      ...signedInOptions(this.db, schemaOf(endpoint)),
      config: { rateLimit },
    });
  }

  private add<Request extends z.ZodType, Reply>(
    { method, path }: Endpoint<Request, Reply>,
    handle: Handler<Request, Reply, FastifyRequest>,
    options: RouteShorthandOptions,
  ): void {
    this.app.route({
      ...options,
      method,
      url: path,
      handler: (request, reply) => {
        reply.header('cache-control', 'no-store');
        const input = method === 'GET' ? request.query : request.body;
        return handle(input as z.output<Request>, request);
      },
    });
  }
}
