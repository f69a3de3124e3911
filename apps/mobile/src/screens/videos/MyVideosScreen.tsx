import { formatDay, formatDuration, formatMoney, metaLine } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { RADIUS, SPACE } from '@lcs/client/tokens';
import { VIDEO_FAILURE_TEXTS } from '@lcs/contracts/api/uploads';
import type { OwnVideo } from '@lcs/contracts/api/videos';
import { links } from '@lcs/contracts/links';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isWaiting, useOutbox } from '../../api/upload/outbox';
import { refreshVideoLists } from '../../api/videos/cache';
import { useMyVideos } from '../../api/videos/feeds';
import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Icon, type Glyph } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Row, Stack } from '../../components/layout/Stack';
import { ListScreen } from '../../components/list/ListScreen';
import { UploadProgress } from '../../components/media/UploadProgress';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { makeStyles } from '../../theme/theme';
import { Poster } from './Poster';
import { useCountText } from './useCountText';
import { VideoMenu } from './VideoMenu';
import { VideoStatusTag } from './VideoStatusTag';
import { WeekCard } from './WeekCard';

function Figure({
  glyph,
  label,
  value,
}: {
  glyph: Glyph;
  label: string;
  value: string;
}): ReactNode {
  return (
    <Row gap="xs" accessible role="group" aria-label={`${label}: ${value}`}>
      <Icon glyph={glyph} size={16} />
      <Text variant="label">{value}</Text>
    </Row>
  );
}

function StatusHelp({ video: { status, failure } }: { video: OwnVideo }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  if (status === 'live') return null;
  if (status === 'failed')
    return <Banner tone="red" text={failure && inLanguage(VIDEO_FAILURE_TEXTS[failure])} />;
  const details = { label: t('common.details'), onPress: () => openLink(links.decisions()) };
  return (
    <Banner
      tone={status === 'processing' ? 'blue' : 'amber'}
      text={t(`videos.statusHelp.${status}`)}
      action={status === 'processing' ? undefined : details}
    />
  );
}

function MyVideo({ video, onMenu }: { video: OwnVideo; onMenu: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLink = useOpenLink();
  const countText = useCountText();
  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.top}>
        <Touchable
          onPress={() => openLink(links.video(video.id, { list: 'mine' }))}
          style={styles.opener}
        >
          <View style={styles.still}>
            <Icon glyph={Clapperboard} />
            <Poster video={video} />
          </View>
          <Stack gap="xs" fill>
            <Text variant="rowTitle" numberOfLines={2}>
              {video.caption || t('videos.noCaption')}
            </Text>
            <Row wrap>
              <VideoStatusTag status={video.status} />
              <Text variant="caption">
                {metaLine(
                  formatDay(video.createdAt),
                  video.durationSec > 0 && formatDuration(video.durationSec),
                )}
              </Text>
            </Row>
          </Stack>
        </Touchable>
        <IconButton bare glyph={Ellipsis} label={t('videos.options')} onPress={onMenu} />
      </Row>
      <StatusHelp video={video} />
      {video.liveAt !== null && (
        <Row wrap spread style={styles.figures}>
          <Figure glyph={Eye} label={t('videos.figures.views')} value={countText(video.views)} />
          <Figure glyph={Heart} label={t('videos.figures.likes')} value={countText(video.likes)} />
          <Figure
            glyph={MessageCircle}
            label={t('videos.figures.comments')}
            value={countText(video.comments)}
          />
          <Figure
            glyph={Gift}
            label={t('videos.figures.earned')}
            value={formatMoney(video.earned)}
          />
        </Row>
      )}
    </Card>
  );
}

export function MyVideosScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const myId = useMe().id;
  const videos = useMyVideos();
  const isSending = useOutbox(({ items }) => items.some(isWaiting));
  const [menu, setMenu] = useState<{ id?: string; isOpen: boolean }>({ isOpen: false });
  const chosen = videos.data?.find(({ id }) => id === menu.id);
  const post = { label: t('videos.post'), onPress: () => openLink(links.newVideo()) };
  return (
    <>
      <ListScreen
        title={t('videos.mine')}
        actions={
          <IconButton
            glyph={UserRound}
            label={t('videos.myPage')}
            onPress={() => openLink(links.creator(myId))}
          />
        }
        query={videos}
        header={
          <>
            <UploadProgress />
            {videos.data?.some(({ liveAt }) => liveAt) && <WeekCard />}
          </>
        }
        onRefresh={refreshVideoLists}
        renderItem={(video) => (
          <MyVideo video={video} onMenu={() => setMenu({ id: video.id, isOpen: true })} />
        )}
        empty={
          isSending
            ? { icon: Clapperboard, title: t('videos.onItsWay'), help: t('videos.onItsWayHelp') }
            : {
                icon: Clapperboard,
                title: t('videos.noneMine'),
                help: t('videos.noneMineHelp'),
                action: post,
              }
        }
        add={videos.data?.length || isSending ? post : undefined}
      />
      {chosen && (
        <VideoMenu
          video={chosen}
          visible={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: SPACE.md },
  top: { alignItems: 'flex-start' },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  still: {
    width: 60,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  figures: {
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
}));
