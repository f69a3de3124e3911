import { useState } from 'react';

/** The ticked rows of a `Table`. An id stays until it is cleared, so pick from the rows on show. */
export interface Selection {
  ids: ReadonlySet<string>;
  set: (ids: Iterable<string>) => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  return { ids, set: (chosen) => setIds(new Set(chosen)) };
}
