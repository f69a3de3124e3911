import { useSearch, type Search } from '@lcs/client/useSearch';
import { useEffect } from 'react';
import { useSearchParams } from 'wouter';

/** A page's search box, which starts with the address's `?q=`. Search results link to it that way. */
export function useLinkedSearch(): Search {
  const search = useSearch();
  const linked = useSearchParams()[0].get('q');
  const { onChange } = search;
  useEffect(() => {
    if (linked) onChange(linked);
  }, [linked, onChange]);
  return search;
}
