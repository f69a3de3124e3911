import { refresh, useRecord } from '@lcs/client/queries';
import { keepSocketOpen } from '@lcs/client/socket';
import { identityRoutes } from '@lcs/contracts/api/identity';
import type { Notice } from '@lcs/contracts/api/notices';
import { receivedLink } from '@lcs/contracts/links';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAlertLanguage } from '../../api/identity/alerts';
import { useSupportPhone } from '../../api/identity/support';
import { mayPopUp } from '../../api/news/news';
import { isShownLarge } from '../../api/wallet/arrivals';
import { usePrivateNoticeText } from '../../context/hiddenAmounts';
import { rememberUser, useToken } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { toastNotice } from '../../screens/notices/toastNotice';
import { push } from '../../services/push';

/** Keeps the socket open, the account fresh and notices coming. */
export function AccountLive(): ReactNode {
  const token = useToken();
  const openLink = useOpenLink();
  const noticeText = usePrivateNoticeText();
  const { data: user } = useRecord(identityRoutes.me, {}, { persist: false });
  useAlertLanguage();
  useSupportPhone();

  const announce = useEffectEvent((notice: Notice) => {
    const { link } = notice;
    void refresh('/notices', '/me');
    if (mayPopUp(notice) && !isShownLarge(notice))
      toastNotice(notice, noticeText(notice), () => link && openLink(receivedLink(link)));
  });

  useEffect(() => (token ? keepSocketOpen(token) : undefined), [token]);
  useEffect(() => push.onMessage((notice) => announce(notice)), []);
  useEffect(() => user && rememberUser(user), [user]);
  return null;
}
