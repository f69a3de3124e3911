import { SPACE } from '@lcs/client/tokens';
import { Children, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Stack({ gap = 'md', fill, style, ...rest }: Props): ReactNode {
  return (
    <View style={[gap !== 'none' && { gap: SPACE[gap] }, fill && { flex: 1 }, style]} {...rest} />
  );
}

export function Row({
  gap = 'sm',
  spread,
  wrap,
  style,
  ...rest
}: Props & { spread?: boolean; wrap?: boolean }): ReactNode {
  return (
    <Stack
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...rest}
    />
  );
}

/** The least room that words need beside something else, at the normal text size. */
const LEAST_WORDS_WIDTH = 76;

/** Words with something at their end, which drops beneath them when the two no longer fit. */
export function SplitRow({
  end,
  children,
  leastWidth = LEAST_WORDS_WIDTH,
  style,
  ...rest
}: Omit<Props, 'gap'> & { end?: ReactNode; leastWidth?: number }): ReactNode {
  const flexBasis = leastWidth * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="none" style={[styles.split, style]} {...rest}>
      <View style={[styles.words, { flexBasis }]}>{children}</View>
      {end ? <View style={styles.end}>{end}</View> : null}
    </Row>
  );
}

/** Buttons that share a line, and stack when their labels no longer fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap style={styles.buttons}>
      {Children.map(Children.toArray(children), (button) => (
        <View style={styles.button}>{button}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  split: { columnGap: SPACE.sm, alignContent: 'center' },
  words: { flexGrow: 1, flexShrink: 1 },
  end: { alignItems: 'flex-end', gap: SPACE.xs, maxWidth: '100%', marginStart: 'auto' },
  buttons: { alignItems: 'stretch' },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
