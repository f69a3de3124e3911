import { call } from '@lcs/client/call';
import {
  keyOf,
  queryClient,
  refresh,
  useAction,
  useListedRecord,
  usePages,
  type Action,
  type PagedQuery,
} from '@lcs/client/queries';
import type { Interest } from '@lcs/contracts/api/identity';
import { activityRoutes, type Group, type GroupEvent } from '@lcs/contracts/api/activities';
import type { Person } from '@lcs/contracts/fields';
import type { Route } from '@lcs/contracts/route';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useBrowsedCity } from '../../context/session';
import { GROUPS } from '../posts/outdated';

export function useGroups(interest: Interest | undefined): PagedQuery<Group> {
  return usePages(activityRoutes.groups, { query: { city: useBrowsedCity(), interest } });
}

export function useGroup(id: string): UseQueryResult<Group> {
  return useListedRecord(activityRoutes.group, id, activityRoutes.groups);
}

export function useEvents(id: string): PagedQuery<GroupEvent> {
  return usePages(activityRoutes.events, { params: { id } });
}

function keepGroup(group: Group): void {
  queryClient.setQueryData(keyOf(activityRoutes.group, { params: { id: group.id } }), group);
  void refresh(...GROUPS);
}

export function useMembership(id: string): UseMutationResult<Group, Error, 'join' | 'leave'> {
  return useMutation({
    mutationFn: (change) => call(activityRoutes[change], { params: { id } }),
    onSuccess: keepGroup,
    onError: () => void refresh(...GROUPS),
  });
}

export function useEvent(id: string): UseQueryResult<GroupEvent> {
  return useListedRecord(activityRoutes.event, id, activityRoutes.events);
}

export function useMembers(id: string, removed: boolean): PagedQuery<Person> {
  return usePages(activityRoutes.members, { params: { id }, query: { removed } });
}

export function useGroupAction<R extends Route>(route: R): Action<R> {
  return useAction(route, GROUPS);
}
