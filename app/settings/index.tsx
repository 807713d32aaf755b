import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody } from '@/components/kit/Screen';
import { TopBar } from '@/components/kit/TopBar';
import { AppearanceSettings } from '@/components/settings/AppearanceSettings';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <TopBar title={t('title')} />
      <ScreenBody>
        <AppearanceSettings />
      </ScreenBody>
    </Screen>
  );
}
