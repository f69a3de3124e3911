import { links } from '@lcs/contracts/links';
import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import { keyedHash } from '../../platform/secrets';
import { findUser } from '../identity/public';
import { caseFor, describeTarget } from './cases';
import { applyRuling } from './decide';
import type { Reportable } from './reportable';
import { isBanned } from './standing';

function hashOf({ config }: Context, phone: string): string {
  return keyedHash(config, 'ban', phone);
}

/** Ties the account's number to it, so that a ban on the account outlasts the account. */
export async function keepNumberOf(context: Context, trx: Db, userId: string): Promise<void> {
  const { phone } = await findUser(trx, userId);
  if (!phone) return;
  await trx
    .insertInto('bannedNumbers')
    .values({ phoneHash: hashOf(context, phone), userId })
    .onConflict((conflict) => conflict.column('phoneHash').doUpdateSet({ userId }))
    .execute();
}

function profileAsContent(context: Context): Reportable {
  return {
    async describe(db, id) {
      const user = await db
        .selectFrom('users')
        .select('name')
        .where((eb) => eb.and({ id, status: 'active' }))
        .executeTakeFirst();
      return user && { authorId: id, text: user.name, mediaIds: [], link: links.person(id) };
    },
    async setVisibility(trx, id, visibility) {
      if (visibility === 'removed') await keepNumberOf(context, trx, id);
      else await trx.deleteFrom('bannedNumbers').where('userId', '=', id).execute();
    },
  };
}

/** A new account on a banned number gets a decision of its own, so a later holder can appeal. */
async function inheritBan(
  context: Context,
  trx: Db,
  { id, phone }: { id: string; phone: string | null },
): Promise<void> {
  if (!phone) return;
  const ban = await trx
    .selectFrom('bannedNumbers')
    .select('userId')
    .where('phoneHash', '=', hashOf(context, phone))
    .executeTakeFirst();
  if (!ban || !(await isBanned(trx, ban.userId)) || (await isBanned(trx, id))) return;
  const target = { targetType: 'profile', targetId: id } as const;
  const summary = await describeTarget(context, trx, target);
  if (!summary) return;
  const item = await caseFor(trx, target, summary);
  await applyRuling(context, trx, item, { operatorId: null, decision: 'remove', reason: '' });
}

export function addBans(context: Context): void {
  context.reportables.set('profile', profileAsContent(context));
  context.signInHooks.push((trx, user) => inheritBan(context, trx, user));
}
