import { hash, verify } from '@node-rs/argon2';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS, tooManyTries } from '../http/rateLimits';
import type { Settings } from '../settings';
import type { User } from './users';

const WINDOW_MS = 15 * MINUTE_MS;
/** One guesser is stopped well before the account's owner is. */
const GUESSES = { fromOneSource: 10, fromAnywhere: 50 };

/** Keyboards differ in how they compose an accented letter. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Checks passwords, and counts the wrong ones for each account. */
export class PasswordGuard {
  private readonly guesses = new LRUCache<string, { count: number }>({
    max: 100_000,
    ttl: WINDOW_MS,
  });

  constructor(private readonly settings: Settings) {}

  /** `source` is the client's address or session. An unknown account takes as long as a known one. */
  async check(
    user: User | undefined,
    password: string,
    { email, source }: { email: string; source: string },
  ): Promise<boolean> {
    // Counted before the slow check, so that guesses sent all at once count too.
    const counters = [
      this.count(`${email} ${source}`, GUESSES.fromOneSource),
      this.count(email, GUESSES.fromAnywhere),
    ];
    if (!user) return hashPassword(password).then(() => false);
    const right = await verify(user.passwordHash, password.normalize('NFKC'));
    if (right) for (const counter of counters) counter.count -= 1;
    return right;
  }

  private count(key: string, most: number): { count: number } {
    const counter = this.guesses.get(key) ?? { count: 0 };
    if (counter.count >= most * this.settings.rateLimitFactor)
      throw tooManyTries(this.guesses.getRemainingTTL(key));
    if (counter.count++ === 0) this.guesses.set(key, counter);
    return counter;
  }
}
