import type { Language } from '@lcs/contracts/messages/phrase';

export async function applyDirection(language: Language): Promise<void> {
  document.documentElement.lang = language;
  document.documentElement.dir = language === 'ar' ? 'rtl' : 'ltr';
}
