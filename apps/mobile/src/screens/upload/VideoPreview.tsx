import { RADIUS } from '@lcs/client/tokens';
import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/common/Banner';

export function VideoPreview({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  if (status === 'error') return <Banner tone="amber" text={t('upload.noPreview')} />;
  return (
    <View role="group" aria-label={t('upload.preview')} style={styles.frame}>
      {/* Android's default surface ignores rounded corners, and lags behind a scroll. */}
      <VideoView
        player={player}
        playsInline
        contentFit="contain"
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 260, borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: '#000' },
  video: { width: '100%', height: '100%' },
});
