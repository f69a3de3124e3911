import { i18n } from '@lcs/client/language';
import { PALETTES, type Scheme } from '@lcs/client/tokens';
import type { Language } from '@lcs/contracts/messages/phrase';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface Appearance {
  language: Language;
  scheme: Scheme;
}

export const useAppearance = create(
  persist<Appearance>(
    () => ({
      language: 'ar',
      scheme: matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
    }),
    { name: 'console/appearance' },
  ),
);

/** The app's tokens become CSS variables: `--page`, `--accentFill`, `--green` and so on. */
function apply({ language, scheme }: Appearance): void {
  const root = document.documentElement;
  const { tones, ...colors } = PALETTES[scheme];
  for (const [name, color] of Object.entries({ ...colors, ...tones }))
    root.style.setProperty(`--${name}`, color);
  root.style.colorScheme = scheme;
  root.lang = language;
  root.dir = language === 'ar' ? 'rtl' : 'ltr';
  if (i18n.isInitialized) void i18n.changeLanguage(language);
}

apply(useAppearance.getState());
useAppearance.subscribe(apply);
