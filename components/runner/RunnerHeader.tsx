import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Icon } from '@/components/kit/Icon';
import { Meter } from '@/components/kit/Meter';
import { TextLink } from '@/components/kit/TextLink';
import type { StoredAttempt } from '@/core/attempts';
import { estimateMinutesLeft } from '@/core/pace';
import type { Test } from '@/core/schemas/content';
import { listStamps } from '@/core/stamps';
import { goBack } from '@/lib/navigation';
import { useStableCallback } from '@/lib/useStableCallback';

const RunnerLinks = memo(function RunnerLinks({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation(['runner', 'common']);
  return (
    <View className="flex-row justify-between">
      <TextLink label={t('common:back')} icon="chevron-back" onPress={onBack} />
      <TextLink label={t('exit')} onPress={goBack} />
    </View>
  );
});

interface RunnerStatusProps {
  minutes: number;
  isLastItem: boolean;
  isSaved: boolean;
}

const RunnerStatus = memo(function RunnerStatus({
  minutes,
  isLastItem,
  isSaved,
}: RunnerStatusProps): ReactElement {
  const { t } = useTranslation('runner');
  const status = isLastItem ? t('lastItem') : t('minutesLeft', { minutes });
  return (
    <>
      {isSaved && <Icon name="checkmark-circle" tone="done" size={15} />}
      <AppText variant="detail" tone="quiet" className="shrink">
        {isSaved ? t('saved', { status }) : status}
      </AppText>
    </>
  );
});

interface RunnerHeaderProps {
  test: Test;
  attempt: StoredAttempt | undefined;
  itemOrder: number;
  isSaved: boolean;
  onBack: () => void;
}

export function RunnerHeader({ test, attempt, itemOrder, isSaved, onBack }: RunnerHeaderProps): ReactElement {
  const { t } = useTranslation('runner');
  const handleBack = useStableCallback(onBack);
  const minutes = estimateMinutesLeft(test, listStamps(attempt?.answers ?? {}));

  return (
    <View className="gap-2 px-4 pb-2 pt-2">
      <RunnerLinks onBack={handleBack} />
      <Meter fraction={itemOrder / test.itemCount} accent={test.areaId} label={t('progress')} />
      <View className="flex-row items-center gap-1">
        <AppText variant="detail" tone="quiet" className="grow">
          {t('position', { order: itemOrder, total: test.itemCount })}
        </AppText>
        <RunnerStatus minutes={minutes} isLastItem={itemOrder === test.itemCount} isSaved={isSaved} />
      </View>
    </View>
  );
}
