import { inLanguage } from '@lcs/client/language';
import type { Mushaf } from './mushaf.model';

/** The name of the surah that a page begins in. */
export function surahNameOn({ pages, surahs }: Mushaf, page: number): string {
  const surah = surahs[(pages[page - 1]?.ayahs[0]?.[0] ?? 0) - 1];
  return surah ? inLanguage(surah) : '';
}
