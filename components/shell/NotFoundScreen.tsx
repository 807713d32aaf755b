import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody } from '@/components/kit/Screen';
import { StateMessage } from '@/components/kit/StateMessage';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody>
        <StateMessage
          icon="trail-sign"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('goHome'), onPress: () => router.dismissTo('/') }}
        />
      </ScreenBody>
    </Screen>
  );
}
