import { noticeRoutes } from '@lcs/contracts/api/notices';
import { MAX } from 'uuid';
import type { Actor } from '../../demo/cast';

/** The part of the privacy story that leaves her an inbox of her own. */
export async function readNotices(her: Actor): Promise<void> {
  await her.call(noticeRoutes.markRead, { body: { upTo: MAX } });
}
