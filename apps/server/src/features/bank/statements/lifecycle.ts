import { hash } from 'node:crypto';
import { topUpRoutes } from '@lcs/contracts/api/topups';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { bankRefKey } from '@lcs/contracts/rules/funding';
import { chunk, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { propose, type ApprovalKind } from '../../../core/identity/public';
import { lockName, unnest } from '../../../platform/database/queries';
import type { Db } from '../../../platform/database/tables';
import { insertRows, newRow } from '../../../platform/effects';
import { newId } from '../../../platform/ids';
import { staffRefresh } from '../../../platform/realtime/frames';
import { fact } from '../facts';
import { booksChanged, lockReferences } from '../movement';
import type { PartnerRow } from '../partners/tables';
import { planLines } from './matching';
import { postPlannedLine } from './posting';
import type { ReadLine } from './read';
import type { LineRow, StatementRow } from './tables';

type Counts = Pick<StatementRow, 'matched' | 'unmatched' | 'repeated' | 'credits' | 'debits'>;

const ROWS_A_STATEMENT = 1000;
/** Few enough that the ledger batch which holds them ends before a payment would notice. */
const LINES_AT_ONCE = 25;

function countsOf(lines: Pick<LineRow, 'outcome' | 'amount'>[]): Counts {
  const fresh = lines.filter(({ outcome }) => outcome !== 'repeated');
  const matched = fresh.filter(({ outcome }) => outcome === 'matched').length;
  return {
    matched,
    unmatched: fresh.length - matched,
    repeated: lines.length - fresh.length,
    credits: sumBy(fresh, ({ amount }) => Math.max(amount, 0)),
    debits: sumBy(fresh, ({ amount }) => Math.max(-amount, 0)),
  };
}

async function changeStatement(
  { bus }: Context,
  db: Db,
  id: string,
  changes: Partial<StatementRow>,
): Promise<void> {
  await db.updateTable('bankStatements').set(changes).where('id', '=', id).execute();
  await bus.send(db, [booksChanged, staffRefresh(topUpRoutes.queue)]);
}

/** Matches the lines again, since another statement or an entry by hand may have come first. */
async function fixPlan(
  context: Context,
  trx: Db,
  id: string,
  operatorIds: string[],
): Promise<void> {
  const { partnerId } = await trx
    .selectFrom('bankStatements')
    .select('partnerId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const lines = await trx
    .selectFrom('bankLines')
    .select(['id', 'day', 'amount', 'balance', 'bankRef', 'refKey', 'description'])
    .where('statementId', '=', id)
    .orderBy('id')
    .execute();
  const planned = await planLines(trx, partnerId, lines, operatorIds);
  for (const some of chunk(planned, ROWS_A_STATEMENT)) {
    const rows = some.map((line) => ({ ...line, match: line.match && JSON.stringify(line.match) }));
    await sql`update bank_lines l set outcome = p.outcome, hint = p.hint, match = p.match::jsonb,
        quoted = p.quoted, payee_id = p.payee_id,
        stage = case when p.outcome = 'repeated' then 'read' else 'planned' end
      from ${unnest(rows, { id: 'uuid', outcome: 'text', hint: 'text', match: 'text', quoted: 'text', payeeId: 'uuid' })}
        as p (id, outcome, hint, match, quoted, payee_id)
      where l.id = p.id and l.id between ${some[0]?.id} and ${some.at(-1)?.id}`.execute(trx);
  }
  await changeStatement(context, trx, id, { status: 'posting', ...countsOf(planned) });
}

async function postPlannedLines(context: Context, id: string): Promise<void> {
  const lines = context.db.selectFrom('bankLines').where('statementId', '=', id);
  const planned = lines.selectAll().where('stage', '=', sql.lit('planned')).orderBy('id');
  for (let rest = planned; ;) {
    const some = await rest.limit(LINES_AT_ONCE).execute();
    const last = some.at(-1);
    if (!last) break;
    await Promise.all(some.map((line) => postPlannedLine(context, line)));
    rest = planned.where('id', '>', last.id);
  }
  const all = await lines.select(['outcome', 'amount', 'stage']).execute();
  if (all.some(({ stage }) => stage === 'planned')) return;
  await changeStatement(context, context.db, id, { status: 'posted', ...countsOf(all) });
}

const underWay = new Map<string, Promise<void>>();

/** Each line commits with its own posting, so this can stop anywhere and be run again. */
export function postStatement(context: Context, id: string): Promise<void> {
  const posting =
    underWay.get(id) ?? postPlannedLines(context, id).finally(() => underWay.delete(id));
  underWay.set(id, posting);
  return posting;
}

/** Finishes the statements whose posting a crash cut short. */
export async function finishStatements(context: Context): Promise<void> {
  const unfinished = await context.db
    .selectFrom('bankStatements')
    .select('id')
    .where('status', '=', sql.lit('posting'))
    .execute();
  for (const { id } of unfinished) await postStatement(context, id);
}

export const statementApproval: ApprovalKind<Counts> = {
  name: 'statement',
  title: { en: 'Post a bank statement', ar: 'ترحيل كشف حساب مصرفي' },
  desk: 'finance',
  async carryOut(context, { targetId, proposerId, approverId, record }) {
    await context.db.transaction().execute(async (trx) => {
      await lockReferences(trx);
      await record(trx);
      await fixPlan(context, trx, targetId, [proposerId, approverId]);
    });
    await postStatement(context, targetId);
  },
  onRejected: (context, trx, { targetId }) =>
    changeStatement(context, trx, targetId, { status: 'rejected' }),
};

/** The same file while it still waits, as after a lost reply. */
async function findTwin(trx: Db, partnerId: string, sha256: string): Promise<string | undefined> {
  await lockName(trx, `statement ${sha256}`);
  const twins = await trx
    .selectFrom('bankStatements')
    .select(['id', 'partnerId', 'status'])
    .where('sha256', '=', sha256)
    .where('status', '!=', 'rejected')
    .execute();
  if (twins.some((twin) => twin.partnerId !== partnerId))
    throw new Refusal('statement_of_other_partner');
  return twins.find(({ status }) => status === 'waiting')?.id;
}

/** Stores a statement's lines with what they match, for a second operator to approve. */
export async function proposeStatement(
  context: Context,
  trx: Db,
  { partner, fileName, bytes }: { partner: PartnerRow; fileName: string; bytes: Buffer },
  read: ReadLine[],
  importedBy: string,
): Promise<string> {
  const [partnerId, sha256] = [partner.id, hash('sha256', bytes)];
  const twinId = await findTwin(trx, partnerId, sha256);
  if (twinId) return twinId;

  const id = newId();
  const keyed = read.map((line) => ({ ...line, id: newId(), refKey: bankRefKey(line.bankRef) }));
  const lines = await planLines(trx, partnerId, keyed, [importedBy]);
  const counts = countsOf(lines);
  const days = lines.map(({ day }) => day).sort();
  const [firstDay = '', lastDay = ''] = [days[0], days.at(-1)];
  const approvalId = await propose(context, trx, statementApproval, {
    proposerId: importedBy,
    targetId: id,
    subjectIds: [],
    details: counts,
    facts: [
      fact.partner(partner),
      fact.text('file', fileName),
      fact.text('days', firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`),
      fact.amount('credits', counts.credits),
      fact.amount('debits', counts.debits),
      ...(['matched', 'unmatched', 'repeated'] as const).map((name) =>
        fact.text(name, counts[name]),
      ),
    ],
  });
  const file = { id, partnerId, fileName, sha256, firstDay, lastDay, importedBy, approvalId };
  await trx
    .insertInto('bankStatements')
    .values({ ...file, ...counts, status: 'waiting', createdAt: context.clock.now() })
    .execute();
  for (const some of chunk(lines, ROWS_A_STATEMENT))
    await insertRows(
      trx,
      some.map((line) =>
        newRow('bankLines', { ...line, statementId: id, partnerId, stage: 'read' }),
      ),
    );
  await context.bus.send(trx, [booksChanged]);
  return id;
}
