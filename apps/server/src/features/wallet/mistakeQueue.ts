import {
  isUndecided,
  mistakeRoutes,
  UNDECIDED_STATUSES,
  type MistakeCase,
} from '@lcs/contracts/api/mistakes';
import type { Person } from '@lcs/contracts/fields';
import { isRefusal, notFound, Refusal } from '@lcs/contracts/refusal';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { audit, personIn } from '../../core/identity/public';
import { account } from '../../ledger/accounts';
import { mapPage, paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { advanceCase, mayObject, reversalPosting } from './mistakeCases';
import type { MistakeRow } from './tables';

function findCase(db: Db, id: string): Promise<MistakeRow> {
  return db
    .selectFrom('mistakes')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

function partyIn(column: string): RawBuilder<MistakeCase['sender']> {
  return sql`(select json_build_object('id', p.id, 'name', p.name, 'phone', p.phone)
    from users p where p.id = ${sql.ref(column)})`;
}

function auditCase(
  { clock }: Context,
  trx: Db,
  operatorId: string,
  step: 'approve' | 'reverse' | 'dismiss',
  { id, senderId, recipientId, transactionId, amount }: MistakeRow,
  reason?: string,
): Promise<void> {
  return audit(clock, trx, {
    operatorId,
    action: `mistake.${step}`,
    targetId: id,
    subjectIds: [senderId, recipientId],
    details: { transactionId, amount, reason },
  });
}

async function reverse(context: Context, operatorId: string, mistake: MistakeRow): Promise<void> {
  const { id, status } = mistake;
  if (mistake.firstOperatorId === operatorId) throw new Refusal('own_case');
  try {
    await context.ledger.post({
      ...reversalPosting(mistake),
      async alongside(trx, reversal) {
        await auditCase(context, trx, operatorId, 'reverse', mistake);
        await advanceCase(context, trx, id, {
          from: [status],
          to: { status: 'reversed', reversalId: reversal.id },
          tell: { senderId: 'mistake_refunded', recipientId: 'mistake_reversed' },
        });
      },
    });
  } catch (error) {
    if (!isRefusal(error, 'insufficient_balance')) throw error;
    // The balance may be short just because the money has already gone back.
    const isStillOpen = isUndecided(await findCase(context.db, id));
    throw new Refusal(isStillOpen ? 'recipient_cannot_cover' : 'conflict');
  }
}

export function addMistakeQueue(context: Context): void {
  const { http, db, clock } = context;

  http.handle(mistakeRoutes.queue, async ({ query }) => {
    const isWaiting = query.view === 'undecided';
    const cases = db
      .selectFrom('mistakes')
      .innerJoin('transactions', 'transactions.id', 'transactionId')
      .selectAll('mistakes')
      .select([
        'ref',
        'transactions.createdAt as sentAt',
        partyIn('senderId').as('sender'),
        partyIn('recipientId').as('recipient'),
        personIn('firstOperatorId').$castTo<Person | null>().as('firstOperator'),
        sql<number>`(select balance from accounts
          where id = ${account.balance('')}::text || recipient_id::text)`.as('recipientBalance'),
      ])
      .where('status', isWaiting ? 'in' : 'not in', UNDECIDED_STATUSES);
    const page = await paginate(cases, query, 'mistakes.id', isWaiting ? 'asc' : 'desc');
    return mapPage(page, (row) => ({ ...row, isAwaitingRecipient: mayObject(clock, row) }));
  });

  http.handle(mistakeRoutes.reverse, async ({ viewer, params }) => {
    const mistake = await findCase(db, params.id);
    if (!isUndecided(mistake)) throw new Refusal('conflict');
    if (mayObject(clock, mistake))
      throw new Refusal('recipient_may_object', { until: mistake.objectUntil.toISOString() });
    if (mistake.status !== 'contested') {
      await reverse(context, viewer.id, mistake);
      return findCase(db, mistake.id);
    }
    return db.transaction().execute(async (trx) => {
      await auditCase(context, trx, viewer.id, 'approve', mistake);
      return advanceCase(context, trx, mistake.id, {
        from: ['contested'],
        to: { status: 'awaiting_approval', firstOperatorId: viewer.id },
      });
    });
  });

  http.handle(mistakeRoutes.dismiss, async ({ viewer, params, body }) => {
    const mistake = await findCase(db, params.id);
    return db.transaction().execute(async (trx) => {
      await auditCase(context, trx, viewer.id, 'dismiss', mistake, body.reason);
      return advanceCase(context, trx, mistake.id, {
        to: { status: 'dismissed', dismissalReason: body.reason },
        tell: { senderId: 'mistake_dismissed', recipientId: 'mistake_dismissed' },
      });
    });
  });
}
