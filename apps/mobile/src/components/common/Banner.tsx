import { RADIUS, SIZE, SPACE, wash, type Tone } from '@lcs/client/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { SplitRow } from '../layout/Stack';
import { useSpokenOnIos } from './announce';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

const LEAST_TEXT_WIDTH = 140;

interface Props {
  /** With no text there is no banner. */
  text: string | false | null | undefined;
  tone?: Tone;
  icon?: Glyph;
  /** For a text that keeps changing, such as a countdown, which should not be read out each time. */
  silent?: boolean;
  action?: { label: string; onPress: () => unknown };
}

/** A washed strip: a hint, a warning or, in red, a failure. */
export function Banner({
  text,
  tone = 'blue',
  icon = tone === 'red' ? CircleAlert : Info,
  silent,
  action,
}: Props): ReactNode {
  const { card, tones } = useTheme().colors;
  useSpokenOnIos(tone === 'red' && !silent && text);
  if (!text) return null;
  return (
    <View
      role={silent ? 'timer' : tone === 'red' ? 'alert' : 'status'}
      accessibilityLiveRegion={silent ? 'none' : 'polite'}
      style={[styles.banner, { backgroundColor: card }]}
    >
      {/* Laid straight on the cream page, a wash turns muddy. */}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: wash(tones[tone]) }]} />
      <Icon glyph={icon} ink={tone} size={18} />
      <SplitRow
        fill
        leastWidth={LEAST_TEXT_WIDTH}
        end={action && <Button kind="quiet" compact style={styles.action} {...action} />}
      >
        <Text variant="caption" ink={tone} style={styles.text}>
          {text}
        </Text>
      </SplitRow>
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
  text: { paddingVertical: SPACE.sm },
  action: { paddingHorizontal: SPACE.xs },
});
