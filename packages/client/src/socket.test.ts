import { SOCKET_SIGNED_OUT } from '@lcs/contracts/route';
import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { connection } from './connection';
import { queryClient } from './queries';
import { keepSocketOpen, onConnected } from './socket';

let sockets;
let stop;

class FakeSocket {
  sent = [];
  close = vi.fn();
  constructor(url, protocols) {
    sockets.push(Object.assign(this, { url, protocols }));
  }
  send(frame) {
    this.sent.push(JSON.parse(frame).event);
  }
  hear(event) {
    this.onmessage({ data: JSON.stringify({ event }) });
  }
}

const latest = () => sockets.at(-1);

/** Drops the link, and returns how long the next try took to come. */
function drop(code = 1006) {
  const droppedAt = Date.now();
  latest().onclose({ code });
  vi.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

function leaveAndReturn(awayMs) {
  focusManager.setFocused(false);
  // A phone runs no timers for an app in the background.
  vi.setSystemTime(Date.now() + awayMs);
  focusManager.setFocused(true);
}

beforeEach(() => {
  sockets = [];
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', FakeSocket);
  vi.spyOn(Math, 'random').mockReturnValue(1);
  Object.assign(connection, { origin: 'https://lcs.test', onSignedOut: vi.fn() });
  stop = keepSocketOpen('the-token');
});

afterEach(() => {
  stop();
  queryClient.clear();
  vi.useRealTimers();
});

it('offers the token as a protocol, and keeps it out of the address', () => {
  expect(latest()).toMatchObject({ url: 'wss://lcs.test/ws', protocols: ['bearer', 'the-token'] });
});

it('waits twice as long after each failure, up to 30 seconds, and afresh after a success', () => {
  const waits = Array.from({ length: 4 }, () => drop());
  expect(waits).toEqual([8000, 16_000, 30_000, 30_000]);
  latest().hear('ready');
  Math.random.mockReturnValue(0);
  expect(drop()).toBe(800);
});

it('refetches what is on screen and tells its listeners after a reconnect', async () => {
  let balance = 10;
  const wallet = new QueryObserver(queryClient, { queryKey: ['/wallet'], queryFn: () => balance });
  const listener = vi.fn();
  const stops = [wallet.subscribe(() => undefined), onConnected(listener)];
  await vi.advanceTimersByTimeAsync(0);
  balance = 25;
  latest().onclose({ code: 1006 });
  await vi.advanceTimersByTimeAsync(8000);
  expect(wallet.getCurrentResult().data).toBe(10);

  latest().hear('ready');
  await vi.advanceTimersByTimeAsync(0);
  expect(wallet.getCurrentResult().data).toBe(25);
  expect(listener).toHaveBeenCalledOnce();
  stops.forEach((each) => each());
});

it("signs out on the server's own close code, and on no other", () => {
  [1000, 1001, 1006, 1008, 1011].forEach((code) => drop(code));
  expect(connection.onSignedOut).not.toHaveBeenCalled();
  latest().onclose({ code: SOCKET_SIGNED_OUT });
  expect(connection.onSignedOut).toHaveBeenCalledOnce();
});

it('pings a quiet link, and replaces one that does not answer', () => {
  const [first] = sockets;
  first.hear('ready');
  vi.advanceTimersByTime(20_000);
  first.hear('pong');
  vi.advanceTimersByTime(20_000);
  expect(first.sent).toEqual(['ping', 'ping']);
  expect(first.close).not.toHaveBeenCalled();

  vi.advanceTimersByTime(28_000);
  expect(first.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('keeps its link through a glance elsewhere, and replaces it at once after a sleep', () => {
  latest().hear('ready');
  leaveAndReturn(5000);
  expect(sockets).toHaveLength(1);
  leaveAndReturn(60_000);
  expect(sockets).toHaveLength(2);
  expect(sockets[0].close).toHaveBeenCalled();
});

it('does not wait out its pause when the network returns', () => {
  onlineManager.setOnline(false);
  latest().onclose({ code: 1006 });
  onlineManager.setOnline(true);
  expect(sockets).toHaveLength(2);
  vi.advanceTimersByTime(5000);
  expect(sockets).toHaveLength(2);
});

it('closes a socket that opens after it was given up, and then tries no more', () => {
  stop();
  latest().close.mockClear();
  latest().onopen();
  expect(latest().close).toHaveBeenCalled();
  leaveAndReturn(60_000);
  vi.advanceTimersByTime(60_000);
  expect(sockets).toHaveLength(1);
});
