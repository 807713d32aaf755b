import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangeBar } from '@/components/charts/ChangeBar';
import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { Tag } from '@/components/kit/Tag';
import { getScoreDisplay } from '@/components/result/scoreDisplay';
import { ScoreHeading } from '@/components/result/ScoreHeading';
import type { ScaleChange } from '@/core/comparison';
import type { TestPack } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';
import { formatSignedNumber } from '@/lib/scoreText';

interface ChangeCardProps {
  change: ScaleChange;
  laterResult: Result;
  pack: TestPack | undefined;
}

export function ChangeCard({ change, laterResult, pack }: ChangeCardProps): ReactElement {
  const { t } = useTranslation('result');
  const { earlier, later, difference, verdict } = change;
  const accent = laterResult.areaId;
  const before = getScoreDisplay(laterResult, earlier, pack);
  const after = getScoreDisplay(laterResult, later, pack);

  return (
    <Card isPadded={false} className="gap-1 px-card py-3.5">
      <ScoreHeading score={later} scoreText={after.text} accent={accent} />
      {verdict !== 'incomparable' && (
        <ChangeBar
          earlierPosition={before.position}
          laterPosition={after.position}
          accent={accent}
          label={t('charts.change', { name: later.name, earlier: before.text, later: after.text })}
        />
      )}
      <AppText variant="detail" tone="quiet">
        {t('comparison.earlierScore', { score: before.text, band: earlier.band })}
      </AppText>
      {(verdict === 'reliable' || verdict === 'withinError') && (
        <View className="mt-1 flex-row">
          <Tag
            label={
              difference === 0
                ? t('comparison.noDifference')
                : t(`comparison.verdicts.${verdict}`, { difference: formatSignedNumber(difference) })
            }
            accent={verdict === 'reliable' ? accent : 'neutral'}
          />
        </View>
      )}
    </Card>
  );
}
