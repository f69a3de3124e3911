import { QURAN_PAGES } from '@lcs/contracts/api/worship';
import {
  useNavigation,
  type NavigationProp,
  type StaticScreenProps,
} from '@react-navigation/native';
import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Mushaf } from '../../api/worship/mushaf';
import {
  markPage,
  markVerse,
  noteRead,
  useReaderSize,
  useReading,
} from '../../api/worship/reading';
import { IconButton } from '../../components/common/Button';
import { StayAwake } from '../../components/common/StayAwake';
import { Text } from '../../components/common/Text';
import { Frame } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { useTheme } from '../../theme/theme';
import { clampPage, juzOf, versesOn } from './mushaf.model';
import { MushafPage } from './MushafPage';
import { placeName, surahNamesAt } from './placeName';
import { WithMushaf } from './WithMushaf';

const SIZES = { min: 18, max: 40, step: 2 };
const SWIPE_STARTS = 20;
const SWIPE_TURNS = 50;

type Params = { page: number; ayah?: string };

function Reader({ mushaf, page, ayah }: Params & { mushaf: Mushaf }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<{ QuranPage: Params }>>();
  const { isRtl } = useTheme();
  const { fontSize } = useReaderSize();
  // A link may name an ayah that is not on its page.
  const verse = versesOn(mushaf, page).find((onPage) => onPage === ayah);
  const place = { page, verse };
  const isMarked = useReading(({ bookmarks, verses }) =>
    verse ? verses.includes(verse) : bookmarks.includes(page),
  );
  const markLabel = t(verse ? 'quran.markVerse' : 'quran.mark');
  useEffect(() => noteRead(page, verse), [page, verse]);

  const turn = (by: number): void =>
    navigation.setParams({ page: clampPage(page + by), ayah: undefined });
  const resize = (by: number): void => useReaderSize.setState({ fontSize: fontSize + by });
  // The next page lies to the left in either language, so the hand moves right to reach it.
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_STARTS, SWIPE_STARTS])
    .failOffsetY([-SWIPE_STARTS, SWIPE_STARTS])
    .onEnd(
      ({ translationX }) => Math.abs(translationX) > SWIPE_TURNS && turn(Math.sign(translationX)),
    );

  const controls = (
    <Row gap="xs" style={!isRtl && { flexDirection: 'row-reverse' }}>
      <IconButton
        glyph={ChevronRight}
        label={t('quran.previous')}
        disabled={page === 1}
        onPress={() => turn(-1)}
      />
      <IconButton
        bare
        glyph={AArrowDown}
        label={t('quran.smaller')}
        disabled={fontSize <= SIZES.min}
        onPress={() => resize(-SIZES.step)}
      />
      <Stack gap="none" fill>
        <Text variant="label" centered>
          {t('quran.page', { page })}
        </Text>
        <Text variant="caption" centered>
          {t('quran.juz', { juz: juzOf(mushaf, place) })}
        </Text>
      </Stack>
      <IconButton
        bare
        glyph={AArrowUp}
        label={t('quran.larger')}
        disabled={fontSize >= SIZES.max}
        onPress={() => resize(SIZES.step)}
      />
      <IconButton
        glyph={ChevronLeft}
        label={t('quran.next')}
        disabled={page === QURAN_PAGES}
        onPress={() => turn(1)}
      />
    </Row>
  );

  return (
    <Frame
      title={surahNamesAt(mushaf, place)}
      footer={
        <Stack gap="xs">
          <Text variant="caption" centered>
            {verse ? placeName(mushaf, place) : t('quran.chooseVerse')}
          </Text>
          {controls}
        </Stack>
      }
      actions={
        <IconButton
          glyph={Bookmark}
          ink={isMarked ? 'accent' : 'strong'}
          filled={isMarked}
          label={isMarked ? t('quran.unmark') : markLabel}
          onPress={() => (verse ? markVerse(verse, !isMarked) : markPage(page, !isMarked))}
        />
      }
    >
      <StayAwake />
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={{ flex: 1 }}>
          <MushafPage
            key={page}
            mushaf={mushaf}
            page={page}
            chosen={verse}
            onChoose={(chosen) => navigation.setParams({ ayah: chosen })}
          />
        </View>
      </GestureDetector>
    </Frame>
  );
}

export function QuranPageScreen({ route: { params } }: StaticScreenProps<Params>): ReactNode {
  return (
    <WithMushaf>
      {(mushaf) => <Reader mushaf={mushaf} page={clampPage(params.page)} ayah={params.ayah} />}
    </WithMushaf>
  );
}
