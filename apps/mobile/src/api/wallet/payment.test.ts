import { keyOf, queryClient } from '@lcs/client/queries';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { forgetSession, signIn } from '../../context/session';
import { answerCalls } from '../../testing/render';
import {
  closePayment,
  requestPayment,
  settlePayment,
  submitPayment,
  usePaymentSheet,
} from './payment';
import { forgetPayment, pendingPaymentOf } from './pendingPayment';

const PIN = { pin: '482913' };
const TRANSFER = 'POST /wallet/transfer';
const open = () =>
  requestPayment(
    walletRoutes.transfer,
    { body: { to: '0912345678', amount: 40_000 } },
    { title: 'Transfer', amount: 40_000 },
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
