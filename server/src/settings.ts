import { resolve } from 'node:path';
import { z } from 'zod';

/** Something that the operator can put right. It is printed without a stack trace. */
export class OperatorError extends Error {}

function numberSetting(pattern: RegExp, most: number, expected: string): z.ZodType<number> {
  return z.string().regex(pattern, expected).transform(Number).pipe(z.number().max(most, expected));
}

function urlSetting(protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> {
  return z.url({ protocol, error: `must be an address such as ${example}` }).optional();
}

const environmentSchema = z.object({
  PORT: numberSetting(/^\d+$/, 65_535, 'must be a whole number from 0 to 65535').default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/name')
    .optional(),
  PUBLIC_URL: urlSetting(/^https?$/, 'https://records.example.org').refine(
    (url) => !url || /^https?:\/\/[^/?#@]+\/?$/i.test(url),
    'must be an address with no path, such as https://records.example.org',
  ),
  SMTP_URL: urlSetting(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.string().regex(/@/, 'must be an e-mail address').optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], {
          error: 'must list the proxy’s addresses, such as 127.0.0.1 or 10.0.0.0/8',
        }),
      ),
    )
    .optional(),
  RATE_LIMIT_FACTOR: numberSetting(
    /^(?=.*[1-9])\d+(\.\d+)?$/,
    Number.MAX_SAFE_INTEGER,
    'must be a number above 0',
  ).default(1),
  SENTRY_DSN: urlSetting(/^https?$/, 'https://key@sentry.example.org/1'),
  BACKUP_DIR: z.string().optional(),
  BACKUP_KEEP: numberSetting(/^\d+$/, 10_000, 'must be a whole number from 0 to 10000').default(14),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  /** With no slash at the end. */
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  trustProxy?: string[];
  rateLimitFactor: number;
  sentryDsn?: string;
  backupDir: string;
  backupKeep: number;
}

/** An empty variable counts as unset. No message repeats a value, which may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const [issue] = error.issues;
    throw new OperatorError(`${String(issue?.path[0])} ${issue?.message}.`);
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    trustProxy: data.TRUST_PROXY,
    rateLimitFactor: data.RATE_LIMIT_FACTOR,
    sentryDsn: data.SENTRY_DSN,
    backupDir: resolve(data.BACKUP_DIR ?? resolve(data.DATA_DIR, 'backups')),
    backupKeep: data.BACKUP_KEEP,
  };
}

/** PUBLIC_URL where that is set, and else the address that the server listens on. */
export function originOf({
  publicUrl,
  host,
  port,
}: Pick<Settings, 'publicUrl' | 'host' | 'port'>): string {
  return publicUrl ?? `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
