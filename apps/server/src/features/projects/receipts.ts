import { links } from '@lcs/contracts/links';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { ReceiptDescriber } from '../../core/payments/public';

const PROJECT_IN_LINK = sql<string>`substr(link, ${links.project('').length + 1}::int)::uuid`;

const nameProjects: ReceiptDescriber = async (db, ids) => {
  const rows = await db
    .selectFrom('transactions')
    .innerJoin('projects', (join) => join.on('projects.id', '=', PROJECT_IN_LINK))
    .select(['transactions.id', 'projects.id as projectId', 'title'])
    .where(sql<boolean>`transactions.id = any(${ids}::uuid[])`)
    .where('visibility', '!=', 'removed')
    .where('title', '!=', '')
    .execute();
  return rows.map(({ id, projectId, title }) => ({
    id,
    subject: { title, link: links.project(projectId) },
  }));
};

export function nameProjectsOnReceipts({ receiptDescribers }: Context): void {
  for (const type of ['share_buy', 'share_release', 'share_refund'] as const)
    receiptDescribers.set(type, nameProjects);
}
