import { Refusal } from '@lcs/contracts/refusal';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { toast } from 'sonner-native';
import { turnFingerprintOn, useFingerprint } from '../../api/security/fingerprint';
import { usePreferences } from '../../context/preferences';
import { forgetSession } from '../../context/session';
import { AccountLive } from '../../navigation/live/AccountLive';
import { push } from '../../services/push';
import { answerCalls, renderInApp } from '../../testing/render';
import { CodeAndPinForm } from './CodeAndPinForm';
import { blockingFreeze, secondsLeft } from './pin.view';
import { PinPrompt } from './PinPrompt';

jest.mock('../../services/push', () => ({ push: { onMessage: jest.fn() } }));

const OPEN = { hasPin: true, frozen: false, freezes: [], pinLockSec: null };
const GUARDED = expect.objectContaining({ requireAuthentication: true });
const keystore = jest.mocked(SecureStore);
let wallet;

beforeEach(() => {
  wallet = OPEN;
  useFingerprint.setState({ isOn: false });
  keystore.setItemAsync.mockReset().mockResolvedValue();
  keystore.deleteItemAsync.mockReset().mockResolvedValue();
  answerCalls({
    'GET /wallet': () => wallet,
    'PUT /wallet/pin': () => (wallet = OPEN),
    'POST /wallet/pin/proof': () => ({ pinProof: 'proof' }),
  });
});

async function fire(label, event, text?: string) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, event, text));
}
const type = (label, text) => fire(label, 'changeText', text);

it('sets a PIN first, then shows the tries left and the countdown', async () => {
  wallet = { ...OPEN, hasPin: false };
  const onSubmit = jest
    .fn()
    .mockRejectedValueOnce(new Refusal('wrong_pin', { triesLeft: 1 }))
    .mockRejectedValueOnce(new Refusal('frozen'));
  renderInApp(<PinPrompt onSubmit={onSubmit} />);
  await type('New PIN', '482913');
  await type('Repeat the PIN', '482913');
  await type('Wallet PIN', '٩٠٥١٧٢');
  await screen.findByText('Wrong PIN. Tries left: 1.');
  expect(onSubmit.mock.calls).toEqual([[{ pin: '905172' }]]);

  wallet = { ...OPEN, frozen: true, freezes: ['wrong_pins'], pinLockSec: 1800 };
  await type('Wallet PIN', '905172');
  await screen.findByText(/Try again in .(30:00|29:\d\d)/);
  expect(screen.queryByLabelText('Wallet PIN')).toBeNull();
});

it('empties only the refused row, and sends again once it is retyped', async () => {
  const onSubmit = jest.fn().mockRejectedValueOnce(new Refusal('wrong_code'));
  renderInApp(<CodeAndPinForm sentTo="+218912345678" needsPin action="Go" onSubmit={onSubmit} />);
  const turnOf = (label) => screen.getByLabelText(label).props.autoFocus;
  await type('Code', '111111');
  expect([turnOf('Code'), turnOf('Wallet PIN')]).toEqual([false, true]);
  await type('Wallet PIN', '482913');
  await screen.findByText('This code is wrong or has expired.');
  expect(turnOf('Code')).toBe(true);
  await type('Code', '00');
  expect(screen.queryByRole('alert')).toBeNull();
  await type('Code', '00654321');
  expect(onSubmit.mock.calls.map(([{ code, pin }]) => [code, pin])).toEqual([
    ['111111', '482913'],
    ['654321', '482913'],
  ]);
});

it('starts a PIN again when a digit is typed over a refused one', async () => {
  wallet = { ...OPEN, hasPin: false };
  renderInApp(<PinPrompt onSubmit={jest.fn()} />);
  await screen.findByLabelText('New PIN');
  await type('New PIN', '123456');
  await type('New PIN', '1234564');
  expect(screen.getByLabelText('New PIN').props.value).toBe('4');
});

it('keeps only the keyed hash, behind the fingerprint, and pays with it', async () => {
  await turnFingerprintOn('482913');
  expect(keystore.setItemAsync.mock.calls).toEqual([['pinProof', 'proof', GUARDED]]);
  keystore.getItemAsync.mockResolvedValue('proof');
  const onSubmit = jest.fn().mockResolvedValue(undefined);
  renderInApp(<PinPrompt onSubmit={onSubmit} />);
  await fire('Use fingerprint or face', 'press');
  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ pinProof: 'proof' }));
});

it('falls back to typing once a new finger has voided the kept hash', async () => {
  useFingerprint.setState({ isOn: true });
  keystore.getItemAsync.mockResolvedValue(null);
  const onSubmit = jest.fn();
  renderInApp(<PinPrompt onSubmit={onSubmit} />);
  await fire('Use fingerprint or face', 'press');
  await screen.findByText(/Type your PIN/);
  expect(screen.queryByLabelText('Use fingerprint or face')).toBeNull();
  expect(onSubmit).not.toHaveBeenCalled();
});

it("stays off when the phone's prompt is dismissed, and forgets the hash on sign-out", async () => {
  keystore.setItemAsync.mockRejectedValue(new Error('User canceled'));
  await turnFingerprintOn('482913');
  expect(useFingerprint.getState().isOn).toBe(false);
  await forgetSession();
  expect(keystore.deleteItemAsync).toHaveBeenCalledWith('pinProof', GUARDED);
});

it("lets an account be secured under the owner's freeze, but not under the PIN's lock", () => {
  expect(blockingFreeze({ freezes: ['owner'] })).toBe('owner');
  expect(blockingFreeze({ freezes: ['staff', 'owner'] }, true)).toBeUndefined();
  expect(blockingFreeze({ freezes: ['owner', 'wrong_pins'] }, true)).toBe('wrong_pins');
});

it('pops up a security alert even with pop-up notices off', async () => {
  usePreferences.setState({ showsToasts: false });
  renderInApp(<AccountLive />);
  const [[hear]] = push.onMessage.mock.calls;
  toast.mockClear();
  for (const kind of ['export_ready', 'pin_reset_started'])
    await act(async () => hear({ kind, params: {} }));
  usePreferences.setState({ showsToasts: true });
  expect(toast.mock.calls.map(([text]) => text)).toEqual([expect.stringMatching(/cancel it now/)]);
});

it('counts down from the reply, never below zero or above the wait', () => {
  expect([61_500, 9e9, -5000].map((now) => secondsLeft(1800, 0, now))).toEqual([1739, 0, 1800]);
});
