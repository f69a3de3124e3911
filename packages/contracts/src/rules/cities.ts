// Coordinates: GeoNames (CC BY 4.0). The Arabic names are model-written.
export const CITIES = [
  { id: 'tripoli', en: 'Tripoli', ar: 'طرابلس', lat: 32.8874, lng: 13.1873 },
  { id: 'benghazi', en: 'Benghazi', ar: 'بنغازي', lat: 32.1149, lng: 20.0686 },
  { id: 'misrata', en: 'Misrata', ar: 'مصراتة', lat: 32.3753, lng: 15.0925 },
  { id: 'zawiya', en: 'Zawiya', ar: 'الزاوية', lat: 32.7522, lng: 12.7278 },
  { id: 'zliten', en: 'Zliten', ar: 'زليتن', lat: 32.4674, lng: 14.5687 },
  { id: 'khoms', en: 'Khoms', ar: 'الخمس', lat: 32.6486, lng: 14.2619 },
  { id: 'bayda', en: 'Bayda', ar: 'البيضاء', lat: 32.7627, lng: 21.7551 },
  { id: 'sabha', en: 'Sabha', ar: 'سبها', lat: 27.0377, lng: 14.4283 },
  { id: 'tobruk', en: 'Tobruk', ar: 'طبرق', lat: 32.0896, lng: 23.9538 },
  { id: 'ajdabiya', en: 'Ajdabiya', ar: 'أجدابيا', lat: 30.7554, lng: 20.2263 },
  { id: 'sirte', en: 'Sirte', ar: 'سرت', lat: 31.2089, lng: 16.5887 },
  { id: 'derna', en: 'Derna', ar: 'درنة', lat: 32.767, lng: 22.6367 },
  { id: 'marj', en: 'Marj', ar: 'المرج', lat: 32.4926, lng: 20.8291 },
  { id: 'gharyan', en: 'Gharyan', ar: 'غريان', lat: 32.1722, lng: 13.0203 },
  { id: 'tarhuna', en: 'Tarhuna', ar: 'ترهونة', lat: 32.435, lng: 13.6332 },
  { id: 'sabratha', en: 'Sabratha', ar: 'صبراتة', lat: 32.7933, lng: 12.4885 },
  { id: 'surman', en: 'Surman', ar: 'صرمان', lat: 32.7567, lng: 12.5716 },
  { id: 'ajaylat', en: 'Ajaylat', ar: 'العجيلات', lat: 32.7572, lng: 12.3763 },
  { id: 'zuwara', en: 'Zuwara', ar: 'زوارة', lat: 32.9312, lng: 12.082 },
  { id: 'bani-walid', en: 'Bani Walid', ar: 'بني وليد', lat: 31.7455, lng: 13.9835 },
  { id: 'msallata', en: 'Msallata', ar: 'مسلاتة', lat: 32.6167, lng: 14 },
  { id: 'aziziya', en: 'Aziziya', ar: 'العزيزية', lat: 32.5319, lng: 13.0175 },
  { id: 'yafran', en: 'Yafran', ar: 'يفرن', lat: 32.0633, lng: 12.5286 },
  { id: 'zintan', en: 'Zintan', ar: 'الزنتان', lat: 31.9316, lng: 12.2529 },
  { id: 'nalut', en: 'Nalut', ar: 'نالوت', lat: 31.8685, lng: 10.9812 },
  { id: 'mizda', en: 'Mizda', ar: 'مزدة', lat: 31.4493, lng: 12.9853 },
  { id: 'ghadames', en: 'Ghadames', ar: 'غدامس', lat: 30.1337, lng: 9.5007 },
  { id: 'hun', en: 'Hun', ar: 'هون', lat: 29.1268, lng: 15.9477 },
  { id: 'waddan', en: 'Waddan', ar: 'ودان', lat: 29.1614, lng: 16.139 },
  { id: 'brak', en: 'Brak', ar: 'براك', lat: 27.5496, lng: 14.2714 },
  { id: 'ubari', en: 'Ubari', ar: 'أوباري', lat: 26.5903, lng: 12.7751 },
  { id: 'murzuq', en: 'Murzuq', ar: 'مرزق', lat: 25.9155, lng: 13.9184 },
  { id: 'ghat', en: 'Ghat', ar: 'غات', lat: 24.9633, lng: 10.18 },
  { id: 'qatrun', en: 'Qatrun', ar: 'القطرون', lat: 24.9514, lng: 14.6486 },
  { id: 'kufra', en: 'Kufra', ar: 'الكفرة', lat: 24.1989, lng: 23.2909 },
  { id: 'jalu', en: 'Jalu', ar: 'جالو', lat: 29.0333, lng: 21.55 },
  { id: 'awjila', en: 'Awjila', ar: 'أوجلة', lat: 29.1081, lng: 21.2869 },
  { id: 'brega', en: 'Brega', ar: 'البريقة', lat: 30.4062, lng: 19.5739 },
  { id: 'qubba', en: 'Qubba', ar: 'القبة', lat: 32.7568, lng: 22.2411 },
  { id: 'abyar', en: 'Abyar', ar: 'الأبيار', lat: 32.19, lng: 20.5965 },
] as const;

export type City = (typeof CITIES)[number];
export type CityId = City['id'];

export const CITY_IDS: CityId[] = CITIES.map((city) => city.id);

export const CITY_BY_ID = Object.fromEntries(CITIES.map((city) => [city.id, city])) as Record<
  CityId,
  City
>;
