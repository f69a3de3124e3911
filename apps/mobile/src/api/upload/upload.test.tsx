import { connection } from '@lcs/client/connection';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { MAX_VIDEO_BYTES, MEGABYTE } from '@lcs/contracts/api/media';
import { i18n } from '@lcs/client/language';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Camera } from 'expo-camera';
import { getVideoMetaData, Video } from 'react-native-compressor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { confirm } from '../../components/common/confirm';
import { UploadProgress } from '../../components/media/UploadProgress';
import { forgetSession, signIn, signOut } from '../../context/session';
import { useLink } from '../../services/network';
import { answerCalls } from '../../testing/render';
import { startCourier } from './courier';
import { chooseVideo, postDraft, recoverRecording, useVideoDraft } from './draft';
import { updateOutgoing, useActivity, useOutbox } from './outbox';
import { checkOutcomes, retryOutgoing } from './outcome';

const ME = { id: 'salma' };
const HD = { width: 1080, height: 1920 };

/** The phone's disk: each file's size, by its address. */
const mockDisk = new Map();

jest.mock('tus-js-client', () => jest.requireActual('tus-js-client/lib.es5/browser/index.js'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
  getVideoMetaData: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../components/common/confirm', () => ({ confirm: jest.fn() }));
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-file-system', () => {
  function entry(...parts) {
    const uri = parts.map((part) => part.uri ?? part).join('/');
    const copy = async (to) => void mockDisk.set(to.uri, mockDisk.get(uri));
    return {
      uri,
      name: uri.split('/').pop(),
      size: mockDisk.get(uri),
      exists: mockDisk.has(uri),
      create() {},
      copy,
      move: (to) => copy(to).then(() => mockDisk.delete(uri)),
      delete: () => mockDisk.delete(uri),
      open: () => ({ readBytes: (length) => new Uint8Array(length), close() {} }),
    };
  }
  const list = () => [...mockDisk.keys()].map((uri) => entry(uri));
  const Paths = { document: { uri: 'file:///files' }, cache: { uri: 'file:///cache', list } };
  return { File: entry, Directory: entry, Paths, FileMode: {} };
});

let server;
let stopCourier;
const events = { onPosted: jest.fn(), onWithdrawn: jest.fn(), onFailed: jest.fn() };

/** Enough of tus to hold one upload. `server.fault` may answer a request instead. */
class FakeRequest {
  upload = {};
  open(method) {
    this.method = method;
  }
  setRequestHeader() {}
  abort() {}
  getResponseHeader(name) {
    return {
      Location: '/media/uploads/m1',
      'Upload-Offset': server.held,
      'Upload-Length': server.length,
    }[name];
  }
  send(body) {
    server.log.push(this.method);
    const fault = server.fault?.(this.method);
    if (fault === 'silence') return;
    if (!fault && this.method === 'POST') server.held = 0;
    if (!fault && body) server.held += body.length;
    Object.assign(this, { status: fault?.status ?? 204, responseText: JSON.stringify(fault) });
    setTimeout(() => (fault === 'drop' ? this.onerror('lost') : this.onload()));
  }
}

function offer(launch, bytes, measures = {}, uri = 'file:///cache/picked.mp4') {
  mockDisk.set(uri, bytes);
  launch.mockResolvedValue({
    assets: [{ uri, duration: 60, width: 720, height: 1280, ...measures }],
  });
}

async function post(bytes = MEGABYTE, measures = {}) {
  server.length ??= bytes;
  offer(launchImageLibrary, bytes, measures);
  await chooseVideo('library');
  postDraft(useVideoDraft.getState().video, { caption: 'درس' });
  await jest.advanceTimersByTimeAsync(500);
}

const outbox = () => useOutbox.getState().items;
const cancelOutgoing = (id) => updateOutgoing(id, { isCancelled: true });
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const keptSizes = () => [...mockDisk.values()];

