import {
  changePassword,
  deleteAccount,
  forgotPassword,
  login,
  logout,
  register,
  resetPassword,
} from '@cemetery/core/api/accounts';
import { call } from '@cemetery/core/api/endpoint';
import type { SignInReply } from '@cemetery/core/sync/protocol';
import type { z } from 'zod';
import { anonymousApi, api } from '@/lib/api';
import { currentSession, storeSession, type Session } from '@/lib/session';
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

export type PasswordChange = z.input<typeof changePassword.request>;
export type ResetRequest = z.input<typeof forgotPassword.request> & { serverAddress: string };
export type PasswordReset = z.input<typeof resetPassword.request> & { serverAddress: string };

/** The session before is ended on its server too, if that can be reached. Nothing waits for it. */
async function replaceSession(next: Session | null): Promise<void> {
  const before = currentSession.get();
  await storeSession(next);
  if (!before) return;
  const { serverAddress, refreshToken } = before;
  call(anonymousApi(serverAddress), logout, { refreshToken }).catch(() => undefined);
}

async function beginSession(serverAddress: string, reply: SignInReply): Promise<void> {
  await deviceMemos.write(ADDRESS_MEMO, serverAddress);
  await replaceSession({ ...reply, serverAddress });
}

export const AccountRepository = {
  async lastServerAddress(): Promise<string> {
    return (await deviceMemos.read<string>(ADDRESS_MEMO)) ?? defaultServerAddress();
  },

  async signIn({ serverAddress, name, ...credentials }: Credentials): Promise<void> {
    const client = anonymousApi(serverAddress);
    const reply = await (name === undefined
      ? call(client, login, credentials)
      : call(client, register, { name, ...credentials }));
    await beginSession(serverAddress, reply);
  },

  /** Works offline. The account's records and unsent changes stay on the device, for it alone. */
  signOut: (): Promise<void> => replaceSession(null),

  changePassword: (passwords: PasswordChange): Promise<unknown> =>
    call(api(), changePassword, passwords),

  requestReset: ({ serverAddress, email }: ResetRequest): Promise<{ canMail: boolean }> =>
    call(anonymousApi(serverAddress), forgotPassword, { email }),

  /** Signs in too. */
  async resetPassword({ serverAddress, ...reset }: PasswordReset): Promise<void> {
    await beginSession(
      serverAddress,
      await call(anonymousApi(serverAddress), resetPassword, reset),
    );
  },

  async deleteAccount(password: string): Promise<void> {
    await call(api(), deleteAccount, { password });
    await storeSession(null);
  },
};
