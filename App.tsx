import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ConfirmHost } from '@/components/ui/ConfirmHost';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { EnvironmentContext } from '@/hooks/core/useEnvironment';
import { Root } from '@/navigation/Root';
import { createStore } from '@/store';
import type { Environment } from '@/store/thunk';

/** Builds the app around the Firebase connection and device parts that an entry point hands in. */
export function createApp(environment: Environment) {
  const store = createStore(environment);

  return function App() {
    return (
      <GestureHandlerRootView style={styles.root}>
        <EnvironmentContext value={environment}>
          <StoreProvider store={store}>
            <SafeAreaProvider>
              <ThemeProvider>
                <ConfirmHost>
                  <Root />
                </ConfirmHost>
                <ToastHost />
              </ThemeProvider>
            </SafeAreaProvider>
          </StoreProvider>
        </EnvironmentContext>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1 } });