/** The compressor answers with a file of this size, which the phone measures at this length. */
function compressTo(bytes, duration = 60) {
  server.length = bytes;
  Video.compress.mockImplementation(async () => {
    mockDisk.set('file:///cache/small.mp4', bytes);
    return 'file:///cache/small.mp4';
  });
  getVideoMetaData.mockImplementation(async () => (duration ? { duration } : Promise.reject()));
}

async function press(key) {
  fireEvent.press(screen.getByRole('button', { name: i18n.t(key) }));
  await pass(500);
}

const afterFirstPart = (fault) => (method) => method === 'PATCH' && server.held > 0 && fault;

function answerAsServer() {
  answerCalls({
    'POST /videos': ({ data }) => (server.posts.push(JSON.parse(data)), { id: 'v1' }),
    'GET /videos/v1': () => server.video,
    'DELETE /videos/uploads/m1': () => (server.withdrawn++, {}),
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockDisk.clear();
  server = { log: [], posts: [], withdrawn: 0, video: { status: 'live' } };
  await signIn('token', ME);
  useLink.setState({ isCellular: false });
  focusManager.setFocused(true);
  global.XMLHttpRequest = FakeRequest;
  connection.origin = 'http://server';
  answerAsServer();
  useOutbox.setState({ items: [] });
  useVideoDraft.setState({}, true);
  stopCourier = startCourier(ME.id, events);
});
afterEach(() => stopCourier());

it('asks for the camera only to record, and leaves the gallery usable after a refusal', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(chooseVideo('camera')).rejects.toMatchObject({ code: 'camera_denied' });
  expect(launchCamera).not.toHaveBeenCalled();
  offer(launchImageLibrary, 5, {}, 'file:///DCIM/original.mp4');
  await chooseVideo('library');
  expect(useVideoDraft.getState().video.bytes).toBe(5);
  expect(mockDisk.has('file:///DCIM/original.mp4')).toBe(true);
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

it("deletes the spare copy that Android's picker leaves, and nothing else", async () => {
  mockDisk.set('file:///cache/rn_image_picker_spare.mp4', 5).set('file:///cache/photo.jpg', 1);
  offer(launchImageLibrary, 5, {}, 'file:///cache/rn_image_picker_chosen.mp4');
  await chooseVideo('library');
  expect(useVideoDraft.getState().video.bytes).toBe(5);
  expect([...mockDisk.keys()].filter((uri) => uri.includes('/cache/'))).toEqual([
    'file:///cache/photo.jpg',
  ]);
});

it('refuses a gallery video that is too long to be sent and trimmed', async () => {
  offer(launchImageLibrary, MEGABYTE, { duration: 190 });
  await chooseVideo('library');
  offer(launchImageLibrary, MEGABYTE, { duration: 901 });
  await expect(chooseVideo('library')).rejects.toMatchObject({
    details: { cause: 'video_too_long' },
  });
});

it('shrinks a 300 MB recording to 720p, sends that, and leaves no file behind', async () => {
  compressTo(MEGABYTE);
  await post(300 * MEGABYTE, { width: 1080, height: 2400 });
  expect(Video.compress.mock.calls[0][1]).toMatchObject({ maxSize: 1600 });
  expect([server.held, server.posts]).toEqual([MEGABYTE, [{ caption: 'درس', mediaId: 'm1' }]]);
  expect([outbox(), mockDisk.size]).toEqual([[], 0]);
});

it('sends the original when compression fails, unless it is too large', async () => {
  Video.compress.mockRejectedValue(new Error('no encoder'));
  await post(MEGABYTE, { width: 1080, height: 1920 });
  expect(server.posts).toHaveLength(1);
  await post(MAX_VIDEO_BYTES + 1);
  expect(outbox()).toMatchObject([{ failure: { details: { cause: 'video_too_large' } } }]);
});

it.each([
  ['a lost connection', afterFirstPart('drop')],
  ['a connection that goes silent', afterFirstPart('silence')],
  ['a proxy that cannot reach the server', () => server.held > 0 && { status: 502 }],
  [
    'a server whose database is down',
    afterFirstPart({ status: 503, code: 'unavailable', message: '' }),
  ],
])('waits out %s and a restart, and sends no byte twice', async (_name, fault) => {
  server.fault = fault;
  await post();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(useActivity.getState()).toEqual({ step: 'waiting', fraction: 0.5 });

  stopCourier();
  Object.assign(server, { fault: undefined, log: [] });
  stopCourier = startCourier(ME.id, events);
  await jest.advanceTimersByTimeAsync(500);
  expect([server.log, server.held, server.posts.length]).toEqual([['HEAD', 'PATCH'], MEGABYTE, 1]);
});

it('starts again when the server has swept the upload', async () => {
  const faults = [undefined, undefined, 'drop', { status: 404 }];
  server.fault = () => faults.shift();
  await post();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(server.log.join(' ')).toBe('POST PATCH PATCH HEAD POST PATCH PATCH');
  expect(events.onPosted).toHaveBeenCalledTimes(1);
});

it('keeps a refused video and its caption until the user retries', async () => {
  server.fault = () => ({ status: 429, code: 'upload_quota', message: '' });
  await post();
  expect(outbox()).toMatchObject([{ failure: { code: 'upload_quota' } }]);
  server.fault = undefined;
  retryOutgoing(outbox()[0].id);
  await jest.advanceTimersByTimeAsync(500);
  expect(server.posts).toMatchObject([{ caption: 'درس' }]);
});

it('takes back a video whose reply was lost, at the next sign-in if the session was lost too', async () => {
  answerCalls({});
  await post();
  cancelOutgoing(outbox()[0].id);
  await pass(60_000);
  stopCourier();
  await forgetSession();

  answerAsServer();
  stopCourier = startCourier('someone else', events);
  await pass(60_000);
  expect(server.withdrawn).toBe(0);
  stopCourier();
  stopCourier = startCourier(ME.id, events);
  await pass(60_000);
  expect([server.withdrawn, server.posts, outbox()]).toEqual([1, [], []]);
});

it('takes back a video cancelled offline before the sign-out reaches the server', async () => {
  answerCalls({});
  await post();
  cancelOutgoing(outbox()[0].id);
  stopCourier();
  await signOut();
  await pass(60_000);

  const heard = [];
  const hear = ({ method, headers }) => (heard.push(`${method} ${headers.Authorization}`), {});
  answerCalls({ 'DELETE /videos/uploads/m1': hear, [`POST ${identityRoutes.signOut.path}`]: hear });
  await pass(600_000);
  expect(heard).toEqual(['delete Bearer token', 'post Bearer token']);
});

it.each([
  [false, 1],
  [true, 0],
])('stops at the tap on Cancel, however long the answer takes (%s)', async (answer, posts) => {
  server.fault = afterFirstPart('drop');
  await post();
  render(<UploadProgress />);
  confirm.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 300_000, answer)));
  await press('upload.cancel');
  server.fault = undefined;
  await pass(290_000);
  expect(screen.getByText(i18n.t('upload.steps.paused'))).toBeVisible();
  expect(server.posts).toEqual([]);
  await pass(20_000);
  expect([server.posts.length, outbox(), mockDisk.size]).toEqual([posts, [], 0]);
});

