import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { prefetchDeferredComponents } from '@/components/deferred/deferComponent';
import { AppFrame } from '@/components/shell/AppFrame';
import { ConfirmationDialog } from '@/components/shell/ConfirmationDialog';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { RootStack } from '@/components/shell/RootStack';
import { Snackbar } from '@/components/shell/Snackbar';
import { useAppFonts } from '@/components/shell/useAppFonts';
import { queryClient } from '@/lib/queryClient';
import { startBackgroundWork } from '@/store/lifecycle';
import { loadStores, useLaunchStore } from '@/store/useLaunchStore';

export { CrashBoundary as ErrorBoundary } from '@/components/shell/FailureScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const areFontsReady = useAppFonts();
  const launchStatus = useLaunchStore((state) => state.status);
  const status = areFontsReady ? launchStatus : 'loading';

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  useEffect(() => {
    if (status !== 'ready') return;
    prefetchDeferredComponents();
    return startBackgroundWork();
  }, [status]);

  return (
    <AppFrame>
      {status === 'failed' && <FailureScreen cause="storage" onRetry={loadStores} />}
      {status === 'ready' && (
        <QueryClientProvider client={queryClient}>
          <RootStack />
          <Snackbar />
          <ConfirmationDialog />
        </QueryClientProvider>
      )}
    </AppFrame>
  );
}
