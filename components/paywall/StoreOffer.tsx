import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/kit/Notice';
import { LoadingIndicator } from '@/components/kit/StateMessage';
import type { OfferProps } from '@/components/paywall/offerProps';
import { PaywallFrame } from '@/components/paywall/PaywallFrame';
import { PlanPicker } from '@/components/paywall/PlanPicker';
import { PremiumBenefits } from '@/components/paywall/PremiumBenefits';
import { PurchaseActions } from '@/components/paywall/PurchaseActions';
import { PurchaseTerms } from '@/components/paywall/PurchaseTerms';
import type { StoreName } from '@/lib/billing/billingTypes';
import { usePlans } from '@/store/billing';
import { useTier } from '@/store/useSessionStore';

export function StoreOffer({
  title,
  message,
  paywallPath,
  storeName,
  children,
}: OfferProps & { storeName: StoreName }): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const tier = useTier();
  const { data: plans = [], isFetching, refetch } = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans.at(0);

  return (
    <PaywallFrame
      title={title}
      message={message}
      footer={<PurchaseActions plan={plan} paywallPath={paywallPath} />}
    >
      {children}
      <PremiumBenefits />
      {plan && <PlanPicker plans={plans} selectedPlanId={plan.id} onSelect={setSelectedPlanId} />}
      {!plan && isFetching && <LoadingIndicator />}
      {!plan && !isFetching && (
        <Notice
          isAlert
          icon="cloud-offline"
          accent="caution"
          text={t('plans.unavailable')}
          action={{ label: t('common:tryAgain'), onPress: refetch }}
        />
      )}
      {tier === 'guest' && <Notice icon="person-circle" text={t('accountFirst')} />}
      <PurchaseTerms storeName={storeName} />
    </PaywallFrame>
  );
}
