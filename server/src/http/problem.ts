import { LIMITS } from '@cemetery/core/limits';
import { describeIssue } from '@cemetery/core/ops/op';
import { megabytes } from '@cemetery/core/text/phrases';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

/** A failure that the client is told about, as `{code, message}`. */
export class Problem extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

function toProblem(error: FastifyError): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof ZodError) return new Problem(400, 'invalid', describeIssue(error));
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = megabytes(LIMITS.requestBytes);
    return new Problem(413, 'too-large', `A request can be at most ${limit}.`);
  }
  const status = error.statusCode ?? 500;
  return status >= 400 && status < 500
    ? new Problem(status, 'invalid', error.message)
    : new Problem(500, 'server-fault', 'The server had a fault. Try again in a moment.');
}

export function sendProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = toProblem(error);
  if (statusCode >= 500) request.log.error({ req: request, err: error }, 'A request failed');
  void reply.status(statusCode).type('application/json').send({ code, message });
}
