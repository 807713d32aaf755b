import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EvidenceTag } from '@/components/evidence/EvidenceTag';
import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { getReliabilityGrade } from '@/core/evidence';
import type { Category, TestPack } from '@/core/schemas/content';
import { getKeyedItems } from '@/core/scoring';
import { formatAlpha, formatNumber } from '@/lib/scoreText';

interface ScaleEvidenceCardProps {
  pack: TestPack;
  category: Category;
}

export const ScaleEvidenceCard = memo(function ScaleEvidenceCard({
  pack,
  category,
}: ScaleEvidenceCardProps): ReactElement {
  const { t } = useTranslation('evidence');
  const { norms } = category;
  const itemCount = getKeyedItems(pack, category.id).length;
  const reliability = norms
    ? t('scales.normed', {
        grade: t(`scales.grades.${getReliabilityGrade(norms.alpha)}`),
        alpha: formatAlpha(norms.alpha),
        itemCount,
      })
    : t('scales.unnormed', { itemCount });

  return (
    <Card accessible isPadded={false} className="gap-1 px-card py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText weight="bold" className="shrink">
          {category.name}
        </AppText>
        <EvidenceTag level={category.evidenceLevel} />
      </View>
      <AppText variant="detail">{reliability}</AppText>
      {norms && (
        <AppText variant="caption" tone="quiet">
          {t('scales.figures', {
            mean: formatNumber(norms.mean),
            standardDeviation: formatNumber(norms.standardDeviation),
            standardError: formatNumber(norms.standardError),
          })}
        </AppText>
      )}
    </Card>
  );
});
