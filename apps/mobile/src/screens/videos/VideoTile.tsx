import { metaLine, personName } from '@lcs/client/format';
import { RADIUS, SPACE } from '@lcs/client/tokens';
import type { Video } from '@lcs/contracts/api/videos';
import { links } from '@lcs/contracts/links';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { FeedFilter } from '../../api/videos/feeds';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Row } from '../../components/layout/Stack';
import { useOpenLink } from '../../hooks/useOpenLink';
import { ForcedScheme } from '../../theme/theme';
import { Poster } from './Poster';
import { Shade, STAGE_COLOR } from './Shade';
import { useCountText } from './useCountText';

export type ListFilter = Pick<FeedFilter, 'authorId' | 'q' | 'topic' | 'from'>;

export const TILE_SHAPE = { aspectRatio: 0.62 };

interface Props {
  video: Video;
  /** The list that it is in, which the feed goes on with. */
  filter: ListFilter;
  style: StyleProp<ViewStyle>;
}

export function VideoTile({ video, filter, style }: Props): ReactNode {
  const openLink = useOpenLink();
  const countText = useCountText();
  const name = personName(video.author);
  return (
    <Touchable
      aria-label={metaLine(video.caption, name)}
      onPress={() =>
        openLink(links.video(video.id, { ...filter, list: filter.from, q: filter.q || undefined }))
      }
      style={[styles.tile, style]}
    >
      <Poster video={video} />
      <Shade over="tile" />
      <ForcedScheme value="dark">
        <View style={styles.words}>
          <Text variant="small" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {video.caption || name}
          </Text>
          <Row gap="xs">
            <Icon glyph={Play} ink="body" size={12} />
            <Text variant="small" ink="body" maxFontSizeMultiplier={1.3}>
              {countText(video.views)}
            </Text>
          </Row>
        </View>
      </ForcedScheme>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...TILE_SHAPE,
    justifyContent: 'flex-end',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: STAGE_COLOR,
  },
  words: { padding: SPACE.sm },
});
