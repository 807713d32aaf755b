import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { PillButton } from '@/components/kit/PillButton';
import { Sheet } from '@/components/kit/Sheet';
import { ActionCard } from '@/components/plan/ActionCard';
import { addToPlan } from '@/components/plan/addToPlan';
import { suggestActions, type Action } from '@/core/actions';
import type { TestPack } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';
import { openPlan } from '@/store/planNavigation';
import { useCurrentFlags } from '@/store/results';

interface ActionPlanSheetProps {
  result: Result;
  pack: TestPack;
  onClose: () => void;
}

export function ActionPlanSheet({ result, pack, onClose }: ActionPlanSheetProps): ReactElement {
  const { t } = useTranslation('plan');
  const currentFlags = useCurrentFlags();
  const actions = useMemo(() => suggestActions(pack, result, currentFlags), [pack, result, currentFlags]);

  const addAction = async (action: Action): Promise<void> => {
    // The sheet covers the snackbar and the Account screen, so it speaks a success and closes on anything else.
    const isAdded = await addToPlan(action, result.id, AccessibilityInfo.announceForAccessibility);
    if (!isAdded) onClose();
  };
  const showPlan = (): void => {
    onClose();
    openPlan();
  };

  return (
    <Sheet title={t('actions.sheetTitle')} onClose={onClose}>
      <AppText tone="quiet">{t(actions.length > 0 ? 'actions.sheetIntroduction' : 'actions.none')}</AppText>
      {actions.map((action) => (
        <ActionCard key={action.shortId} action={action} onAdd={() => addAction(action)} />
      ))}
      <PillButton label={t('actions.seePlan')} variant="tinted" onPress={showPlan} />
    </Sheet>
  );
}
