import {useLayoutEffect, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {AppNavigator} from './components';
import {PlatformComponentsContext} from './components/generic';
import {QueryProvider} from './components/generic/data/QueryProvider';
import {AppThemeProvider} from './components/generic/layout/AppThemeProvider';
import {Startup} from './components/startup';
import {ErrorBoundary} from './components/startup/ErrorBoundary';
import {resolveLanguageTag} from './models';
import type {PlatformComponents, PlatformServices} from './services/interfaces';
import {i18n} from './translation';

export type AppProps = {
  platform: PlatformServices;
  components: PlatformComponents;
};

export default function App({platform, components}: AppProps): ReactElement {
  // Android remounts the app, without restarting the services, when the system language changes.
  useLayoutEffect(() => {
    i18n.changeLanguage(
      resolveLanguageTag(platform.deviceInfo.getLanguageTags()),
    );
  }, [platform]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <PlatformComponentsContext value={components}>
            <QueryProvider appLifecycle={platform.appLifecycle}>
              <AppThemeProvider>
                <ErrorBoundary>
                  <Startup platform={platform}>
                    <AppNavigator />
                  </Startup>
                </ErrorBoundary>
              </AppThemeProvider>
            </QueryProvider>
          </PlatformComponentsContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
