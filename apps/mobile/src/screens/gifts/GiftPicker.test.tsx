import { GIFT_DRAWINGS } from '@lcs/contracts/api/gifts';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Path } from 'react-native-svg';
import { closeGiftSheet, openGiftSheet } from '../../api/gifts/giftSheet';
import { submitPayment, usePaymentSheet } from '../../api/wallet/payment';
import { signIn } from '../../context/session';
import { answerCalls, renderInApp } from '../../testing/render';
import { GiftPicker } from './GiftPicker';
import { GiftSheet } from './GiftSheet';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const items = GIFT_DRAWINGS.map((drawing, index) => ({
  id: drawing,
  drawing,
  name: { ar: drawing, en: drawing },
  price: (index + 1) * 1000,
  earned: index * 700,
}));

const wallet = { balance: 2000, dailyLimit: 5000, spentToday: 0, freezes: [] };
const target = { toId: 'huda', name: 'Huda', context: 'profile' };

async function confirmWithPin() {
  await waitFor(() => expect(usePaymentSheet.getState().isOpen).toBe(true));
  await act(() => submitPayment({ pin: '482913' }));
}

beforeEach(() => signIn('token', { id: 'salem' }));
afterEach(() => onlineManager.setOnline(true));

it('draws every gift natively, and offers only what can be paid for now', async () => {
  answerCalls({
    'GET /gifts': () => ({ items, nextCursor: null }),
    'GET /wallet': () => wallet,
  });
  renderInApp(<GiftPicker target={target} onSent={jest.fn()} />);
  await screen.findByText('Your balance');
  const tiles = screen.getAllByRole('radio');
  expect(tiles.filter((tile) => tile.findAllByType(Path).length > 0)).toHaveLength(items.length);
  expect(screen.getByRole('radio', { name: /olive/ })).toBeChecked();
  fireEvent.press(screen.getByText('jasmine'));
  expect(screen.getByText('A keepsake, with no cash value')).toBeTruthy();

  fireEvent.press(screen.getByText('tea'));
  expect(screen.getByText(/You need \W*1\W*LYD more/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: /^Send for/ })).toBeNull();

  fireEvent.press(screen.getByText('olive'));
  expect(screen.getByRole('button', { name: /^Send for/ })).toBeEnabled();
  act(() => onlineManager.setOnline(false));
  expect(screen.getByRole('button', { name: /^Send for/ })).toBeDisabled();
});

it('shows the new price of a gift that changed on the way', async () => {
  let offered = { ...items[0], earned: 700 };
  answerCalls({
    'GET /gifts': () => ({ items: [offered], nextCursor: null }),
    'GET /wallet': () => wallet,
    'POST /gifts'() {
      offered = { ...offered, price: 1500 };
      return Promise.reject({ code: 'gift_changed' });
    },
  });
  renderInApp(<GiftPicker target={target} onSent={jest.fn()} />);
  fireEvent.press(await screen.findByRole('button', { name: /^Send for \W*1\W*LYD/ }));
  await confirmWithPin();
  expect(await screen.findByRole('button', { name: /^Send for \W*1\.5/ })).toBeEnabled();
  expect(screen.getByText(/This gift has just changed/)).toBeTruthy();
});

it('sends ten of a gift on one PIN', async () => {
  const server = jest.fn(() => ({ id: 'sent' }));
  answerCalls({
    'GET /gifts': () => ({ items, nextCursor: null }),
    'GET /wallet': () => ({ ...wallet, balance: 50_000, dailyLimit: 50_000 }),
    'POST /gifts': server,
  });
  const onSent = jest.fn();
  renderInApp(<GiftPicker target={target} onSent={onSent} />);
  fireEvent.press(await screen.findByRole('radio', { name: '10' }));
  fireEvent.press(screen.getByRole('button', { name: /^Send for \W*20/ }));
  await confirmWithPin();
  expect(JSON.parse(server.mock.lastCall[0].data)).toMatchObject({ quantity: 10, price: 2000 });
  expect(onSent.mock.lastCall[0]).toMatchObject({ earned: 7000, name: { en: 'olive × 10' } });
});

it('celebrates a sent gift, even on a phone that cannot vibrate', async () => {
  jest.mocked(notificationAsync).mockRejectedValueOnce(new Error('No vibrator'));
  answerCalls({
    'GET /gifts': () => ({ items, nextCursor: null }),
    'GET /wallet': () => wallet,
    'POST /gifts': () => ({ id: 'sent' }),
  });
  openGiftSheet(target);
  renderInApp(<GiftSheet />);
  fireEvent.press(await screen.findByRole('button', { name: /^Send for/ }));
  await confirmWithPin();
  expect(await screen.findByText('Your gift has arrived')).toBeTruthy();
  expect(notificationAsync).toHaveBeenCalledWith('success');
  act(closeGiftSheet);
});
