import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Tells cached reads and the socket when the phone goes offline or the app comes back. */
export function watchNetwork(): void {
  const report = ({ isConnected }: NetworkState): void =>
    onlineManager.setOnline(isConnected !== false);
  const ask = (): void => void getNetworkStateAsync().then(report, () => undefined);
  addNetworkStateListener(report);
  ask();
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // Android tells a sleeping app that it is offline, and a stale "offline" would block payments.
    if (state === 'active') ask();
  });
}
