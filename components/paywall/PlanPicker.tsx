import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Icon } from '@/components/kit/Icon';
import { Tag } from '@/components/kit/Tag';
import { useTheme } from '@/components/kit/theme';
import { Touchable } from '@/components/kit/Touchable';
import { getSavingPercent, type SubscriptionPlan } from '@/core/subscriptionPlans';
import { playHaptic } from '@/store/haptics';

/** At the standard text size. Options that would be narrower wrap to a row each. */
const MIN_OPTION_WIDTH = 136;

interface PlanOptionProps {
  plan: SubscriptionPlan;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
}

function PlanOption({ plan, savingPercent, isSelected, onPress }: PlanOptionProps): ReactElement {
  const { t } = useTranslation('paywall');
  const textScale = useTheme().textScale * useWindowDimensions().fontScale;
  const { unit, count } = plan.period;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      layoutStyle={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_OPTION_WIDTH * textScale }}
      className={clsx(
        'grow rounded-card border-2 px-3.5 py-3',
        isSelected ? 'border-action bg-action-wash' : 'border-line bg-card',
      )}
      onPress={onPress}
    >
      <View className="flex-row items-center justify-between gap-2">
        <AppText weight="bold" className="shrink">
          {t(`periodNames.${unit}`, { count })}
        </AppText>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          tone={isSelected ? 'action' : 'quiet'}
        />
      </View>
      <AppText variant="heading" weight="heavy">
        {plan.displayPrice}
      </AppText>
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="detail" tone="quiet">
          {t(`periods.${unit}`, { count })}
        </AppText>
        {savingPercent > 0 && <Tag label={t('plans.saving', { percent: savingPercent })} accent="done" />}
      </View>
    </Touchable>
  );
}

interface PlanPickerProps {
  /** Savings are relative to the first. */
  plans: SubscriptionPlan[];
  selectedPlanId: string;
  onSelect: (planId: string) => void;
}

export function PlanPicker({ plans, selectedPlanId, onSelect }: PlanPickerProps): ReactElement {
  const { t } = useTranslation('paywall');
  const selectPlan = (planId: string): void => {
    onSelect(planId);
    playHaptic('choice');
  };
  return (
    <View role="radiogroup" aria-label={t('plans.label')} className="flex-row flex-wrap gap-2.5">
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={getSavingPercent(plan, plans[0])}
          isSelected={plan.id === selectedPlanId}
          onPress={() => selectPlan(plan.id)}
        />
      ))}
    </View>
  );
}
