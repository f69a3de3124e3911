import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Mushaf } from '../../api/worship/mushaf';
import { useMushaf } from '../../api/worship/scripture';
import { Loaded } from '../../components/common/Loaded';
import { Placard } from '../../components/common/Placard';
import { RowsSkeleton } from '../../components/common/Skeleton';
import { Screen } from '../../components/layout/Screen';

/** Shows its screen once the text and its font are ready, and otherwise says why they are not. */
export function WithMushaf({ children }: { children: (mushaf: Mushaf) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = useMushaf();
  if (query.data) return children(query.data);
  return (
    <Screen title={t('quran.title')}>
      <Loaded query={query} skeleton={<RowsSkeleton />}>
        {() => <Placard icon={BookOpen} title={t('quran.missing')} help={t('quran.missingHelp')} />}
      </Loaded>
    </Screen>
  );
}
