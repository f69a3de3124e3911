import type { Holding, Project } from '@lcs/contracts/api/projects';
import type { Generated } from 'kysely';
import type { PostColumns } from '../../core/moderation/public';

declare module '../../platform/database/tables' {
  interface Tables {
    projects: PostColumns &
      Pick<Project, 'ownerId' | 'sharePrice' | 'totalShares' | 'outcome' | 'reason'> & {
        soldShares: Generated<number>;
        status: Generated<Project['status']>;
        closesAt: Date;
      };
    holdings: Pick<Holding, 'id' | 'projectId' | 'userId' | 'shares' | 'paid'> & {
      status: Generated<Holding['status']>;
      createdAt: Date;
    };
  }
}
