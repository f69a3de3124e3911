import type { Tone } from '@lcs/client/tokens';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { lineHeightOf, useTheme, type TextVariant, type Theme } from '../../theme/theme';

export type Ink = Tone | 'strong' | 'body' | 'muted' | 'onAccent' | 'onDanger';

export function inkColor({ colors }: Theme, ink: Ink): string {
  return { ...colors, ...colors.tones }[ink];
}

const DEFAULT_INK: Partial<Record<TextVariant, Ink>> = { body: 'body', caption: 'muted' };

const ARABIC_LETTER = /[\u0621-\u064A]/;

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  ink = DEFAULT_INK[variant] ?? 'strong',
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const theme = useTheme();
  // People write in Arabic whatever the app's language, and English lines would cut off its dots.
  const isArabic = typeof rest.children === 'string' && ARABIC_LETTER.test(rest.children);
  const own = {
    ...(isArabic && { lineHeight: lineHeightOf(variant, 'ar') }),
    color: inkColor(theme, ink),
    textAlign: centered ? ('center' as const) : theme.textStart,
  };
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      style={[theme.type[variant], own, style]}
      {...rest}
    />
  );
}
