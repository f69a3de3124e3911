import { call } from '@lcs/client/call';
import { currentLanguage } from '@lcs/client/language';
import {
  keyOf,
  queryClient,
  useListedRecord,
  usePages,
  useRecord,
  type PagedQuery,
} from '@lcs/client/queries';
import {
  walletRoutes,
  type DayTotals,
  type HistoryQuery,
  type RecentRecipient,
  type StatementQuery,
  type Transaction,
  type WalletSummary,
} from '@lcs/contracts/api/wallet';
import type { Page } from '@lcs/contracts/fields';
import type { ReplyOf } from '@lcs/contracts/route';
import type { InfiniteData, UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { shareDownload } from '../../services/share';

export type HistoryFilter = Pick<HistoryQuery, 'type' | 'direction' | 'q' | 'from' | 'to'>;

export function useWallet(): UseQueryResult<WalletSummary> {
  return useRecord(walletRoutes.wallet);
}

/** The server looks only so far back in one call, so this goes on past a page that found nothing. */
export function useHistory(query: HistoryFilter = {}): PagedQuery<Transaction> {
  const history = usePages(walletRoutes.history, { query });
  const lookFurther = useEffectEvent(() => {
    const key = keyOf(walletRoutes.history, { query });
    const last = queryClient.getQueryData<InfiniteData<Page<Transaction>>>(key)?.pages.at(-1);
    if (last?.nextCursor && last.items.length === 0)
      void history.fetchNextPage({ cancelRefetch: false });
  });
  useEffect(() => lookFurther(), [history.dataUpdatedAt]);
  return history;
}

export function useReceipt(id: string): UseQueryResult<Transaction> {
  return useListedRecord(walletRoutes.receipt, id, walletRoutes.history);
}

export function useReturns(id: string): PagedQuery<Transaction> {
  return usePages(walletRoutes.returns, { params: { id } });
}

export function useDayTotals(day: string | undefined): DayTotals | undefined {
  const query = { from: day, to: day };
  const options = { enabled: day !== undefined, persist: false };
  return useRecord(walletRoutes.days, { query }, options).data?.items[0];
}

export function useMonths(): UseQueryResult<ReplyOf<typeof walletRoutes.months>> {
  return useRecord(walletRoutes.months);
}

export function useWaiting(): ReplyOf<typeof walletRoutes.waiting> | undefined {
  return useRecord(walletRoutes.waiting).data;
}

export function useRecentRecipients(): RecentRecipient[] {
  return useRecord(walletRoutes.recentRecipients).data?.items ?? [];
}

export interface Recipient {
  /** A phone in E.164 form, a wallet number or a person's id. */
  address: string;
  name: string;
  isVerified?: boolean;
}

export async function lookUpRecipient(address: string): Promise<Recipient> {
  const { maskedName, isVerified } = await call(walletRoutes.lookUp, { body: { to: address } });
  return { address, name: maskedName, isVerified };
}

/** When this same amount went to this person a moment ago, from any of the user's devices. */
export async function lastRepeatedAt(to: string, amount: number): Promise<string | null> {
  return (await call(walletRoutes.lookUp, { body: { to, amount } })).repeatedAt;
}

export async function statementPage({ from, to }: StatementQuery): Promise<string> {
  const query = { from, to, language: currentLanguage() };
  return (await call(walletRoutes.printedStatement, { query })).html;
}

export function shareStatement({ from, to, ...format }: StatementQuery): Promise<void> {
  const query = new URLSearchParams({ from, to, ...format, language: currentLanguage() });
  return shareDownload({
    url: `${walletRoutes.statement.path}?${query.toString()}`,
    fileName: `statement-${from}-${to}.csv`,
    mimeType: 'text/csv',
  });
}
