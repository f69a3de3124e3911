import { keyOf, queryClient, usePages, useRecord } from '@lcs/client/queries';
import { chatRoutes } from '@lcs/contracts/api/chats';
import { marketRoutes } from '@lcs/contracts/api/market';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { answerCalls, renderInApp } from '../testing/render';
import { restoreQueryCache } from './queryCache';

const pagesOf = (...items) => ({ pages: [{ items, nextCursor: null }], pageParams: [null] });

async function read(queryKey, data) {
  await queryClient.fetchQuery({ queryKey, queryFn: () => data, meta: { persist: true } });
  await jest.advanceTimersByTimeAsync(1);
}

async function restart() {
  await jest.runAllTimersAsync();
  const saved = await AsyncStorage.getItem('user/reads');
  queryClient.clear();
  await jest.runAllTimersAsync();
  await AsyncStorage.setItem('user/reads', saved);
  await restoreQueryCache();
}

beforeAll(() => {
  jest.useFakeTimers();
  return restoreQueryCache();
});

it('keeps the balance, lists and chats however many listings are opened after them', async () => {
  const kept = [
    [keyOf(walletRoutes.wallet), { balance: 5 }],
    [keyOf(marketRoutes.list, { query: { city: 'tripoli' } }), pagesOf()],
    [keyOf(chatRoutes.messages, { params: { id: 'room' } }), pagesOf()],
  ];
  for (const [key, data] of kept) await read(key, data);
  const listing = (id) => keyOf(marketRoutes.one, { params: { id } });
  for (let id = 1; id <= 120; id++) await read(listing(id), { id });

  await restart();
  for (const [key, data] of kept) expect(queryClient.getQueryData(key)).toEqual(data);
  expect([1, 120].map((id) => queryClient.getQueryData(listing(id)))).toEqual([
    undefined,
    { id: 120 },
  ]);
});

it('never draws a saved reply of an older shape', async () => {
  await read(keyOf(chatRoutes.unread), { count: 2 });
  await read(keyOf(walletRoutes.wallet), { total: 5 });
  await read(keyOf(marketRoutes.mine), pagesOf({ id: 'old', name: 'Sofa' }));
  await restart();

  answerCalls({});
  const drawn = [];
  function Reader() {
    const reads = [
      useRecord(chatRoutes.unread),
      useRecord(walletRoutes.wallet),
      usePages(marketRoutes.mine),
    ];
    drawn.push(reads.map(({ data }) => data));
    return null;
  }
  renderInApp(<Reader />);
  expect(drawn[0]).toEqual([{ count: 2 }, undefined, undefined]);
});
