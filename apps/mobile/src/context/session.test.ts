import { call } from '@lcs/client/call';
import { queryClient } from '@lcs/client/queries';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { Refusal } from '@lcs/contracts/refusal';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { verifyCode } from '../api/identity/signIn';
import { restoreQueryCache } from '../storage/queryCache';
import { savedStore, savedStoresLoaded } from '../storage/savedStore';
import { answerCalls } from '../testing/render';
import { forgetSession, restoreSession, signIn, signOut, useAccount, useToken } from './session';
import { beforeSessionEnds, useSignedOutReason } from './sessionEnding';

beforeEach(async () => {
  await savedStoresLoaded();
  await restoreSession();
  await signIn('the-token', { id: 'salma', name: 'Salma' });
});

it('keeps the token in the keychain and nowhere else', async () => {
  expect(await SecureStore.getItemAsync('token')).toBe('the-token');
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain('the-token');
});

it('stays signed in through a network failure, and signs out on a 401', async () => {
  answerCalls({});
  await expect(call(identityRoutes.me)).rejects.toMatchObject({ code: 'unreachable' });
  expect(useToken.getState()).toBe('the-token');

  answerCalls({ 'GET /me': () => Promise.reject({ code: 'signed_out' }) });
  await expect(call(identityRoutes.me)).rejects.toMatchObject({ code: 'signed_out' });
  expect([useToken.getState(), useAccount.getState().user]).toEqual([undefined, undefined]);
});

it('learns why the server signed it out', async () => {
  const refuse = () => Promise.reject({ code: 'signed_out', reason: 'pin_reset' });
  answerCalls({ 'GET /me': refuse, 'GET /auth/lock': refuse });
  await call(identityRoutes.me).catch(() => undefined);
  await waitFor(() => expect(useSignedOutReason.getState().reason).toBe('pin_reset'));
  await signIn('another-token', { id: 'salma', name: 'Salma' });
  expect(useSignedOutReason.getState().reason).toBeUndefined();
});

it("ends a session left offline at the next start, after its last steps, sparing the next user's", async () => {
  const heard = [];
  answerCalls({});
  await signOut();
  await signIn('huda-token', { id: 'huda', name: 'Huda' });
  beforeSessionEnds(async ({ userId }) => void heard.push(userId));
  answerCalls({
    'POST /auth/sign-out': ({ headers }) => {
      heard.push(headers.Authorization);
      return Promise.reject({ code: 'signed_out' });
    },
  });
  await restoreSession();
  await waitFor(async () => expect(await SecureStore.getItemAsync('leftSessions')).toBeNull());
  expect(heard.slice(-2)).toEqual(['salma', 'Bearer the-token']);
  expect(useToken.getState()).toBe('huda-token');
});

it('stays locked through a restart, with nothing of the last user', async () => {
  await signIn('locked-token');
  await restoreSession();
  expect([useToken.getState(), useAccount.getState()]).toEqual([
    'locked-token',
    { isLocked: true },
  ]);
});

it('drops a token that the keychain kept through a reinstall', async () => {
  useAccount.setState({}, true);
  await restoreSession();
  expect(await SecureStore.getItemAsync('token')).toBeNull();
});

it('signs in for this run when the keystore cannot save', async () => {
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error('Could not encrypt'));
  await signIn('another-token', { id: 'salma', name: 'Salma' });
  expect(useToken.getState()).toBe('another-token');
});

it("never shows one user's data to the next, even with no sign-out between", async () => {
  queryClient.setQueryData(['/wallet'], { balance: 5 });
  await signIn('huda-token', { id: 'huda', name: 'Huda' });
  expect(queryClient.getQueryData(['/wallet'])).toBeUndefined();
  expect(await SecureStore.getItemAsync('token')).toBe('huda-token');
});

it.each([
  ['samsung', 'SM-A125F', 'samsung SM-A125F'],
  ['Infinix', 'Infinix X688B', 'Infinix X688B'],
  ['', '', undefined],
])('names an Android phone of brand "%s" and model "%s"', async (Brand, Model, name) => {
  const stubs = [
    jest.replaceProperty(Platform, 'OS', 'android'),
    jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ Brand, Model }),
  ];
  const verify = jest.fn(() => ({ token: 'token', user: { id: 'salma' } }));
  answerCalls({ 'POST /auth/verify': verify });
  const sent = verifyCode({ id: 'id', code: '000000' });
  stubs[0].restore();
  stubs[1].mockRestore();
  await sent;
  expect(JSON.parse(verify.mock.calls[0][0].data).deviceName).toBe(name);
});

it('goes on saving a store whose file could not be read', async () => {
  await AsyncStorage.setItem('device/torn', '{"key":');
  const store = savedStore('device', 'torn', {});
  await savedStoresLoaded();
  store.setState({ key: 'kept' });
  await store.saved();
  expect(await AsyncStorage.getItem('device/torn')).toBe('{"key":"kept"}');
});

describe('the reads kept on disk', () => {
  const read = (path, data, persist = true) =>
    queryClient.fetchQuery({ queryKey: [path], queryFn: () => data, meta: { persist } });
  async function onDisk() {
    await jest.runAllTimersAsync();
    return AsyncStorage.getItem('user/reads');
  }

  beforeAll(() => {
    jest.useFakeTimers();
    return restoreQueryCache();
  });
  afterEach(onDisk);

  it('bring back only the first page of a list, marked stale, and nothing private', async () => {
    await read('/jobs', { pages: ['first', 'second'], pageParams: [null, 'cursor'] });
    await read('/me', { phone: '+218912345678' }, false);
    const saved = await onDisk();
    expect(saved).not.toContain('+218');

    queryClient.clear();
    await onDisk();
    await AsyncStorage.setItem('user/reads', saved);
    await restoreQueryCache();
    expect(queryClient.getQueryState(['/jobs'])).toMatchObject({
      data: { pages: ['first'], pageParams: [null] },
      isInvalidated: true,
    });
  });

  it('are no more than Android can read back, and none that the server has withdrawn', async () => {
    for (const path of ['/oldest', '/older', '/newer', '/deleted']) {
      await read(path, 'ن'.repeat(400_000));
      await jest.advanceTimersByTimeAsync(3000);
    }
    await expect(read('/deleted', Promise.reject(new Refusal('not_found')))).rejects.toThrow();
    const { queries } = JSON.parse(await onDisk()).clientState;
    expect(queries.map(({ queryKey: [path] }) => path)).toEqual(['/newer', '/older']);
  });

  it('are gone after sign-out, even one that was waiting to be written', async () => {
    await read('/wallet', 'a balance');
    expect(await onDisk()).toContain('/wallet');
    await read('/wallet/history', 'a receipt');
    await read('/wallet/months', 'a total');
    await forgetSession();
    expect(String(await onDisk())).not.toContain('/wallet');
  });
});
