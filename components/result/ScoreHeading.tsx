import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import type { AccentName } from '@/constants/palette';
import { getPercentile } from '@/core/norms';
import type { ScoredScale } from '@/core/ranking';
import type { Score } from '@/core/schemas/records';
import { formatPercentileRank, formatScore } from '@/lib/scoreText';

const LINE_CLASSES = 'flex-row flex-wrap items-baseline justify-between gap-x-2';

interface ScoreHeadingProps {
  score: Score;
  scoreText?: string;
  note?: string;
  accent: AccentName;
}

/** A scale's name and score, over its band label and a short note. */
export function ScoreHeading({
  score,
  scoreText = formatScore(score),
  note,
  accent,
}: ScoreHeadingProps): ReactElement {
  return (
    <View>
      <View className={LINE_CLASSES}>
        <AppText weight="bold" className="shrink">
          {score.name}
        </AppText>
        <AppText variant="detail" tone="quiet">
          {scoreText}
        </AppText>
      </View>
      <View className={LINE_CLASSES}>
        <AppText variant="detail" weight="bold" tone={accent} className="shrink">
          {score.band}
        </AppText>
        {note !== undefined && (
          <AppText variant="caption" tone="quiet" className="shrink">
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Notes the rank in the sample, or else which way is better, if either is. */
export function ScaleHeading({ scale, accent }: { scale: ScoredScale; accent: AccentName }): ReactElement {
  const { t } = useTranslation('result');
  const { norms, direction } = scale.category;
  const rankNote = norms && formatPercentileRank(getPercentile(norms, scale.score.raw));
  const directionNote = direction === 'neutral' ? undefined : t(`score.directions.${direction}`);
  return <ScoreHeading score={scale.score} note={rankNote ?? directionNote} accent={accent} />;
}
