import { moderationRoutes } from '@lcs/contracts/api/moderation';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import { newId } from '../../platform/ids';
import { audit, findUser } from '../identity/public';
import { caseFor, changeCase, lockCase } from './cases';
import { applyRuling } from './decide';
import { partiesTo, selectDecisions } from './decisions';

/** A warning or a suspension is a case of its own, so it is told, appealed and reversed like any other. */
export function addSanctions(context: Context): void {
  const { http, db, clock } = context;

  http.handle(moderationRoutes.sanction, ({ viewer: { id: operatorId }, params, body }) =>
    db.transaction().execute(async (trx) => {
      const { kind, reason } = body;
      const days = kind === 'suspension' ? body.days : 0;
      if (days === undefined) throw invalid('days', 'required');
      const { id: authorId } = await findUser(trx, params.id);
      const account = await lockCase(trx, { targetType: 'profile', targetId: authorId });
      const target = { targetType: kind, targetId: body.id ?? newId() };
      const item = await caseFor(trx, target, { authorId, text: '', link: null, mediaIds: [] });
      if (item.authorId !== authorId) throw new Refusal('conflict');
      const first = selectDecisions(trx).where((eb) =>
        eb.and({ 'd.caseId': item.id, 'd.revision': 1 }),
      );
      if (item.revision > 0) return first.executeTakeFirstOrThrow();

      await audit(clock, trx, {
        operatorId,
        action: `moderation.${kind}`,
        targetId: authorId,
        subjectIds: account?.openedAt ? await partiesTo(trx, account, operatorId) : [authorId],
        details: { reason, suspensionDays: days || undefined },
      });
      const suspendedUntil = days ? fromNow(clock, days * DAY_MS) : null;
      await changeCase(context, trx, item, { suspendedUntil });
      await applyRuling(
        context,
        trx,
        { ...item, suspendedUntil },
        { operatorId, decision: 'remove', reason },
      );
      if (account?.openedAt)
        await applyRuling(context, trx, account, {
          operatorId,
          decision: 'restore',
          reason,
          upholdsReports: true,
        });
      return first.executeTakeFirstOrThrow();
    }),
  );
}
