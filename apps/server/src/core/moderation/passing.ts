import { invalid, Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import { audit } from '../identity/public';
import { changeCase, type CaseRow } from './cases';
import { partiesTo } from './decisions';

/** It stays in every moderator's queue, so that a colleague's absence strands nothing. */
export async function passCase(
  context: Context,
  trx: Db,
  item: CaseRow,
  passedById: string,
  passedToId: string | null,
): Promise<void> {
  if (!item.openedAt) throw new Refusal('conflict');
  if (passedToId && (await partiesTo(trx, item, passedToId)).includes(passedToId))
    throw invalid('toId', 'not_a_colleague');
  await audit(context.clock, trx, {
    operatorId: passedById,
    action: 'moderation.pass',
    targetId: item.targetId,
    subjectIds: await partiesTo(trx, item, passedById),
    details: { targetType: item.targetType },
  });
  await changeCase(context, trx, item, {
    passedById,
    passedToId,
    reviewerId: null,
    reviewerUntil: null,
  });
}
