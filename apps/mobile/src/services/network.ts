import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, Platform } from 'react-native';
import { create } from 'zustand';

/** Whether data is being paid for by the megabyte. */
export const useLink = create(() => ({ isCellular: false }));

/** expo-network never says so on the web, but Chromium does. */
function isBrowserOnCellular(): boolean {
  if (Platform.OS !== 'web') return false;
  return (navigator as { connection?: { type?: string } }).connection?.type === 'cellular';
}

/** Tells cached reads and the socket when the phone goes offline or the app comes back. */
export function watchNetwork(): void {
  const report = ({ isConnected, type }: NetworkState): void => {
    // First, so that whatever wakes on coming online knows the price.
    if (isConnected !== false)
      useLink.setState({ isCellular: type === 'CELLULAR' || isBrowserOnCellular() });
    onlineManager.setOnline(isConnected !== false);
  };
  const ask = (): void => void getNetworkStateAsync().then(report, () => undefined);
  addNetworkStateListener(report);
  ask();
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // Android tells a sleeping app that it is offline, and a stale "offline" would block payments.
    if (state === 'active') ask();
  });
}
