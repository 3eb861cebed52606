import type { SignInReply } from '@cemetery/core/sync/protocol';
import { readSecret, writeSecret } from '@/services/secrets';
import { Signal } from './signal';

const KEY = 'session';

export interface Session extends SignInReply {
  serverAddress: string;
}

export const currentSession = new Signal<Session | null>(null);

/**
 * Whose records these are on a shared device. It outlasts a change of the server's address, and a
 * restore from a backup older than the account.
 */
export function accountOf({ serverId, user }: Session): string {
  return `${serverId} ${user.id}`;
}

export async function loadSession(): Promise<void> {
  const stored = await readSecret(KEY);
  currentSession.set(stored ? (JSON.parse(stored) as Session) : null);
}

export async function storeSession(session: Session | null): Promise<void> {
  await writeSecret(KEY, session && JSON.stringify(session));
  currentSession.set(session);
}
