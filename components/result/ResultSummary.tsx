import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/kit/Notice';
import { LoadingIndicator } from '@/components/kit/StateMessage';
import { ResultHero } from '@/components/painting/ResultHero';
import { ResultHeadline } from '@/components/result/ResultHeadline';
import { SummaryCard } from '@/components/result/SummaryCard';
import { TypeAxesCard } from '@/components/result/TypeAxesCard';
import type { ResultPack } from '@/components/result/useResultPack';
import { SupportCard } from '@/components/support/SupportCard';
import { RADII } from '@/constants/metrics';
import { getSafetyTopic } from '@/core/headline';
import { getMatchingPack } from '@/core/resultOutline';
import type { Result } from '@/core/schemas/records';

interface ResultSummaryProps extends ResultPack {
  result: Result;
}

function Scores({ result, pack, isLoading, isLocked, reloadPack }: ResultSummaryProps): ReactElement {
  const { t } = useTranslation(['result', 'common']);
  if (isLoading) return <LoadingIndicator />;

  const matchingPack = getMatchingPack(pack, result);
  return (
    <>
      {!pack && isLocked && <Notice icon="lock-closed" text={t('stored.lockedPack')} />}
      {!pack && !isLocked && (
        <Notice
          icon="cloud-offline"
          text={t('stored.missingPack')}
          action={{ label: t('common:tryAgain'), onPress: reloadPack }}
        />
      )}
      {pack && !matchingPack && <Notice icon="time" text={t('stored.otherVersion')} />}
      {result.typeCode && <TypeAxesCard result={result} pack={pack} />}
      {!result.typeCode && matchingPack && <SummaryCard result={result} pack={matchingPack} />}
    </>
  );
}

/** The first screenful of a Result. Only its scores wait for the pack. */
export function ResultSummary(props: ResultSummaryProps): ReactElement {
  const { t } = useTranslation('result');
  const { result, pack } = props;
  const { supportFlags, responsePattern } = result;
  const hasSafetyTopic = getSafetyTopic(supportFlags) !== undefined;

  return (
    <View>
      <ResultHero result={result} />
      <View className="gap-3 rounded-t-sheet bg-page px-4 pt-3.5" style={{ marginTop: -RADII.sheet }}>
        <ResultHeadline result={result} pack={pack} />
        <SupportCard flags={supportFlags} />
        {hasSafetyTopic && <Notice accent="mental" text={t('summary.safety')} />}
        {/* A report of fear or harm is never met with doubt. */}
        {responsePattern && !hasSafetyTopic && <Notice text={t(`responsePattern.${responsePattern}`)} />}
        <Scores {...props} />
        {result.areaId === 'mental' && supportFlags.length === 0 && (
          <Notice text={t('summary.notDiagnosis')} />
        )}
      </View>
    </View>
  );
}
