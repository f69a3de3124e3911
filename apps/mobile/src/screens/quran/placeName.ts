import { metaLine } from '@lcs/client/format';
import { i18n, inLanguage } from '@lcs/client/language';
import type { Mushaf } from '../../api/worship/mushaf';
import { passagesOn, verseNumbers, type Place } from './mushaf.model';

/** A verse's surah, or every surah on a page, since many start part of the way down one. */
export function surahNamesAt(mushaf: Mushaf, { page, verse }: Place): string {
  const numbers = verse
    ? [verseNumbers(verse)[0]]
    : passagesOn(mushaf, page).map(({ surah }) => surah);
  return numbers
    .flatMap((number) => mushaf.surahs[number - 1] ?? [])
    .map((surah) => inLanguage(surah))
    .join(i18n.t('quran.nameSeparator'));
}

export function placeName(mushaf: Mushaf, place: Place): string {
  const { page, verse } = place;
  return metaLine(
    surahNamesAt(mushaf, place),
    verse ? i18n.t('quran.ayah', { ayah: verseNumbers(verse)[1] }) : i18n.t('quran.page', { page }),
  );
}
