import { z } from 'zod';

export interface S3Settings {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface FileSettings {
  /** Unset means the disk. */
  s3?: S3Settings;
  isSentByNginx?: boolean;
}

const BUCKET_PATH = /^\/[a-z\d][a-z\d.-]+\/?$/;

/** The address and the keys are one setting, so the client is never left to look for either. */
const s3Url = z
  .url({ protocol: /^https?$/ })
  .transform((text) => new URL(text))
  .refine(
    ({ username, password, pathname }) => username && password && BUCKET_PATH.test(pathname),
    {
      message: 'expected https://ACCESS_KEY:SECRET_KEY@HOST:PORT/BUCKET',
    },
  )
  .transform(({ origin, pathname, searchParams, username, password }): S3Settings => ({
    endpoint: origin,
    bucket: pathname.replaceAll('/', ''),
    region: searchParams.get('region') ?? 'us-east-1',
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
  }));

export const fileVariables = {
  S3_URL: s3Url.optional(),
  FILES_SENT_BY: z.enum(['server', 'nginx']).default('server'),
};

export function fileSettings(env: z.output<z.ZodObject<typeof fileVariables>>): FileSettings {
  return { s3: env.S3_URL, isSentByNginx: env.FILES_SENT_BY === 'nginx' };
}
