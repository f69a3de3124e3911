import { refresh } from '@lcs/client/queries';
import { useServerEvent } from '@lcs/client/socket';
import { noticeArrived } from '@lcs/contracts/api/notices';

/** While mounted, refetches a section's reads when a notice says that something in it changed. */
export function useRefreshOnNotice(section: string): void {
  useServerEvent(noticeArrived, ({ link }) => link?.startsWith(section) && void refresh(section));
}
