import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { AppFrame } from '@/components/shell/AppFrame';
import { ConfirmationDialog } from '@/components/shell/ConfirmationDialog';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { RootStack } from '@/components/shell/RootStack';
import { Snackbar } from '@/components/shell/Snackbar';
import { useAppFonts } from '@/components/shell/useAppFonts';
import { useDeviceState } from '@/components/shell/useDeviceState';
import { queryClient } from '@/lib/queryClient';

export { CrashBoundary as ErrorBoundary } from '@/components/shell/FailureScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const areFontsReady = useAppFonts();
  const deviceState = useDeviceState();
  const status = areFontsReady ? deviceState.status : 'loading';

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  return (
    <AppFrame>
      {status === 'failed' && <FailureScreen cause="storage" onRetry={deviceState.retry} />}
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
