import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/kit/AppText';
import { PillButton } from '@/components/kit/PillButton';
import { PurchaseNotice } from '@/components/paywall/PurchaseNotice';
import { usePurchase } from '@/components/paywall/usePurchase';
import type { SubscriptionPlan } from '@/core/subscriptionPlans';

interface PurchaseActionsProps {
  /** Undefined until the store's plans have loaded. */
  plan: SubscriptionPlan | undefined;
  paywallPath: string;
}

export function PurchaseActions({ plan, paywallPath }: PurchaseActionsProps): ReactElement {
  const { t } = useTranslation('paywall');
  const { pendingAction, status, startRequest } = usePurchase(paywallPath);

  return (
    <>
      <PurchaseNotice status={status} />
      {plan && (
        <AppText variant="detail" tone="quiet" className="text-center">
          {t('priceSummary', {
            price: plan.displayPrice,
            period: t(`periods.${plan.period.unit}`, { count: plan.period.count }),
          })}
        </AppText>
      )}
      <PillButton
        label={t('buy')}
        isLoading={pendingAction === 'buy'}
        disabled={!plan || pendingAction === 'restore'}
        onPress={() => plan && startRequest({ action: 'buy', planId: plan.id })}
      />
      <PillButton
        label={t('restore')}
        variant="tinted"
        size="compact"
        isLoading={pendingAction === 'restore'}
        disabled={pendingAction === 'buy'}
        onPress={() => startRequest({ action: 'restore' })}
      />
    </>
  );
}
