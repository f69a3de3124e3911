import { join } from 'node:path';
import type { Config } from '../config';
import { DiskStore, OWNER_AND_GROUP, OWNER_ONLY } from './disk';
import { Scratch } from './scratch';
import type { FileStore } from './store';

export interface Files {
  files: FileStore;
  scratch: Scratch;
}

/** Touches nothing yet, so that a command with no use for files works in any folder. */
export async function openFiles({
  dataDir,
  s3,
  isSentByNginx,
}: Pick<Config, 'dataDir' | 's3' | 'isSentByNginx'>): Promise<Files> {
  const scratch = new Scratch(join(dataDir, 'scratch'));
  const files = s3
    ? new (await import('./s3')).S3Store(s3, scratch)
    : new DiskStore(dataDir, scratch, isSentByNginx ? OWNER_AND_GROUP : OWNER_ONLY);
  return { files, scratch };
}
