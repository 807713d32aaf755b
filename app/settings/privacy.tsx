import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { IconDisc } from '@/components/kit/Icon';
import { Screen, ScreenBody } from '@/components/kit/Screen';
import { TopBar } from '@/components/kit/TopBar';

const TOPICS = [
  { key: 'device', icon: 'phone-portrait', accent: 'action' },
  { key: 'account', icon: 'cloud-done', accent: 'mental' },
  { key: 'ai', icon: 'color-palette', accent: 'personality' },
  { key: 'purchases', icon: 'card', accent: 'social' },
  { key: 'crashes', icon: 'bug', accent: 'career' },
  { key: 'control', icon: 'shield-checkmark', accent: 'done' },
] as const;

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  return (
    <Screen>
      <TopBar title={t('title')} />
      <ScreenBody>
        <AppText tone="quiet">{t('introduction')}</AppText>
        {TOPICS.map(({ key, icon, accent }) => (
          <Card key={key} className="gap-2">
            <DetailRow
              title={t(`topics.${key}.title`)}
              leading={<IconDisc name={icon} accent={accent} size={36} />}
            />
            <AppText>{t(`topics.${key}.text`)}</AppText>
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}
