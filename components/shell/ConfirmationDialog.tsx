import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Overlay } from '@/components/kit/Overlay';
import { PillButton } from '@/components/kit/PillButton';
import { playHaptic } from '@/store/haptics';
import { useDialogStore } from '@/store/useDialogStore';

/** Shows the question that requestConfirmation asks. */
export function ConfirmationDialog(): ReactElement | null {
  const { t } = useTranslation();
  const confirmation = useDialogStore((state) => state.confirmation);

  useEffect(() => {
    if (confirmation?.isDestructive) playHaptic('caution');
  }, [confirmation]);

  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel = t('cancel'), isDestructive, respond } = confirmation;

  return (
    <Overlay label={title} onDismiss={() => respond(false)}>
      <View className="max-h-[85%] w-[88%] max-w-[400px] rounded-sheet border border-line bg-card">
        <ScrollView contentContainerClassName="gap-2 p-6">
          <AppText role="heading" variant="heading" className="text-center">
            {title}
          </AppText>
          <AppText tone="quiet" className="mb-3 text-center">
            {message}
          </AppText>
          {/* Reversed, so that the safe choice is first in focus order. */}
          <View className="flex-col-reverse gap-2">
            <PillButton label={cancelLabel} variant="tinted" onPress={() => respond(false)} />
            <PillButton
              label={confirmLabel}
              accent={isDestructive ? 'danger' : 'action'}
              onPress={() => respond(true)}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
