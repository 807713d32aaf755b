import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import type { AccentName } from '@/constants/palette';
import type { ScoredScale } from '@/core/ranking';
import type { Score } from '@/core/schemas/records';
import { formatScore, getScaleNote } from '@/lib/scoreText';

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

export function ScaleHeading({ scale, accent }: { scale: ScoredScale; accent: AccentName }): ReactElement {
  return <ScoreHeading score={scale.score} note={getScaleNote(scale)} accent={accent} />;
}
