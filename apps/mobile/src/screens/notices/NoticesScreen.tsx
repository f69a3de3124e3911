import { formatTime } from '@lcs/client/format';
import { noticeText } from '@lcs/client/translations';
import type { Notice } from '@lcs/contracts/api/notices';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInbox } from '../../api/notices/notices';
import { Pill } from '../../components/common/Pill';
import { RowCard } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';
import { useOpenLink } from '../../hooks/useOpenLink';
import { noticeLook } from './notice.view';

function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { link, isRead } = notice;
  return (
    <RowCard
      {...noticeLook(notice.kind)}
      title={noticeText(notice)}
      titleLines={0}
      meta={formatTime(notice.createdAt)}
      trailing={isRead ? undefined : <Pill tone="accent" label={t('home.unread')} />}
      onPress={link ? () => openLink(link) : undefined}
    />
  );
}

export function NoticesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('home.notices')}
      query={useInbox()}
      momentOf={(notice) => notice.createdAt}
      renderItem={(notice) => <NoticeRow notice={notice} />}
      empty={{ icon: Bell, title: t('home.noNotices'), help: t('home.noNoticesHelp') }}
    />
  );
}
