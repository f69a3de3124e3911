import { usePages } from '@lcs/client/queries';
import type { Notice } from '@lcs/contracts/api/notices';
import { walletRoutes, type Transaction } from '@lcs/contracts/api/wallet';
import { useEffect, useState } from 'react';
import { isPaidFromHere } from './payment';

let openCounters = 0;

/** A toast would only repeat what the screen already shows large. */
export function isShownLarge(notice: Notice): boolean {
  if (notice.kind === 'money_received') return openCounters > 0;
  return notice.kind === 'money_sent' && isPaidFromHere(notice.link);
}

interface Arrivals {
  /** The day's latest transfers to me, newest first. */
  payments: Transaction[];
  /** The oldest of those that came since the screen opened and have not been shown. */
  next: Transaction | undefined;
  markShown: (id: string) => void;
}

/** It compares lists, and not events, so a payment made while the socket was down still shows. */
export function useArrivals(day: string, isWatching: boolean): Arrivals {
  const query = { type: 'transfer', direction: 'in', from: day } as const;
  const list = usePages(walletRoutes.history, { query }, { persist: false });
  const payments = list.data ?? [];
  const [shown, setShown] = useState<string[]>();
  if (!shown && list.isSuccess && !list.isFetching) setShown(payments.map(({ id }) => id));

  useEffect(() => {
    if (!isWatching) return undefined;
    openCounters++;
    return () => void openCounters--;
  }, [isWatching]);

  const fresh = shown && isWatching ? payments.filter(({ id }) => !shown.includes(id)) : [];
  return {
    payments,
    next: fresh.at(-1),
    markShown: (id) => setShown((before = []) => [...before, id]),
  };
}
