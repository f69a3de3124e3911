import { RADIUS, SIZE, SPACE, wash, type Tone } from '@lcs/client/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  /** With no text there is no banner. */
  text: string | false | null | undefined;
  tone?: Tone;
  icon?: Glyph;
  action?: { label: string; onPress: () => unknown };
}

/** A washed strip: a hint, a warning or, in red, a failure. */
export function Banner({
  text,
  tone = 'blue',
  icon = tone === 'red' ? CircleAlert : Info,
  action,
}: Props): ReactNode {
  const { card, tones } = useTheme().colors;
  if (!text) return null;
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      accessibilityLiveRegion="polite"
      style={[styles.banner, { backgroundColor: card }]}
    >
      {/* Laid straight on the cream page, a wash turns muddy. */}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: wash(tones[tone]) }]} />
      <Icon glyph={icon} ink={tone} size={18} />
      <Text variant="caption" ink={tone} style={styles.text}>
        {text}
      </Text>
      {action && <Button kind="quiet" compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  text: { flex: 1, paddingVertical: SPACE.sm },
});
