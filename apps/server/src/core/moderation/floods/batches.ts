import { batchRoutes, type Batch } from '@lcs/contracts/api/moderationBatches';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { chunk, uniq } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../../context';
import { fromNow } from '../../../platform/clock';
import { paginate, unnest } from '../../../platform/database/queries';
import type { Db, Tables } from '../../../platform/database/tables';
import type { WithDates } from '../../../platform/http/handler';
import { newId } from '../../../platform/ids';
import { audit, personIn } from '../../identity/public';
import { caseToDecide, lockCaseById, refreshConsole, type CaseRow } from '../cases';
import { partiesTo } from '../decisions';
import { BATCH_TIME_LIMIT_SEC, beginUndo, DECIDING, type BatchRow } from './batchTasks';
import { decideMember } from './batchWork';
import { accountsOf, copiesOf, everythingBy, openCasesAmong, type AuthoredMember } from './members';

const MEMBERS_PER_TASK = 200;

type Joined = Tables & { b: Tables['moderationBatches']; c: Tables['moderationCases'] };
type Order = Pick<BatchRow, 'kind' | 'operatorId' | 'decision' | 'reason'>;

function selectBatches(db: Db): SelectQueryBuilder<Joined, 'b' | 'c', WithDates<Batch>> {
  return db
    .selectFrom('moderationBatches as b')
    .innerJoin('moderationCases as c', 'c.id', 'b.caseId')
    .selectAll('b')
    .select([
      'c.text',
      personIn('c.authorId').as('author'),
      personIn('b.operatorId').as('operator'),
    ]);
}

/** Decides the case in hand at once. The rest leave the queue now, and are decided by tasks. */
async function startBatch(
  context: Context,
  trx: Db,
  item: CaseRow,
  order: Order,
  members: AuthoredMember[],
): Promise<WithDates<Batch>> {
  const { clock, tasks } = context;
  const { kind, operatorId, decision, reason } = order;
  const others = members.filter(
    ({ targetType, targetId }) => targetType !== item.targetType || targetId !== item.targetId,
  );
  const [batchId, size] = [newId(), others.length + 1];
  await audit(clock, trx, {
    operatorId,
    action: kind === 'everything' ? 'moderation.remove_everything' : `moderation.${decision}_group`,
    targetId: item.targetId,
    subjectIds: [
      ...(await partiesTo(trx, item, operatorId)),
      ...others.map(({ authorId }) => authorId),
    ],
    details: { reason, itemCount: size },
  });
  const textKey = kind === 'text' ? item.textKey : null;
  await trx
    .insertInto('moderationBatches')
    .values({ id: batchId, ...order, caseId: item.id, textKey, size, createdAt: clock.now() })
    .execute();
  // Should the tasks fail for good, these cases come back by themselves.
  await trx
    .updateTable('moderationCases')
    .set({ decidingUntil: fromNow(clock, BATCH_TIME_LIMIT_SEC * SECOND_MS) })
    .where('openedAt', 'is not', null)
    .where(
      sql<boolean>`(target_type, target_id) in
        (select * from ${unnest(others, { targetType: 'text', targetId: 'uuid' })})`,
    )
    .execute();
  await decideMember(context, trx, batchId, item);
  await refreshConsole(context, trx);
  for (const some of chunk(others, MEMBERS_PER_TASK))
    await tasks.add(trx, DECIDING, { batchId, members: some });
  return selectBatches(trx).where('b.id', '=', batchId).executeTakeFirstOrThrow();
}

async function openCaseAt(trx: Db, id: string, revision: number): Promise<CaseRow> {
  const item = await lockCaseById(trx, id);
  if (!item.openedAt || item.revision !== revision) throw new Refusal('conflict');
  return item;
}

export function addBatches(context: Context): void {
  const { http, db, clock } = context;

  http.handle(batchRoutes.decideText, ({ viewer: { id: operatorId }, params, body }) =>
    db.transaction().execute(async (trx) => {
      const { decision, reason } = body;
      const item = await openCaseAt(trx, params.id, body.revision);
      if (!item.textKey) throw new Refusal('conflict');
      const copies = await copiesOf(trx, operatorId, item.textKey);
      const banned = body.bansAuthors && decision === 'remove' ? copies : [];
      const accounts = await accountsOf(
        trx,
        operatorId,
        uniq(banned.map(({ authorId }) => authorId)),
      );
      const order = { kind: 'text', operatorId, decision, reason } as const;
      return startBatch(context, trx, item, order, [...copies, ...accounts]);
    }),
  );

  http.handle(batchRoutes.decideAuthor, ({ viewer: { id: operatorId }, params, body }) =>
    db.transaction().execute(async (trx) => {
      const { decision, reason } = body;
      const item = await openCaseAt(trx, params.id, body.revision);
      const cases = await openCasesAmong(trx, operatorId, item.authorId, body.caseIds);
      return startBatch(
        context,
        trx,
        item,
        { kind: 'author', operatorId, decision, reason },
        cases,
      );
    }),
  );

  http.handle(batchRoutes.removeEverything, ({ viewer: { id: operatorId }, params, body }) =>
    db.transaction().execute(async (trx) => {
      const account = await caseToDecide(context, trx, {
        targetType: 'profile',
        targetId: params.id,
      });
      if (!account) throw notFound();
      if (account.visibility === 'removed') throw new Refusal('conflict');
      const posts = await everythingBy(context, trx, operatorId, params.id);
      const order = { kind: 'everything', operatorId, decision: 'remove', ...body } as const;
      return startBatch(context, trx, account, order, posts);
    }),
  );

  http.handle(batchRoutes.list, ({ viewer, query }) =>
    paginate(selectBatches(db).where('c.authorId', '!=', viewer.id), query, 'b.id'),
  );

  http.handle(batchRoutes.undo, ({ viewer, params: { id }, body: { reason } }) =>
    db.transaction().execute(async (trx) => {
      const { size } = await selectBatches(trx)
        .where('b.id', '=', id)
        .executeTakeFirstOrThrow(notFound);
      if (!(await beginUndo(context, trx, id, reason))) throw new Refusal('conflict');
      const authors = await trx
        .selectFrom('moderationDecisions')
        .select('authorId')
        .distinct()
        .where('batchId', '=', id)
        .execute();
      await audit(clock, trx, {
        operatorId: viewer.id,
        action: 'moderation.undo_group',
        targetId: id,
        subjectIds: authors.map(({ authorId }) => authorId),
        details: { reason, itemCount: size },
      });
      await refreshConsole(context, trx);
      return {};
    }),
  );
}
