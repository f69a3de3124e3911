import './testing/natives';
import { i18n } from '@lcs/client/language';
import { links, webPath } from '@lcs/contracts/links';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { writeFileSync } from 'node:fs';
import { Linking } from 'react-native';
import { Directory, File, filesOnPhone, Paths } from './testing/disk';
import { watchSockets } from './testing/phone';
import { answerCalls } from './testing/render';
import { SAMPLE_ID, sampleReplies } from './testing/sampleReplies';

jest.mock('./services/direction');
jest.mock('tus-js-client', () => ({}));

const KEY = '5c0f1a52-8a0e-4a43-9d55-0d6d2f1f7b10';
const clip = (name) => ({ name, bytes: 3, durationSec: 20, width: 720, height: 1280 });
const outgoing = (name, progress) => ({
  id: name,
  video: clip(name),
  details: { caption: name, allowsComments: true },
  isPrepared: true,
  ...progress,
});

/** What the first release, version 0.1.0, keeps on a phone. Never edit this to suit a later one. */
const SAVED = {
  'device/preferences': {
    language: 'en',
    scheme: 'dark',
    dataSaver: true,
    showsToasts: true,
    deviceId: 'device',
  },
  'user/account': {
    user: {
      id: SAMPLE_ID,
      phone: '+218912345678',
      email: null,
      name: 'Salma Ali',
      city: 'tripoli',
      birthDate: '1994-03-12',
      interests: [],
      role: 'citizen',
      kycStatus: 'none',
      status: 'active',
      createdAt: '2026-12-01T10:00:00.000Z',
    },
  },
  'device/pendingPayments': {
    [SAMPLE_ID]: { userId: SAMPLE_ID, key: KEY, title: 'Transfer to Omar', amount: 40_000 },
  },
  'user/drafts': {
    job: { title: 'Baker wanted' },
    listing: { title: 'Blue sofa' },
    project: { title: 'Olive press' },
    group: { name: 'Dawn runners' },
    poll: { question: 'Which day?' },
    video: { caption: 'Planting a palm' },
  },
  'user/unsent': { [SAMPLE_ID]: 'Half a sentence' },
  'user/outbox': {
    queue: [
      { clientId: KEY, roomId: SAMPLE_ID, text: 'On my way', createdAt: '2027-01-01T10:00:00Z' },
    ],
  },
  'user/videoDraft': { video: clip('draft.mp4'), hasReadRules: true },
  'user/videoOutbox': {
    items: [
      outgoing('sent.mp4', { mediaId: 'sent' }),
      outgoing('cancelled.mp4', { mediaId: 'cancelled', isCancelled: true }),
      outgoing('refused.mp4', { failure: { code: 'upload_quota', details: {} } }),
    ],
  },
  'user/quran': { lastPage: 50, bookmarks: [2, 50], unsentRead: null, unsentMarks: { 50: true } },
};

const samples = sampleReplies({ filled: true });
const heard = {};
const hear =
  (name, reply) =>
  ({ data }) => ((heard[name] = JSON.parse(data)), reply);

async function open(link) {
  await act(async () =>
    Linking.addEventListener.mock.lastCall[1]({ url: `lcs:/${webPath(link)}` }),
  );
  await act(() => jest.advanceTimersByTimeAsync(200));
}

it('finds all that the first release left on a phone, and finishes what was under way', async () => {
  jest.useFakeTimers();
  for (const [key, value] of Object.entries(SAVED))
    await AsyncStorage.setItem(key, JSON.stringify(value));
  await SecureStore.setItemAsync('token', 'token');
  const folder = new Directory(Paths.document, 'outgoing-videos');
  folder.create();
  for (const name of ['draft', 'sent', 'cancelled', 'refused'])
    writeFileSync(new File(folder, `${name}.mp4`).path, 'mp4');

  const [message] = samples[`GET /rooms/${SAMPLE_ID}/messages`]().items;
  answerCalls({
    [`GET /rooms/${SAMPLE_ID}`]: samples[`GET /rooms/${SAMPLE_ID}`],
    'GET /videos/mine': () => ({ items: [], nextCursor: null }),
    'GET /videos/posted': () => ({ status: 'processing' }),
    'POST /videos': hear('video', { id: 'posted' }),
    'DELETE /videos/uploads/cancelled': hear('withdrawal', {}),
    [`POST /rooms/${SAMPLE_ID}/messages`]: hear('message', message),
    [`POST /wallet/payments/${KEY}/settle`]: hear('settling', { transaction: null }),
  });
  watchSockets();
  Linking.addEventListener.mockReturnValue({ remove() {} });
  Linking.getInitialURL.mockResolvedValue(null);
  // Only now, since each store reads the disk as its module loads.
  const { App } = require('./App');
  render(<App />);
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(200));

  expect(screen.getByText(i18n.t('wallet.payment.voided'))).toBeTruthy();
  expect(heard).toMatchObject({
    settling: {},
    message: { clientId: KEY, text: 'On my way' },
    video: { mediaId: 'sent', caption: 'sent.mp4' },
    withdrawal: {},
  });
  expect(filesOnPhone().sort()).toEqual(['draft.mp4', 'refused.mp4', 'sent.mp4']);
  expect(require('./api/worship/reading').useReading.getState()).toMatchObject(SAVED['user/quran']);

  const everywhere = { includeHiddenElements: true };
  for (const [link, text] of [
    [links.newJob(), 'Baker wanted'],
    [links.newListing(), 'Blue sofa'],
    [links.newProject(), 'Olive press'],
    [links.newActivityGroup(), 'Dawn runners'],
    [links.newPoll(), 'Which day?'],
    [links.newVideo(), 'Planting a palm'],
    [links.chat(SAMPLE_ID), 'Half a sentence'],
  ]) {
    await open(link);
    expect([link, screen.queryAllByDisplayValue(text, everywhere).length]).toEqual([link, 1]);
  }
  await open(links.myVideos());
  expect(screen.getByText(i18n.t('refusals.upload_quota'), everywhere)).toBeTruthy();
});
