import { createHash, randomBytes } from 'node:crypto';
import { Problem } from '../http/problem';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens are stored only as this hash, so a copy of the database signs nobody in. */
export function sha256(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

/** A time as the database holds it. */
export function timeFromNow(ms = 0): string {
  return new Date(Date.now() + ms).toISOString();
}

export function linkExpired(advice: string): Problem {
  return new Problem(410, 'link-expired', `This link has expired or has been used. ${advice}`);
}
