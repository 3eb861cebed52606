import { z } from 'zod';
import { defaultServerAddress } from '@/services/serverAddress';

const LOCAL_HOST = /^(localhost|[\d.]+|[^.:/]+\.local)(:|\/|$)/i;

/** People type "records.example.org" or "192.168.1.20:3000", with no scheme. */
export const serverAddressField = z
  .string()
  .trim()
  .transform((address) =>
    (address.includes('://')
      ? address
      : `${LOCAL_HOST.test(address) ? 'http' : 'https'}://${address}`
    ).replace(/\/+$/, ''),
  )
  .pipe(
    z.url({
      protocol: /^https?$/,
      error: 'Enter the server’s address, such as records.example.org.',
    }),
  );

/** The server that a link's `?server=` names, or else the one that the app came from. */
export function linkServer(named: string | undefined): string {
  return serverAddressField.safeParse(named ?? defaultServerAddress()).data ?? '';
}

export const EMAIL_INPUT = {
  label: 'E-mail',
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
} as const;

export const NEW_PASSWORD_INPUT = {
  icon: 'lock-closed-outline',
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'new-password',
  hint: 'At least 8 characters.',
} as const;

export const PASSWORD_INPUT = {
  ...NEW_PASSWORD_INPUT,
  autoComplete: 'current-password',
  hint: undefined,
} as const;

export const SERVER_INPUT = {
  label: 'Server address',
  icon: 'server-outline',
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
