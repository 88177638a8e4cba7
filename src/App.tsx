import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {ErrorBoundary} from './components/ui/screen/ErrorBoundary';
import {AppearanceProvider} from './context/appearance.context';
import {type AppConfig, ConfigProvider} from './context/config.context';
import {PlatformProvider} from './context/platform.context';
import {ToastProvider} from './context/toast.context';
import {useDeviceSignals} from './hooks/useDeviceSignals';
import {RootNavigator} from './navigations/root.navigator';
import type {Platform} from './platform/platform';

interface AppProps {
  platform: Platform;
  config: AppConfig;
}

export function App({platform, config}: AppProps) {
  useDeviceSignals(platform);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PlatformProvider value={platform}>
            <AppearanceProvider>
              <ToastProvider>
                <ErrorBoundary onError={platform.crashReporter.reportError}>
                  <ConfigProvider value={config}>
                    <RootNavigator />
                  </ConfigProvider>
                </ErrorBoundary>
              </ToastProvider>
            </AppearanceProvider>
          </PlatformProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
