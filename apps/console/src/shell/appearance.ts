import { i18n } from '@lcs/client/language';
import { PALETTES, type Scheme } from '@lcs/client/tokens';
import type { Language } from '@lcs/contracts/messages/phrase';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface Appearance {
  language: Language;
  systemScheme: Scheme;
  /** Set only while the operator wants a theme other than the system's. */
  chosenScheme?: Scheme;
}

const prefersDark = matchMedia('(prefers-color-scheme: dark)');

function readSystemScheme(): Scheme {
  return prefersDark.matches ? 'dark' : 'light';
}

export const useAppearance = create<Appearance>()(
  persist((): Appearance => ({ language: 'ar', systemScheme: readSystemScheme() }), {
    name: 'console/appearance',
    partialize: ({ language, chosenScheme }) => ({ language, chosenScheme }),
  }),
);

export function schemeOf({ chosenScheme, systemScheme }: Appearance): Scheme {
  return chosenScheme ?? systemScheme;
}

export function directionOf({ language }: Appearance): 'rtl' | 'ltr' {
  return language === 'ar' ? 'rtl' : 'ltr';
}

export function switchLanguage(): void {
  useAppearance.setState(({ language }) => ({ language: language === 'ar' ? 'en' : 'ar' }));
}

export function switchScheme(): void {
  useAppearance.setState((appearance) => {
    const next = schemeOf(appearance) === 'dark' ? 'light' : 'dark';
    return { chosenScheme: next === appearance.systemScheme ? undefined : next };
  });
}

/** The app's tokens become CSS variables: `--page`, `--accentFill`, `--green` and so on. */
function apply(appearance: Appearance): void {
  const root = document.documentElement;
  const { tones, ...colors } = PALETTES[schemeOf(appearance)];
  for (const [name, color] of Object.entries({ ...colors, ...tones }))
    root.style.setProperty(`--${name}`, color);
  root.style.colorScheme = schemeOf(appearance);
  root.lang = appearance.language;
  root.dir = directionOf(appearance);
  if (i18n.isInitialized) void i18n.changeLanguage(appearance.language);
}

apply(useAppearance.getState());
useAppearance.subscribe(apply);
prefersDark.addEventListener('change', () =>
  useAppearance.setState({ systemScheme: readSystemScheme() }),
);
