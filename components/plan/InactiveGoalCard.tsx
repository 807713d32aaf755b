import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { PillButton } from '@/components/kit/PillButton';
import { Touchable } from '@/components/kit/Touchable';
import { CATEGORY_APPEARANCES } from '@/components/plan/goalCategories';
import type { Goal } from '@/core/schemas/records';
import { updateGoal } from '@/store/goals';
import { openGoal } from '@/store/planNavigation';
import { reportSaveFailure, showSnackbar } from '@/store/useSnackbarStore';

export function InactiveGoalCard({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation('plan');
  const detail = `${t(`categories.${goal.category}`)} · ${t('frequency', { count: goal.targetPerWeek })}`;

  const restoreGoal = (): Promise<void> =>
    updateGoal(goal.id, { status: 'active' }).then(
      () => showSnackbar({ text: t('inactive.restored') }),
      reportSaveFailure,
    );

  return (
    <Card
      edge={CATEGORY_APPEARANCES[goal.category].accent}
      isPadded={false}
      className="flex-row items-center pr-3.5"
    >
      <Touchable layoutStyle={{ flex: 1 }} className="py-4 pl-4 pr-2" onPress={() => openGoal(goal.id)}>
        <DetailRow title={goal.title} detail={detail} />
      </Touchable>
      <PillButton
        size="compact"
        variant="tinted"
        label={t('inactive.restore')}
        aria-label={t('inactive.restoreLabel', { title: goal.title })}
        onPress={restoreGoal}
      />
    </Card>
  );
}
