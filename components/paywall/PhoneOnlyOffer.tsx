import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { IconDisc } from '@/components/kit/Icon';
import { PillButton } from '@/components/kit/PillButton';
import type { OfferProps } from '@/components/paywall/offerProps';
import { PaywallFrame } from '@/components/paywall/PaywallFrame';
import { PremiumBenefits } from '@/components/paywall/PremiumBenefits';
import { PurchaseNotice } from '@/components/paywall/PurchaseNotice';
import { usePurchase } from '@/components/paywall/usePurchase';

/** The Paywall of a device without a store. */
export function PhoneOnlyOffer({ title, message, paywallPath, children }: OfferProps): ReactElement {
  const { t } = useTranslation('paywall');
  const { pendingAction, status, startRequest } = usePurchase(paywallPath);
  const footer = (
    <>
      <PurchaseNotice status={status} />
      <PillButton
        label={t('restore')}
        variant="tinted"
        isLoading={pendingAction === 'restore'}
        onPress={() => startRequest({ action: 'restore' })}
      />
    </>
  );

  return (
    <PaywallFrame title={title} message={message} footer={footer}>
      {children}
      <PremiumBenefits />
      <Card edge="action">
        <DetailRow
          title={t('phoneOnly.title')}
          detail={t('phoneOnly.message')}
          leading={<IconDisc name="phone-portrait" accent="action" />}
        />
      </Card>
    </PaywallFrame>
  );
}
