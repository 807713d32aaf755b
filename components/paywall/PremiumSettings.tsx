import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ManageSubscriptionRows } from '@/components/paywall/ManageSubscriptionRows';
import { useExpiryText } from '@/components/paywall/useExpiryText';
import { LinkRow, SettingsRow } from '@/components/settings/SettingsRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { useTier } from '@/store/useSessionStore';

function ActivePremiumRows(): ReactElement {
  const { t } = useTranslation('paywall');
  const expiryText = useExpiryText();
  return (
    <>
      <SettingsRow
        icon="diamond"
        accent="personality"
        title={t('headings.active.title')}
        detail={expiryText}
      />
      <ManageSubscriptionRows />
    </>
  );
}

export function PremiumSettings(): ReactElement {
  const { t } = useTranslation('paywall');
  const tier = useTier();
  return (
    <SettingsSection title={t('settings.title')}>
      {tier === 'premium' ? (
        <ActivePremiumRows />
      ) : (
        <LinkRow
          icon="diamond"
          accent="personality"
          title={t('settings.free')}
          detail={t('settings.freeDetail')}
          onPress={() => router.navigate('/paywall')}
        />
      )}
    </SettingsSection>
  );
}
