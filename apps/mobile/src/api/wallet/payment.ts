import { call, type InputArgs } from '@lcs/client/call';
import { keyOf, queryClient, refresh } from '@lcs/client/queries';
import { walletRoutes, type Transaction, type WalletSummary } from '@lcs/contracts/api/wallet';
import type { PinFields } from '@lcs/contracts/fields';
import { links } from '@lcs/contracts/links';
import type { RefusalCode } from '@lcs/contracts/messages/index';
import { isRefusal, Refusal } from '@lcs/contracts/refusal';
import type { InputOf, Route } from '@lcs/contracts/route';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { refusalToSpend } from '../../components/money/spending.model';
import { useAccount } from '../../context/session';
import {
  forgetPayment,
  pendingPaymentOf,
  rememberPayment,
  type PendingPayment,
} from './pendingPayment';

export interface PaymentSummary {
  title: string;
  /** In dirhams. */
  amount: number;
  facts?: { label: string; value: string }[];
  /** What the PIN will do, such as "Send". */
  action?: string;
  /** Called if the user closed the sheet in doubt and it was paid after all, to clear the form. */
  onPaidLater?: (transactionId: string) => void;
}

export type PaymentStage =
  | { name: 'confirm'; wasVoided: boolean }
  | { name: 'checking' }
  /** The fate of a payment whose screen no longer waits for it. */
  | { name: 'settled'; transaction: Transaction | null };

interface PaymentSheet {
  isOpen: boolean;
  /** While a request is in flight its key must not be settled, which would void it. */
  isSending: boolean;
  stage: PaymentStage;
  summary?: PaymentSummary;
}

interface Caller {
  userId: string;
  send: (key: string, pin: PinFields) => Promise<{ id: string }>;
  resolve: (transactionId: string | undefined) => void;
  reject: (refusal: Refusal) => void;
}

export const usePaymentSheet = create<PaymentSheet>(() => ({
  isOpen: false,
  isSending: false,
  stage: { name: 'checking' },
}));

let caller: Caller | undefined;
/** The last payment sent since the app started. */
let lastSent: Pick<PaymentSummary, 'onPaidLater'> & { key?: string; transactionId?: string } = {};

function show(stage: PaymentStage, summary = usePaymentSheet.getState().summary): void {
  usePaymentSheet.setState({ isOpen: true, stage, summary });
}

function release(): Caller | undefined {
  const waiting = caller;
  caller = undefined;
  usePaymentSheet.setState({ isOpen: false });
  return waiting;
}

function signedInId(): string | undefined {
  return useAccount.getState().user?.id;
}

/** So that the receipt opens even if the network drops right after the payment. */
function keepReceipt(receipt: Transaction): void {
  queryClient.setQueryData(keyOf(walletRoutes.receipt, { params: { id: receipt.id } }), receipt);
}

/**
 * Asks the user to confirm a payment with their PIN, and sends it once. Resolves to the
 * transaction's id, or to undefined if they backed out. Rejects, with the sheet closed, with any
 * refusal that another PIN would not cure.
 */
export function requestPayment<R extends Route & { isPayment: true }>(
  route: R,
  input: Omit<InputOf<R>, 'key'>,
  summary: PaymentSummary,
): Promise<string | undefined> {
  const userId = signedInId();
  if (caller || !userId) return Promise.resolve(undefined);
  const earlier = pendingPaymentOf(userId);
  if (earlier) {
    showChecking(earlier);
    return Promise.resolve(undefined);
  }
  const send: Caller['send'] = async (key, pin) => {
    const body = { ...(input as { body?: object }).body, ...pin };
    const args = [{ ...input, body, key }] as unknown as InputArgs<R, object>;
    const reply = await call(route, ...args);
    if (route.reply === walletRoutes.receipt.reply) keepReceipt(reply as Transaction);
    return reply as { id: string };
  };
  return new Promise((resolve, reject) => {
    caller = { userId, send, resolve, reject };
    show({ name: 'confirm', wasVoided: false }, summary);
  });
}

