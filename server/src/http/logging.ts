import type { FastifyServerOptions } from 'fastify';

/**
 * Faults only, on stderr. An address can hold a token or a surname, and an error's message can quote
 * a record, so the log gives the route's pattern and the error's kind, code and stack frames.
 */
export const LOGGER: FastifyServerOptions['logger'] = {
  level: 'warn',
  stream: process.stderr,
  serializers: {
    req: (request) => ({ method: request.method, url: request.routeOptions?.url }),
    res: ({ statusCode }) => ({ statusCode }),
    err: ({ name, code, message, stack = '' }) => ({
      type: name,
      message: code ?? '',
      stack: stack.slice(stack.indexOf(message) + message.length).replace(/^(?! +at ).*\n?/gm, ''),
    }),
  },
};
