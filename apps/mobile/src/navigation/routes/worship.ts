import { AdhkarScreen } from '../../screens/adhkar/AdhkarScreen';
import { QuranPageScreen } from '../../screens/quran/QuranPageScreen';
import { QuranScreen } from '../../screens/quran/QuranScreen';

export const worshipOpenScreens = {
  Quran: { screen: QuranScreen, linking: 'quran' },
  // iOS's swipe back would fight with turning pages.
  QuranPage: {
    screen: QuranPageScreen,
    linking: 'quran/:page',
    options: { gestureEnabled: false },
  },
  Adhkar: { screen: AdhkarScreen, linking: 'adhkar' },
};
