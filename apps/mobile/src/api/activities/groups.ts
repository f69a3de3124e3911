import { call } from '@lcs/client/call';
import {
  keyOf,
  queryClient,
  refresh,
  useListedRecord,
  usePages,
  type PagedQuery,
} from '@lcs/client/queries';
import type { Interest } from '@lcs/contracts/api/identity';
import { activityRoutes, type Group, type GroupEvent } from '@lcs/contracts/api/activities';
import { chatRoutes } from '@lcs/contracts/api/chats';
import type { BodyOf } from '@lcs/contracts/route';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useBrowsedCity } from '../../context/session';
import { sendOnce } from '../sendOnce';

const GROUPS_AND_ROOMS = [activityRoutes.groups.path, chatRoutes.mine.path];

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
  void refresh(...GROUPS_AND_ROOMS);
}

export function useMembership(id: string): UseMutationResult<Group, Error, 'join' | 'leave'> {
  return useMutation({
    mutationFn: (change) => call(activityRoutes[change], { params: { id } }),
    onSuccess: keepGroup,
    onError: () => void refresh(...GROUPS_AND_ROOMS),
  });
}

export async function createGroup(body: BodyOf<typeof activityRoutes.createGroup>): Promise<Group> {
  const group = await sendOnce(body, (clientId) =>
    call(activityRoutes.createGroup, { body: { ...body, clientId } }),
  );
  keepGroup(group);
  return group;
}

export async function createEvent(
  id: string,
  body: BodyOf<typeof activityRoutes.createEvent>,
): Promise<void> {
  await sendOnce([id, body], (clientId) =>
    call(activityRoutes.createEvent, { params: { id }, body: { ...body, clientId } }),
  );
  void refresh(activityRoutes.events.path);
}

export async function deleteGroup(id: string): Promise<void> {
  await call(activityRoutes.removeGroup, { params: { id } });
  void refresh(...GROUPS_AND_ROOMS);
}

export async function deleteEvent(id: string): Promise<void> {
  await call(activityRoutes.removeEvent, { params: { id } });
  void refresh(activityRoutes.events.path);
}
