import type { Route } from '@lcs/contracts/route';
import { hasDesk, type Desk } from '@lcs/contracts/rules/desks';
import { create } from 'zustand';

/** The desks of the operator's current or last shift. */
export const useDesks = create<{ desks: readonly Desk[] }>(() => ({ desks: [] }));

/** Whether this operator may make a call. The server decides again; this only hides what is no use. */
export function useCan(route: Pick<Route, 'desks'> | undefined): boolean {
  return useDesks(({ desks }) => !route?.desks || hasDesk(desks, route.desks));
}

/** Those of the pages that one of this operator's desks has. */
export function useMine<Page extends { desks: readonly Desk[] }>(pages: Page[]): Page[] {
  const { desks } = useDesks();
  return pages.filter((page) => hasDesk(desks, page.desks));
}
