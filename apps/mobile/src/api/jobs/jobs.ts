import {
  useAction,
  useListedRecord,
  usePages,
  type Action,
  type PagedQuery,
} from '@lcs/client/queries';
import { jobRoutes, type Application, type JobPost } from '@lcs/contracts/api/jobs';
import type { QueryOf, Route } from '@lcs/contracts/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { JOBS } from '../posts/outdated';

export function useJobs(query: Partial<QueryOf<typeof jobRoutes.list>>): PagedQuery<JobPost> {
  return usePages(jobRoutes.list, { query });
}

export function useMyJobs(): PagedQuery<JobPost> {
  return usePages(jobRoutes.mine);
}

export function useJob(id: string): UseQueryResult<JobPost> {
  return useListedRecord(jobRoutes.one, id, jobRoutes.list);
}

export function useApplicants(id: string): PagedQuery<Application> {
  return usePages(jobRoutes.applicants, { params: { id } });
}

export function useMyApplications(): PagedQuery<Application> {
  return usePages(jobRoutes.myApplications);
}

export function useJobAction<R extends Route>(route: R): Action<R> {
  return useAction(route, JOBS);
}
