import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BandStrip } from '@/components/charts/BandStrip';
import { DistributionChart } from '@/components/charts/DistributionChart';
import { DivergingBar } from '@/components/charts/DivergingBar';
import { ScoreBar } from '@/components/charts/ScoreBar';
import { AppText } from '@/components/kit/AppText';
import type { AccentName } from '@/constants/palette';
import { smoothFrequencies } from '@/core/evidence';
import { getErrorRange, getPercentile } from '@/core/norms';
import type { ScoredScale } from '@/core/ranking';
import type { Norms } from '@/core/schemas/content';
import type { Score } from '@/core/schemas/records';
import { getPosition } from '@/core/statistics';
import {
  describeErrorRange,
  describeScore,
  formatPercentileRank,
  getShortBandLabels,
  isSignedScale,
} from '@/lib/scoreText';

interface ScaleBarProps {
  score: Score;
  norms?: Norms;
  accent: AccentName;
  isAnimated?: boolean;
}

export function ScaleBar({ score, norms, accent, isAnimated }: ScaleBarProps): ReactElement {
  const barProps = { position: score.pct / 100, accent, isAnimated, label: describeScore(score, norms) };
  if (isSignedScale(score)) return <DivergingBar {...barProps} />;
  const averagePosition = norms && getPosition(norms.mean, { min: score.minScore, max: score.maxScore });
  return <ScoreBar {...barProps} averagePosition={averagePosition} />;
}

export function ScaleBands({ scale, accent }: { scale: ScoredScale; accent: AccentName }): ReactElement {
  const { t } = useTranslation('result');
  const { score, category, band } = scale;
  const labels = category.bands.map(({ label }) => label).join('; ');
  return (
    <BandStrip
      bandLabels={getShortBandLabels(category)}
      bandIndex={category.bands.indexOf(band)}
      positionInBand={getPosition(score.raw, { min: band.from, max: band.to })}
      accent={accent}
      label={`${describeScore(score)} ${t('charts.bands', { labels })}`}
    />
  );
}

interface SampleComparisonProps {
  score: Score;
  norms: Norms;
  accent: AccentName;
}

/** The sample's distribution with the person on it, and the same in words. */
export function SampleComparison({ score, norms, accent }: SampleComparisonProps): ReactElement {
  const { t } = useTranslation('result');
  const { sampleName, sampleSize } = norms;
  const rank = formatPercentileRank(getPercentile(norms, score.raw));
  const sample = t('percentile.ofSample', { sampleName, sampleSize });
  return (
    <>
      <DistributionChart
        frequencies={smoothFrequencies(norms)}
        scaleRange={{ min: score.minScore, max: score.maxScore }}
        value={score.raw}
        errorRange={getErrorRange(norms, score)}
        accent={accent}
        label={describeScore(score, norms)}
      />
      <AppText>
        <AppText weight="bold">{rank}</AppText> {sample} {describeErrorRange(score, norms)}
      </AppText>
    </>
  );
}
