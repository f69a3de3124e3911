import { useState } from 'react';
import type { TextProps } from 'react-native';

/**
 * Props for a text that reads against the app's direction. One line stays at the app's edge, beside
 * its neighbours, and a paragraph lines up at its own. A phone cuts either at the right end itself.
 */
export function useOtherScript(isOpposite: boolean, { numberOfLines }: TextProps): TextProps {
  const [isParagraph, setIsParagraph] = useState(false);
  if (!isOpposite || numberOfLines === 1) return {};
  return {
    onTextLayout: ({ nativeEvent }) => setIsParagraph(nativeEvent.lines.length > 1),
    // A phone reads "right" as the edge where the app's lines end.
    style: isParagraph && { textAlign: 'right' },
  };
}
