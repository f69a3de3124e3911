import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** A screen that a link started the app on has nothing behind it, and Back would leave the app. */
export function useBackToHome(): void {
  const root = use(NavigationContainerRefContext);
  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      const state = root?.getRootState();
      const first = state?.routeNames[0];
      if (!first || root?.canGoBack() || state.routes[0]?.name === first) return false;
      root?.resetRoot({ routes: [{ name: first }] });
      return true;
    });
    return () => listening.remove();
  }, [root]);
}
