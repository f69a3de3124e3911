// The wording is never typed here. `morning` and `evening` are row ids in the islam.js package, and
// `quran` is [surah, first ayah, last ayah] in Qalun's numbering. `vowels` lists words whose marks
// the package has wrong: each replaces the word with the same letters.

const BOOKS = {
  bukhari: { ar: 'البخاري', en: 'Bukhari' },
  muslim: { ar: 'مسلم', en: 'Muslim' },
  abuDawud: { ar: 'أبو داود', en: 'Abu Dawud' },
  tirmidhi: { ar: 'الترمذي', en: 'Tirmidhi' },
  ibnMajah: { ar: 'ابن ماجه', en: 'Ibn Majah' },
  ahmad: { ar: 'أحمد', en: 'Ahmad' },
  hakim: { ar: 'الحاكم', en: 'Al-Hakim' },
  tabarani: { ar: 'الطبراني', en: 'Al-Tabarani' },
};

function cite(book, number = '') {
  const { ar, en } = BOOKS[book];
  return { ar: `${ar} ${number}`.trim(), en: `${en} ${number}`.trim() };
}

const SEEK_REFUGE = 'أَعُوذُ بِكَ';

export const ADHKAR_TABLE = [
  {
    id: 'kursi',
    quran: [2, 253, 254],
    morning: [],
    evening: [],
    count: 1,
    source: cite('hakim', '1/562'),
  },
  { id: 'baqara', quran: [2, 284, 285], evening: [], count: 1, source: cite('bukhari', 4008) },
  {
    id: 'ikhlas',
    quran: [112, 1, 4],
    morning: [],
    evening: [],
    count: 3,
    source: cite('abuDawud', 5082),
  },
  {
    id: 'falaq',
    quran: [113, 1, 5],
    morning: [],
    evening: [],
    count: 3,
    source: cite('abuDawud', 5082),
  },
  {
    id: 'nas',
    quran: [114, 1, 6],
    morning: [],
    evening: [],
    count: 3,
    source: cite('abuDawud', 5082),
  },
  {
    id: 'dominion',
    morning: [3561],
    evening: [1741],
    count: 1,
    source: cite('muslim', 2723),
    vowels: [SEEK_REFUGE],
  },
  { id: 'byYou', morning: [1564], evening: [3989], count: 1, source: cite('tirmidhi', 3391) },
  {
    id: 'forgiveness',
    morning: [590],
    evening: [3216],
    count: 1,
    source: cite('bukhari', 6306),
    vowels: [SEEK_REFUGE, 'فَاغْفِرْ'],
  },
  { id: 'witness', morning: [306], evening: [1687], count: 4, source: cite('abuDawud', 5069) },
  {
    id: 'blessing',
    morning: [789],
    evening: [3821],
    count: 1,
    source: cite('abuDawud', 5073),
    vowels: ['أَصْبَحَ'],
  },
  {
    id: 'health',
    morning: [3829, 2138],
    evening: [643, 3277],
    count: 3,
    source: cite('abuDawud', 5090),
  },
  { id: 'sufficient', morning: [2673], evening: [1490], count: 7, source: cite('abuDawud', 5081) },
  { id: 'pardon', morning: [1089], evening: [38], count: 1, source: cite('abuDawud', 5074) },
  { id: 'unseen', morning: [1445], evening: [2491], count: 1, source: cite('tirmidhi', 3392) },
  { id: 'name', morning: [528], evening: [2746], count: 3, source: cite('abuDawud', 5088) },
  { id: 'content', morning: [2064], evening: [1790], count: 3, source: cite('tirmidhi', 3389) },
  { id: 'living', morning: [1443], evening: [1564], count: 1, source: cite('hakim', '1/545') },
  {
    id: 'worlds',
    morning: [3677],
    evening: [3103],
    count: 1,
    source: cite('abuDawud', 5084),
    vowels: ['وَأَصْبَحَ', 'الْعَالَمِينَ', 'إِنِّي', 'هَذِهِ', 'وَنُورَهَا', 'وَبَرَكَتَهَا', 'فِيهَا', 'وَشَرِّ'],
  },
  { id: 'fitra', morning: [2374], evening: [1507], count: 1, source: cite('ahmad', 15360) },
  { id: 'knowledge', morning: [992], count: 1, source: cite('ibnMajah', 925) },
  {
    id: 'oneness',
    morning: [1033],
    evening: [1182],
    count: 10,
    source: cite('muslim', 2693),
    vowels: ['شَيْءٍ', 'قَدِيرٌ'],
  },
  {
    id: 'salawat',
    morning: [1095],
    evening: [2566],
    count: 10,
    source: cite('tabarani'),
    omit: 'وبارك',
  },
  { id: 'words', evening: [3725], count: 3, source: cite('ahmad', 7898) },
  { id: 'creation', morning: [2338], count: 3, source: cite('muslim', 2726) },
  {
    id: 'onenessHundred',
    morning: [1033],
    count: 100,
    source: cite('bukhari', 3293),
    vowels: ['شَيْءٍ', 'قَدِيرٌ'],
  },
  { id: 'repentance', morning: [1112], count: 100, source: cite('muslim', 2702) },
  { id: 'glory', morning: [2776], evening: [613], count: 100, source: cite('muslim', 2692) },
];
