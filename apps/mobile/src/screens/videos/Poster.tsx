import { absoluteUrl } from '@lcs/client/connection';
import type { Video } from '@lcs/contracts/api/videos';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Fit } from './videos.model';

interface Props {
  video: Video;
  fit?: Fit;
  /** Shows only the placeholder, which came with the list and costs nothing. */
  isDeferred?: boolean;
}

/** Fills its parent with a video's still. */
export function Poster({
  video: { id, posterUrl, placeholder },
  fit = 'cover',
  isDeferred,
}: Props): ReactNode {
  return (
    <Image
      source={posterUrl && !isDeferred ? { uri: absoluteUrl(posterUrl) } : undefined}
      placeholder={placeholder}
      recyclingKey={id}
      accessibilityLabel=""
      contentFit={fit}
      placeholderContentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}
