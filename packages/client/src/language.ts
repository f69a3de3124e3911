import type { Language, Phrase } from '@lcs/contracts/messages/phrase';
import { createInstance } from 'i18next';
import { useTranslation } from 'react-i18next';

export const i18n = createInstance();

export function currentLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'ar';
}

/** Re-renders the caller when the language changes. */
export function useLanguage(): Language {
  useTranslation();
  return currentLanguage();
}

/** For a text that comes with both its languages, such as a city or a gift. */
export function inLanguage(phrase: Phrase): string {
  return phrase[currentLanguage()];
}
