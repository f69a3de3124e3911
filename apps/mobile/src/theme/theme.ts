import { useLanguage } from '@lcs/client/language';
import { PALETTES, type Palette, type Scheme } from '@lcs/client/tokens';
import type { Language } from '@lcs/contracts/messages/phrase';
import { createContext, use } from 'react';
import { Appearance, Platform, StyleSheet, type TextStyle } from 'react-native';
import { create } from 'zustand';
import { usePreferences } from '../context/preferences';
import { fontFamily, type Weight } from './fonts';

const TYPE_SCALE = {
  display: [34, 'bold'],
  title: [27, 'bold'],
  heading: [17, 'semibold'],
  amount: [16, 'bold'],
  rowTitle: [15, 'semibold'],
  input: [16, 'regular'],
  body: [14, 'regular'],
  label: [13, 'semibold'],
  caption: [13, 'regular'],
  small: [12, 'semibold'],
} satisfies Record<string, [size: number, Weight]>;

export type TextVariant = keyof typeof TYPE_SCALE;

export interface Theme {
  scheme: Scheme;
  isRtl: boolean;
  colors: Palette;
  type: Record<TextVariant, { fontSize: number; fontFamily: string; lineHeight: number }>;
  /** `textAlign` for the edge where lines begin. */
  textStart: 'left' | 'right';
}

/** Arabic letters reach further above and below the line than Latin ones. */
const LEADING: Record<Language, number> = { ar: 1.6, en: 1.35 };

export function lineHeightOf(variant: TextVariant, script: Language): number {
  return Math.round(TYPE_SCALE[variant][0] * LEADING[script]);
}

function makeTheme(scheme: Scheme, language: Language): Theme {
  const isRtl = language === 'ar';
  const type = Object.entries(TYPE_SCALE).map(([variant, [fontSize, weight]]) => [
    variant,
    {
      fontSize,
      fontFamily: fontFamily(language, weight),
      lineHeight: lineHeightOf(variant as TextVariant, language),
    },
  ]);
  // A phone already swaps left and right in a right-to-left layout.
  const textStart = isRtl && Platform.OS === 'web' ? 'right' : 'left';
  return {
    scheme,
    isRtl,
    colors: PALETTES[scheme],
    type: Object.fromEntries(type) as Theme['type'],
    textStart,
  };
}

const THEMES: Record<Scheme, Record<Language, Theme>> = {
  dark: { ar: makeTheme('dark', 'ar'), en: makeTheme('dark', 'en') },
  light: { ar: makeTheme('light', 'ar'), en: makeTheme('light', 'en') },
};

/** Lays a view out in one direction. A browser has its own name for this style. */
export function flowing(
  direction: 'ltr' | 'rtl',
): Pick<TextStyle, 'direction' | 'writingDirection'> {
  return Platform.OS === 'web'
    ? { writingDirection: direction }
    : { direction, writingDirection: direction };
}

/** Fixes the scheme for part of the app, as the video feed is always dark. */
export const ForcedScheme = createContext<Scheme | undefined>(undefined);

// One listener for all: in a browser, `useColorScheme` adds another at each render and misses changes.
const useIsSystemDark = create(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => useIsSystemDark.setState(colorScheme === 'dark'));

export function useTheme(): Theme {
  const chosen = usePreferences((preferences) => preferences.scheme);
  const system = useIsSystemDark() ? 'dark' : 'light';
  const language = useLanguage();
  return THEMES[use(ForcedScheme) ?? (chosen === 'system' ? system : chosen)][language];
}

/** Returns a hook for these styles. They are built once for each theme, however many use them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const built = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(describe(theme));
    built.set(theme, styles);
    return styles;
  };
}
