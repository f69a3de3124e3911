import type { PinFields } from '@lcs/contracts/fields';
import { Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../../context';
import { account } from '../../../ledger/accounts';
import type { Db } from '../../../platform/database/tables';
import type { Viewer } from '../../../platform/http/handler';
import { checkPinIfSet } from './pin';

/** Such a session may be the owner's new phone, or whoever holds the SIM now. */
export async function cameAfterMoney(db: Db, { id, sessionId }: Viewer): Promise<boolean> {
  const earlier = await db
    .selectFrom('entries')
    .innerJoin('transactions', 'transactions.id', 'transactionId')
    .select('transactionId')
    .where('accountId', 'in', [account.balance(id), account.gifts(id), account.float(id)])
    .where('transactions.createdAt', '<', (eb) =>
      eb.selectFrom('sessions').select('sessions.createdAt').where('sessions.id', '=', sessionId),
    )
    .limit(1)
    .executeTakeFirst();
  return earlier !== undefined;
}

/** For what would take an account from its owner for good. With money and no PIN, a late session must wait for one. */
export async function checkOwner(
  context: Context,
  viewer: Viewer,
  given: PinFields,
): Promise<void> {
  const { pinHash } = await checkPinIfSet(context, viewer, given);
  if (!pinHash && (await cameAfterMoney(context.db, viewer))) throw new Refusal('pin_not_set');
}
