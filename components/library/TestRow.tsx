import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EvidenceTag } from '@/components/evidence/EvidenceTag';
import { TouchableCard } from '@/components/kit/Card';
import { Chevron, DetailRow } from '@/components/kit/DetailRow';
import { Icon, IconDisc, toIconName } from '@/components/kit/Icon';
import { Tag } from '@/components/kit/Tag';
import { getTestPath } from '@/components/library/testAccess';
import type { TestStatus } from '@/components/library/useTestStatuses';
import type { TestSummary } from '@/core/schemas/content';

function LockIcon(): ReactElement {
  return (
    <View testID="lock-icon">
      <Icon name="lock-closed" tone="quiet" />
    </View>
  );
}

export const TestRow = memo(function TestRow({
  test,
  access,
  isDone,
  answeredCount,
}: TestStatus & { test: TestSummary }): ReactElement {
  const { t } = useTranslation(['library', 'evidence']);
  const isLocked = access === 'premium_required';
  const size = t('size', { count: test.itemCount, minutes: test.estMinutes });
  const progress =
    answeredCount === undefined ? undefined : { answered: answeredCount, total: test.itemCount };
  const spokenParts = [
    test.title,
    size,
    t(`evidence:levels.${test.evidenceLevel}`),
    progress && t('inProgressLabel', progress),
    isDone && t('done'),
    isLocked && t('locked'),
  ];

  return (
    <TouchableCard
      aria-label={spokenParts.filter(Boolean).join(', ')}
      isPadded={false}
      className="p-4"
      onPress={() => router.navigate(getTestPath(test.id, access))}
    >
      <DetailRow
        title={test.title}
        detail={size}
        leading={<IconDisc name={toIconName(test.icon)} accent={test.areaId} size={52} />}
        trailing={isLocked ? <LockIcon /> : <Chevron />}
      >
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          <EvidenceTag level={test.evidenceLevel} />
          {progress && <Tag label={t('inProgress', progress)} icon="time" accent="caution" />}
          {isDone && !progress && <Tag label={t('done')} icon="checkmark" accent="done" />}
        </View>
      </DetailRow>
    </TouchableCard>
  );
});
