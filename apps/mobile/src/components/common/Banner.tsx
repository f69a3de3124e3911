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
  const backgroundColor = wash(useTheme().colors.tones[tone]);
  if (!text) return null;
  return (
    <View
      role={tone === 'red' ? 'alert' : 'status'}
      accessibilityLiveRegion="polite"
      style={[styles.banner, { backgroundColor }]}
    >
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
  },
  text: { flex: 1, paddingVertical: SPACE.sm },
});
