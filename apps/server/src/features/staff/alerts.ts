import { alertRoutes, type Alert } from '@lcs/contracts/api/alerts';
import type { Person } from '@lcs/contracts/fields';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { ALERT_RULE_NAMES } from '@lcs/contracts/rules/fraud';
import { zipWith } from 'es-toolkit';
import type { Context } from '../../context';
import { audit, personIn } from '../../core/identity/public';
import { risksOf, type RiskSign, type TimelineSource } from '../../core/oversight/public';
import { isUniqueViolation, paginate } from '../../platform/database/queries';
import { madeWithin, paginateCounted } from '../../platform/database/staffLists';
import type { WithDates } from '../../platform/http/handler';
import { staffRefresh } from '../../platform/realtime/frames';

const timeline: TimelineSource = {
  section: 'alerts',
  async read(db, userId, page) {
    const alerts = db.selectFrom('fraudAlerts').selectAll().where('userId', '=', userId);
    return (await paginate(alerts, page)).items.map(({ id, rule, status, amount, createdAt }) => ({
      id,
      createdAt,
      status,
      title: ALERT_RULE_NAMES[rule],
      facts: [{ label: { en: 'Amount', ar: 'المبلغ' }, amount }],
    }));
  },
};

/** An alert flags its user's cash-outs until staff clear it, however old it is. */
const uncleared: RiskSign = {
  flag: 'alert',
  async among(db, userIds) {
    const rows = await db
      .selectFrom('fraudAlerts')
      .select('userId')
      .where('userId', 'in', userIds)
      .where('status', '!=', 'cleared')
      .execute();
    return rows.map(({ userId }) => userId);
  },
};

export function addAlerts(context: Context): void {
  const { http, db, clock, bus } = context;
  context.timelines.push(timeline);
  context.riskSigns.push(uncleared);
  const alerts = db
    .selectFrom('fraudAlerts')
    .selectAll()
    .select([
      personIn('userId').as('user'),
      personIn('deciderId').$castTo<Person | null>().as('decider'),
    ]);

  http.handle(alertRoutes.list, async ({ viewer, query }) => {
    const shown = alerts
      .where('status', '=', query.status)
      .where('userId', '!=', viewer.id)
      .where(madeWithin('fraudAlerts', query));
    const direction = query.status === 'open' ? 'asc' : 'desc';
    const page = await paginateCounted(shown, query, { amountColumn: 'amount', direction });
    const risks = await risksOf(context, db, page.items);
    return { ...page, items: zipWith(page.items, risks, (row, risk) => ({ ...row, risk })) };
  });

  async function change(
    id: string,
    operatorId: string,
    { status, reason }: Pick<Alert, 'status'> & { reason: string },
  ): Promise<WithDates<Alert>> {
    const isReopening = status === 'open';
    const decision = isReopening
      ? { reason: null, deciderId: null, decidedAt: null }
      : { reason, deciderId: operatorId, decidedAt: clock.now() };
    await db.transaction().execute(async (trx) => {
      const { userId, rule, amount, ...was } = await trx
        .selectFrom('fraudAlerts')
        .selectAll()
        .where('id', '=', id)
        .forUpdate()
        .executeTakeFirstOrThrow(notFound);
      await audit(clock, trx, {
        operatorId,
        action: isReopening ? 'alert.reopen' : `alert.${status}`,
        targetId: id,
        subjectIds: [userId],
        details: { rule, amount, reason },
      });
      if ((was.status === 'open') === isReopening) throw new Refusal('conflict');
      await trx
        .updateTable('fraudAlerts')
        .set({ status, ...decision })
        .where('id', '=', id)
        .execute()
        .catch((error: unknown) => {
          throw isUniqueViolation(error) ? new Refusal('alert_open') : error;
        });
      await bus.send(trx, [staffRefresh(alertRoutes.list)]);
    });
    return alerts.where('id', '=', id).executeTakeFirstOrThrow();
  }

  http.handle(alertRoutes.decide, ({ viewer, params, body }) => change(params.id, viewer.id, body));
  http.handle(alertRoutes.reopen, ({ viewer, params, body }) =>
    change(params.id, viewer.id, { ...body, status: 'open' }),
  );
}
