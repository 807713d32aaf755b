import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '@/components/kit/LoadingScreen';
import { Screen, ScreenBody } from '@/components/kit/Screen';
import { StateMessage } from '@/components/kit/StateMessage';
import { TopBar } from '@/components/kit/TopBar';
import type { TestPack } from '@/core/schemas/content';
import { getApiErrorCode } from '@/lib/api/ApiError';
import { reportUnexpectedError } from '@/store/api';
import { refreshContent, useTestPack } from '@/store/content';

interface PackGateProps {
  testId: string;
  /** An attempt begun on another device may need a newer version than this one has stored. */
  minVersion?: number;
  children: (pack: TestPack) => ReactElement;
}

/** Renders `children` with the test's pack, or a whole screen for its loading or failure. */
export function PackGate({ testId, minVersion = 1, children }: PackGateProps): ReactElement {
  const { t } = useTranslation();
  const { data: pack, error, isFetching, refetch } = useTestPack(testId);
  if (pack && pack.test.version >= minVersion) return children(pack);
  if (isFetching) return <LoadingScreen />;

  const isOffline = !error || getApiErrorCode(error) === 'offline';
  const retry = (): void => void (pack ? refreshContent().catch(reportUnexpectedError) : refetch());
  return (
    <Screen>
      <TopBar />
      <ScreenBody>
        <StateMessage
          icon={isOffline ? 'cloud-offline' : 'rainy'}
          title={t(isOffline ? 'pack.offlineTitle' : 'pack.failedTitle')}
          message={t(isOffline ? 'pack.offlineMessage' : 'pack.failedMessage')}
          action={{ label: t('tryAgain'), onPress: retry }}
        />
      </ScreenBody>
    </Screen>
  );
}
