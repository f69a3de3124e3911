import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import type { PlacardProps } from '../common/Placard';

/** The empty state of a list that a search or a filter has narrowed to nothing. */
export function useNoMatches(): PlacardProps {
  const { t } = useTranslation();
  return { icon: SearchX, title: t('common.noMatches'), help: t('common.noMatchesHelp') };
}
