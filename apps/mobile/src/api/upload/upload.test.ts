import { connection } from '@lcs/client/connection';
import { MAX_VIDEO_BYTES, MEGABYTE } from '@lcs/contracts/api/media';
import { Camera } from 'expo-camera';
import { Video } from 'react-native-compressor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { answerCalls } from '../../testing/render';
import { startCourier } from './courier';
import { chooseVideo, postDraft, useVideoDraft } from './draft';
import { cancelOutgoing, retryOutgoing, useActivity, useOutbox } from './outbox';

/** The phone's disk: each file's size, by its address. */
const mockDisk = new Map();

jest.mock('tus-js-client', () => jest.requireActual('tus-js-client/lib.es5/browser/index.js'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));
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
const afterFirstPart = (fault) => (method) => method === 'PATCH' && server.held > 0 && fault;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockDisk.clear();
  server = { log: [], posts: [] };
  global.XMLHttpRequest = FakeRequest;
  connection.origin = 'http://server';
  answerCalls({ 'POST /videos': ({ data }) => (server.posts.push(JSON.parse(data)), {}) });
  useOutbox.setState({ items: [] });
  useVideoDraft.setState({}, true);
  stopCourier = startCourier(events);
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

it('refuses a gallery video of over three minutes', async () => {
  offer(launchImageLibrary, MEGABYTE, { duration: 182 });
  await expect(chooseVideo('library')).rejects.toMatchObject({
    details: { cause: 'video_too_long' },
  });
});

it('shrinks a 300 MB recording to 720p, sends that, and leaves no file behind', async () => {
  server.length = MEGABYTE;
  Video.compress.mockImplementation(async () => {
    mockDisk.set('file:///cache/small.mp4', MEGABYTE);
    return 'file:///cache/small.mp4';
  });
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
  stopCourier = startCourier(events);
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
  retryOutgoing(outbox()[0]);
  await jest.advanceTimersByTimeAsync(500);
  expect(server.posts).toMatchObject([{ caption: 'درس' }]);
});

it('takes back a video whose reply was lost, even when cancelled offline before a restart', async () => {
  answerCalls({});
  await post();
  cancelOutgoing(outbox()[0].id);
  await jest.advanceTimersByTimeAsync(60_000);
  stopCourier();

  const [create, withdraw] = [jest.fn(() => ({})), jest.fn(() => ({}))];
  answerCalls({ 'POST /videos': create, 'DELETE /videos/uploads/m1': withdraw });
  stopCourier = startCourier(events);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(withdraw).toHaveBeenCalledTimes(1);
  expect(create).not.toHaveBeenCalled();
  expect([outbox(), mockDisk.size]).toEqual([[], 0]);
});

it('takes back a video that arrived while the user was confirming the cancel', async () => {
  const withdraw = jest.fn(() => ({}));
  let id;
  answerCalls({
    'POST /videos': () => ({ id } = outbox()[0]),
    'DELETE /videos/uploads/m1': withdraw,
  });
  await post();
  expect(events.onPosted).toHaveBeenCalledTimes(1);
  cancelOutgoing(id);
  await jest.advanceTimersByTimeAsync(500);
  expect([withdraw.mock.calls.length, outbox()]).toEqual([1, []]);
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
