import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/kit/PillButton';
import { addToPlan, useActiveGoal } from '@/components/plan/addToPlan';
import { toAction } from '@/core/actions';
import type { Short } from '@/core/schemas/content';
import { openGoal } from '@/store/planNavigation';

interface AddToPlanButtonProps {
  short: Short;
  resultId: string;
}

/** Renders nothing for an insight. */
export function AddToPlanButton({ short, resultId }: AddToPlanButtonProps): ReactElement | null {
  const { t } = useTranslation('plan');
  const action = toAction(short);
  const goal = useActiveGoal(action);
  if (!action) return null;

  // The keys make these separate controls, so that a double tap on the first does not press the second.
  return goal ? (
    <PillButton
      key="open"
      label={t('actions.inPlan')}
      aria-label={t('actions.openGoal')}
      icon="checkmark"
      variant="tinted"
      accent="done"
      onPress={() => openGoal(goal.id)}
    />
  ) : (
    <PillButton
      key="add"
      label={t('actions.addToPlan')}
      icon="add"
      onPress={() => addToPlan(action, resultId)}
    />
  );
}
