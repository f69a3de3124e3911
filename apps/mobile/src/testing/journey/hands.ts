// What a user, and the phone's system, can do to the running app.
import { call, callAs } from '@lcs/client/call';
import { i18n } from '@lcs/client/language';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { securityRoutes } from '@lcs/contracts/api/security';
import { webPath } from '@lcs/contracts/links';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { AppState, Linking } from 'react-native';
import { File, Paths } from '../disk';
import { isWireQuiet, radio } from './wire';

export const PIN = '482913';
export const CODE = '000000';

export const t = (key, values) => i18n.t(key, values);

const appStateListeners = new Set();
AppState.currentState = 'active';
AppState.addEventListener = (name, listener) => {
  if (name === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};
Linking.addEventListener.mockReturnValue({ remove() {} });

export function setAppState(state) {
  AppState.currentState = state;
  if (state === 'active') radio.isAsleep = false;
  return act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

/** Runs a task as the system would, and resolves to its result. */
export function runTask(name, data) {
  return defineTask.mock.calls.find(([defined]) => defined === name)[1]({ data });
}

/** Waits until the app has asked for all that it wants, and has drawn the replies. */
export async function settle() {
  for (let quietRounds = 0; quietRounds < 2; quietRounds = isWireQuiet() ? quietRounds + 1 : 0)
    await act(() => new Promise((resolve) => setTimeout(resolve, 5)));
}

/** Opens the server's own address for a screen, as a tap in another app would. */
export async function follow(link) {
  const url = `${process.env.JOURNEY_ORIGIN}${webPath(link)}`;
  await act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));
  await settle();
}

export const sees = async (text) => (await screen.findAllByText(text)).at(-1);

export async function press(name) {
  const button = await waitFor(() => screen.getAllByRole('button', { name, disabled: false }));
  await act(async () => void fireEvent.press(button.at(-1)));
}

export async function type(label, text) {
  const fields = await screen.findAllByLabelText(label);
  await act(async () => void fireEvent.changeText(fields.at(-1), text));
}

/** Writes a file into the phone's cache with ffmpeg, as a camera would. */
export function film(name, source) {
  const file = new File(Paths.cache, name);
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', ...source.split(' '), file.path]);
  return file.uri;
}

/** A new citizen on another phone. */
export async function newFriend(phone, name, city) {
  const { id } = await call(identityRoutes.requestCode, { body: { phone } });
  const { token } = await call(identityRoutes.verify, { body: { id, code: CODE } });
  const calls = (route, input) => callAs(token, route, { key: randomUUID(), ...input });
  const user = await calls(identityRoutes.updateMe, {
    body: { name, city, birthDate: '1994-03-12', interests: [] },
  });
  await calls(securityRoutes.setPin, { body: { pin: PIN } });
  return { ...user, calls };
}
