import { formatMoney } from '@lcs/client/format';
import type { JobPost } from '@lcs/contracts/api/jobs';
import type { TFunction } from 'i18next';

export function salaryText(
  t: TFunction,
  { salaryMin, salaryMax }: Pick<JobPost, 'salaryMin' | 'salaryMax'>,
): string {
  if (salaryMin && salaryMax)
    return salaryMin === salaryMax
      ? formatMoney(salaryMin)
      : t('jobs.salaryRange', { salaryMin, salaryMax });
  if (salaryMin) return t('jobs.salaryFrom', { salaryMin });
  return salaryMax ? t('jobs.salaryUpTo', { salaryMax }) : t('jobs.salaryByAgreement');
}

export type JobMove = 'manage' | 'apply' | 'contact' | 'none';

/** What a reader can do with a post. Someone who has applied keeps the chat after it closes. */
export function jobMove(
  job: Pick<JobPost, 'ownerId' | 'kind' | 'status' | 'applicationStatus'>,
  myId: string,
): JobMove {
  if (job.ownerId === myId) return job.kind === 'need' || job.status === 'open' ? 'manage' : 'none';
  if (job.applicationStatus) return 'contact';
  if (job.status === 'closed') return 'none';
  return job.kind === 'need' ? 'apply' : 'contact';
}
