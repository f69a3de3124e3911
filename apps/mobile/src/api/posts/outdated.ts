import { activityRoutes } from '@lcs/contracts/api/activities';
import { chatRoutes } from '@lcs/contracts/api/chats';
import { jobRoutes } from '@lcs/contracts/api/jobs';
import { marketRoutes } from '@lcs/contracts/api/market';
import type { Notice } from '@lcs/contracts/api/notices';
import { pollRoutes } from '@lcs/contracts/api/polls';
import { projectRoutes } from '@lcs/contracts/api/projects';
import { links } from '@lcs/contracts/links';

/** The paths of each section's reads. */
export const JOBS = [jobRoutes.list.path];
export const LISTINGS = [marketRoutes.list.path];
export const PROJECTS = [projectRoutes.list.path];
export const POLLS = [pollRoutes.list.path];
export const GROUPS = [activityRoutes.groups.path, chatRoutes.mine.path];

const READS_BY_LINK: [link: string, paths: string[]][] = [
  [links.jobs(), JOBS],
  [links.market(), LISTINGS],
  [links.projects(), PROJECTS],
  [links.polls(), POLLS],
  [links.activities(), GROUPS],
  // A moderator's decision may be about any kind of post.
  [links.decisions(), [...JOBS, ...LISTINGS, ...PROJECTS, ...POLLS, ...GROUPS]],
];

/** The reads that show what a notice is about. */
export function outdatedBy({ kind, link }: Pick<Notice, 'kind' | 'link'>): string[] {
  // A refund's notice leads to its receipt.
  if (kind === 'shares_refunded' || kind === 'backed_project_refunded') return PROJECTS;
  return READS_BY_LINK.find(([start]) => link?.startsWith(start))?.[1] ?? [];
}
