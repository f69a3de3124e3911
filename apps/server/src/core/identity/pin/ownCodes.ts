import type { Context } from '../../../context';
import type { Db } from '../../../platform/database/tables';
import { redeemCode, sendCode, type CodeAnswer } from '../signIn/codes';
import { findUser, toUserRecord } from '../users';

/** Each has counts of its own, which no stranger asking for sign-in codes can use up. */
type Purpose = 'pin reset' | 'unfreeze';

async function phoneOf({ db }: Context, userId: string): Promise<string> {
  return toUserRecord(await findUser(db, userId)).phone;
}

/** Sends a code to the account's own phone. */
export async function sendOwnCode(
  context: Context,
  userId: string,
  purpose: Purpose,
): Promise<{ id: string }> {
  return { id: await sendCode(context, { purpose, destination: await phoneOf(context, userId) }) };
}

export async function redeemOwnCode(
  context: Context,
  userId: string,
  answer: CodeAnswer & { purpose: Purpose },
  use: (trx: Db) => Promise<void>,
): Promise<void> {
  await redeemCode(context, { ...answer, destination: await phoneOf(context, userId) }, use);
}