it.each([
  ['28 bytes that no player can read', 28, null],
  ['only its first half', MEGABYTE / 2, 30],
])('sends the original when the compressor reports success with %s', async (_name, ...copy) => {
  compressTo(...copy);
  server.length = MEGABYTE;
  await post(MEGABYTE, HD);
  expect([server.held, server.posts.length, mockDisk.size]).toEqual([MEGABYTE, 1, 0]);
});

it('keeps the original while the server works, and lets it go once the video is live', async () => {
  compressTo(MEGABYTE);
  for (const status of ['processing', 'hidden']) {
    server.video = { status };
    await (status === 'processing' ? post(9 * MEGABYTE, HD) : checkOutcomes());
    expect(keptSizes()).toContain(9 * MEGABYTE);
  }
  server.video = { status: 'live' };
  await checkOutcomes();
  expect([server.posts.length, outbox(), keptSizes()]).toEqual([1, [], []]);
});

it('offers to save a video that the server found damaged, and retries with the original', async () => {
  compressTo(MEGABYTE);
  server.video = { status: 'failed', failure: 'damaged' };
  await post(2 * MEGABYTE, HD);
  render(<UploadProgress />);
  expect(screen.getByText(/missing or damaged/)).toBeVisible();
  await press('upload.save');
  expect(mockDisk.get(shareAsync.mock.lastCall[0])).toBe(2 * MEGABYTE);

  Object.assign(server, { length: 2 * MEGABYTE, video: { status: 'live' } });
  await press('common.retry');
  expect([server.held, server.withdrawn, keptSizes()]).toEqual([2 * MEGABYTE, 1, []]);
});

