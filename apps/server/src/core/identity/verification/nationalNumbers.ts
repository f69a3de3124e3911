import type { Config } from '../../../platform/config';
import type { Db } from '../../../platform/database/tables';
import { blindIndex, sealText, unsealText } from '../../../platform/secrets';

const PURPOSE = 'national number';

/** What `verifications.numberIndex` holds for this number. */
export function nationalNumberIndex(config: Config, nationalNumber: string): string {
  return blindIndex(config, PURPOSE, nationalNumber);
}

export function sealNationalNumber(
  config: Config,
  nationalNumber: string,
): { sealedNumber: string; numberIndex: string } {
  return {
    sealedNumber: sealText(config, PURPOSE, nationalNumber),
    numberIndex: nationalNumberIndex(config, nationalNumber),
  };
}

export function nationalNumberOf(config: Config, row: { sealedNumber: string }): string {
  return unsealText(config, PURPOSE, row.sealedNumber);
}

export async function verifiedNumberOf(
  config: Config,
  db: Db,
  userId: string,
): Promise<string | undefined> {
  const approved = await db
    .selectFrom('verifications')
    .select('sealedNumber')
    .where((eb) => eb.and({ userId, status: 'verified' }))
    .executeTakeFirst();
  return approved && nationalNumberOf(config, approved);
}
