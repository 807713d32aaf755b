import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { getSafetyTopic, HEADLINE_SEPARATOR, isHeadlineWithheld } from '@/core/headline';
import { getMatchingPack } from '@/core/resultOutline';
import type { TestPack } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';
import { findPortrait } from '@/core/typeAxes';
import type { TypeCode } from '@/core/typeCodes';

interface ResultHeadlineProps {
  result: Result;
  pack: TestPack | undefined;
}

function TypeHeadline({
  result,
  pack,
  typeCode,
}: ResultHeadlineProps & { typeCode: TypeCode }): ReactElement {
  const { t } = useTranslation('result');
  const portrait = findPortrait(pack, typeCode);
  return (
    <View className="items-center">
      <AppText
        role="heading"
        aria-label={t('type.codeLabel', { letters: [...typeCode].join(' ') })}
        variant="hero"
        tone={result.areaId}
        className="tracking-[5px]"
      >
        {typeCode}
      </AppText>
      <AppText variant="section" className="text-center">
        {result.headline}
      </AppText>
      {portrait && (
        <AppText variant="detail" tone="quiet" className="text-center">
          {portrait.tagline}
        </AppText>
      )}
    </View>
  );
}

export function ResultHeadline({ result, pack }: ResultHeadlineProps): ReactElement {
  const { t } = useTranslation('result');
  if (result.typeCode) return <TypeHeadline result={result} pack={pack} typeCode={result.typeCode} />;

  const recallPeriod = getMatchingPack(pack, result)?.test.recallPeriod;
  const headline = isHeadlineWithheld(result)
    ? t(`headline.${getSafetyTopic(result.supportFlags) ?? 'tie'}`)
    : result.headline.replace(HEADLINE_SEPARATOR, '\n');
  return (
    <View className="gap-0.5">
      <AppText variant="detail" tone="quiet" className="text-center">
        {recallPeriod ? `${result.testTitle} · ${recallPeriod}` : result.testTitle}
      </AppText>
      <AppText role="heading" variant="heading" className="text-center">
        {headline}
      </AppText>
    </View>
  );
}
