import { SPACE } from '@lcs/client/tokens';
import { links } from '@lcs/contracts/links';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useVideoList } from '../../api/videos/feeds';
import { SectionTitle } from '../../components/layout/headers';
import { useOpenLink } from '../../hooks/useOpenLink';
import { prepareSources } from './player/source';
import { useAfter } from './player/useAfter';
import { VideoTile } from './VideoTile';

const TILES = 6;
/** By then Home's own requests are done. */
const IDLE_MS = 1500;
const EVERYTHING = {};

/** Home's strip. Its list is also what lets a tile play without waiting for the server. */
export function LatestVideos(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { data: videos = [] } = useVideoList(EVERYTHING);
  useAfter(IDLE_MS, true, prepareSources);
  if (videos.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t('videos.latest')}
        action={{ label: t('common.seeAll'), onPress: () => openLink(links.videos()) }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.row}
      >
        {videos.slice(0, TILES).map((video) => (
          <VideoTile key={video.id} video={video} filter={EVERYTHING} style={styles.tile} />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -SPACE.gutter, flexGrow: 0 },
  row: { paddingHorizontal: SPACE.gutter, gap: SPACE.sm },
  tile: { width: 108 },
});
