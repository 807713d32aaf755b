import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BandStrip } from '@/components/charts/BandStrip';
import { ChangeBar } from '@/components/charts/ChangeBar';
import { DistributionChart } from '@/components/charts/DistributionChart';
import { ScoreBar } from '@/components/charts/ScoreBar';
import { AppText } from '@/components/kit/AppText';

/** A normal curve with a mean of 30 and an SD of 6.2, on which a score of 35 is the 79th percentile. */
const EXAMPLE_FREQUENCIES = Array.from({ length: 41 }, (_, index): [number, number] => {
  const score = 10 + index;
  return [score, Math.exp(-(((score - 30) / 6.2) ** 2) / 2)];
});

function Example({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('evidence');
  return (
    <View className="gap-1 rounded-note bg-page p-3">
      <AppText variant="caption" weight="bold" tone="quiet">
        {t('guide.example')}
      </AppText>
      {children}
    </View>
  );
}

export function ScoreExample(): ReactElement {
  const { t } = useTranslation('evidence');
  return (
    <Example>
      <ScoreBar position={0.625} accent="action" label={t('guide.score.chart')} />
    </Example>
  );
}

export function BandExample(): ReactElement {
  const { t } = useTranslation('evidence');
  const bandLabels = [t('guide.band.labels.low'), t('guide.band.labels.middle'), t('guide.band.labels.high')];
  return (
    <Example>
      <BandStrip
        bandLabels={bandLabels}
        bandIndex={1}
        positionInBand={0.85}
        accent="mental"
        label={t('guide.band.chart')}
      />
    </Example>
  );
}

export function SampleExample(): ReactElement {
  const { t } = useTranslation('evidence');
  return (
    <Example>
      <DistributionChart
        frequencies={EXAMPLE_FREQUENCIES}
        scaleRange={{ min: 10, max: 50 }}
        value={35}
        errorRange={{ min: 31, max: 39 }}
        accent="personality"
        label={t('guide.sample.chart')}
      />
    </Example>
  );
}

export function ChangeExample(): ReactElement {
  const { t } = useTranslation('evidence');
  return (
    <Example>
      <ChangeBar
        earlierPosition={0.4}
        laterPosition={0.625}
        accent="positive"
        label={t('guide.change.chart')}
      />
    </Example>
  );
}
