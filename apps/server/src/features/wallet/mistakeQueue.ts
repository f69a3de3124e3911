import {
  isUndecided,
  mistakeRoutes,
  UNDECIDED_STATUSES,
  type MistakeCase,
} from '@lcs/contracts/api/mistakes';
import { Refusal } from '@lcs/contracts/refusal';
import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { audit, personIn } from '../../core/identity/public';
import { account } from '../../ledger/accounts';
import { madeWithin, paginateCounted } from '../../platform/database/staffLists';
import type { Db } from '../../platform/database/tables';
import {
  advanceCase,
  cases,
  findCase,
  holdCase,
  liftHold,
  mayObject,
  REVERSAL,
  withCaseLocked,
  type Case,
} from './mistakeCases';
import { RECOVERABLE } from './reversals';

function partyIn(column: string): RawBuilder<MistakeCase['sender']> {
  return sql`(select json_build_object('id', p.id, 'name', p.name, 'phone', p.phone)
    from users p where p.id = ${sql.ref(column)})`;
}

const PROPOSAL = sql<{ amount: number; by: MistakeCase['firstOperator'] } | null>`(
  select json_build_object('amount', details -> 'amount', 'by', ${personIn('proposerId')}) from approvals a
  where a.kind = ${REVERSAL.name} and a.target_id = mistakes.id::text and a.status = 'pending')`;

export function addMistakeQueue(context: Context): void {
  const { http, db, clock } = context;

  const decide = async (
    operatorId: string,
    id: string,
    action: { step: 'hold' | 'lift_hold' | 'dismiss'; reason?: string },
    change: (trx: Db, mistake: Case) => Promise<unknown>,
  ): Promise<Case> =>
    withCaseLocked(context, await findCase(db, id), async (trx, mistake) => {
      const { senderId, recipientId, transactionId, amount } = mistake;
      await audit(clock, trx, {
        operatorId,
        action: `mistake.${action.step}`,
        targetId: id,
        subjectIds: [senderId, recipientId],
        details: { transactionId, amount, reason: action.reason },
      });
      if (!isUndecided(mistake)) throw new Refusal('conflict');
      await change(trx, mistake);
    });

  http.handle(mistakeRoutes.queue, async ({ query }) => {
    const isWaiting = query.view === 'undecided';
    const queue = cases(db)
      // A left join drops out of the count.
      .leftJoin('transactions', 'transactions.id', 'transactionId')
      .select([
        'note',
        sql<string>`ref`.as('ref'),
        sql<Date>`transactions.created_at`.as('sentAt'),
        partyIn('senderId').as('sender'),
        partyIn('recipientId').as('recipient'),
        PROPOSAL.as('proposal'),
        RECOVERABLE.as('recoverable'),
        sql<boolean>`coalesce((select is_asked_for from transfers
          where transfers.id = transactions.id), false)`.as('isAskedFor'),
        sql<number>`(select balance from accounts
          where id = ${account.balance('')}::text || recipient_id::text)`.as('recipientBalance'),
      ])
      .where(madeWithin('mistakes', query))
      .where((eb) =>
        query.q
          ? eb('ref', '=', cleanTyped(query.q).toUpperCase())
          : eb('status', isWaiting ? 'in' : 'not in', UNDECIDED_STATUSES),
      );
    const page = await paginateCounted(queue, query, {
      amountColumn: 'mistakes.amount',
      idColumn: 'mistakes.id',
      direction: isWaiting ? 'asc' : 'desc',
    });
    const items = page.items.map(({ proposal, ...row }) => ({
      ...row,
      status: proposal ? ('awaiting_approval' as const) : row.status,
      firstOperator: proposal?.by ?? null,
      proposedAmount: proposal?.amount ?? null,
      isAwaitingRecipient: mayObject(clock, row),
    }));
    return { ...page, items };
  });

  http.handle(mistakeRoutes.hold, ({ viewer, params }) =>
    decide(viewer.id, params.id, { step: 'hold' }, (trx, mistake) =>
      holdCase(context, trx, mistake),
    ),
  );

  http.handle(mistakeRoutes.liftHold, ({ viewer, params, body: { reason } }) =>
    decide(viewer.id, params.id, { step: 'lift_hold', reason }, (trx, mistake) =>
      liftHold(context, trx, mistake),
    ),
  );

  http.handle(mistakeRoutes.dismiss, ({ viewer, params, body: { reason } }) =>
    decide(viewer.id, params.id, { step: 'dismiss', reason }, (trx, { id }) =>
      advanceCase(context, trx, id, {
        to: { status: 'dismissed', dismissalReason: reason },
        tell: { senderId: 'mistake_dismissed', recipientId: 'mistake_dismissed' },
      }),
    ),
  );
}
