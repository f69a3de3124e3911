import { RADIUS, SPACE, wash } from '@lcs/client/tokens';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { Text } from '../common/Text';

/** A reference or a pickup code, large enough to read across a counter. */
export function CounterCode({ label, code }: { label: string; code: string }): ReactNode {
  const styles = useStyles();
  const half = code.length / 2;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${[...code].join(' ')}`}
      style={styles.slip}
    >
      <Text variant="caption" ink="body" centered>
        {label}
      </Text>
      <Text variant="display" ink="accent" centered maxFontSizeMultiplier={1.1}>
        {isolateLtr(`${code.slice(0, half)}\u00A0${code.slice(half)}`)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  slip: {
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.tones.accent,
    backgroundColor: wash(colors.tones.accent),
  },
}));