/** The cached figures may be stale, so it asks for new ones before it says no. */
async function assertAffordable(amount: number): Promise<void> {
  const refusal = (): Refusal | undefined => {
    const wallet = queryClient.getQueryData<WalletSummary>(keyOf(walletRoutes.wallet));
    return wallet && refusalToSpend(wallet, amount);
  };
  if (refusal()) await queryClient.refetchQueries({ queryKey: keyOf(walletRoutes.wallet) });
  const fresh = refusal();
  if (fresh) throw fresh;
}

/** `requestPayment` from the main balance. It asks for no PIN when the amount is known to be too high. */
export async function requestSpending<R extends Route & { isPayment: true }>(
  route: R,
  input: Omit<InputOf<R>, 'key'>,
  summary: PaymentSummary,
): Promise<string | undefined> {
  if (!isPaymentInDoubt()) await assertAffordable(summary.amount);
  return requestPayment(route, input, summary);
}

export function isPaymentInDoubt(): boolean {
  return pendingPaymentOf(signedInId() ?? '') !== undefined;
}

/** A payment's notice can arrive before its reply, or after. */
export function isPaidFromHere(receiptLink: string | null): boolean {
  return isPaymentInDoubt() || receiptLink === links.receipt(lastSent.transactionId ?? '');
}

export function showChecking({ title, amount }: PendingPayment): void {
  show({ name: 'checking' }, { title, amount });
}

/** A payment already sent stays pending, and its fate is shown once known. */
export function closePayment(): void {
  release()?.resolve(undefined);
}

/** Only the server's own "no" proves that nothing moved. */
function isFinal(error: unknown): error is Refusal {
  return isRefusal(error) && error.status < 500;
}

/** These leave the sheet open for another try. */
const RETRY_REFUSALS: RefusalCode[] = [
  'payment_not_saved',
  'wrong_pin',
  'frozen',
  'pin_not_set',
  'pin_required',
  'pin_proof_void',
];

function isWorthAnotherTry({ code, details }: Refusal): boolean {
  return RETRY_REFUSALS.includes(code) || details.field === 'pin';
}

/** Sends the open payment. Rejects with what the PIN prompt should show. */
export async function submitPayment(pin: PinFields): Promise<void> {
  const { summary, isSending } = usePaymentSheet.getState();
  if (!caller || !summary || isSending || pendingPaymentOf(caller.userId)) return;
  if (!onlineManager.isOnline()) throw new Refusal('payment_offline');
  const asker = caller;
  const { userId, send } = asker;
  const payment = { userId, key: randomUUID(), title: summary.title, amount: summary.amount };

  lastSent = { key: payment.key, onPaidLater: summary.onPaidLater };
  usePaymentSheet.setState({ isSending: true, stage: { name: 'confirm', wasVoided: false } });
  try {
    await rememberPayment(payment).catch(() => Promise.reject(new Refusal('payment_not_saved')));
    const { id } = await send(payment.key, pin);
    lastSent.transactionId = id;
    // With nobody waiting, the key stays: settling it fetches the receipt to show.
    if (caller !== asker) return;
    forgetPayment(payment);
    void refresh('/wallet');
    release()?.resolve(id);
  } catch (error) {
    if (caller !== asker) return;
    if (!isFinal(error)) return show({ name: 'checking' });
    forgetPayment(payment);
    if (isWorthAnotherTry(error)) throw error;
    void refresh('/wallet');
    release()?.reject(error);
  } finally {
    usePaymentSheet.setState({ isSending: false });
  }
}

/** Learns a pending payment's fate, never by sending it again. Unanswered, it stays pending. */
export async function settlePayment(payment: PendingPayment): Promise<void> {
  const { userId, key, title, amount } = payment;
  const reply = await call(walletRoutes.settle, { params: { key } }).catch(() => undefined);
  if (!reply || userId !== signedInId() || pendingPaymentOf(userId)?.key !== key) return;
  const { transaction } = reply;
  if (transaction) keepReceipt(transaction);
  forgetPayment(payment);
  void refresh('/wallet');
  if (!caller && transaction && lastSent.key === key) lastSent.onPaidLater?.(transaction.id);
  if (!caller) show({ name: 'settled', transaction }, { title, amount });
  else if (transaction) release()?.resolve(transaction.id);
  else show({ name: 'confirm', wasVoided: true });
}
