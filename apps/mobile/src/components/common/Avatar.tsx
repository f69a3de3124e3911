import { wash, type Tone } from '@lcs/client/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Text } from './Text';

const TONES: Tone[] = ['accent', 'blue', 'green', 'purple', 'teal', 'pink'];

/** One letter only: two Arabic initials would join into a word. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const letters = [...name.trim()];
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
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text variant={size > 56 ? 'title' : 'heading'} ink={tone} allowFontScaling={false}>
        {letters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}
