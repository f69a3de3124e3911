import { userFileRoutes } from '@lcs/contracts/api/userFile';
import type { Person } from '@lcs/contracts/fields';
import { TARGET_NAMES } from '@lcs/contracts/messages/moderation';
import { TRANSACTION_NAMES } from '@lcs/contracts/messages/transactions';
import { isSanction } from '@lcs/contracts/rules/moderation';
import { sql } from 'kysely';
import type { Context } from '../../context';
import {
  auditUserRead,
  type TimelineEvent,
  type TimelineSource,
} from '../../core/oversight/public';
import { walletAccounts, within } from '../../core/payments/public';
import { account, walletPartOf } from '../../ledger/accounts';
import type { TransactionRow } from '../../ledger/tables';
import { paginate } from '../../platform/database/queries';
import { describeEntries } from './auditEntries';
import { concerns } from './auditLog';
import { refuseOwnFile } from './notes';

const REFERENCE = { en: 'Reference', ar: 'المرجع' };
const BALANCES_AFTER = {
  balance: { en: 'Balance after', ar: 'الرصيد بعدها' },
  giftBalance: { en: 'Gift balance after', ar: 'رصيد الهدايا بعدها' },
  float: { en: "Agent's float after", ar: 'عهدة الوكيل بعدها' },
};
const VERDICTS = {
  strike: { en: 'Removal, with a strike', ar: 'إزالة مع مخالفة' },
  remove: { en: 'Removal or ban', ar: 'إزالة أو حظر' },
  restore: { en: 'Reviewed and left up', ar: 'مراجعة انتهت بالإبقاء' },
};

type Move = TransactionRow & {
  accountId: string;
  change: number;
  balanceAfter: number;
  other: Person | null;
};

/** Unlike the user's own history, it includes an agent's float. */
const money: TimelineSource = {
  section: 'money',
  async read(db, userId, { cursor, limit }) {
    const newest = sql`order by transaction_id desc limit ${limit}`;
    const { rows } = await sql<Move>`
      select t.*, e.account_id, e.amount as change, e.balance_after,
        (select json_build_object('id', id, 'name', name) from users
          where id = case when t.from_id = ${userId} then t.to_id else t.from_id end) as other
      from (select distinct on (transaction_id) e.*
        from unnest(${[...walletAccounts(userId), account.float(userId)]}::text[]) a (id),
          lateral (select * from entries where account_id = a.id
            and ${within({ before: cursor })} ${newest}) e ${newest}) e
      join transactions t on t.id = e.transaction_id ${newest}`.execute(db);
    return rows.map(({ id, type, createdAt, ref, change, other, accountId, balanceAfter }) => ({
      id,
      createdAt,
      title: TRANSACTION_NAMES[type],
      facts: [
        {
          label: change > 0 ? { en: 'In', ar: 'وارد' } : { en: 'Out', ar: 'صادر' },
          amount: Math.abs(change),
        },
        {
          label: change > 0 ? { en: 'From', ar: 'من' } : { en: 'To', ar: 'إلى' },
          person: other ?? undefined,
        },
        { label: BALANCES_AFTER[walletPartOf(accountId)?.field ?? 'float'], amount: balanceAfter },
        { label: REFERENCE, text: ref },
      ],
    }));
  },
};

const moderation: TimelineSource = {
  section: 'moderation',
  async read(db, userId, page) {
    const decisions = db
      .selectFrom('moderationDecisions as d')
      .innerJoin('moderationCases as c', 'c.id', 'd.caseId')
      .select(['d.id', 'd.decision', 'd.isStrike', 'd.reason', 'd.reversedAt', 'd.appealStatus'])
      .select(['d.createdAt', 'c.targetType'])
      .where('d.authorId', '=', userId);
    return (await paginate(decisions, page, 'd.id')).items.map((row) => ({
      id: row.id,
      createdAt: row.createdAt,
      title:
        isSanction(row.targetType) && row.decision === 'remove'
          ? TARGET_NAMES[row.targetType]
          : VERDICTS[row.isStrike ? 'strike' : row.decision],
      status: row.reversedAt ? 'reversed' : row.appealStatus === 'open' ? 'appealed' : undefined,
      facts: [
        { label: { en: 'Kind', ar: 'النوع' }, phrase: TARGET_NAMES[row.targetType] },
        { label: { en: 'Reason', ar: 'السبب' }, text: row.reason },
      ],
    }));
  },
};

/** Changes only. Who has looked at a file is for the audit desk to read. */
function staffActions(context: Context): TimelineSource {
  return {
    section: 'staff',
    async read(db, userId, page) {
      const changes = db
        .selectFrom('auditLog')
        .selectAll()
        .where(concerns(userId))
        .where('isRead', '=', false);
      const { items } = await paginate(changes, page);
      return (await describeEntries(context, items)).map((entry) => ({
        id: entry.id,
        title: entry.title,
        createdAt: new Date(entry.createdAt),
        facts: [
          { label: { en: 'Operator', ar: 'الموظف' }, person: entry.operator },
          { label: REFERENCE, text: entry.ref ?? '' },
          ...entry.facts,
        ],
      }));
    },
  };
}

export function addTimeline(context: Context): void {
  const { http, db, timelines } = context;
  timelines.push(money, moderation, staffActions(context));

  http.handle(userFileRoutes.timeline, async ({ viewer, params, query }) => {
    // It holds colleagues' alerts and decisions about the reader.
    refuseOwnFile(viewer.id, params.id);
    await auditUserRead(context, viewer.id, 'lookup.timeline', params.id);
    const { cursor, limit } = query;
    const events: (TimelineEvent & Pick<TimelineSource, 'section'>)[] = [];
    for (const source of timelines) {
      const { section } = source;
      if ((query.section ?? section) !== section) continue;
      const read = await source.read(db, params.id, { cursor, limit: limit + 1 });
      events.push(...read.map((event) => ({ ...event, section })));
    }
    // A request may share its id with its transaction, and the two must not be split across pages.
    const ids = [...new Set(events.map(({ id }) => id))].sort().reverse();
    const shown = ids.slice(0, limit);
    return {
      items: shown.flatMap((id) => events.filter((event) => event.id === id)),
      nextCursor: ids.length > limit ? (shown.at(-1) ?? null) : null,
    };
  });
}
