import { statementRoutes, type Statement } from '@lcs/contracts/api/statements';
import type { Person } from '@lcs/contracts/fields';
import { notFound } from '@lcs/contracts/refusal';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { approve, personIn } from '../../../core/identity/public';
import { asJson } from '../../../platform/database/queries';
import { paginateCounted, withinDays } from '../../../platform/database/staffLists';
import type { WithDates } from '../../../platform/http/handler';
import { onBankDays } from '../books/entries';
import { partnerNameOfRow } from '../partners/records';
import { finishStatements, postStatement, proposeStatement, statementApproval } from './lifecycle';
import { readLines } from './read';
import { openUpload, previewOf, receiveUpload } from './upload';

const FINISH_SWEEP_SEC = 60;
const PREVIEW_LIMIT = { max: 30, perSec: 60 };

const isProposed = sql<boolean>`exists (select from approvals
  where target_id = bank_lines.id::text and status = 'pending')`.as('isProposed');

export function statements(context: Context): void {
  const { http, db } = context;
  context.approvalKinds.push(statementApproval);
  context.tasks.sweep('statements', FINISH_SWEEP_SEC, () => finishStatements(context));

  const all = db
    .selectFrom('bankStatements')
    .selectAll()
    .select([partnerNameOfRow, personIn('importedBy').as('importer')]);
  const find = (id: string): Promise<WithDates<Statement>> =>
    all.where('id', '=', id).executeTakeFirstOrThrow(notFound);
  const lines = db
    .selectFrom('bankLines')
    .selectAll()
    .select([
      partnerNameOfRow,
      personIn('payeeId').$castTo<Person | null>().as('payee'),
      isProposed,
    ]);

  http.handle(
    statementRoutes.preview,
    async ({ request }) => previewOf(await receiveUpload(db, request)),
    { limit: PREVIEW_LIMIT },
  );

  http.handle(
    statementRoutes.upload,
    async ({ viewer, request }) => {
      const upload = await receiveUpload(db, request);
      const { rows, format, toRemember } = await openUpload(upload);
      const read = await readLines(rows, format);
      const id = await db.transaction().execute(async (trx) => {
        await trx
          .updateTable('partners')
          .set({ statementFormat: asJson(toRemember) })
          .where('id', '=', upload.partner.id)
          .execute();
        return proposeStatement(context, trx, upload, read, viewer.id);
      });
      return find(id);
    },
    { isHeavy: true },
  );

  http.handle(statementRoutes.approve, async ({ viewer, params: { id } }) => {
    const { approvalId } = await find(id);
    const approval = db.selectFrom('approvals').selectAll().where('id', '=', approvalId);
    await approve(context, viewer, await approval.executeTakeFirstOrThrow());
    if ((await find(id)).status === 'posting') await postStatement(context, id);
    return find(id);
  });

  http.handle(statementRoutes.list, ({ query }) =>
    paginateCounted(all.where(withinDays('createdAt', query)), query),
  );

  http.handle(statementRoutes.one, ({ params }) => find(params.id));

  http.handle(statementRoutes.lines, ({ params, query: { outcome, ...page } }) =>
    paginateCounted(
      lines.where((eb) => eb.and({ statementId: params.id, outcome })),
      page,
      { amountColumn: 'amount', direction: 'asc' },
    ),
  );

  http.handle(statementRoutes.suspense, ({ query }) =>
    paginateCounted(lines.where(sql<boolean>`unassigned <> 0`).where(onBankDays(query)), query, {
      amountColumn: 'unassigned',
      direction: 'asc',
    }),
  );
}
