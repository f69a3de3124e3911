import { inLanguage } from '@lcs/client/language';
import type { Mushaf } from '../../api/worship/mushaf';

/** The surah of the `surah:ayah` that was sought, or else the one that the page begins in. */
export function surahNameOn({ pages, surahs }: Mushaf, page: number, sought?: string): string {
  const ayahs = pages[page - 1]?.ayahs ?? [];
  const [number = 0] =
    ayahs.find(([surah, ayah]) => sought === `${surah}:${ayah}`) ?? ayahs[0] ?? [];
  const surah = surahs[number - 1];
  return surah ? inLanguage(surah) : '';
}