it('compresses again on coming back, when iOS gave up behind another app', async () => {
  Video.compress.mockImplementation(async (uri) => (focusManager.setFocused(false), uri));
  await post(150 * MEGABYTE, HD);
  await pass(60_000);
  expect(server.log).toEqual([]);
  compressTo(MEGABYTE);
  focusManager.setFocused(true);
  await pass(500);
  expect([server.held, server.posts.length]).toEqual([MEGABYTE, 1]);
});

it.each([
  ['the author agrees', () => press('upload.sendNow')],
  ['Wi-Fi comes', () => act(async () => useLink.setState({ isCellular: false }))],
])('holds a large file back from mobile data until %s', async (_name, release) => {
  useLink.setState({ isCellular: true });
  Video.compress.mockRejectedValue(new Error('no encoder'));
  server.fault = afterFirstPart('silence');
  await post(80 * MEGABYTE, HD);
  render(<UploadProgress />);
  expect(screen.getByText(/80\.0.* MB of your mobile data/)).toBeVisible();
  expect(server.log).toEqual([]);
  await release();
  await pass(500);
  expect(server.held).toBeGreaterThan(0);
});

it('finds a recording that the camera finished after Android had ended the app', async () => {
  mockDisk.set('file:///cache/rn_image_picker_lib_temp_empty.mp4', 0);
  mockDisk.set('file:///cache/rn_image_picker_lib_temp_filmed.mp4', MEGABYTE);
  getVideoMetaData.mockImplementation(async (uri) =>
    mockDisk.get(uri) ? { duration: 42, ...HD } : Promise.reject(),
  );
  expect([await recoverRecording(), await recoverRecording()]).toEqual([true, false]);
  expect(useVideoDraft.getState().video).toMatchObject({ durationSec: 42, bytes: MEGABYTE });
  expect(keptSizes()).toEqual([MEGABYTE]);
});

it('does not bring back a recording that the user backed out of', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  mockDisk.set('file:///cache/rn_image_picker_lib_temp_unwanted.mp4', MEGABYTE);
  launchCamera.mockResolvedValue({ didCancel: true });
  await chooseVideo('camera');
  expect(keptSizes()).toEqual([]);
});

it('keeps a file with no measurable picture away from the compressor', async () => {
  await post(MEGABYTE, { duration: 1, width: 0, height: 0 });
  expect(Video.compress).not.toHaveBeenCalled();
  expect(server.posts).toHaveLength(1);
});

it('cancels on the server and on the phone', async () => {
  server.fault = afterFirstPart('silence');
  await post();
  cancelOutgoing(outbox()[0].id);
  await jest.advanceTimersByTimeAsync(120_000);
  expect([server.log.at(-1), server.posts, outbox(), mockDisk.size]).toEqual(['DELETE', [], [], 0]);
});
