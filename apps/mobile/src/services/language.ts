import { i18n } from '@lcs/client/language';
import type { Language } from '@lcs/contracts/messages/phrase';
import { usePreferences } from '../context/preferences';
import { loadFonts } from '../theme/fonts';
import { applyDirection } from './direction';

export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', en: 'English' };

export async function changeLanguage(language: Language): Promise<void> {
  usePreferences.setState({ language });
  await Promise.all([usePreferences.saved(), loadFonts(language)]);
  await applyDirection(language);
  await i18n.changeLanguage(language);
}
