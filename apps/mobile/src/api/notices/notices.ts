import { call } from '@lcs/client/call';
import { refresh, usePages, useRecord, type PagedQuery } from '@lcs/client/queries';
import { noticeRoutes, type Notice } from '@lcs/contracts/api/notices';
import { useEffect } from 'react';

export function useUnreadNotices(): number {
  return useRecord(noticeRoutes.unread).data?.count ?? 0;
}

/** The inbox. Opening it clears the badge; its rows keep their "new" mark for this visit. */
export function useInbox(): PagedQuery<Notice> {
  const inbox = usePages(noticeRoutes.list);
  const upTo = inbox.data?.find((notice) => !notice.isRead)?.id;
  useEffect(() => {
    if (!upTo) return;
    // Offline, they simply stay unread until the next visit.
    call(noticeRoutes.markRead, { body: { upTo } }).then(
      () => refresh(noticeRoutes.unread.path),
      () => undefined,
    );
  }, [upTo]);
  return inbox;
}
