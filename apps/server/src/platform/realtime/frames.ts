import { staffQueueChanged } from '@lcs/contracts/api/staff';
import type { ServerEvent } from '@lcs/contracts/route';
import type { Desk } from '@lcs/contracts/rules/desks';
import type { z } from 'zod';
import type { WithDates } from '../http/handler';
import type { Signal } from './bus';

export const STAFF_CHANNEL = 'staff';

export function userChannel(userId: string): string {
  return `user:${userId}`;
}

/** An event for a channel's sockets, for `bus.send`. It must stay under 7 KB as JSON. */
export function toChannel<Data extends z.ZodType>(
  channel: string,
  event: ServerEvent<Data>,
  data: WithDates<z.output<Data>>,
  except?: string[],
): Signal {
  return { kind: 'frame', channel, frame: { event: event.name, data }, except };
}

export function toUser<Data extends z.ZodType>(
  userId: string,
  event: ServerEvent<Data>,
  data: WithDates<z.output<Data>>,
): Signal {
  return toChannel(userChannel(userId), event, data);
}

/** Makes the open consoles of these desks refetch what they show from under this path. */
export function staffRefresh({ path, desks }: { path: string; desks: readonly Desk[] }): Signal {
  const frame = { event: staffQueueChanged.name, data: { path } };
  return { kind: 'frame', channel: STAFF_CHANNEL, frame, desks };
}
