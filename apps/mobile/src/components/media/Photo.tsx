import { absoluteUrl } from '@lcs/client/connection';
import { RADIUS } from '@lcs/client/tokens';
import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { keptPhotos } from '../../services/keptPhotos/store';
import { isKept } from '../../services/keptPhotos/types';
import { useTheme } from '../../theme/theme';

type Props = ImageProps & { url: string; label?: string };

/** A picture from the server or the phone, or a kept photo's name. Without a label it is decoration. */
export function Photo(props: Props): ReactNode {
  return isKept(props.url) ? <KeptPhoto {...props} /> : <Picture {...props} />;
}

function KeptPhoto({ url: name, ...rest }: Props): ReactNode {
  const { data: url } = useQuery({
    queryKey: [name],
    queryFn: async () => (await keptPhotos.locate(name)) ?? '',
    staleTime: 'static',
  });
  return <Picture url={url ?? ''} {...rest} />;
}

function Picture({ url, label = '', style, ...rest }: Props): ReactNode {
  // A signature changes every few minutes; the picture does not.
  const [unsigned] = url.split('?');
  const frame = { borderRadius: RADIUS.control, backgroundColor: useTheme().colors.raised };
  return (
    <Image
      source={url ? { uri: absoluteUrl(url), cacheKey: unsigned } : null}
      recyclingKey={unsigned}
      accessibilityLabel={label}
      contentFit="cover"
      style={[frame, style]}
      {...rest}
    />
  );
}
