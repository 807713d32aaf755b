import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/kit/AppText';
import { Notice } from '@/components/kit/Notice';
import { TitledCard } from '@/components/kit/TitledCard';
import type { AccentName } from '@/constants/palette';
import { countVerdicts, type ScaleChange } from '@/core/comparison';

interface ComparisonVerdictProps {
  changes: ScaleChange[];
  hasPack: boolean;
  accent: AccentName;
}

/** What can be said about the changes as a whole. */
export function ComparisonVerdict({ changes, hasPack, accent }: ComparisonVerdictProps): ReactElement {
  const { t } = useTranslation('result');
  const counts = countVerdicts(changes);
  const total = counts.reliable + counts.withinError;
  if (counts.incomparable === changes.length)
    return <Notice icon="time" text={t('comparison.summary.incomparable')} />;
  if (!hasPack) return <Notice icon="cloud-offline" text={t('comparison.summary.missingPack')} />;
  if (total === 0) return <Notice text={t('comparison.summary.unknown')} />;

  const outcome = counts.reliable > 0 ? 'changed' : 'steady';
  return (
    <TitledCard
      title={t(`comparison.summary.${outcome}Title`, { changed: counts.reliable, total })}
      icon="analytics"
      accent={accent}
    >
      <AppText>{t(`comparison.summary.${outcome}`, { total })}</AppText>
      {counts.unknown > 0 && (
        <AppText variant="detail" tone="quiet">
          {t('comparison.summary.partlyUnknown')}
        </AppText>
      )}
    </TitledCard>
  );
}
