import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { PillButton } from '@/components/kit/PillButton';
import { ScreenFooter } from '@/components/kit/Screen';
import { TextLink } from '@/components/kit/TextLink';
import { getTestAccess } from '@/core/access';
import { countAnswers, type AttemptState, type StoredAttempt } from '@/core/attempts';
import type { Test } from '@/core/schemas/content';
import { abandonOpenAttempts } from '@/store/attempts';
import { requestConfirmation } from '@/store/useDialogStore';
import { useTier } from '@/store/useSessionStore';
import { reportSaveFailure } from '@/store/useSnackbarStore';

export function IntroActions({ test, state }: { test: Test; state: AttemptState }): ReactElement {
  const { t } = useTranslation('intro');
  // After premium ends, the open attempt is all that keeps the test unlocked.
  const canStartOver = getTestAccess(test, useTier()) === 'open';
  const openRunner = (): void => router.replace(`/test/${test.id}/run`);

  const startOver = async (attempt: StoredAttempt): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('startOver.title'),
      message: t('startOver.message', { count: countAnswers(attempt) }),
      confirmLabel: t('startOver.link'),
      isDestructive: true,
    });
    if (isConfirmed) await abandonOpenAttempts(test.id).then(openRunner, reportSaveFailure);
  };

  return (
    <ScreenFooter>
      {state.kind === 'resume' && (
        <View className="-my-2 min-h-touch flex-row items-center gap-2 px-1">
          <AppText variant="detail" tone="quiet" className="flex-1">
            {t('resumeDetail', { answered: countAnswers(state.attempt), total: test.itemCount })}
          </AppText>
          {canStartOver && <TextLink label={t('startOver.link')} onPress={() => startOver(state.attempt)} />}
        </View>
      )}
      <PillButton label={t(state.kind === 'new' ? 'start' : state.kind)} onPress={openRunner} />
    </ScreenFooter>
  );
}
