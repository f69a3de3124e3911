import { i18n } from '@lcs/client/language';
import { keyOf, queryClient } from '@lcs/client/queries';
import { chatRoutes } from '@lcs/contracts/api/chats';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { createElement } from 'react';
import { roomPreview, toLines } from '../../screens/chats/chats.model';
import { answerCalls, renderInApp } from '../../testing/render';
import { addToHistory, forgetOlderPages } from './history';
import { discardMessage, flushOutbox, queueMessage, retryMessage, useOutbox } from './outbox';
import { flushReadMarks, markRead } from './readMarks';
import { isWatching, useMessages } from './rooms';

jest.mock('../../services/keptPhotos/store', () => ({
  keptPhotos: { locate: async (photo) => (photo === 'kept-1' ? 'file:///kept-1' : undefined) },
}));

const SEND = 'POST /rooms/r/messages';
const me = { id: 'me', name: 'Salma' };
const queue = () => useOutbox.getState().queue;
const stored = (id, more = {}) => ({
  id,
  roomId: 'r',
  sender: me,
  text: id,
  createdAt: '2027-03-01T10:00:00Z',
  ...more,
});

function writeOffline(...contents) {
  onlineManager.setOnline(false);
  for (const content of contents) queueMessage({ roomId: 'r', text: '', ...content });
  onlineManager.setOnline(true);
}

/** Answers sends, throwing what `refuse` returns, and gives the bodies that it saw. */
function serve(refuse = () => undefined, others = {}) {
  const bodies = [];
  answerCalls({
    [SEND]({ data }) {
      const body = JSON.parse(data);
      const refusal = refuse(body, bodies.push(body));
      if (refusal) throw refusal;
      return stored(body.text, body);
    },
    ...others,
  });
  return bodies;
}

beforeEach(() => {
  jest.useFakeTimers();
  useOutbox.setState({ queue: [] });
});

it('retries a failed send under the same id, before anything written later', async () => {
  writeOffline({ text: 'a' }, { text: 'b' });
  const bodies = serve((_, count) => count === 1 && { code: 'unavailable' });
  await Promise.all([flushOutbox(), flushOutbox()]);
  expect(queue()).toHaveLength(2);

  await jest.runOnlyPendingTimersAsync();
  expect(bodies.map(({ text }) => text)).toEqual(['a', 'a', 'b']);
  expect(bodies[1].clientId).toBe(bodies[0].clientId);
  expect(queue()).toEqual([]);
});

it('keeps a refused message with its reason, sends the next, and can try it again', async () => {
  writeOffline({ text: 'a' }, { text: 'b' });
  serve((_, count) => count === 1 && { code: 'blocked' });
  await flushOutbox();
  expect(queue()).toMatchObject([{ text: 'a', failure: 'You cannot reach this person.' }]);

  retryMessage(queue()[0].clientId);
  await jest.runOnlyPendingTimersAsync();
  expect(queue()).toEqual([]);
});

it('keeps a photo whose upload is cut ahead of later text, and passes one that is gone', async () => {
  writeOffline({ photoUri: 'file:///gone.jpg' }, { photoUri: 'kept-1' }, { text: 'b' });
  let uploads = 0;
  const bodies = serve(undefined, {
    'POST /media'() {
      if (++uploads === 1) throw { code: 'unreachable' };
      return { id: 'photo' };
    },
  });
  await flushOutbox();
  expect(bodies).toEqual([]);

  await jest.runOnlyPendingTimersAsync();
  expect(bodies).toMatchObject([{ mediaId: 'photo' }, { text: 'b' }]);
  expect(queue()).toMatchObject([{ failure: expect.stringContaining('no longer on this phone') }]);
});

it('shows a room as read while offline, and tells the server when it can', async () => {
  const room = { id: 'r', type: 'private', unread: 2, lastMessage: stored('2') };
  const [inbox, badge] = [keyOf(chatRoutes.mine), keyOf(chatRoutes.unread)];
  queryClient.setQueryData(inbox, { pages: [{ items: [room] }], pageParams: [] });
  queryClient.setQueryData(badge, { count: 3 });
  answerCalls({});
  markRead('r', '2');
  markRead('r', '2');
  await jest.runOnlyPendingTimersAsync();
  expect(queryClient.getQueryData(inbox).pages[0].items).toMatchObject([{ unread: 0 }]);
  expect(queryClient.getQueryData(badge)).toEqual({ count: 2 });

  const marks = [];
  answerCalls({
    'POST /rooms/r/read': ({ data }) => ({ count: marks.push(JSON.parse(data).upTo) }),
  });
  await flushReadMarks();
  await flushReadMarks();
  expect(marks).toEqual(['2']);
});

