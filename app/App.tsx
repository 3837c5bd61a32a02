import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetHost, ToastHost } from '~/components/ui';
import { SubscriptionSync } from '~/features/plus';
import { FormatterProvider } from '~/features/settings';
import { ServicesContext } from '~/hooks/useServices';
import type { Services } from '~/services';
import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { QueryProvider } from './providers/QueryProvider';
import { StartupGate } from './providers/StartupGate';
import { ThemeProvider } from './providers/ThemeProvider';

export interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <StartupGate>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <QueryProvider>
                  <FormatterProvider>
                    <SubscriptionSync />
                    <SheetHost>
                      <RootNavigator />
                    </SheetHost>
                    <ToastHost />
                  </FormatterProvider>
                </QueryProvider>
              </ErrorBoundary>
            </StartupGate>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
