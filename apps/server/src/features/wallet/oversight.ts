import { MISTAKE_KINDS, UNDECIDED_STATUSES } from '@lcs/contracts/api/mistakes';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { personIn } from '../../core/identity/public';
import type { RecordFinder, RiskSign, TimelineSource } from '../../core/oversight/public';
import { paginate } from '../../platform/database/queries';

const WORDS = {
  report: { ar: 'بلاغ عن تحويل', en: 'Transfer report' },
  request: { ar: 'طلب دفع', en: 'Payment request' },
  reported: { ar: 'أبلغ عن تحويل أرسله', en: 'Reported a transfer that they sent' },
  wasReported: { ar: 'أُبلغ عن تحويل وصله', en: 'A transfer to them was reported' },
  amount: { ar: 'المبلغ', en: 'Amount' },
  kind: { ar: 'السبب', en: 'Reason' },
  other: { ar: 'الطرف الآخر', en: 'Other side' },
};

const reports: RecordFinder = {
  desks: ['finance', 'support', 'audit'],
  async find(db, { ref, ids }) {
    const rows = await db
      .selectFrom('mistakes')
      .innerJoin('transactions', 'transactions.id', 'transactionId')
      .select(['mistakes.id', 'mistakes.amount', 'mistakes.createdAt'])
      .select(['status', 'ref', 'senderId', 'recipientId'])
      .where(
        sql<boolean>`mistakes.id = any(${ids}::uuid[])
          or transaction_id = any(array(select id from transactions where ref = ${ref}))`,
      )
      .execute();
    return rows.map(({ senderId, recipientId, ...report }) => ({
      ...report,
      title: WORDS.report,
      userIds: [senderId, recipientId],
      page: '/mistakes',
    }));
  },
};

/** A request has no reference of its own, so it is found by its id. */
const requests: RecordFinder = {
  desks: reports.desks,
  async find(db, { ids }) {
    const rows = await db
      .selectFrom('paymentRequests')
      .select(['id', 'amount', 'status', 'createdAt', 'askerId', 'payerId'])
      .where(sql<boolean>`id = any(${ids}::uuid[])`)
      .execute();
    return rows.map(({ askerId, payerId, ...request }) => ({
      ...request,
      title: WORDS.request,
      ref: null,
      userIds: [askerId, payerId],
    }));
  },
};

function disputes(side: 'senderId' | 'recipientId'): TimelineSource {
  const isSender = side === 'senderId';
  return {
    section: 'disputes',
    async read(db, userId, page) {
      const own = db
        .selectFrom('mistakes')
        .select(['id', 'amount', 'kind', 'status', 'createdAt'])
        .select(personIn(isSender ? 'recipientId' : 'senderId').as('other'))
        .where(side, '=', userId);
      return (await paginate(own, page)).items.map(({ amount, kind, other, ...event }) => ({
        ...event,
        title: isSender ? WORDS.reported : WORDS.wasReported,
        facts: [
          { label: WORDS.amount, amount },
          { label: WORDS.kind, phrase: MISTAKE_KINDS[kind] },
          { label: WORDS.other, person: other },
        ],
      }));
    },
  };
}

/** A report that was withdrawn, dismissed or made good says nothing against its recipient. */
const recentDispute: RiskSign = {
  flag: 'recent_dispute',
  async among(db, userIds, since) {
    const rows = await db
      .selectFrom('mistakes')
      .select('recipientId')
      .distinct()
      .where(sql<boolean>`recipient_id = any(${userIds}::uuid[])`)
      .where('status', 'in', [...UNDECIDED_STATUSES, 'reversed'])
      .where('createdAt', '>=', since)
      .execute();
    return rows.map(({ recipientId }) => recipientId);
  },
};

export function showWalletToStaff({ recordFinders, timelines, riskSigns }: Context): void {
  recordFinders.push(reports, requests);
  timelines.push(disputes('senderId'), disputes('recipientId'));
  riskSigns.push(recentDispute);
}
