import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/kit/PillButton';
import { ManageSubscriptionRows } from '@/components/paywall/ManageSubscriptionRows';
import { PaywallFrame } from '@/components/paywall/PaywallFrame';
import { PremiumBenefits } from '@/components/paywall/PremiumBenefits';
import { useExpiryText } from '@/components/paywall/useExpiryText';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { goBack } from '@/lib/navigation';

/** What a premium user sees in place of the plans. */
export function ActivePremium(): ReactElement {
  const { t } = useTranslation('paywall');
  const expiryText = useExpiryText();
  return (
    <PaywallFrame
      title={t('headings.active.title')}
      message={expiryText}
      footer={<PillButton label={t('done')} onPress={goBack} />}
    >
      <PremiumBenefits />
      <SettingsSection>
        <ManageSubscriptionRows />
      </SettingsSection>
    </PaywallFrame>
  );
}
