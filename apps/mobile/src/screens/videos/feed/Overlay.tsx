import { cityName, formatDay, metaLine, personName } from '@lcs/client/format';
import { useLanguage } from '@lcs/client/language';
import { RADIUS, SIZE, SPACE } from '@lcs/client/tokens';
import { VIDEO_TOPICS, type Video } from '@lcs/contracts/api/videos';
import { links } from '@lcs/contracts/links';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { setFollowing, useChoice } from '../../../api/videos/reactions';
import { Avatar } from '../../../components/common/Avatar';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { Row } from '../../../components/layout/Stack';
import { useMe } from '../../../context/session';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { makeStyles } from '../../../theme/theme';
import { VideoStatusTag } from '../VideoStatusTag';
import { GiftStrip } from './GiftStrip';
import { Rail, type VideoActions } from './Rail';

/** It stays after the tap, as "Following", so that a slip can be undone. */
function FollowPill({ video }: { video: Video }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isOn } = useChoice('follow', video.authorId, video.isFollowing);
  const [wasTapped, setTapped] = useState(false);
  if (isOn && !wasTapped) return null;
  return (
    <Touchable
      style={styles.target}
      onPress={() => {
        setTapped(true);
        setFollowing(video.authorId, !isOn);
      }}
    >
      <View style={styles.pill}>
        <Text variant="small" maxFontSizeMultiplier={1.3}>
          {t(isOn ? 'videos.followed' : 'videos.follow')}
        </Text>
      </View>
    </Touchable>
  );
}

function Caption({ video }: { video: Video }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const meta = metaLine(
    video.topic !== 'other' && VIDEO_TOPICS[video.topic][language],
    video.city && cityName(video.city),
    formatDay(video.liveAt ?? video.createdAt),
  );
  const words = (
    <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.target}>
      {video.caption !== '' && (
        <Text ink="strong" numberOfLines={isOpen ? undefined : 2}>
          {video.caption}
        </Text>
      )}
      <Text variant="caption" ink="body" numberOfLines={isOpen ? undefined : 1}>
        {meta}
      </Text>
    </Touchable>
  );
  // Closed, it is no scroller, so that a swipe which starts on it still turns the page.
  if (!isOpen) return words;
  return (
    <ScrollView nestedScrollEnabled style={styles.open}>
      {words}
    </ScrollView>
  );
}

/** What is written over a video: who posted it, its caption and its buttons. */
export const Overlay = memo(function Overlay({
  video,
  actions,
}: {
  video: Video;
  actions: VideoActions;
}): ReactNode {
  const styles = useStyles();
  const openLink = useOpenLink();
  const isMine = useMe().id === video.authorId;
  const name = personName(video.author);
  return (
    <View style={styles.overlay}>
      <View style={styles.words}>
        <GiftStrip gifts={video.gifts} />
        <Row style={styles.through}>
          <Touchable style={styles.author} onPress={() => openLink(links.creator(video.authorId))}>
            <View style={styles.avatar}>
              <Avatar name={name} photoUrl={video.author.photoUrl} size={34} />
            </View>
            <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
          </Touchable>
          {!isMine && <FollowPill video={video} />}
          {video.status !== 'live' && (
            <View style={styles.status}>
              <VideoStatusTag status={video.status} />
            </View>
          )}
        </Row>
        <Caption video={video} />
      </View>
      <Rail video={video} isMine={isMine} actions={actions} />
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    start: SPACE.gutter,
    end: SPACE.xs,
    // Leaves the timeline beneath it within a thumb's reach.
    bottom: SPACE.section + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  words: { flex: 1, pointerEvents: 'box-none' },
  through: { pointerEvents: 'box-none' },
  author: {
    minHeight: SIZE.target,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  avatar: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.strong,
    backgroundColor: colors.page,
  },
  name: { flexShrink: 1 },
  // The tag's own wash would let a bright picture through.
  status: { borderRadius: RADIUS.pill, backgroundColor: colors.page },
  target: { minHeight: SIZE.target, justifyContent: 'center' },
  pill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.strong,
  },
  open: {
    flexGrow: 0,
    maxHeight: 260,
    borderRadius: RADIUS.control,
    backgroundColor: colors.scrim,
    paddingHorizontal: SPACE.sm,
  },
}));
