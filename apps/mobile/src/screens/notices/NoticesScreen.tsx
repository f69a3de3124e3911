import { formatTime } from '@lcs/client/format';
import type { Notice } from '@lcs/contracts/api/notices';
import { receivedLink } from '@lcs/contracts/links';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInbox } from '../../api/notices/notices';
import { Card } from '../../components/common/Card';
import { Icon, IconSquare } from '../../components/common/Icon';
import { Pill } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Row, Stack } from '../../components/layout/Stack';
import { ListScreen } from '../../components/list/ListScreen';
import { usePrivateNoticeText } from '../../context/hiddenAmounts';
import { useIsLinkShut, useOpenLink } from '../../hooks/useOpenLink';
import { noticeLook } from './notice.view';

function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isShut = useIsLinkShut();
  const noticeText = usePrivateNoticeText();
  const { link, isRead } = notice;
  const opens = link && !isShut(receivedLink(link));
  const { icon, tone } = noticeLook(notice.kind);
  const card = (
    <Card>
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        <IconSquare glyph={icon} tone={tone} />
        <Stack gap="xs" fill>
          <Text ink={isRead ? 'body' : 'strong'}>{noticeText(notice)}</Text>
          {notice.params.about ? (
            <Text variant="caption" numberOfLines={1}>
              {notice.params.about}
            </Text>
          ) : null}
          <Row>
            <Text variant="caption">{formatTime(notice.createdAt)}</Text>
            {!isRead && <Pill tone="accent" label={t('home.unread')} />}
          </Row>
        </Stack>
        {opens ? <Icon glyph={ChevronRight} directional size={18} /> : null}
      </Row>
    </Card>
  );
  return opens ? <Touchable onPress={() => openLink(receivedLink(link))}>{card}</Touchable> : card;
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
