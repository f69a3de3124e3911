import { walletUpdated } from '@lcs/contracts/api/wallet';
import type { Signal } from '../../platform/realtime/bus';
import { toUser } from '../../platform/realtime/frames';

/** Makes these users' apps refetch their wallet's reads, when no balance moved to do it. */
export function walletsChanged(...userIds: string[]): Signal[] {
  return userIds.map((userId) => toUser(userId, walletUpdated, {}));
}
