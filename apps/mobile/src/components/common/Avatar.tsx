import { absoluteUrl } from '@lcs/client/connection';
import { wash, type Tone } from '@lcs/client/tokens';
import { Image } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES: Tone[] = ['accent', 'blue', 'green', 'purple', 'teal', 'pink'];
/** Alone, this letter reads as the Arabic digit five. */
const HEH = 'ه';
const JOINING_HEH = 'هـ';

interface Props {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

/** A photo over one letter, which shows until it loads. Two Arabic initials would join into a word. */
export function Avatar({ name, photoUrl, size = 44 }: Props): ReactNode {
  const letters = [...name.trim()];
  const [initial] = letters;
  const tone =
    TONES[letters.reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % TONES.length] ??
    'accent';
  const backgroundColor = wash(useTheme().colors.tones[tone]);
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor,
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {initial ? (
        <Text variant={size > 56 ? 'title' : 'heading'} ink={tone} allowFontScaling={false}>
          {initial === HEH ? JOINING_HEH : initial.toUpperCase()}
        </Text>
      ) : (
        <Icon glyph={UserRound} ink={tone} size={size / 2} />
      )}
      {photoUrl ? (
        <Image
          source={{ uri: absoluteUrl(photoUrl) }}
          recyclingKey={photoUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
