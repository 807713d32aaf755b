import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { ScreenBody } from '@/components/kit/Screen';
import { FocusedHeading } from '@/components/runner/FocusedHeading';
import { SupportCard } from '@/components/support/SupportCard';
import { getAttemptFlags, type StoredAttempt } from '@/core/attempts';
import type { Item } from '@/core/schemas/content';

/** A page of its own, because above a question the card would push answer options off the screen. */
export function SupportBreak({
  items,
  attempt,
}: {
  items: Item[];
  attempt: StoredAttempt | undefined;
}): ReactElement {
  const { t } = useTranslation('runner');
  return (
    <ScreenBody>
      <View className="grow justify-center gap-4">
        <FocusedHeading text={t('supportBreak.title')} />
        <SupportCard flags={getAttemptFlags(items, attempt)} />
        <AppText tone="quiet" className="text-center">
          {t('supportBreak.message')}
        </AppText>
      </View>
    </ScreenBody>
  );
}
