import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/kit/StateMessage';
import { AppFrame } from '@/components/shell/AppFrame';
import { getServices } from '@/lib/services';

interface FailureScreenProps {
  cause: 'storage' | 'crash';
  onRetry: () => void;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="rainy"
      title={t(cause === 'storage' ? 'storage.readFailedTitle' : 'crash.title')}
      message={t(cause === 'storage' ? 'storage.readFailedMessage' : 'crash.message')}
      action={{ label: t('tryAgain'), onPress: onRetry }}
    />
  );
}

export function CrashBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => getServices().crashReporter.recordError(error), [error]);
  return (
    <AppFrame>
      <FailureScreen cause="crash" onRetry={retry} />
    </AppFrame>
  );
}
