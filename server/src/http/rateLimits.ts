import { countOf } from '@cemetery/core/text/phrases';
import type { RateLimitOptions } from '@fastify/rate-limit';
import type { Settings } from '../settings';
import { Problem } from './problem';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function tooManyTries(waitMs: number): Problem {
  const wait = countOf(Math.max(1, Math.ceil(waitMs / MINUTE_MS)), 'minute');
  return new Problem(429, 'rate-limited', `Too many tries. Wait ${wait} and try again.`);
}

/** A limit for each client address, scaled by RATE_LIMIT_FACTOR: `config: { rateLimit: … }`. */
export function rateLimit(
  { rateLimitFactor }: Settings,
  requests: number,
  windowMs: number = MINUTE_MS,
): RateLimitOptions {
  return {
    max: Math.ceil(requests * rateLimitFactor),
    timeWindow: windowMs,
    errorResponseBuilder: (_request, { ttl }) => tooManyTries(ttl),
  };
}
