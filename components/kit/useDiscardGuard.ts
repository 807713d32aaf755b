import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useBrowserExitGuard } from '@/lib/useBrowserExitGuard';
import { cancelConfirmation, requestConfirmation } from '@/store/useDialogStore';

/** Asks before any navigation removes the screen while `isDirty`. Returns a function that closes it once, without asking. */
export function useDiscardGuard(isDirty: boolean, closeScreen: () => void): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClosing = useRef(false);

  const confirmDiscard = (): Promise<boolean> =>
    requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });

  usePreventRemove(isDirty, async ({ data }) => {
    if (isClosing.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  useBrowserExitGuard(isDirty, confirmDiscard);
  // A browser lets a second Back through while the question is open.
  useEffect(() => cancelConfirmation, []);

  return () => {
    if (isClosing.current) return;
    isClosing.current = true;
    closeScreen();
  };
}
