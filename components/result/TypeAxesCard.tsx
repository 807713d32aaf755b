import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DivergingBar } from '@/components/charts/DivergingBar';
import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { Tag } from '@/components/kit/Tag';
import { useTheme } from '@/components/kit/theme';
import { TrustLink } from '@/components/result/TrustLink';
import type { AccentName } from '@/constants/palette';
import type { TestPack } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';
import { getTypeAxis, isNearTie, type TypeAxis } from '@/core/typeAxes';
import { formatAxisLead } from '@/lib/scoreText';

/** The window width, at standard text size, that fits both pole names with the tag between them. */
const MIN_INLINE_TAG_WIDTH = 350;

function AxisRow({ axis, accent }: { axis: TypeAxis; accent: AccentName }): ReactElement {
  const { t } = useTranslation('result');
  const { width, fontScale } = useWindowDimensions();
  const isTagInline = width / (fontScale * useTheme().textScale) >= MIN_INLINE_TAG_WIDTH;
  const { poles, codePole, position } = axis;
  const strength = t(`type.strengths.${axis.strength}`);
  const tag = <Tag label={strength} accent={isNearTie(axis) ? 'caution' : accent} />;
  const [firstName, secondName] = poles.map((pole, index) => {
    const isPreferred = pole === codePole && axis.strength !== 'balanced';
    return (
      <AppText
        key={pole.letter}
        weight={isPreferred ? 'bold' : 'regular'}
        tone={isPreferred ? 'ink' : 'quiet'}
        className={clsx('flex-1', index > 0 && 'text-right')}
      >
        {pole.name}
      </AppText>
    );
  });
  const label = t('charts.axis', {
    first: poles[0].name,
    second: poles[1].name,
    lead: formatAxisLead(axis),
    strength,
  });

  return (
    <View className="gap-0.5">
      <View className="flex-row items-center">
        {firstName}
        {isTagInline && tag}
        {secondName}
      </View>
      <DivergingBar position={position} accent={accent} label={label} isAnimated />
      {!isTagInline && <View className="mb-1 flex-row justify-center">{tag}</View>}
    </View>
  );
}

export function TypeAxesCard({ result, pack }: { result: Result; pack: TestPack | undefined }): ReactElement {
  return (
    <Card className="gap-2.5">
      {result.scores.map((score) => (
        <AxisRow key={score.categoryId} axis={getTypeAxis(score, pack)} accent={result.areaId} />
      ))}
      {pack && <TrustLink resultId={result.id} level={pack.test.evidenceLevel} />}
    </Card>
  );
}
