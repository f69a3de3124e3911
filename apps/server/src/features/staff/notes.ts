import { userFileRoutes, type staffNote } from '@lcs/contracts/api/userFile';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { z } from 'zod';
import type { Context } from '../../context';
import { audit, findUser, personIn } from '../../core/identity/public';
import { auditUserRead } from '../../core/oversight/public';
import { lockName, paginate } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { newId } from '../../platform/ids';
import { staffRefresh } from '../../platform/realtime/frames';

export function refuseOwnFile(operatorId: string, userId: string): void {
  if (operatorId === userId) throw new Refusal('own_case');
}

export const NOTE_COLUMNS = ['id', 'text', 'createdAt', personIn('authorId').as('author')] as const;

/** The audit log records that a note was written, and never its words, which can be erased. */
export async function writeNote(
  { clock, bus }: Context,
  trx: Db,
  note: { authorId: string; userId: string; text: string; caseId: string | null },
): Promise<WithDates<z.infer<typeof staffNote>>> {
  const { authorId, userId, text, caseId } = note;
  await lockName(trx, `notes:${userId}`);
  // Its notes have been erased, or soon will be.
  if ((await findUser(trx, userId)).status === 'deleted') throw new Refusal('closed');
  const last = await trx
    .selectFrom('staffNotes')
    .select(NOTE_COLUMNS)
    .where((eb) => eb.and({ userId, authorId, caseId }))
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (last?.text === text) return last;
  await audit(clock, trx, {
    operatorId: authorId,
    action: 'note.add',
    targetId: userId,
    subjectIds: [userId],
  });
  await bus.send(trx, [staffRefresh(userFileRoutes.notes)]);
  return trx
    .insertInto('staffNotes')
    .values({ id: newId(), ...note, createdAt: clock.now() })
    .returning(NOTE_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function addNotes(context: Context): void {
  const { http, db, clock, bus, personalData } = context;

  http.handle(userFileRoutes.notes, async ({ viewer, params, query }) => {
    refuseOwnFile(viewer.id, params.id);
    await auditUserRead(context, viewer.id, 'lookup.file', params.id);
    return paginate(
      db.selectFrom('staffNotes').select(NOTE_COLUMNS).where('userId', '=', params.id),
      query,
    );
  });

  http.handle(userFileRoutes.addNote, ({ viewer, params: { id: userId }, body: { text } }) =>
    db
      .transaction()
      .execute((trx) =>
        writeNote(context, trx, { authorId: viewer.id, userId, text, caseId: null }),
      ),
  );

  http.handle(userFileRoutes.removeNote, ({ viewer, params: { id } }) =>
    db.transaction().execute(async (trx) => {
      const { userId, authorId } = await trx
        .deleteFrom('staffNotes')
        .where('id', '=', id)
        .returning(['userId', 'authorId'])
        .executeTakeFirstOrThrow(notFound);
      if (authorId !== viewer.id) throw new Refusal('forbidden');
      await audit(clock, trx, {
        operatorId: authorId,
        action: 'note.remove',
        targetId: id,
        subjectIds: [userId],
      });
      await bus.send(trx, [staffRefresh(userFileRoutes.notes)]);
      return {};
    }),
  );

  personalData.push({
    section: 'staff-reviews',
    tables: { staffNotes: 'erased', fraudAlerts: 'kept' },
    isNeededToCashOut: true,
    // They would tell a fraudster what staff have noticed.
    export: () => ({ included: false }),
    async erase(trx, userId) {
      await trx.deleteFrom('staffNotes').where('userId', '=', userId).execute();
    },
  });
}
