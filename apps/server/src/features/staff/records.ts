import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { userFileRoutes } from '@lcs/contracts/api/userFile';
import { id } from '@lcs/contracts/fields';
import { TRANSACTION_NAMES } from '@lcs/contracts/messages/transactions';
import { hasDesk } from '@lcs/contracts/rules/desks';
import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import { compact, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { auditRead } from '../../core/identity/public';
import type { FoundRecord, RecordFinder } from '../../core/oversight/public';
import { peopleById } from './auditEntries';

const receipts: RecordFinder = {
  desks: oversightRoutes.history.desks,
  async find(db, { ref, ids }) {
    const rows = await db
      .selectFrom('transactions')
      .selectAll()
      .where(sql<boolean>`ref = ${ref} or id = any(${ids}::uuid[])`)
      .execute();
    return rows.map((row) => ({
      ...row,
      title: TRANSACTION_NAMES[row.type],
      userIds: [row.fromId, row.toId],
    }));
  },
};

/** The half of the search box that finds records. Each feature says what its references mean. */
export function addRecordSearch(context: Context): void {
  const { http, db, recordFinders } = context;
  recordFinders.push(receipts);

  http.handle(userFileRoutes.findRecords, async ({ viewer, query: { q: typed = '' } }) => {
    const ref = cleanTyped(typed)
      .toUpperCase()
      .replace(/[^\p{L}\p{N}]/gu, '');
    const wanted = { ref, typed, ids: compact([id.safeParse(cleanTyped(typed)).data]) };
    const records: FoundRecord[] = [];
    for (const finder of ref ? recordFinders : [])
      if (hasDesk(viewer.desks, finder.desks)) records.push(...(await finder.find(db, wanted)));

    for (const record of records)
      await auditRead(context, {
        operatorId: viewer.id,
        action: 'lookup.reference',
        targetId: record.id,
        subjectIds: record.userIds,
      });
    const people = await peopleById(
      db,
      records.flatMap(({ userIds }) => userIds),
    );
    const items = records.map((record) => ({
      ...record,
      people: compact(uniq(record.userIds).map((userId) => people.get(userId ?? ''))),
    }));
    return { items, nextCursor: null };
  });
}
