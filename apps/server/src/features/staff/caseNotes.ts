import { caseNoteRoutes } from '@lcs/contracts/api/caseNotes';
import { invalid, notFound } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { lockCaseById, passCase, refreshConsole } from '../../core/moderation/public';
import { paginate } from '../../platform/database/queries';
import { NOTE_COLUMNS, writeNote } from './notes';

/** A note on a case joins its author's file. Moderators read no other desk's notes. */
export function addCaseNotes(context: Context): void {
  const { http, db } = context;

  async function colleaguesOf(operatorId: string): Promise<{ id: string; name: string }[]> {
    const operators = await db
      .selectFrom('users')
      .select(['id', 'name', 'desks'])
      .where('role', '=', 'operator')
      .orderBy('name')
      .execute();
    return operators.filter(({ id, desks }) => id !== operatorId && desks.includes('moderation'));
  }

  http.handle(caseNoteRoutes.colleagues, async ({ viewer }) => ({
    colleagues: await colleaguesOf(viewer.id),
  }));

  http.handle(caseNoteRoutes.list, async ({ viewer, params, query }) => {
    const { authorId } = await db
      .selectFrom('moderationCases')
      .select('authorId')
      .where('id', '=', params.id)
      .where('authorId', '!=', viewer.id)
      .executeTakeFirstOrThrow(notFound);
    const notes = db.selectFrom('staffNotes').select(NOTE_COLUMNS).where('userId', '=', authorId);
    return paginate(notes.where('caseId', 'is not', null), query);
  });

  http.handle(caseNoteRoutes.add, ({ viewer, params, body: { text } }) =>
    db.transaction().execute(async (trx) => {
      const { id: caseId, authorId: userId } = await lockCaseById(trx, params.id);
      await refreshConsole(context, trx);
      return writeNote(context, trx, { authorId: viewer.id, userId, caseId, text });
    }),
  );

  http.handle(caseNoteRoutes.pass, async ({ viewer, params, body: { text, toId } }) => {
    if (toId && !(await colleaguesOf(viewer.id)).some(({ id }) => id === toId))
      throw invalid('toId', 'not_a_colleague');
    return db.transaction().execute(async (trx) => {
      const item = await lockCaseById(trx, params.id);
      await writeNote(context, trx, {
        authorId: viewer.id,
        userId: item.authorId,
        caseId: item.id,
        text,
      });
      await passCase(context, trx, item, viewer.id, toId ?? null);
      return {};
    });
  });
}
