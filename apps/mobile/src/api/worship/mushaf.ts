export interface Surah {
  ar: string;
  en: string;
  firstPage: number;
  ayahCount: number;
}

export type Ayah = [surah: number, ayah: number, text: string];

export interface Mushaf {
  basmala: string;
  surahs: Surah[];
  juzStarts: [surah: number, ayah: number][];
  pages: { ayahs: Ayah[] }[];
}
