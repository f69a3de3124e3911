import { call } from '@lcs/client/call';
import { currentLanguage } from '@lcs/client/language';
import { usePages, useRecord, type PagedQuery } from '@lcs/client/queries';
import type { Wallet } from '@lcs/contracts/api/security';
import {
  walletRoutes,
  type HistoryQuery,
  type RecentRecipient,
  type StatementQuery,
  type Transaction,
} from '@lcs/contracts/api/wallet';
import type { ReplyOf } from '@lcs/contracts/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { shareDownload } from '../../services/share';

export type HistoryFilter = Pick<HistoryQuery, 'type' | 'direction' | 'q'>;

export function useWallet(): UseQueryResult<Wallet> {
  return useRecord(walletRoutes.wallet);
}

export function useHistory(query: HistoryFilter = {}): PagedQuery<Transaction> {
  return usePages(walletRoutes.history, { query });
}

export function useReceipt(id: string): UseQueryResult<Transaction> {
  return useRecord(walletRoutes.receipt, { params: { id } });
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
  /** A phone in E.164 form, or a wallet number. */
  address: string;
  name: string;
  isVerified?: boolean;
}

export async function lookUpRecipient(address: string): Promise<Recipient> {
  const { maskedName, isVerified } = await call(walletRoutes.lookUp, { body: { to: address } });
  return { address, name: maskedName, isVerified };
}

export function shareStatement({ from, to, separator }: StatementQuery): Promise<void> {
  const query = new URLSearchParams({ from, to, separator, language: currentLanguage() });
  return shareDownload({
    url: `${walletRoutes.statement.path}?${query.toString()}`,
    fileName: `statement-${from}-${to}.csv`,
    mimeType: 'text/csv',
  });
}
