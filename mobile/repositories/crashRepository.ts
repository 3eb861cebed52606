import { getAppSettings } from '@cemetery/core/api/appSettings';
import { call } from '@cemetery/core/api/endpoint';
import { anonymousApi } from '@/lib/api';
import { startCrashReports } from '@/services/crashReports';
import { AccountRepository } from './accountRepository';

async function serversDsn(): Promise<string | null> {
  const address = await AccountRepository.lastServerAddress();
  return address ? (await call(anonymousApi(address), getAppSettings, {})).sentryDsn : null;
}

export const CrashRepository = {
  /** Reports are on only where this build, or else the server, names somewhere to send them. */
  async start(): Promise<void> {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN || (await serversDsn().catch(() => null));
    if (dsn) startCrashReports(dsn);
  },
};
