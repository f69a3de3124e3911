import { metaLine } from '@lcs/client/format';
import { SPACE } from '@lcs/client/tokens';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Mushaf } from '../../api/worship/mushaf';
import { useReading } from '../../api/worship/reading';
import { Chip } from '../../components/common/Chips';
import { Placard } from '../../components/common/Placard';
import { Text } from '../../components/common/Text';
import { SearchBox } from '../../components/forms/TextField';
import { Frame, useBottomInset } from '../../components/layout/Screen';
import { Row, Stack } from '../../components/layout/Stack';
import { RowCard } from '../../components/list/ListRow';
import { bookmarkedPlaces, type Place } from './mushaf.model';
import { placeName, surahNamesAt } from './placeName';
import { findPlaces, type Found } from './search.model';
import { WithMushaf } from './WithMushaf';

function SurahIndex({ mushaf }: { mushaf: Mushaf }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lastPage, lastVerse, bookmarks, verses } = useReading();
  const [search, setSearch] = useState('');
  const paddingBottom = useBottomInset() + SPACE.section;
  const open = ({ page, verse }: Place): void =>
    navigation.navigate('QuranPage', { page, ayah: verse });
  const lastRead = lastPage ? { page: lastPage, verse: lastVerse ?? undefined } : null;
  const marked = bookmarkedPlaces(mushaf, bookmarks, verses);

  function describe(found: Found): { title: string; meta: string } {
    const page = t('quran.page', { page: found.page });
    const surahs = surahNamesAt(mushaf, found);
    const inFull = metaLine(placeName(mushaf, found), page);
    switch (found.kind) {
      case 'surah': {
        const count = mushaf.surahs[found.number - 1]?.ayahCount ?? 0;
        return { title: surahs, meta: metaLine(t('quran.ayahs', { count }), page) };
      }
      case 'ayah':
        return { title: placeName(mushaf, found), meta: page };
      case 'page':
        return { title: page, meta: surahs };
      case 'juz':
        return { title: t('quran.juz', { juz: found.number }), meta: inFull };
      case 'kursi':
        return { title: t('quran.kursi'), meta: inFull };
    }
  }

  const header = (
    <Stack style={{ paddingVertical: SPACE.md }}>
      <SearchBox label={t('quran.search')} value={search} onChange={setSearch} />
      {!search && lastRead && (
        <RowCard
          icon={BookOpen}
          tone="teal"
          title={t('quran.continue')}
          meta={placeName(mushaf, lastRead)}
          onPress={() => open(lastRead)}
        />
      )}
      {!search && marked.length > 0 && (
        <Row wrap>
          {marked.map((place) => (
            <Chip
              key={place.verse ?? place.page}
              icon={Bookmark}
              label={placeName(mushaf, place)}
              onPress={() => open(place)}
            />
          ))}
        </Row>
      )}
      <Text variant="caption">{t('quran.edition')}</Text>
    </Stack>
  );

  return (
    <Frame title={t('quran.title')}>
      <FlashList
        data={findPlaces(mushaf, search)}
        keyExtractor={({ kind, number }) => `${kind}-${number}`}
        renderItem={({ item }) => (
          <View style={{ paddingBottom: SPACE.sm }}>
            <RowCard
              leading={
                <Text variant="amount" ink="teal" centered style={{ minWidth: 36 }}>
                  {item.number}
                </Text>
              }
              {...describe(item)}
              onPress={() => open(item)}
            />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Placard icon={Search} title={t('common.noMatches')} help={t('quran.searchHelp')} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SPACE.gutter, paddingBottom }}
      />
    </Frame>
  );
}

export function QuranScreen(): ReactNode {
  return <WithMushaf>{(mushaf) => <SurahIndex mushaf={mushaf} />}</WithMushaf>;
}
