import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LaunchGate } from './navigation/LaunchGate';
import { RenderErrorBoundary } from './navigation/RenderErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { DoubleTapGuard } from './shared/components/DoubleTapGuard';
import { ToastHost } from './shared/components/ToastHost';
import { ReducedMotionProvider } from './shared/hooks/useReducedMotion';
import { ServicesContext } from './shared/hooks/useServices';
import { i18n } from './shared/i18n/i18n';
import { createQueryClient, reloadQueries } from './shared/queryClient';
import { paperTheme } from './shared/theme/libraryThemes';
import { colors } from './shared/theme/tokens';

export function App({ services }) {
  const [queryClient] = useState(() => createQueryClient(services.platform.logger));
  useEffect(
    () => services.subscribeToChanges(() => reloadQueries(queryClient)),
    [services, queryClient],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider>
              <PaperProvider theme={paperTheme}>
                <ReducedMotionProvider>
                  <DoubleTapGuard>
                    <LaunchGate>
                      <RenderErrorBoundary>
                        <RootNavigator />
                      </RenderErrorBoundary>
                    </LaunchGate>
                  </DoubleTapGuard>
                  <ToastHost />
                </ReducedMotionProvider>
              </PaperProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
