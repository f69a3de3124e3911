import type { Context } from '../../../context';
import type { Db } from '../../../platform/database/tables';
import { alertSettingsOf } from '../../notices/public';
import { redeemCode, sendCode, type CodeAnswer } from '../signIn/codes';
import { findUser, toUserRecord } from '../users';

/** Each has counts of its own, which no stranger asking for sign-in codes can use up. */
export type OwnPurpose = 'pin reset' | 'locked pin reset' | 'unfreeze';

async function phoneOf({ db }: Context, userId: string): Promise<string> {
  return toUserRecord(await findUser(db, userId)).phone;
}

/** Sends a code to the account's own phone. */
export async function sendOwnCode(
  context: Context,
  userId: string,
  purpose: OwnPurpose,
): Promise<{ id: string }> {
  const destination = await phoneOf(context, userId);
  const { language } = await alertSettingsOf(context.db, userId);
  return sendCode(context, { purpose, destination, language, standing: 'trusted' });
}

export async function redeemOwnCode<Result>(
  context: Context,
  userId: string,
  answer: CodeAnswer & { purpose: OwnPurpose },
  use: (trx: Db) => Promise<Result>,
): Promise<Result> {
  return redeemCode(context, { ...answer, destination: await phoneOf(context, userId) }, use);
}
