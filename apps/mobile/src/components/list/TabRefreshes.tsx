import type { PagedQuery } from '@lcs/client/queries';
import { MAX_PAGE_SIZE } from '@lcs/contracts/fields';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

/** A tab stays mounted beneath other screens, so its list is read again when it comes back. */
export function TabRefreshes({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const isFocused = useIsFocused();
  const refetch = useEffectEvent(() => {
    // Every loaded page is fetched, which is too much to pay for each look at one row of a long list.
    const isCheap = (query.data?.length ?? 0) <= MAX_PAGE_SIZE;
    if (isCheap || Date.now() - query.dataUpdatedAt > MINUTE_MS)
      void query.refetch({ cancelRefetch: false });
  });
  useEffect(() => {
    if (isFocused) refetch();
  }, [isFocused]);
  return null;
}
