import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import {
  ActivityIndicator,
  StatusBar,
  StyleSheet,
  useColorScheme,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { FailureScreen } from './components/FailureScreen';
import { ServicesContext, useServices } from './hooks/useServices';
import { useStoreValue } from './hooks/useStoreValue';
import { PALETTES } from './libs/theme/colors';
import { ColorSchemeContext, useTheme } from './libs/theme/useTheme';
import { RootNavigator } from './RootNavigator';
import type { Services } from './services/createServices';

function LaunchGate() {
  const { adapters, app } = useServices();
  const { colors } = useTheme();
  const launchStatus = useStoreValue('app', state => state.launchStatus);

  useEffect(() => {
    app.launchApp();
  }, [app]);

  useEffect(() => {
    if (launchStatus === 'ready' || launchStatus === 'failed') {
      adapters.splash.hideSplash();
    }
    return launchStatus === 'ready' ? app.subscribeToSystemEvents() : undefined;
  }, [adapters, app, launchStatus]);

  switch (launchStatus) {
    case 'ready':
      return <RootNavigator />;
    case 'failed':
      return <FailureScreen cause="launch" onRetry={app.launchApp} />;
    default:
      return (
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colors.brand}
          style={styles.fill}
        />
      );
  }
}

export function App({ services }: { services: Services }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = PALETTES[colorScheme];
  return (
    <GestureHandlerRootView
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <I18nextProvider i18n={services.i18n}>
              <ColorSchemeContext value={colorScheme}>
                <ErrorBoundary>
                  <LaunchGate />
                </ErrorBoundary>
              </ColorSchemeContext>
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
