import { call } from '@lcs/client/call';
import { keyOf, queryClient } from '@lcs/client/queries';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { forgetSession, signIn } from '../../context/session';
import { answerCalls } from '../../testing/render';
import {
  closePayment,
  requestPayment,
  requestSpending,
  settlePayment,
  submitPayment,
  usePaymentSheet,
} from './payment';
import { forgetPayment, pendingPaymentOf, rememberPayment } from './pendingPayment';

const PIN = { pin: '482913' };
const TRANSFER = 'POST /wallet/transfer';
const open = (more) =>
  requestPayment(
    walletRoutes.transfer,
    { body: { to: '0912345678', amount: 40_000 } },
    { title: 'Transfer', amount: 40_000, ...more },
  );
const refuse = (refusal) => answerCalls({ [TRANSFER]: () => Promise.reject(refusal) });

function settleAs(transaction) {
  const pending = pendingPaymentOf('a');
  answerCalls({ [`POST /wallet/payments/${pending.key}/settle`]: () => ({ transaction }) });
  return settlePayment(pending);
}

beforeEach(() => signIn('token', { id: 'a' }));
afterEach(() => {
  closePayment();
  forgetPayment({ userId: 'a' });
  onlineManager.setOnline(true);
});

it('saves the key before sending, and sends once however often it is tapped', async () => {
  const onDisk = [];
  answerCalls({
    async [TRANSFER]({ headers }) {
      const saved = await AsyncStorage.getItem('device/pendingPayments');
      onDisk.push(saved.includes(headers['Idempotency-Key']));
      return { id: 'paid' };
    },
  });
  const taps = Promise.all([open(), open()]);
  await Promise.all([submitPayment(PIN), submitPayment(PIN)]);
  expect(await taps).toEqual(['paid', undefined]);
  expect(onDisk).toEqual([true]);
  const receiptKey = keyOf(walletRoutes.receipt, { params: { id: 'paid' } });
  expect(queryClient.getQueryData(receiptKey)).toEqual({ id: 'paid' });
  expect(pendingPaymentOf('a')).toBeUndefined();
});

it('sends nothing offline, or when the key cannot be saved', async () => {
  const server = jest.fn();
  answerCalls({ [TRANSFER]: server });
  void open();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
  await expect(submitPayment(PIN)).rejects.toMatchObject({ code: 'payment_not_saved' });
  onlineManager.setOnline(false);
  await expect(submitPayment(PIN)).rejects.toMatchObject({ code: 'payment_offline' });
  expect(server).not.toHaveBeenCalled();
});

it.each([
  [{ code: 'limit_exceeded', remaining: 5 }, { remaining: 5 }],
  [{ code: 'invalid', field: 'amount' }, { field: 'amount' }],
])('keeps a wrong PIN in the sheet, and hands %j back to the form', async (refusal, details) => {
  const paid = open().catch((error) => error.details);
  refuse({ code: 'wrong_pin' });
  await expect(submitPayment(PIN)).rejects.toMatchObject({ code: 'wrong_pin' });
  expect(usePaymentSheet.getState().isOpen).toBe(true);
  refuse(refusal);
  await submitPayment(PIN);
  expect(await paid).toEqual(details);
  expect(usePaymentSheet.getState().isOpen).toBe(false);
});

it('checks after a server fault, and asks for the PIN again only once the key is void', async () => {
  const paid = open();
  refuse({ code: 'server_error' });
  await submitPayment(PIN);
  expect(usePaymentSheet.getState().stage).toEqual({ name: 'checking' });
  await settleAs(null);
  expect(usePaymentSheet.getState().stage).toEqual({ name: 'confirm', wasVoided: true });
  await submitPayment(PIN);
  await settleAs({ id: 'landed' });
  expect(await paid).toBe('landed');
});

it('keeps a payment in doubt through a sign-out, and starts no other until it is settled', async () => {
  answerCalls({});
  void open();
  await submitPayment(PIN);
  closePayment();
  await forgetSession();
  await signIn('another token', { id: 'a' });
  expect(await open()).toBeUndefined();
  await settleAs({ id: 'landed' });
  expect(usePaymentSheet.getState()).toMatchObject({
    isOpen: true,
    stage: { name: 'settled', transaction: { id: 'landed' } },
  });
});

it('tells a form whose sheet was closed in doubt, only once its payment is known to be paid', async () => {
  const onPaidLater = jest.fn();
  for (const fate of [null, { id: 'landed' }]) {
    answerCalls({});
    void open({ onPaidLater });
    await submitPayment(PIN);
    closePayment();
    await settleAs(fate);
  }
  expect(onPaidLater.mock.calls).toEqual([['landed']]);
});

it('settles a payment in doubt that the first release saved', async () => {
  const saved = { a: { userId: 'a', key: 'from-before', title: 'Transfer', amount: 40_000 } };
  await jest.isolateModulesAsync(async () => {
    const storage = require('@react-native-async-storage/async-storage');
    await storage.setItem('device/pendingPayments', JSON.stringify(saved));
    const pending = require('./pendingPayment');
    await require('../../storage/savedStore').savedStoresLoaded();
    await rememberPayment(pending.pendingPaymentOf('a'));
  });
  await settleAs({ id: 'landed' });
  expect(usePaymentSheet.getState().stage).toMatchObject({ transaction: { id: 'landed' } });
});

it('asks for no PIN when fresh figures say that the amount is too high', async () => {
  const wallet = { balance: 10_000, held: 0, dailyLimit: 50_000, spentToday: 0 };
  answerCalls({ 'GET /wallet': () => ({ ...wallet }) });
  await queryClient.fetchQuery({
    queryKey: keyOf(walletRoutes.wallet),
    queryFn: () => call(walletRoutes.wallet),
  });
  const spend = () => requestSpending(walletRoutes.transfer, {}, { amount: 40_000 });
  await expect(spend()).rejects.toMatchObject({ code: 'insufficient_balance' });
  Object.assign(wallet, { balance: 90_000, spentToday: 20_000 });
  await expect(spend()).rejects.toMatchObject({ details: { remaining: 30_000 } });
  expect(usePaymentSheet.getState().isOpen).toBe(false);
  wallet.spentToday = 0;
  void spend();
  await waitFor(() => expect(usePaymentSheet.getState().isOpen).toBe(true));
});
