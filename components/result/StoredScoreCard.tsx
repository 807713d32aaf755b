import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/kit/Card';
import { ScaleBar } from '@/components/result/scaleCharts';
import { ScoreHeading } from '@/components/result/ScoreHeading';
import type { AccentName } from '@/constants/palette';
import type { Score } from '@/core/schemas/records';
import { formatPercentileRank } from '@/lib/scoreText';

/** A score from its own stored fields, for a result without the pack of its version. */
export function StoredScoreCard({ score, accent }: { score: Score; accent: AccentName }): ReactElement {
  const { t } = useTranslation('result');
  const note =
    score.percentile === undefined
      ? undefined
      : t('percentile.ofUnnamedSample', { rank: formatPercentileRank(score.percentile) });
  return (
    <Card isPadded={false} className="px-card py-3">
      <ScoreHeading score={score} note={note} accent={accent} />
      <ScaleBar score={score} accent={accent} />
    </Card>
  );
}
