import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrendChart, type TrendChartPoint } from '@/components/charts/TrendChart';
import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { ChoiceSheet } from '@/components/kit/ChoiceSheet';
import { SectionTitle } from '@/components/kit/SectionTitle';
import { getScoreDisplay } from '@/components/result/scoreDisplay';
import { findNorms, type TrendPoint } from '@/core/comparison';
import { getErrorRange } from '@/core/norms';
import type { TestPack } from '@/core/schemas/content';
import { getPosition } from '@/core/statistics';
import { formatDate, formatShortDate } from '@/lib/formatting';

/** More columns than this leave no room for their dates on a narrow phone. */
const MAX_POINT_COUNT = 5;

interface TrendCardProps {
  /** Oldest first, and not empty. */
  trend: TrendPoint[];
  pack: TestPack | undefined;
  onSelectScale: (categoryId: string) => void;
}

function toChartPoint({ result, score }: TrendPoint, pack: TestPack | undefined): TrendChartPoint {
  const { position, shortText } = getScoreDisplay(result, score, pack);
  const norms = findNorms(pack, result, score.categoryId);
  const errorRange = norms && getErrorRange(norms, score);
  const scaleRange = { min: score.minScore, max: score.maxScore };
  return {
    position,
    errorRange: errorRange && {
      min: getPosition(errorRange.min, scaleRange),
      max: getPosition(errorRange.max, scaleRange),
    },
    valueLabel: shortText,
    dateLabel: formatShortDate(result.createdAt),
  };
}

export function TrendCard({ trend, pack, onSelectScale }: TrendCardProps): ReactElement {
  const { t } = useTranslation('result');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const recentTrend = trend.slice(-MAX_POINT_COUNT);
  const latest = trend[trend.length - 1];
  const points = recentTrend.map((point) => toChartPoint(point, pack));
  const spokenPoints = recentTrend.map(({ result, score }) =>
    t('charts.trendPoint', {
      score: getScoreDisplay(result, score, pack).text,
      date: formatDate(result.createdAt),
    }),
  );
  const [bottom, top] = getScoreDisplay(latest.result, latest.score, pack).endLabels;
  const notes = [
    trend.length > MAX_POINT_COUNT && t('history.recentNote', { count: MAX_POINT_COUNT }),
    t('history.axisNote', { bottom, top }),
    t(points[0].errorRange ? 'history.errorNote' : 'history.unknownErrorNote'),
  ];
  const pickerLink = { label: t('history.changeScale'), onPress: (): void => setIsPickerOpen(true) };

  return (
    <Card className="gap-3">
      <SectionTitle
        title={latest.score.name}
        link={latest.result.scores.length > 1 ? pickerLink : undefined}
      />
      <TrendChart
        points={points}
        accent={latest.result.areaId}
        label={t('charts.trend', { name: latest.score.name, points: spokenPoints.join('; ') })}
      />
      <AppText variant="caption" tone="quiet">
        {notes.filter(Boolean).join(' ')}
      </AppText>
      {isPickerOpen && (
        <ChoiceSheet
          title={t('history.chooseScale')}
          choices={latest.result.scores.map(({ categoryId, name }) => ({ value: categoryId, title: name }))}
          selectedValue={latest.score.categoryId}
          onSelect={onSelectScale}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
