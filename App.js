import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from './components/CrashGuard';
import { AppearanceProvider } from './context/AppearanceContext';
import { translator } from './i18n';
import { AppRoot } from './navigation/AppRoot';
import { queryClient } from './stores/queryClient';

preventAutoHideAsync();

export default function App() {
  return (
    <I18nextProvider i18n={translator}>
      <AppearanceProvider>
        <SafeAreaProvider>
          <KeyboardProvider>
            <GestureHandlerRootView>
              <StatusBar style="light" />
              <CrashGuard>
                <QueryClientProvider client={queryClient}>
                  <AppRoot />
                </QueryClientProvider>
              </CrashGuard>
            </GestureHandlerRootView>
          </KeyboardProvider>
        </SafeAreaProvider>
      </AppearanceProvider>
    </I18nextProvider>
  );
}
