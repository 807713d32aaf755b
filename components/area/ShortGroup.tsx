import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompletedShortList } from '@/components/area/CompletedShortList';
import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { Icon } from '@/components/kit/Icon';
import { Meter } from '@/components/kit/Meter';
import { Notice } from '@/components/kit/Notice';
import { PillButton } from '@/components/kit/PillButton';
import { TextLink } from '@/components/kit/TextLink';
import type { TestPack } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';
import { buildShortReview, type ShortReview } from '@/core/shortReview';
import { getApiErrorCode } from '@/lib/api/ApiError';
import { getPaywallPath } from '@/lib/navigation';
import { useTestPack } from '@/store/content';
import { useCurrentFlags } from '@/store/results';
import { useRecordTable } from '@/store/useRecordStore';
import { useTier } from '@/store/useSessionStore';

interface ShortGroupProps {
  /** The results of one test, newest first. */
  results: Result[];
}

function GroupSummary({ result, review }: { result: Result; review: ShortReview }): ReactElement {
  const { t } = useTranslation(['area', 'shorts']);
  const { completedCount, readableCount } = review;
  if (readableCount === 0) return <DetailRow title={result.testTitle} detail={t('shorts:outdated.title')} />;

  const isFinished = completedCount === readableCount;
  const step = completedCount === 0 ? 'start' : 'continue';
  const openButton = (
    <PillButton
      size="compact"
      variant="tinted"
      label={t(`shorts.${step}`)}
      aria-label={t(`shorts.${step}Label`, { test: result.testTitle })}
      onPress={() => router.navigate(`/result/${result.id}/shorts`)}
    />
  );
  return (
    <>
      <DetailRow
        title={result.testTitle}
        detail={t('shorts:readCount', { completed: completedCount, total: readableCount })}
        trailing={isFinished ? <Icon name="checkmark-circle" tone="done" size={28} /> : openButton}
      />
      <Meter fraction={completedCount / readableCount} accent={isFinished ? 'done' : result.areaId} />
    </>
  );
}

function LoadedShortGroup({ pack, results }: ShortGroupProps & { pack: TestPack }): ReactElement {
  const { t } = useTranslation('area');
  const access = { tier: useTier(), currentFlags: useCurrentFlags() };
  const review = buildShortReview(pack, results, useRecordTable('shortProgress'), access);
  const [latestResult] = results;

  return (
    <Card role="group" aria-label={latestResult.testTitle} isPadded={false}>
      <View className="gap-2.5 p-4">
        <GroupSummary result={latestResult} review={review} />
      </View>
      <CompletedShortList completedShorts={review.completedShorts} latestResultId={latestResult.id} />
      {review.lockedCount > 0 && (
        <View className="border-t border-line px-4">
          <TextLink
            label={t('shorts.locked', { count: review.lockedCount })}
            icon="lock-closed"
            align="center"
            onPress={() => router.navigate(getPaywallPath({ feature: 'shorts', resultId: latestResult.id }))}
          />
        </View>
      )}
    </Card>
  );
}

/** One test's completed Shorts, with their count. */
export function ShortGroup({ results }: ShortGroupProps): ReactElement {
  const { t } = useTranslation(['area', 'common']);
  const [{ testId, testTitle }] = results;
  const { data: pack, error, refetch } = useTestPack(testId);
  if (pack) return <LoadedShortGroup pack={pack} results={results} />;

  return (
    <Card className="gap-3">
      <DetailRow title={testTitle} detail={error ? undefined : t('common:loading')} />
      {error && (
        <Notice
          icon="cloud-offline"
          text={t(getApiErrorCode(error) === 'offline' ? 'shorts.offline' : 'shorts.failed')}
          action={{ label: t('common:tryAgain'), onPress: refetch }}
        />
      )}
    </Card>
  );
}
