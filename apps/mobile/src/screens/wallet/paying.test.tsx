import { i18n } from '@lcs/client/language';
import { refresh } from '@lcs/client/queries';
import { withCheckDigit } from '@lcs/contracts/rules/walletNumber';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { notificationAsync } from 'expo-haptics';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { isShownLarge, useArrivals } from '../../api/wallet/arrivals';
import { leftToday, todayInLibya } from '../../components/money/spending.model';
import { readWalletCode, walletCode } from '../../components/money/walletCode.model';
import { toggleAmounts, usePrivateNoticeText } from '../../context/hiddenAmounts';
import { printPage, sharePdf } from '../../services/print';
import { answerCalls, renderInApp } from '../../testing/render';
import { ArrivalSheet } from './ArrivalSheet';
import { ContactChoice } from './ContactChoice';
import { posterOf } from './poster';
import { dayHeadings, receiptFacts, receiptText } from './transaction.model';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn((...path) => ({ uri: path.at(-1), move: jest.fn() })),
}));

const to = withCheckDigit('1234567');
const transfer = (id, change, more) => ({
  id,
  type: 'transfer',
  status: 'done',
  amount: Math.abs(change),
  change,
  returned: 0,
  counterparty: { name: 'Salma' },
  createdAt: '2027-03-01T10:00:00Z',
  ref: 'K7M2',
  ...more,
});

describe("a wallet's code", () => {
  it('carries an amount and any note', () => {
    const code = { to, amount: 12_500, note: 'خبز & حليب + 50%' };
    expect(readWalletCode(walletCode(code))).toEqual(code);
  });

  it('is still read as it was first printed', () =>
    expect(readWalletCode(`lcs://app/wallet/transfer?to=${to}`)).toEqual({ to }));

  it.each(['1e3', '-5', '1.5', '0', '999999999000'])('names no amount with %s', (amount) =>
    expect(readWalletCode(walletCode({ to, amount }))).toEqual({ to }),
  );

  it('goes on a poster, where a name stays text', async () => {
    const html = await posterOf(i18n.t, '<b>Huda', { to, amount: 2_000 });
    expect(html).toContain('<svg');
    expect(html).not.toContain('<b>');
  });
});

it('shares a receipt that says it was returned, without the phone that was typed', () => {
  const sent = transfer('a', -40_000, { paidTo: '+218912345678', returned: 40_000 });
  expect(JSON.stringify(receiptFacts(i18n.t, sent, 'Omar'))).toContain('5678');
  expect(receiptText(i18n.t, sent, 'Omar')).toMatch(/Status: Returned\n/);
  expect(receiptText(i18n.t, sent, 'Omar')).not.toContain('5678');
  expect(receiptText(i18n.t, { ...sent, returned: 500 }, 'Omar')).toMatch(
    /Partly returned\nReturned so far: \W*0\.5/,
  );
});

it('totals each Libyan day, and never a day that the next page may add to', () => {
  const afterMidnight = { createdAt: '2027-03-01T22:00:00Z' };
  const rows = [
    transfer('a', 5, afterMidnight),
    transfer('b', -2, afterMidnight),
    transfer('c', 9),
  ];
  expect([...dayHeadings(rows, { day: '2027-03-01' })]).toEqual([
    ['a', { day: '2027-03-02', totals: { moneyIn: 5, moneyOut: 2 } }],
    ['c', { day: '2027-03-01' }],
  ]);
});

it('gives the whole limit back after midnight, even from a cached wallet', () => {
  const wallet = { dailyLimit: 5000, spentToday: 4000 };
  expect(leftToday({ ...wallet, today: todayInLibya() })).toBe(1000);
  expect(leftToday({ ...wallet, today: '2020-01-01' })).toBe(5000);
});

it("hides a notice's amount with the other amounts", () => {
  const { result } = renderHook(usePrivateNoticeText);
  const notice = { kind: 'money_received', params: { amount: 40_000, name: 'Salma' } };
  expect(result.current(notice)).toContain('40');
  act(toggleAmounts);
  expect(result.current(notice)).toMatch(/received \W*••••\W* from/);
  act(toggleAmounts);
});

it('shows each new payment in turn, with a sound and a vibration, and none from before', async () => {
  const player = { seekTo: jest.fn(), play: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  const items = [transfer('old', 1_000)];
  answerCalls({ 'GET /wallet/transactions': () => ({ items: [...items], nextCursor: null }) });
  let arrivals;
  function Counter() {
    arrivals = useArrivals('2027-03-01', true);
    return <ArrivalSheet payment={arrivals.next} onShown={arrivals.markShown} />;
  }
  renderInApp(<Counter />);
  await waitFor(() => expect(arrivals.payments).toHaveLength(1));
  expect(arrivals.next).toBeUndefined();
  expect(isShownLarge({ kind: 'money_received' })).toBe(true);

  items.unshift(transfer('second', 7_000), transfer('first', 3_000));
  await act(() => refresh('/wallet'));
  expect(await screen.findByText(/\+3/)).toBeTruthy();
  fireEvent.press(screen.getByText('Done'));
  expect(await screen.findByText(/\+7/)).toBeTruthy();
  await waitFor(() => expect(player.play).toHaveBeenCalledTimes(2));
  expect(notificationAsync).toHaveBeenCalledTimes(2);
  screen.unmount();
  expect(isShownLarge({ kind: 'money_received' })).toBe(false);
});

it('asks for contacts only on a tap, and takes one Libyan mobile from one of them', async () => {
  const onChoose = jest.fn();
  renderInApp(<ContactChoice onChoose={onChoose} />);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  const pick = (granted, ...numbers) => {
    requestPermissionsAsync.mockResolvedValue({ granted });
    Contact.presentPicker.mockResolvedValue({
      getPhones: async () => numbers.map((number) => ({ number })),
    });
    fireEvent.press(screen.getByText('Choose from contacts'));
  };
  pick(false);
  expect(await screen.findByText(/Allow contacts/)).toBeTruthy();
  pick(true, '+44 7700 900123');
  expect(await screen.findByText(/no Libyan mobile/)).toBeTruthy();
  pick(true, '091-234 5678', '+218912345678', '0213334455');
  await waitFor(() => expect(onChoose).toHaveBeenLastCalledWith('+218912345678'));
  pick(true, '0912345678', '0921112222');
  fireEvent.press(await screen.findByText(/092.111.2222/));
  expect(onChoose).toHaveBeenLastCalledWith('+218921112222');
});

it('shares a PDF under its own name, and takes a closed print dialog for no failure', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'random.pdf' });
  await sharePdf('<p>', 'statement.pdf');
  expect(shareAsync.mock.lastCall[0]).toBe('statement.pdf');
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printPage('<p>')).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(new Error('No printer'));
  await expect(printPage('<p>')).rejects.toThrow('No printer');
});
