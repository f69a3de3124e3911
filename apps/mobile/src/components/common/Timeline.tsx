import { SPACE, wash, type Tone } from '@lcs/client/tokens';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../theme/theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

export type StepState = 'done' | 'current' | 'ahead' | 'stopped';

export interface TimelineStep {
  state: StepState;
  title: string;
  caption?: string;
}

const MARKS: Record<StepState, { tone: Tone; glyph?: Glyph }> = {
  done: { tone: 'green', glyph: Check },
  current: { tone: 'amber', glyph: Clock },
  stopped: { tone: 'red', glyph: X },
  ahead: { tone: 'grey' },
};
const MARK_SIZE = 26;

/** The steps of a request, joined by a line, from what has happened to what is still ahead. */
export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme().colors;
  return (
    <View role="list">
      {steps.map(({ state, title, caption }, index) => {
        const { tone, glyph } = MARKS[state];
        const isLast = index === steps.length - 1;
        return (
          <View key={title} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.mark, { backgroundColor: wash(tones[tone]) }]}>
                {glyph && <Icon glyph={glyph} ink={tone} size={15} />}
              </View>
              {!isLast && <View style={[styles.line, state === 'done' && styles.travelled]} />}
            </View>
            <View style={[styles.words, !isLast && styles.spaced]}>
              <Text variant="rowTitle" ink={state === 'ahead' ? 'muted' : 'strong'}>
                {title}
              </Text>
              {caption !== undefined && <Text variant="caption">{caption}</Text>}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center' },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.outline },
  travelled: { backgroundColor: colors.tones.green },
  words: { flex: 1, paddingTop: 2 },
  spaced: { paddingBottom: SPACE.gutter },
}));
