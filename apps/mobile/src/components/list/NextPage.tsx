import type { PagedQuery } from '@lcs/client/queries';
import { errorText } from '@lcs/client/translations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../common/Banner';
import { RowsSkeleton } from '../common/Skeleton';

/** The foot of a list while its next page loads, or once that has failed. */
export function NextPage({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <RowsSkeleton count={1} />;
  return (
    <Banner
      tone="amber"
      text={query.isFetchNextPageError && errorText(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.fetchNextPage() }}
    />
  );
}
