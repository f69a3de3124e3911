import { links } from '@lcs/contracts/links';
import { AdhkarScreen } from '../../screens/adhkar/AdhkarScreen';
import { QuranPageScreen } from '../../screens/quran/QuranPageScreen';
import { QuranScreen } from '../../screens/quran/QuranScreen';

export const worshipOpenScreens = {
  Quran: { screen: QuranScreen, linking: links.quran.pattern },
  // iOS's swipe back would fight with turning pages.
  QuranPage: {
    screen: QuranPageScreen,
    linking: links.quranPage.pattern,
    options: { gestureEnabled: false },
  },
  Adhkar: { screen: AdhkarScreen, linking: links.adhkar.pattern },
};
