import { queryClient } from '@lcs/client/queries';
import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigation } from './navigation/RootNavigation';
import { start } from './start';
import { flowing, useTheme } from './theme/theme';

void preventAutoHideAsync();

function StartedApp(): ReactNode {
  const { scheme, colors, isRtl } = useTheme();
  const dir = isRtl ? 'rtl' : 'ltr';
  return (
    <View
      {...{ dir }}
      // Set here too, for a phone that takes up a new direction only when it is next started.
      style={[{ flex: 1, backgroundColor: colors.page }, flowing(dir)]}
      onLayout={hideSplash}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <RootNavigation />
    </View>
  );
}

export function App(): ReactNode {
  const [isStarted, setStarted] = useState(false);
  useEffect(() => void start().then(() => setStarted(true)), []);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          {isStarted && <StartedApp />}
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
