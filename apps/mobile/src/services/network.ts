import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Tells cached reads and the socket when the phone goes offline or the app comes back. */
export function watchNetwork(): void {
  const report = ({ isConnected }: NetworkState): void =>
    onlineManager.setOnline(isConnected !== false);
  addNetworkStateListener(report);
  getNetworkStateAsync().then(report, () => undefined);
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
