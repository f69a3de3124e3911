import { connection } from '@lcs/client/connection';
import { i18n } from '@lcs/client/language';
import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import { withCheckDigit } from '@lcs/contracts/rules/walletNumber';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, Text } from 'react-native';
import { shareStatement, useHistory } from '../../api/wallet/wallet';
import { spellAmount } from '../../components/money/BigAmount';
import { Scanner } from '../../components/money/Scanner';
import { readWalletCode, walletCode } from '../../components/money/walletCode.model';
import { answerCalls, renderInApp } from '../../testing/render';
import { receiptText } from './transaction.model';
import { statementPeriods } from './wallet.model';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  CameraView: (props) => {
    const { View } = require('react-native');
    return <View testID="camera" {...props} />;
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../services/photos', () => ({}));

it.each([
  [1_000, 'en', '1 dinar'],
  [1_500, 'en', '1 dinar and 500 dirhams'],
  [1_500_000, 'en', '1500 dinars'],
  [2_005, 'ar', 'ديناران و5 دراهم'],
  [40_000, 'ar', '40 دينارًا'],
  [250, 'ar', '250 درهمًا'],
])('spells out %i dirhams in %s', (amount, language, words) =>
  expect(cleanTyped(spellAmount(i18n.getFixedT(language), amount))).toBe(cleanTyped(words)),
);

it('offers statement periods that cross a year and a leap day', () => {
  expect(statementPeriods('2028-03-31').lastMonth).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
  expect(statementPeriods('2027-01-06').threeMonths.from).toBe('2026-10-06');
});

it('writes a receipt with who paid whom, the Libyan time and the reference', () => {
  const received = {
    type: 'transfer',
    status: 'done',
    change: 40_000,
    counterparty: { name: 'Salma' },
    createdAt: '2027-03-01T22:30:00Z',
    ref: 'K7M2',
    note: null,
  };
  expect(receiptText(i18n.t, received, 'Omar')).toMatch(
    /From: Salma\nTo: Omar\nDate: 2 March 2027 · 00:30\nReference: K7M2$/,
  );
});

it("takes a wallet's code from the phone's camera, and no other code", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const walletNumber = withCheckDigit('1234567');
  const onFound = jest.fn();
  renderInApp(<Scanner read={readWalletCode} onFound={onFound} />);
  const camera = await screen.findByTestId('camera');
  fireEvent(camera, 'barcodeScanned', { data: `https://example.com/?to=${walletNumber}` });
  expect(screen.getByText("This is not a wallet's code.")).toBeTruthy();
  fireEvent(camera, 'barcodeScanned', { data: walletCode({ to: walletNumber }) });
  expect(onFound.mock.calls).toEqual([[{ to: walletNumber }]]);
});

it('says what else to do when the camera is refused, and scans once settings allow it', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  renderInApp(<Scanner read={readWalletCode} onFound={jest.fn()} />);
  expect(await screen.findByText(/The camera is not available/)).toBeTruthy();
  expect(screen.queryByTestId('camera')).toBeNull();

  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  AppState.addEventListener.mockClear();
  fireEvent.press(screen.getByText('Allow the camera'));
  await waitFor(() => expect(AppState.addEventListener).toHaveBeenCalled());
  expect(Linking.openSettings).toHaveBeenCalled();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(await screen.findByTestId('camera')).toBeTruthy();
});

it('searches on through pages that found nothing', async () => {
  const pages = {
    start: { items: [], nextCursor: 'older' },
    older: { items: [], nextCursor: 'oldest' },
    oldest: { items: [{ id: 'the rent' }], nextCursor: null },
  };
  answerCalls({ 'GET /wallet/transactions': ({ params }) => pages[params.cursor ?? 'start'] });
  const Found = () => <Text>{useHistory({ q: 'rent' }).data?.[0]?.id}</Text>;
  renderInApp(<Found />);
  expect(await screen.findByText('the rent')).toBeTruthy();
});

it('downloads a statement with the token, and shares only a file that arrived', async () => {
  connection.token = 'secret';
  const query = { from: '2027-01-01', to: '2027-01-31', separator: 'comma' };
  File.downloadFileAsync.mockRejectedValueOnce(new Error('status 429'));
  await expect(shareStatement(query)).rejects.toMatchObject({ code: 'download_failed' });
  File.downloadFileAsync.mockResolvedValueOnce({ uri: 'file:///statement.csv' });
  await shareStatement(query);
  expect(File.downloadFileAsync.mock.lastCall[2].headers).toEqual({
    Authorization: 'Bearer secret',
  });
  expect(shareAsync.mock.calls).toEqual([
    ['file:///statement.csv', expect.objectContaining({ mimeType: 'text/csv' })],
  ]);
});
