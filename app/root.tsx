import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogBackground } from '../src/components/DialogBackground';
import { DoubleTapGuard } from '../src/components/DoubleTapGuard';
import { ErrorBoundary } from '../src/components/ErrorBoundary';
import { ErrorPage } from '../src/components/ErrorPage';
import { KeyboardContainer } from '../src/components/KeyboardContainer';
import { renderPaperIcon } from '../src/components/render-paper-icon';
import { DialogProvider } from '../src/context/DialogContext';
import { ServicesContext } from '../src/context/ServicesContext';
import { ToastProvider } from '../src/context/ToastContext';
import { useStartup } from '../src/hooks/useStartup';
import type { Device } from '../src/services/services';
import type { Storage } from '../src/storage/storage';
import { paperTheme } from '../src/theme';
import { Screens } from './screens';

/** Supplied by an entry point. Both must keep their identity between renders. */
interface RootProps {
  openStorage: () => Promise<Storage>;
  device: Device;
}

const PAPER_SETTINGS = { icon: renderPaperIcon };

function StartupContent({
  startup,
  retryStartup,
}: ReturnType<typeof useStartup>): ReactElement | null {
  useEffect(() => {
    if (startup.status !== 'loading') hideSplashScreen();
  }, [startup.status]);

  switch (startup.status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <ErrorPage
          title="Your data could not be opened"
          message={`${startup.message} Nothing has been changed or deleted.`}
          onRetry={retryStartup}
        />
      );
    case 'ready':
      return (
        <ServicesContext value={startup.services}>
          <ErrorBoundary>
            <DialogProvider>
              <DialogBackground>
                <Screens />
              </DialogBackground>
            </DialogProvider>
          </ErrorBoundary>
        </ServicesContext>
      );
  }
}

export function Root({ openStorage, device }: RootProps): ReactElement {
  const { startup, retryStartup } = useStartup(openStorage, device);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <DoubleTapGuard>
        <ToastProvider>
          <KeyboardContainer>
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
              <StartupContent startup={startup} retryStartup={retryStartup} />
            </PaperProvider>
          </KeyboardContainer>
        </ToastProvider>
      </DoubleTapGuard>
    </SafeAreaProvider>
  );
}
