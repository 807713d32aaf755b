import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { GroupLabel } from '@/components/kit/SectionTitle';
import { Tag } from '@/components/kit/Tag';
import { ScaleBands, ScaleBar } from '@/components/result/scaleCharts';
import { ScaleHeading } from '@/components/result/ScoreHeading';
import { TrustLink } from '@/components/result/TrustLink';
import { getFirstRankedScales, isHeadlineWithheld } from '@/core/headline';
import { joinScores, type ScoredScale } from '@/core/ranking';
import { getResultSummary, isInMiddleBand } from '@/core/resultOutline';
import type { TestPack } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';
import { formatScore } from '@/lib/scoreText';

interface SummaryProps {
  result: Result;
  pack: TestPack;
}

interface MainScaleSummaryProps {
  result: Result;
  mainScale: ScoredScale;
  standouts: ScoredScale[];
}

function StandoutsLabel({ isTypical }: { isTypical?: boolean }): ReactElement {
  const { t } = useTranslation('result');
  return (
    <View className="-mb-1 -mt-2">
      <GroupLabel text={t(isTypical ? 'summary.typical' : 'summary.standouts')} />
    </View>
  );
}

function MainScaleSummary({ result, mainScale, standouts }: MainScaleSummaryProps): ReactElement {
  const { t } = useTranslation('result');
  const accent = result.areaId;
  return (
    <>
      <View className="gap-1">
        {isHeadlineWithheld(result) ? (
          <ScaleHeading scale={mainScale} accent={accent} />
        ) : (
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <AppText weight="bold">{t('summary.yourScore', { score: formatScore(mainScale.score) })}</AppText>
            <AppText variant="caption" tone="quiet">
              {t(`score.directions.${mainScale.category.direction}`)}
            </AppText>
          </View>
        )}
        <ScaleBands scale={mainScale} accent={accent} />
      </View>
      <AppText variant="detail">{mainScale.band.meaning}</AppText>
      {standouts.length > 0 && (
        <>
          <StandoutsLabel />
          <View className="flex-row flex-wrap gap-1.5">
            {standouts.map(({ score }) => (
              <Tag key={score.categoryId} label={score.band} accent={accent} />
            ))}
          </View>
        </>
      )}
    </>
  );
}

function StandoutSummary({
  result,
  pack,
  standouts,
}: SummaryProps & { standouts: ScoredScale[] }): ReactElement {
  const { t } = useTranslation('result');
  const tiedCount = getFirstRankedScales(pack, result.scores).length;
  const { norms } = standouts[0].category;
  const notes = [
    tiedCount > 1 && t('summary.tied', { count: tiedCount }),
    pack.test.isCentred && t('score.centred'),
    norms && t('summary.comparedWith', { sampleName: norms.sampleName }),
  ].filter(Boolean);

  return (
    <>
      <StandoutsLabel isTypical={joinScores(pack, result.scores).every(isInMiddleBand)} />
      {standouts.map((scale) => (
        <View key={scale.category.id} className="-mb-1.5">
          <ScaleHeading scale={scale} accent={result.areaId} />
          <ScaleBar score={scale.score} norms={scale.category.norms} accent={result.areaId} isAnimated />
        </View>
      ))}
      {notes.length > 0 && (
        <AppText variant="caption" tone="quiet">
          {notes.join(' ')}
        </AppText>
      )}
    </>
  );
}

/** The main scale or the few scales that stand out. `pack` is of the result's version. */
export function SummaryCard({ result, pack }: SummaryProps): ReactElement {
  const { mainScale, standouts } = getResultSummary(pack, result);
  return (
    <Card className="gap-2.5">
      {mainScale ? (
        <MainScaleSummary result={result} mainScale={mainScale} standouts={standouts} />
      ) : (
        <StandoutSummary result={result} pack={pack} standouts={standouts} />
      )}
      <TrustLink resultId={result.id} level={(mainScale ?? standouts[0]).category.evidenceLevel} />
    </Card>
  );
}
