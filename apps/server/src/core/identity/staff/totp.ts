import { randomUUID } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import type { Context } from '../../../context';
import type { Config } from '../../../platform/config';
import { keyedHash } from '../../../platform/secrets';

/** RFC 4226's recommended key length. */
const KEY_BYTES = 20;

export function totpFor(config: Config, salt: string, label?: string): TOTP {
  const key = Buffer.from(keyedHash(config, 'authenticator', salt), 'base64url').subarray(
    0,
    KEY_BYTES,
  );
  return new TOTP({
    issuer: 'Citizen Services',
    label,
    secret: Secret.fromHex(key.toString('hex')),
  });
}

/** Gives an operator a new key, which ends their old one and their open console sessions. */
export async function enrol(
  { db, config, sessions }: Context,
  userId: string,
  label: string,
): Promise<TOTP> {
  const salt = randomUUID();
  await db.transaction().execute(async (trx) => {
    await trx
      .insertInto('authenticators')
      .values({ userId, salt })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ salt, lastStep: 0 }))
      .execute();
    await trx
      .deleteFrom('staffShifts')
      .where(
        'sessionId',
        'in',
        trx.selectFrom('sessions').select('id').where('userId', '=', userId),
      )
      .execute();
  });
  await sessions.refresh(userId);
  return totpFor(config, salt, label);
}
