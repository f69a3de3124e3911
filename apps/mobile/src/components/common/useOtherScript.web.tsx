import { directionOf, splitIsolated } from '@lcs/client/bidi';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from '../../theme/theme';

/** A browser cuts a line at one edge of its box, so each script gets a box of its own. */
function cutByRun(line: string): TextProps | undefined {
  const runs = splitIsolated(line);
  if (!runs.some(({ isIsolated }) => isIsolated)) return undefined;
  return {
    style: styles.runs,
    children: runs.map(({ text, isIsolated }, index) => (
      <Text
        key={index}
        numberOfLines={1}
        style={
          isIsolated ? [styles.isolated, { writingDirection: directionOf(text) }] : styles.kept
        }
      >
        {text}
      </Text>
    )),
  };
}

export function useOtherScript(
  isOpposite: boolean,
  { numberOfLines, children, style }: TextProps,
): TextProps {
  const { isRtl } = useTheme();
  if (numberOfLines === 1) return (typeof children === 'string' && cutByRun(children)) || {};
  const { flex, flexShrink } = StyleSheet.flatten(style) ?? {};
  const fitted = [styles.bounded, Boolean(flex ?? flexShrink) && styles.yielding];
  if (!isOpposite) return { style: fitted };
  // The box hugs the words, so one line stays at the app's edge and a paragraph lines up at its own.
  const hugging = flex
    ? [styles.huggingInRow, isRtl ? styles.toRight : styles.toLeft]
    : styles.hugging;
  return { style: [fitted, hugging, { textAlign: isRtl ? 'left' : 'right' }] };
}

const styles = StyleSheet.create({
  bounded: { maxWidth: '100%' },
  // A browser would otherwise keep a text as wide as its longest word, such as a pasted address.
  yielding: { minWidth: 0 },
  hugging: { width: 'max-content' },
  huggingInRow: { maxWidth: 'max-content' },
  toLeft: { marginRight: 'auto' },
  toRight: { marginLeft: 'auto' },
  runs: { display: 'flex' },
  isolated: { flexShrink: 1 },
  kept: { flexShrink: 0, whiteSpace: 'pre' },
} as Record<string, object> as Record<string, TextStyle>);
