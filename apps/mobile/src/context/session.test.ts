import { call } from '@lcs/client/call';
import { accountRoutes } from '@lcs/contracts/api/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { savedStoresLoaded } from '../storage/savedStore';
import { answerCalls } from '../testing/render';
import { restoreSession, signIn, useAccount, useToken } from './session';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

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
  await expect(call(accountRoutes.me)).rejects.toMatchObject({ code: 'unreachable' });
  expect(useToken.getState()).toBe('the-token');

  answerCalls({ 'GET /me': () => Promise.reject({ code: 'signed_out' }) });
  await expect(call(accountRoutes.me)).rejects.toMatchObject({ code: 'signed_out' });
  expect([useToken.getState(), useAccount.getState().user]).toEqual([undefined, undefined]);
});

it('drops a token that the keychain kept through a reinstall', async () => {
  useAccount.setState({}, true);
  await restoreSession();
  expect(await SecureStore.getItemAsync('token')).toBeNull();
});
