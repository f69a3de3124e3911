import { call } from '@lcs/client/call';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { isRefusal } from '@lcs/contracts/refusal';
import { savedStore } from '../../storage/savedStore';

/** Uploads that may have been posted and must not stay. Signing out does not forget them. */
export const useWithdrawals = savedStore<{ owed: { userId: string; mediaId: string }[] }>(
  'device',
  'videoWithdrawals',
  { owed: [] },
);

export function oweWithdrawal(userId: string, mediaId: string): void {
  useWithdrawals.setState(({ owed }) => ({ owed: [...owed, { userId, mediaId }] }));
}

export function withdrawalsOwedBy(userId: string): string[] {
  const { owed } = useWithdrawals.getState();
  return owed.filter((each) => each.userId === userId).map(({ mediaId }) => mediaId);
}

/** Takes back all that this user has cancelled. It fails if any is left. */
export async function withdrawOwed({
  userId,
  token,
}: {
  userId: string;
  token?: string;
}): Promise<void> {
  const config = { headers: { Authorization: `Bearer ${token}` } };
  for (const id of withdrawalsOwedBy(userId)) {
    await call(videoRoutes.withdraw, { params: { id } }, config).catch((error: unknown) => {
      if (!isRefusal(error, 'not_found')) throw error;
    });
    useWithdrawals.setState(({ owed }) => ({ owed: owed.filter(({ mediaId }) => mediaId !== id) }));
  }
}
