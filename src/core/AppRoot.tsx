import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { LibrarySkeleton } from '../components/library/LibrarySkeleton';
import { StartupFailureScreen } from '../components/screens/StartupFailureScreen';
import { ServicesContext } from '../hooks/useServices';
import { StoresContext } from '../hooks/useStores';
import type { Services } from '../services/Services';
import type { StartupStore } from '../stores/startupStore';
import { FONT_ASSETS } from '../theme/typography';
import { AppNavigation } from './AppNavigation';
import { ErrorBoundary } from './ErrorBoundary';
import { ThemeProvider } from './ThemeProvider';

interface AppRootProps {
  services: Services;
  startupStore: StartupStore;
}

export function AppRoot({ services, startupStore }: AppRootProps): ReactElement | null {
  const { phase, appearance, startApp } = useStore(startupStore);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const canDraw = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (canDraw) hideSplashScreen();
  }, [canDraw]);

  if (!canDraw) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider appearance={appearance}>
            {phase.status === 'loading' && <LibrarySkeleton />}
            {phase.status === 'failed' && (
              <StartupFailureScreen failure={phase.failure} onRetry={() => void startApp()} />
            )}
            {phase.status === 'ready' && (
              <StoresContext value={phase.stores}>
                <ErrorBoundary>
                  <AppNavigation />
                </ErrorBoundary>
              </StoresContext>
            )}
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
