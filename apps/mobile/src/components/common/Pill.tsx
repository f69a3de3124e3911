import { useLanguage } from '@lcs/client/language';
import { STATUSES, type Status } from '@lcs/client/statuses';
import { RADIUS, SPACE, wash, type Tone } from '@lcs/client/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../theme/theme';
import { Text } from './Text';

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.pill, { backgroundColor: wash(useTheme().colors.tones[tone]) }]}>
      <Text variant="small" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

/** A status in its tone. Pass `label` where the table's word does not fit the subject. */
export function StatusTag({ status, label }: { status: Status; label?: string }): ReactNode {
  const language = useLanguage();
  return <Pill tone={STATUSES[status].tone} label={label ?? STATUSES[status][language]} />;
}

const MOST_COUNTED = 99;

export function CountBadge({ count }: { count: number }): ReactNode {
  return (
    <View style={useStyles().count}>
      <Text variant="small" ink="onAccent" centered maxFontSizeMultiplier={1.2}>
        {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
    flexShrink: 1,
    maxWidth: '100%',
  },
  count: {
    minWidth: 20,
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill,
  },
}));
