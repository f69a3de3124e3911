import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { reportRoutes } from '@lcs/contracts/api/reports';
import { links } from '@lcs/contracts/links';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { isPastAppeal } from '@lcs/contracts/rules/moderation';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { paginateCounted } from '../../platform/database/staffLists';
import type { Db, Tables } from '../../platform/database/tables';
import { audit } from '../identity/public';
import { notify } from '../notices/public';
import { lockCase, refreshConsole } from './cases';
import { applyRuling } from './decide';
import { notPartyTo, partiesTo, selectDecisions } from './decisions';

type DecisionRow = Selectable<Tables['moderationDecisions']>;

/** A reversal updates this row too, so an appeal and a reversal take turns. */
function lockDecision(trx: Db, id: string): Promise<DecisionRow> {
  return trx
    .selectFrom('moderationDecisions')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

async function rejectAppeal(
  context: Context,
  trx: Db,
  made: DecisionRow,
  reason: string,
): Promise<void> {
  await trx
    .updateTable('moderationDecisions')
    .set({ appealStatus: 'rejected', appealAnswer: reason })
    .where('id', '=', made.id)
    .execute();
  await notify(context, trx, {
    userId: made.authorId,
    kind: 'appeal_rejected',
    params: { reason },
    link: links.decisions(),
  });
  await refreshConsole(context, trx);
}

export function addAppeals(context: Context): void {
  const { http, db, clock } = context;

  http.handle(reportRoutes.appeal, ({ viewer, params: { id }, body }) =>
    db.transaction().execute(async (trx) => {
      const made = await lockDecision(trx, id);
      if (made.authorId !== viewer.id || !made.isTold) throw notFound();
      if (made.appealStatus) throw new Refusal('already_appealed');
      if (made.decision !== 'remove' || made.reversedAt) throw new Refusal('conflict');
      const { targetType } = await selectDecisions(trx)
        .where('d.id', '=', id)
        .executeTakeFirstOrThrow();
      if (isPastAppeal(targetType, made.createdAt, clock.now())) throw new Refusal('appeal_closed');
      await trx
        .updateTable('moderationDecisions')
        .set({ appealStatus: 'open', appealText: body.text, appealedAt: clock.now() })
        .where('id', '=', id)
        .execute();
      await refreshConsole(context, trx);
      return {};
    }),
  );

  http.handle(moderationRoutes.appeals, ({ viewer, query }) =>
    paginateCounted(
      selectDecisions(db).where('appealStatus', '=', 'open').where(notPartyTo('c', viewer.id)),
      query,
      { idColumn: 'd.id', direction: 'asc' },
    ),
  );

  http.handle(moderationRoutes.answerAppeal, ({ viewer, params: { id }, body }) =>
    db.transaction().execute(async (trx) => {
      const target = await selectDecisions(trx)
        .where('d.id', '=', id)
        .executeTakeFirstOrThrow(notFound);
      const item = await lockCase(trx, target);
      const made = await lockDecision(trx, id);
      if (!item || made.appealStatus !== 'open') throw new Refusal('conflict');
      const isGranted = body.decision === 'restore';
      await audit(clock, trx, {
        operatorId: viewer.id,
        action: isGranted ? 'moderation.grant_appeal' : 'moderation.reject_appeal',
        targetId: item.targetId,
        // Whoever removed it may admit a mistake, but may not confirm their own decision.
        subjectIds: [
          isGranted ? null : made.operatorId,
          ...(await partiesTo(trx, item, viewer.id)),
        ],
        details: { targetType: item.targetType, reason: body.reason },
      });
      if (isGranted) await applyRuling(context, trx, item, { operatorId: viewer.id, ...body });
      else await rejectAppeal(context, trx, made, body.reason);
      return {};
    }),
  );
}
