import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { MUSHAF_FONT } from '../../api/worship/scripture';
import { useTheme } from '../../theme/theme';

/** Marks stack high above and below these letters. */
const LINE_HEIGHT = 2;

/** Centred Arabic in one of the scripture fonts, whatever the app's language. */
export function ScriptureText({
  fontSize,
  font = MUSHAF_FONT,
  children,
}: {
  fontSize: number;
  font?: string;
  children: ReactNode;
}): ReactNode {
  const color = useTheme().colors.strong;
  return (
    <Text
      accessibilityLanguage="ar"
      style={{
        fontFamily: font,
        fontSize,
        lineHeight: fontSize * LINE_HEIGHT,
        color,
        textAlign: 'center',
        writingDirection: 'rtl',
      }}
    >
      {children}
    </Text>
  );
}
