import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PillButton } from '@/components/kit/PillButton';
import { ScreenFooter } from '@/components/kit/Screen';
import { ActionPlanSheet } from '@/components/plan/ActionPlanSheet';
import type { ResultPack } from '@/components/result/useResultPack';
import type { Result } from '@/core/schemas/records';
import { getPaywallPath } from '@/lib/navigation';
import { showSnackbar } from '@/store/useSnackbarStore';

/** In a shorter window the buttons share one row, which leaves room for the summary or the support card. */
const MIN_STACKED_HEIGHT = 740;
const ROW_BUTTON_PROPS = { size: 'compact', layoutStyle: { flexGrow: 1, flexShrink: 1 } } as const;

interface ResultActionsProps extends Pick<ResultPack, 'pack' | 'isLocked'> {
  result: Result;
}

export function ResultActions({ result, pack, isLocked }: ResultActionsProps): ReactElement {
  const { t } = useTranslation('result');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isStacked = useWindowDimensions().height >= MIN_STACKED_HEIGHT;
  const buttonProps = isStacked ? {} : ROW_BUTTON_PROPS;
  const paywallPath = getPaywallPath({ feature: 'shorts', resultId: result.id });

  const openActions = (): void => {
    if (pack) setIsSheetOpen(true);
    else if (isLocked) router.navigate(paywallPath);
    else showSnackbar({ text: t('actions.unavailable'), tone: 'action' });
  };

  return (
    <ScreenFooter>
      <View className={clsx('gap-2', !isStacked && 'flex-row items-center')}>
        <PillButton
          {...buttonProps}
          label={t('actions.openShorts')}
          onPress={() => router.navigate(isLocked ? paywallPath : `/result/${result.id}/shorts`)}
        />
        <PillButton {...buttonProps} label={t('actions.addToPlan')} variant="tinted" onPress={openActions} />
      </View>
      {isSheetOpen && pack && (
        <ActionPlanSheet result={result} pack={pack} onClose={() => setIsSheetOpen(false)} />
      )}
    </ScreenFooter>
  );
}
