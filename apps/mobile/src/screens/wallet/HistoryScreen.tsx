import { useSearch } from '@lcs/client/useSearch';
import { links } from '@lcs/contracts/links';
import type { StaticScreenProps } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/Button';
import { SearchBox } from '../../components/forms/TextField';
import { useOpenLink } from '../../hooks/useOpenLink';
import { HistoryList } from './HistoryList';

/** The history with its search box at the top, where the keyboard leaves room for the results. */
export function HistoryScreen({
  route,
}: StaticScreenProps<{ focus?: 'search' } | undefined>): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { q, ...search } = useSearch();
  return (
    <HistoryList
      title={t('wallet.history')}
      place="controls"
      q={q}
      actions={
        <IconButton
          glyph={FileSpreadsheet}
          label={t('wallet.actions.statement')}
          onPress={() => openLink(links.statement())}
        />
      }
    >
      <SearchBox
        label={t('wallet.searchHint')}
        autoFocus={route.params?.focus === 'search'}
        {...search}
      />
    </HistoryList>
  );
}
