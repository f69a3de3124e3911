import { directionOf } from '@lcs/client/bidi';
import type { Tone } from '@lcs/client/tokens';
import { Children, type ReactNode } from 'react';
import { Text as NativeText, useWindowDimensions, type TextProps } from 'react-native';
import { lineHeightOf, useTheme, type TextVariant, type Theme } from '../../theme/theme';
import { largestSizeFor, MAX_TEXT_SCALE, MAX_TITLE_SCALE } from './text.model';
import { useOtherScript } from './useOtherScript';

export type Ink = Tone | 'strong' | 'body' | 'muted' | 'onAccent' | 'onDanger';

export function inkColor({ colors }: Theme, ink: Ink): string {
  return ink in colors.tones ? colors.tones[ink as Tone] : colors[ink as Exclude<Ink, Tone>];
}

const DEFAULT_INK: Partial<Record<TextVariant, Ink>> = { body: 'body', caption: 'muted' };

const ARABIC_LETTER = /[\u0621-\u064A]/;

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  centered?: boolean;
  maxFontSizeMultiplier?: number;
}

/** Reads in the direction of its own words, and shrinks rather than break inside an amount. */
export function Text({
  variant = 'body',
  ink = DEFAULT_INK[variant] ?? 'strong',
  centered,
  maxFontSizeMultiplier = variant === 'title' ? MAX_TITLE_SCALE : MAX_TEXT_SCALE,
  ...props
}: Props): ReactNode {
  const theme = useTheme();
  const type = theme.type[variant];
  const words = Children.toArray(props.children)
    .filter((child) => typeof child === 'string')
    .join('');
  const direction = directionOf(words);
  const isOpposite = !centered && direction === (theme.isRtl ? 'ltr' : 'rtl');
  const { style: placement, ...adjusted } = useOtherScript(isOpposite, props);
  const room = largestSizeFor(words, useWindowDimensions().width) / type.fontSize;
  const own = {
    // People write in Arabic whatever the app's language, and English lines would cut off its dots.
    ...(ARABIC_LETTER.test(words) && { lineHeight: lineHeightOf(variant, 'ar') }),
    ...(room < 1 && { fontSize: Math.floor(type.fontSize * room) }),
    color: inkColor(theme, ink),
    textAlign: centered ? ('center' as const) : theme.textStart,
    writingDirection: direction,
  };
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={Math.max(1, Math.min(maxFontSizeMultiplier, room))}
      {...props}
      {...adjusted}
      style={[type, own, placement, props.style]}
    />
  );
}
