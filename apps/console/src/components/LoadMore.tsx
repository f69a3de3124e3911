import type { PagedQuery } from '@lcs/client/queries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

export type Paging = Pick<
  PagedQuery<unknown>,
  'hasNextPage' | 'isFetchingNextPage' | 'fetchNextPage'
>;

/** Fetches a list's next page, while there is one. */
export function LoadMore({ query }: { query: Paging }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      kind="secondary"
      busy={query.isFetchingNextPage}
      onClick={() => void query.fetchNextPage()}
    >
      {t('common.loadMore')}
    </Button>
  );
}
