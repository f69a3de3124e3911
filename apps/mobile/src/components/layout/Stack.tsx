import { SPACE } from '@lcs/client/tokens';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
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
