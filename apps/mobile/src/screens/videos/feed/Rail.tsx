import { personName } from '@lcs/client/format';
import { RADIUS, SIZE, SPACE } from '@lcs/client/tokens';
import type { Video } from '@lcs/contracts/api/videos';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { openGiftSheet } from '../../../api/gifts/giftSheet';
import { setLiked, setSaved, useChoice } from '../../../api/videos/reactions';
import { Icon, type Glyph } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { shareVideo } from '../shareVideo';
import { STAGE_COLOR } from '../Shade';
import { useCountText } from '../useCountText';

/** On a shorter screen, Save is only in the options. */
const TALL_SCREEN = 640;

/** The sheets that a video's buttons open. */
export interface VideoActions {
  showComments: (videoId: string) => void;
  showMenu: (videoId: string) => void;
}

interface ButtonProps {
  glyph: Glyph;
  label: string;
  text?: string;
  isOn?: boolean;
  onPress: () => unknown;
}

function RailButton({ glyph, label, text, isOn, onPress }: ButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <View style={styles.disc}>
        <Icon glyph={glyph} ink={isOn ? 'accent' : 'strong'} filled={isOn} size={24} />
      </View>
      {text !== undefined && (
        <Text
          variant="small"
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.text}
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
}

export function Rail({
  video,
  isMine,
  actions,
}: {
  video: Video;
  isMine: boolean;
  actions: VideoActions;
}): ReactNode {
  const { t } = useTranslation();
  const countText = useCountText();
  const like = useChoice('like', video.id, video.isLiked, video.likes);
  const isSaved = useChoice('save', video.id, video.isSaved).isOn;
  const hasRoomToSave = useWindowDimensions().height >= TALL_SCREEN;
  const isLive = video.status === 'live';
  const gift = {
    toId: video.authorId,
    name: personName(video.author),
    context: `video:${video.id}`,
  };
  return (
    <View style={styles.rail}>
      {isLive && (
        <>
          <RailButton
            glyph={Heart}
            label={t(like.isOn ? 'videos.unlike' : 'videos.like', { total: like.count })}
            text={countText(like.count)}
            isOn={like.isOn}
            onPress={() => setLiked(video, !like.isOn)}
          />
          <RailButton
            glyph={MessageCircle}
            label={t('videos.comments.title', { total: video.comments })}
            text={video.allowsComments ? countText(video.comments) : t('videos.comments.offShort')}
            onPress={() => actions.showComments(video.id)}
          />
          {hasRoomToSave && (
            <RailButton
              glyph={Bookmark}
              label={t(isSaved ? 'videos.unsave' : 'videos.save')}
              text={t(isSaved ? 'videos.saved' : 'videos.save')}
              isOn={isSaved}
              onPress={() => setSaved(video, !isSaved)}
            />
          )}
          {!isMine && (
            <RailButton
              glyph={Gift}
              label={t('videos.gift')}
              text={t('videos.gift')}
              onPress={() => openGiftSheet(gift)}
            />
          )}
          <RailButton
            glyph={Share2}
            label={t('common.share')}
            text={t('common.share')}
            onPress={() => shareVideo(video)}
          />
        </>
      )}
      <RailButton
        glyph={Ellipsis}
        label={t('common.more')}
        onPress={() => actions.showMenu(video.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { gap: SPACE.sm, pointerEvents: 'box-none' },
  button: { width: 60, alignItems: 'center' },
  disc: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: `${STAGE_COLOR}59`,
  },
  text: {
    textShadowColor: STAGE_COLOR,
    textShadowRadius: 4,
    textShadowOffset: { width: 0, height: 1 },
  },
});
