import { metaLine } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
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
import { findPlaces } from './mushaf.model';
import { surahNameOn } from './surahName';
import { WithMushaf } from './WithMushaf';

function SurahIndex({ mushaf }: { mushaf: Mushaf }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lastPage, bookmarks } = useReading();
  const [search, setSearch] = useState('');
  const paddingBottom = useBottomInset() + SPACE.section;
  const open = (page: number, ayah?: string): void =>
    navigation.navigate('QuranPage', { page, ayah });
  const placeOf = (page: number): string =>
    metaLine(surahNameOn(mushaf, page), t('quran.page', { page }));

  const header = (
    <Stack style={{ paddingVertical: SPACE.md }}>
      <SearchBox label={t('quran.search')} value={search} onChange={setSearch} />
      {!search && lastPage && (
        <RowCard
          icon={BookOpen}
          tone="teal"
          title={t('quran.continue')}
          meta={placeOf(lastPage)}
          onPress={() => open(lastPage)}
        />
      )}
      {!search && bookmarks.length > 0 && (
        <Row wrap>
          {bookmarks.map((page) => (
            <Chip key={page} icon={Bookmark} label={placeOf(page)} onPress={() => open(page)} />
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
        keyExtractor={(place) => place.id}
        renderItem={({ item: { number, page, ayah, ayahCount, ...name } }) => (
          <View style={{ paddingBottom: SPACE.sm }}>
            <RowCard
              leading={
                <Text variant="amount" ink="teal" centered style={{ minWidth: 36 }}>
                  {number}
                </Text>
              }
              title={inLanguage(name)}
              meta={metaLine(
                ayah ? t('quran.ayah', { ayah }) : t('quran.ayahs', { count: ayahCount }),
                t('quran.page', { page }),
              )}
              onPress={() => open(page, `${number}:${ayah ?? 1}`)}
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
