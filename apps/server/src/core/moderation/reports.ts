import { reportRoutes } from '@lcs/contracts/api/reports';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { BodyOf } from '@lcs/contracts/route';
import { DAY_MS, libyanDay } from '@lcs/contracts/rules/calendar';
import {
  DAILY_REPORTS_PER_AUTHOR,
  DISMISSAL_WINDOW_DAYS,
  DISMISSALS_TO_DISTRUST,
  GRAVITY,
  isAboutPerson,
  REPORTS_TO_HIDE,
} from '@lcs/contracts/rules/moderation';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { fromNow, type Clock } from '../../platform/clock';
import { lockName } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import {
  caseFor,
  checksumsOf,
  describeTarget,
  enqueue,
  lockCase,
  tellHidden,
  type CaseRow,
} from './cases';
import { digestOf } from './floods/textKey';

type ReportRow = Selectable<Tables['reports']>;
type FiledReport = ReportRow & { isRepeat: boolean };

export function reportStatus({ outcome }: Pick<ReportRow, 'outcome'>): 'open' | 'resolved' {
  return outcome ? 'resolved' : 'open';
}

/** False for someone who is often wrong, or who is going through one author's posts. */
async function isTrusted(
  clock: Clock,
  trx: Db,
  reporterId: string,
  authorId: string,
): Promise<boolean> {
  const theirs = trx.selectFrom('reports').select('createdAt').where('reporterId', '=', reporterId);
  const dismissed = await theirs
    .where('outcome', '=', 'dismissed')
    .where('resolvedAt', '>', fromNow(clock, -DISMISSAL_WINDOW_DAYS * DAY_MS))
    .limit(DISMISSALS_TO_DISTRUST)
    .execute();
  const onAuthor = await theirs
    .where('authorId', '=', authorId)
    .orderBy('id', 'desc')
    .limit(DAILY_REPORTS_PER_AUTHOR)
    .execute();
  const today = onAuthor.filter(({ createdAt }) => libyanDay(createdAt) === libyanDay(clock.now()));
  return dismissed.length < DISMISSALS_TO_DISTRUST && today.length < DAILY_REPORTS_PER_AUTHOR;
}

async function hasEnoughToHide(trx: Db, item: CaseRow): Promise<boolean> {
  const counted = await trx
    .selectFrom('reports')
    .select('id')
    .where((eb) => eb.and({ caseId: item.id, isCounted: true, outcome: null }))
    .limit(REPORTS_TO_HIDE)
    .execute();
  return counted.length === REPORTS_TO_HIDE;
}

/** A repeat of an open report adds nothing, unless its ground is graver. */
async function repeatOpen(
  context: Context,
  trx: Db,
  item: CaseRow,
  open: ReportRow,
  { reason, note }: Pick<ReportRow, 'reason' | 'note'>,
): Promise<FiledReport> {
  if (GRAVITY[reason] <= GRAVITY[open.reason]) return { ...open, isRepeat: true };
  const graver = { reason, note: note || open.note };
  await trx.updateTable('reports').set(graver).where('id', '=', open.id).execute();
  await enqueue(context, trx, item, reason, {});
  return { ...open, ...graver, isRepeat: false };
}

async function fileReport(
  context: Context,
  trx: Db,
  reporterId: string,
  { reason, note = '', ...target }: BodyOf<typeof reportRoutes.create>,
): Promise<FiledReport> {
  // Reports sent at once must see each other, or the daily count could be outrun.
  await lockName(trx, `reporter:${reporterId}`);
  const known = await lockCase(trx, target);
  const earlier = known
    ? await trx
        .selectFrom('reports')
        .selectAll()
        .where((eb) => eb.and({ caseId: known.id, reporterId }))
        .orderBy('id', 'desc')
        .execute()
    : [];
  const [last] = earlier;
  if (known && last && !last.outcome)
    return repeatOpen(context, trx, known, last, { reason, note });

  const reportable = context.reportables.get(target.targetType);
  const summary = await describeTarget(context, trx, target, reporterId);
  if (!reportable || !summary || known?.visibility === 'removed') {
    if (last) return { ...last, isRepeat: true };
    throw notFound();
  }
  const { authorId } = summary;
  if (authorId === reporterId) throw new Refusal('own_content');
  const checksums = await checksumsOf(trx, summary.mediaIds);
  const contentKey = digestOf(summary.text + checksums.sort().join(''));
  const dismissed = earlier.find(
    (one) =>
      one.outcome === 'dismissed' &&
      one.contentKey === contentKey &&
      GRAVITY[one.reason] >= GRAVITY[reason],
  );
  if (dismissed) return { ...dismissed, isRepeat: true };

  const item = await caseFor(trx, target, summary);
  const isCounted =
    !isAboutPerson(target.targetType) &&
    (await isTrusted(context.clock, trx, reporterId, authorId));
  const report = await trx
    .insertInto('reports')
    .values({
      id: newId(),
      caseId: item.id,
      reporterId,
      authorId,
      reason,
      note,
      isCounted,
      contentKey,
      createdAt: context.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  const hides = isCounted && item.visibility === 'live' && (await hasEnoughToHide(trx, item));
  await enqueue(context, trx, item, reason, {
    openReports: item.openReports + 1,
    visibility: hides ? 'hidden' : item.visibility,
  });
  if (hides) {
    await reportable.setVisibility(trx, target.targetId, 'hidden');
    await tellHidden(context, trx, item);
  }
  return { ...report, isRepeat: false };
}

export function addReports(context: Context): void {
  context.http.handle(
    reportRoutes.create,
    async ({ viewer, body }) => {
      const report = await context.db
        .transaction()
        .execute((trx) => fileReport(context, trx, viewer.id, body));
      return { ...body, ...report, status: reportStatus(report) };
    },
    { limit: { max: 60, perSec: 3600 } },
  );
}
