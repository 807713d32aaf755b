import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { IconDisc } from '@/components/kit/Icon';
import { PillButton } from '@/components/kit/PillButton';
import { Tag } from '@/components/kit/Tag';
import { useActiveGoal } from '@/components/plan/addToPlan';
import { CATEGORY_APPEARANCES } from '@/components/plan/goalCategories';
import type { IconName } from '@/constants/icons';
import type { ActionReason, RankedAction } from '@/core/actions';

const REASON_ICONS: Record<ActionReason, IconName> = {
  safety: 'heart',
  growth: 'leaf',
  trait: 'finger-print',
  strength: 'sunny',
};

interface ActionCardProps {
  action: RankedAction;
  onAdd: () => void;
}

/** A suggested goal and the reason for it. */
export function ActionCard({ action, onAdd }: ActionCardProps): ReactElement {
  const { t } = useTranslation('plan');
  const isAdded = useActiveGoal(action) !== undefined;
  const { template, reason, bandLabel } = action;
  const { accent } = CATEGORY_APPEARANCES[template.category];
  // One answer can raise a support flag in a reassuring band, so a safety action does not quote its band.
  const basis = reason === 'safety' ? t('actions.safetyBasis') : t('actions.basis', { band: bandLabel });

  const trailing = isAdded ? (
    <View accessible role="img" aria-label={t('actions.inPlan')} className="px-2">
      <IconDisc name="checkmark" accent="done" />
    </View>
  ) : (
    <PillButton
      size="compact"
      label={t('actions.add')}
      aria-label={t('actions.addLabel', { title: template.title })}
      onPress={() => onAdd()}
    />
  );

  return (
    <Card edge={accent} isPadded={false} className="gap-2 p-4">
      <DetailRow title={template.title} detail={basis} trailing={trailing} />
      <View className="flex-row flex-wrap items-center gap-2">
        <Tag label={t(`actions.reasons.${reason}`)} icon={REASON_ICONS[reason]} accent={accent} />
        <AppText variant="caption" tone="quiet">
          {t('frequency', { count: template.targetPerWeek })}
        </AppText>
      </View>
    </Card>
  );
}
