import { formatWhen } from '@lcs/client/format';
import { isGone, useIsOnline } from '@lcs/client/queries';
import type { UseQueryResult } from '@tanstack/react-query';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { FailedPlacard } from './Placard';
import { DetailSkeleton } from './Skeleton';

export type Read<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'dataUpdatedAt'> & {
  refetch: () => unknown;
  isFetchNextPageError?: boolean;
};

/** The cached reply, unless the server has since withdrawn it. */
export function usableData<Data>({ data, error }: Read<Data>): Data | undefined {
  return isGone(error) ? undefined : data;
}

/** Says how old the cached rows are when they could not be refreshed. */
export function OfflineStrip({ query }: { query: Read<unknown> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // A further page's failure shows at the list's foot, and leaves these rows as fresh as they were.
  const isStale = query.error && !query.isFetchNextPageError;
  if (usableData(query) === undefined || (isOnline && !isStale)) return null;
  return (
    <Banner
      tone="amber"
      icon={isOnline ? RefreshCwOff : WifiOff}
      text={t(isOnline ? 'common.notRefreshed' : 'common.offline', {
        time: formatWhen(query.dataUpdatedAt),
      })}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

interface Props<Data> {
  query: Read<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A read's loading, failed and offline states, around what it shows once loaded. */
export function Loaded<Data>({
  query,
  skeleton = <DetailSkeleton />,
  children,
}: Props<Data>): ReactNode {
  const data = usableData(query);
  if (data === undefined)
    return query.error ? (
      <FailedPlacard error={query.error} retry={() => query.refetch()} />
    ) : (
      skeleton
    );
  return (
    <>
      <OfflineStrip query={query} />
      {children(data)}
    </>
  );
}
