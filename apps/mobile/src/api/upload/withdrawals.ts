import { callAs } from '@lcs/client/call';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { isRefusal } from '@lcs/contracts/refusal';
import { beforeSessionEnds } from '../../context/sessionEnding';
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
  for (const id of withdrawalsOwedBy(userId)) {
    await callAs(token, videoRoutes.withdraw, { params: { id } }).catch((error: unknown) => {
      if (!isRefusal(error, 'not_found')) throw error;
    });
    useWithdrawals.setState(({ owed }) => ({ owed: owed.filter(({ mediaId }) => mediaId !== id) }));
  }
}

beforeSessionEnds(withdrawOwed);
