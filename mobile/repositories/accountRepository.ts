import { signInReplySchema } from '@cemetery/core/sync/protocol';
import { z } from 'zod';
import { anonymousApi, api } from '@/lib/api';
import { currentSession, storeSession } from '@/lib/session';
import { deviceMemos } from '@/services/database';
import { defaultServerAddress } from '@/services/serverAddress';

const ADDRESS_MEMO = 'server-address';

export interface Credentials {
  serverAddress: string;
  email: string;
  password: string;
  /** Given only to create the account. */
  name?: string;
}

export const AccountRepository = {
  async lastServerAddress(): Promise<string> {
    return (await deviceMemos.read<string>(ADDRESS_MEMO)) ?? defaultServerAddress();
  },

  async signIn({ serverAddress, ...data }: Credentials): Promise<void> {
    const url = data.name === undefined ? '/auth/login' : '/auth/register';
    const reply = await anonymousApi(serverAddress).request(signInReplySchema, {
      method: 'POST',
      url,
      data,
    });
    await deviceMemos.write(ADDRESS_MEMO, serverAddress);
    await storeSession({ ...reply, serverAddress });
  },

  /** Works offline. The account's records and unsent changes stay on the device, for it alone. */
  async signOut(): Promise<void> {
    const data = { refreshToken: currentSession.get()?.refreshToken };
    await api()
      .request(z.unknown(), { method: 'POST', url: '/auth/logout', data, timeout: 3000 })
      .catch(() => undefined);
    await storeSession(null);
  },
};
