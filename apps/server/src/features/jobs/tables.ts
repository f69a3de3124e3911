import type { Application, JobPost } from '@lcs/contracts/api/jobs';
import type { Generated } from 'kysely';
import type { PostColumns } from '../../core/moderation/public';

declare module '../../platform/database/tables' {
  interface Tables {
    jobPosts: PostColumns &
      Pick<JobPost, 'ownerId' | 'kind' | 'sector' | 'city' | 'salaryMin' | 'salaryMax'> & {
        status: Generated<JobPost['status']>;
      };
    applications: Pick<Application, 'id' | 'jobId' | 'applicantId' | 'message'> & {
      status: Generated<Application['status']>;
      createdAt: Date;
    };
  }
}
