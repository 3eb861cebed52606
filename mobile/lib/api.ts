import { ApiClient } from '@cemetery/core/sync/apiClient';
import { ApiProblem } from '@cemetery/core/sync/apiProblem';
import { accountOf, currentSession, storeSession, type Session } from './session';

/** For the requests that come before signing in. */
export function anonymousApi(serverAddress: string): ApiClient {
  return new ApiClient({ baseURL: serverAddress });
}

let client: { key: string; api: ApiClient } | undefined;

function keyOf(session: Session): string {
  return `${session.serverAddress} ${accountOf(session)}`;
}

/** The signed-in account's client. A request begun for one account never carries another's token. */
export function api(): ApiClient {
  const session = currentSession.get();
  if (!session) throw new Error('Sign in to do this.');
  const key = keyOf(session);
  if (client?.key === key) return client.api;

  const read = (): Session | null => {
    const now = currentSession.get();
    return now && keyOf(now) === key ? now : null;
  };
  const write: (tokens: Pick<Session, 'token' | 'refreshToken'>) => Promise<void> = async (
    tokens,
  ) => {
    const now = read();
    if (now) await storeSession({ ...now, ...tokens });
  };
  client = { key, api: new ApiClient({ baseURL: session.serverAddress }, { read, write }) };
  return client.api;
}

/** Refuses to speak for a copy once its account has signed out, even in the middle of a sync. */
export function apiFor(account: string): ApiClient {
  const session = currentSession.get();
  if (!session || accountOf(session) !== account)
    throw new ApiProblem(401, 'signed-out', 'Sign in again.');
  return api();
}
