import { absoluteUrl } from '@lcs/client/connection';
import { RADIUS } from '@lcs/client/tokens';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useTheme } from '../../theme/theme';

/** A picture from the server or the phone. Without a label it is decoration. */
export function Photo({
  url,
  label = '',
  style,
  ...rest
}: ImageProps & { url: string; label?: string }): ReactNode {
  // A signature changes every few minutes; the picture does not.
  const [unsigned] = url.split('?');
  const frame = { borderRadius: RADIUS.control, backgroundColor: useTheme().colors.raised };
  return (
    <Image
      source={{ uri: absoluteUrl(url), cacheKey: unsigned }}
      recyclingKey={unsigned}
      accessibilityLabel={label}
      contentFit="cover"
      style={[frame, style]}
      {...rest}
    />
  );
}
