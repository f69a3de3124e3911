import { CLAIM_SEC, moderationRoutes } from '@lcs/contracts/api/moderation';
import { notFound } from '@lcs/contracts/refusal';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import { paginateCounted } from '../../platform/database/staffLists';
import { fileOf } from './caseFile';
import { refreshConsole } from './cases';
import { backlogOf, leadsGroup, selectCases, waitsFor } from './waiting';

export function addQueue(context: Context): void {
  const { http, db, clock } = context;

  http.handle(moderationRoutes.queue, async ({ viewer, query }) => {
    let open = selectCases(context, viewer.id).where(
      waitsFor(clock, 'moderationCases', viewer.id, query),
    );
    if (query.groupBy) open = open.where(leadsGroup(clock, viewer.id, query.groupBy, query));
    const page = await paginateCounted(open, query, { idColumn: 'queueKey', direction: 'asc' });
    return { ...page, nextCursor: page.nextCursor && (page.items.at(-1)?.queueKey ?? null) };
  });

  http.handle(moderationRoutes.backlog, ({ viewer }) => backlogOf(context, viewer.id));

  // An operator never sees who reported them.
  http.handle(moderationRoutes.case, async ({ viewer, params }) =>
    fileOf(
      context,
      viewer,
      await selectCases(context, viewer.id)
        .where('id', '=', params.id)
        .where('authorId', '!=', viewer.id)
        .executeTakeFirstOrThrow(notFound),
    ),
  );

  http.handle(moderationRoutes.claim, async ({ viewer, params }) => {
    const now = clock.now();
    const cases = db.updateTable('moderationCases').where('openedAt', 'is not', null);
    // An operator reads one case at a time.
    await cases
      .set({ reviewerId: null, reviewerUntil: null })
      .where('reviewerId', '=', viewer.id)
      .where('id', '!=', params.id)
      .execute();
    await cases
      .set({ reviewerId: viewer.id, reviewerUntil: fromNow(clock, CLAIM_SEC * SECOND_MS) })
      .where('id', '=', params.id)
      .where('authorId', '!=', viewer.id)
      .where((eb) =>
        eb.or([
          eb('reviewerId', 'is', null),
          eb('reviewerId', '=', viewer.id),
          eb('reviewerUntil', '<=', now),
        ]),
      )
      .execute();
    await refreshConsole(context, db);
    return {};
  });
}