it('lets other rooms go on while one waits', async () => {
  writeOffline({ roomId: 'stuck', text: 'a' }, { text: 'b' });
  serve();
  await flushOutbox();
  expect(queue()).toMatchObject([{ roomId: 'stuck' }]);
  discardMessage(queue()[0].clientId);
  await jest.runOnlyPendingTimersAsync();
});

it('shows in the list of chats that a message was not sent', async () => {
  writeOffline({ text: 'a' }, { text: 'b' });
  const preview = () => roomPreview(i18n.t, { id: 'r', lastMessage: stored('0') }, queue(), me.id);
  expect(preview()).toMatchObject({ text: 'Pending: b' });
  serve((_, count) => count === 1 && { code: 'blocked' });
  await flushOutbox();
  expect(preview()).toEqual({ text: 'Not sent: a', isRefused: true });
  discardMessage(queue()[0].clientId);
  expect(preview()).toEqual({ text: 'You: 0' });
});

it("keeps a busy room's first page small, and loses no message by it", () => {
  const queryKey = keyOf(chatRoutes.messages, { params: { id: 'r' } });
  const pages = () => queryClient.getQueryData(queryKey).pages;
  queryClient.setQueryData(queryKey, { pages: [{ items: [], nextCursor: '099' }], pageParams: [] });
  const ids = Array.from({ length: 120 }, (_, index) => String(100 + index));
  for (const id of ids) addToHistory(stored(id));
  expect(pages().flatMap(({ items }) => items.map(({ id }) => id))).toEqual(ids.reverse());
  expect(pages().map(({ nextCursor }) => nextCursor)).toEqual(['170', '099']);

  forgetOlderPages('r');
  expect(pages().map(({ items }) => items.length)).toEqual([50]);
  queryClient.removeQueries({ queryKey });
});

it('keeps a message that arrives while its history is being fetched', async () => {
  const queryKey = keyOf(chatRoutes.messages, { params: { id: 'r' } });
  const fetching = queryClient.fetchInfiniteQuery({
    queryKey,
    queryFn: async () => ({ items: [stored('1')], nextCursor: null }),
    initialPageParam: undefined,
  });
  addToHistory(stored('2'));
  addToHistory(stored('2'));
  await fetching;
  await jest.runOnlyPendingTimersAsync();
  expect(queryClient.getQueryData(queryKey).pages[0].items.map(({ id }) => id)).toEqual(['2', '1']);
});

it('draws a message once when its stored copy arrives before the reply', () => {
  writeOffline({ text: 'a' }, { text: 'b' });
  const lines = toLines([stored('a', { clientId: queue()[0].clientId })], queue(), me);
  expect(lines).toMatchObject([
    { text: 'b', isQueued: true },
    { text: 'a', isQueued: false, startsDay: true },
  ]);
});

it('leaves what arrives in the background unread until the app is opened again', async () => {
  const other = { id: 'other', name: 'Omar' };
  const marks = [];
  answerCalls({
    'GET /rooms/r/messages': () => ({ items: [stored('1', { sender: other })], nextCursor: null }),
    'POST /rooms/r/read': ({ data }) => ({ count: marks.push(JSON.parse(data).upTo) }),
  });
  function Room() {
    useMessages({ id: 'r', type: 'private', other });
    return null;
  }
  const after = (change) =>
    act(async () => {
      change();
      await jest.advanceTimersByTimeAsync(1);
    });
  renderInApp(createElement(Room));
  await after(() => undefined);
  await after(() => focusManager.setFocused(false));
  await after(() => addToHistory(stored('2', { sender: other })));
  expect([isWatching('r'), marks.at(-1)]).toEqual([false, '1']);

  await after(() => focusManager.setFocused(undefined));
  expect([isWatching('r'), marks.at(-1)]).toEqual([true, '2']);
});
