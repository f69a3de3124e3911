import { resolve } from 'node:path';
import { appVersion } from '@lcs/contracts/rules/appVersion';
import { z } from 'zod';
import { refuseClearText } from './clearText';
import { fileSettings, fileVariables, type FileSettings } from './files/settings';

const MIN_SECRET_LENGTH = 32;

const port = z.coerce.number().int().min(0).max(65535);
const databaseUrl = z.string().regex(/^postgres(ql)?:\/\//, 'expected postgres://…');

const everywhere = z.object({
  PORT: port.default(4000),
  DATA_DIR: z.string().default('.data'),
  ...fileVariables,
  DATABASE_URL: databaseUrl.optional(),
  DATABASE_TIMEOUT_SEC: z.coerce.number().positive().default(10),
  MIN_APP_VERSION: appVersion.optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .regex(/^(([\da-f]{2}:){31}[\da-f]{2}(, *|$))+$/i, 'expected SHA-256 fingerprints, as AB:CD:…')
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'expected 10 capitals and digits')
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('warn'),
  METRICS_PORT: port.optional(),
  TRIP_WAIT_SEC: z.coerce.number().int().positive().default(180),
  SUPPORT_PHONE: z
    .string()
    .regex(/^\+?\d+$/, 'expected a phone number, with no spaces')
    .optional(),
  EMERGENCY_NUMBERS: z
    .string()
    .regex(/^\+?\d+(,\+?\d+)*$/, 'expected phone numbers separated by commas')
    .optional(),
});

const secret = z
  .string()
  .min(MIN_SECRET_LENGTH, `expected ${MIN_SECRET_LENGTH} or more random characters`);

const production = everywhere.extend({
  DATABASE_URL: databaseUrl,
  APP_SECRET: secret,
  ALLOW_CLEAR_TEXT: z
    .string()
    .regex(
      /^(database|carrier|files)(,(database|carrier|files))*$/,
      'expected some of database, carrier and files',
    )
    .optional(),
});

const serving = production
  .extend({
    DATA_DIR: z.string(),
    HOST: z.string().optional(),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TLS_PROXY: z.string().optional(),
    SMPP_URL: z.url({ protocol: /^s?smpp$/ }),
    SMPP_SENDER: z
      .string()
      .regex(/^([\w ]{1,11}|\d{1,15})$/, 'expected up to 11 Latin letters, or a number'),
    SMPP_PER_SECOND: z.coerce.number().positive().default(10),
    CODES_PER_HOUR: z.coerce.number().int().positive().default(1000),
    CODES_PER_DAY: z.coerce.number().int().positive().default(10_000),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.email().optional(),
  })
  // `when` runs these beside any other fault, so one start names all that is missing.
  .refine((env) => env.TLS_PROXY ?? (env.TLS_CERT_FILE && env.TLS_KEY_FILE), {
    path: ['TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY'],
    message: 'missing',
    when: () => true,
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    message: 'missing',
    when: () => true,
  });

export interface Config extends FileSettings {
  /** The stand-in signs anyone in with 000000, so it must never hold real money. */
  mode: 'stand-in' | 'production';
  /** `api` leaves heavy tasks to a `worker`, which does nothing else. Unset does everything. */
  role?: 'api' | 'worker';
  host: string;
  port: number;
  tls?: { certFile: string; keyFile: string };
  /** The addresses of the proxies that end TLS, whose word on a caller's address is believed. */
  tlsProxy?: string;
  /** Metrics are served on this machine only, and only when this is set. */
  metricsPort: number | undefined;
  dataDir: string;
  /** Unset means the embedded database. */
  databaseUrl: string | undefined;
  /** A database that is silent for this long counts as gone. */
  databaseTimeoutMs: number;
  /** An older app is asked to update. */
  minAppVersion: string | undefined;
  /** Who signs the phone app, so that this server's addresses may open it. */
  androidCertificates: string[] | undefined;
  appleTeamId: string | undefined;
  /** Keeps the embedded database in memory. */
  inMemory: boolean;
  /** Signs, and wraps the database's keys. It never enters the database. */
  secret: string;
  logLevel: z.infer<typeof everywhere>['LOG_LEVEL'];
  /** The folder with the built `app/` and `console/`. Unset serves the API alone. */
  webRoot: string | undefined;
  tripWaitSec: number;
  /** Unset means the numbers bundled with the app. */
  emergencyNumbers: string[] | undefined;
  supportPhone: string | undefined;
  /** For each of SMS and mail. Unset where no code is really sent. */
  codeBudget?: { perHour: number; perDay: number };
}

