import { agentRoutes, staffAgentRoutes } from '@lcs/contracts/api/agents';
import { MAX_PAGE_SIZE } from '@lcs/contracts/fields';
import { notFound } from '@lcs/contracts/refusal';
import type { QueryOf, ReplyOf } from '@lcs/contracts/route';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { auditUserRead } from '../../../core/oversight/public';
import { mapPage, paginate } from '../../../platform/database/queries';
import type { WithDates } from '../../../platform/http/handler';
import { inSnapshot } from '../books/snapshot';
import { agentSignals, findAgent } from './float';
import { daySheetOf, ownAgent, selectMovements, toMovement } from './records';

const isNotHandedOver = sql<boolean>`kind = 'pickup' and handed_over_at is null`;

export function addDaySheets(context: Context): void {
  const { http, db, bus, clock } = context;
  const today = (): string => libyanDay(clock.now());

  async function movementsOf(
    userId: string,
    { day = today(), ...page }: QueryOf<typeof agentRoutes.movements>,
  ): Promise<WithDates<ReplyOf<typeof agentRoutes.movements>>> {
    const ofDay = selectMovements(db, userId).where('day', '=', day);
    return mapPage(await paginate(ofDay, page), toMovement);
  }

  async function ownMovement(userId: string, id: string): Promise<ReturnType<typeof toMovement>> {
    await ownAgent(context, userId);
    const row = await selectMovements(db, userId)
      .where((eb) => eb('id', '=', id).or(eb.and({ recordId: id, kind: 'pickup' })))
      .executeTakeFirstOrThrow(notFound);
    return toMovement(row);
  }

  http.handle(agentRoutes.standing, async ({ viewer }) => {
    const agent = await db
      .selectFrom('agents')
      .select('status')
      .where('userId', '=', viewer.id)
      .executeTakeFirst();
    return { isAgent: agent !== undefined && agent.status !== 'ended' };
  });

  http.handle(agentRoutes.me, async ({ viewer }) => {
    const agent = await ownAgent(context, viewer.id);
    const waiting = await selectMovements(db, viewer.id)
      .where(isNotHandedOver)
      .orderBy('id')
      .limit(MAX_PAGE_SIZE)
      .execute();
    return { ...agent, toHandOver: waiting.map(toMovement) };
  });

  http.handle(agentRoutes.daySheet, async ({ viewer, query }) => {
    await ownAgent(context, viewer.id);
    return inSnapshot(db, (trx) => daySheetOf(trx, viewer.id, query.day ?? today()));
  });

  http.handle(agentRoutes.movements, async ({ viewer, query }) => {
    await ownAgent(context, viewer.id);
    return movementsOf(viewer.id, query);
  });

  http.handle(agentRoutes.movement, ({ viewer, params }) => ownMovement(viewer.id, params.id));

  http.handle(agentRoutes.handedOver, async ({ viewer, params }) => {
    const { id } = await ownMovement(viewer.id, params.id);
    await db
      .updateTable('agentMovements')
      .set({ handedOverAt: clock.now() })
      .where('id', '=', id)
      .where(isNotHandedOver)
      .execute();
    await bus.send(db, agentSignals(viewer.id));
    return ownMovement(viewer.id, id);
  });

  http.handle(staffAgentRoutes.movements, async ({ viewer, params, query }) => {
    const { userId } = await findAgent(db, params);
    await auditUserRead(context, viewer.id, 'lookup.history', userId);
    return movementsOf(userId, query);
  });
}
