import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { Language } from '@lcs/contracts/messages/phrase';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

export type Weight = 'regular' | 'semibold' | 'bold';

const FILES: Record<Language, Record<Weight, number>> = {
  ar: {
    regular: IBMPlexSansArabic_400Regular,
    semibold: IBMPlexSansArabic_600SemiBold,
    bold: IBMPlexSansArabic_700Bold,
  },
  en: { regular: Inter_400Regular, semibold: Inter_600SemiBold, bold: Inter_700Bold },
};

export function fontFamily(language: Language, weight: Weight): string {
  const own = `${language}-${weight}`;
  // Inter has no Arabic letters. A phone finds them by itself; a browser is told where.
  return Platform.OS === 'web' ? `${own}, ar-${weight}, system-ui, sans-serif` : own;
}

export async function loadFonts(language: Language): Promise<void> {
  const fonts = [language, 'ar' as const].flatMap((each) =>
    Object.entries(FILES[each]).map(([weight, file]) => [`${each}-${weight}`, file] as const),
  );
  // The system's font is a better outcome than no app.
  const loading = loadAsync(Object.fromEntries(fonts)).catch(() => undefined);
  if (Platform.OS !== 'web') await loading;
}