export interface CarrierSettings {
  smpp: { url: string; sender: string; perSecond: number };
  smtp?: { url: string; from: string };
}

function read<Schema extends z.ZodType>(schema: Schema, env: NodeJS.ProcessEnv): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const parsed = schema.safeParse(given, {
    error: ({ input }) => (input === undefined ? 'missing' : undefined),
  });
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `  ${path.join('')}: ${message}`);
  throw new Error(['These settings need attention:', ...faults].join('\n'));
}

export function standInConfig(env: NodeJS.ProcessEnv, overrides: Partial<Config> = {}): Config {
  const settings = read(everywhere, env);
  return {
    mode: 'stand-in',
    host: '127.0.0.1',
    port: settings.PORT,
    metricsPort: settings.METRICS_PORT,
    dataDir: resolve(settings.DATA_DIR),
    ...fileSettings(settings),
    databaseUrl: settings.DATABASE_URL,
    databaseTimeoutMs: settings.DATABASE_TIMEOUT_SEC * 1000,
    minAppVersion: settings.MIN_APP_VERSION,
    androidCertificates: settings.ANDROID_CERT_SHA256?.toUpperCase().match(/[\w:]+/g) ?? undefined,
    appleTeamId: settings.APPLE_TEAM_ID,
    inMemory: false,
    secret: 'the local stand-in keeps no secrets',
    logLevel: settings.LOG_LEVEL,
    webRoot: undefined,
    tripWaitSec: settings.TRIP_WAIT_SEC,
    emergencyNumbers: settings.EMERGENCY_NUMBERS?.split(','),
    supportPhone: settings.SUPPORT_PHONE,
    ...overrides,
  };
}

/** Enough for the commands that only touch the database. */
export function productionConfig(env: NodeJS.ProcessEnv): Config {
  const { APP_SECRET, DATABASE_URL, S3_URL, ALLOW_CLEAR_TEXT } = read(production, env);
  refuseClearText('database', DATABASE_URL, ALLOW_CLEAR_TEXT);
  if (S3_URL) refuseClearText('files', S3_URL.endpoint, ALLOW_CLEAR_TEXT);
  return standInConfig(env, { mode: 'production', secret: APP_SECRET });
}

/** For the commands that also touch the files, and so may not guess where they are. */
export function storingConfig(env: NodeJS.ProcessEnv): Config {
  read(production.extend({ DATA_DIR: z.string() }), env);
  return productionConfig(env);
}

export function newSecret(env: NodeJS.ProcessEnv): string {
  return read(z.object({ NEW_APP_SECRET: secret }), env).NEW_APP_SECRET;
}

export function servingConfig(env: NodeJS.ProcessEnv): Config & CarrierSettings {
  const {
    HOST,
    TLS_CERT_FILE,
    TLS_KEY_FILE,
    TLS_PROXY,
    SMPP_URL,
    SMPP_SENDER,
    SMPP_PER_SECOND,
    CODES_PER_HOUR,
    CODES_PER_DAY,
    SMTP_URL,
    MAIL_FROM,
    ALLOW_CLEAR_TEXT,
  } = read(serving, env);
  refuseClearText('carrier', SMPP_URL, ALLOW_CLEAR_TEXT);
  return {
    ...productionConfig(env),
    // Behind a proxy the server speaks plain HTTP, which nothing else should reach.
    host: HOST ?? (TLS_PROXY ? '127.0.0.1' : '0.0.0.0'),
    tls:
      TLS_CERT_FILE && TLS_KEY_FILE
        ? { certFile: TLS_CERT_FILE, keyFile: TLS_KEY_FILE }
        : undefined,
    tlsProxy: TLS_PROXY,
    smpp: { url: SMPP_URL, sender: SMPP_SENDER, perSecond: SMPP_PER_SECOND },
    codeBudget: { perHour: CODES_PER_HOUR, perDay: CODES_PER_DAY },
    smtp: SMTP_URL && MAIL_FROM ? { url: SMTP_URL, from: MAIL_FROM } : undefined,
  };
}
