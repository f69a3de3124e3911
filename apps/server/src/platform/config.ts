import { resolve } from 'node:path';
import { z } from 'zod';

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('warn'),
  TRIP_WAIT_SEC: z.coerce.number().int().positive().default(180),
  EMERGENCY_NUMBERS: z
    .string()
    .regex(/^\+?\d+(,\+?\d+)*$/, 'expected phone numbers separated by commas')
    .optional(),
});

export interface Config {
  /** The stand-in signs anyone in with 000000, so it must never hold real money. */
  mode: 'stand-in' | 'production';
  host: string;
  port: number;
  dataDir: string;
  /** Unset means the embedded database. */
  databaseUrl: string | undefined;
  /** Keeps the embedded database in memory. */
  inMemory: boolean;
  /** Every signature and keyed hash derives from this. It never enters the database. */
  secret: string;
  logLevel: z.infer<typeof environment>['LOG_LEVEL'];
  /** The folder with the built `app/` and `console/`. Unset serves the API alone. */
  webRoot: string | undefined;
  tripWaitSec: number;
  /** Unset means the numbers bundled with the app. */
  emergencyNumbers: string[] | undefined;
}

export function standInConfig(env: NodeJS.ProcessEnv, overrides: Partial<Config> = {}): Config {
  const parsed = environment.safeParse(env);
  if (!parsed.success) throw new Error(`Bad settings:\n${z.prettifyError(parsed.error)}`);
  const settings = parsed.data;
  return {
    mode: 'stand-in',
    host: '127.0.0.1',
    port: settings.PORT,
    dataDir: resolve(settings.DATA_DIR),
    databaseUrl: settings.DATABASE_URL,
    inMemory: false,
    secret: 'the local stand-in keeps no secrets',
    logLevel: settings.LOG_LEVEL,
    webRoot: undefined,
    tripWaitSec: settings.TRIP_WAIT_SEC,
    emergencyNumbers: settings.EMERGENCY_NUMBERS?.split(','),
    ...overrides,
  };
}
