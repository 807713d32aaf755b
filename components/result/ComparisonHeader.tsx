import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { ChoiceSheet } from '@/components/kit/ChoiceSheet';
import { Icon } from '@/components/kit/Icon';
import { SectionTitle } from '@/components/kit/SectionTitle';
import { ResultPicture } from '@/components/painting/ResultPicture';
import { getEarlierResults } from '@/core/comparison';
import { isHeadlineWithheld } from '@/core/headline';
import type { Result } from '@/core/schemas/records';
import { formatResultDate, formatResultTitle } from '@/lib/formatting';

interface ComparedResultProps {
  result: Result;
  history: Result[];
  side: 'earlier' | 'later';
}

/** Its ring or disc is the legend of the charts below. */
function ComparedResult({ result, history, side }: ComparedResultProps): ReactElement {
  const { t } = useTranslation('result');
  const tone = side === 'later' ? result.areaId : 'quiet';
  return (
    <Card accessible isPadded={false} className="flex-1 overflow-hidden">
      <View className="h-24">
        <ResultPicture key={result.id} result={result} isThumbnail />
      </View>
      <View className="p-3">
        <View className="flex-row items-center gap-1">
          <Icon name={side === 'later' ? 'ellipse' : 'ellipse-outline'} size={16} tone={tone} />
          <AppText variant="caption" weight="bold" tone={tone}>
            {t(`comparison.${side}`)}
          </AppText>
        </View>
        <AppText weight="bold">{formatResultDate(result, history)}</AppText>
        {!isHeadlineWithheld(result) && (
          <AppText variant="detail" tone="quiet">
            {formatResultTitle(result)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

interface ComparisonHeaderProps {
  earlierResult: Result;
  laterResult: Result;
  history: Result[];
  onSelectEarlier: (resultId: string) => void;
}

export function ComparisonHeader({
  earlierResult,
  laterResult,
  history,
  onSelectEarlier,
}: ComparisonHeaderProps): ReactElement {
  const { t } = useTranslation('result');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const earlierResults = getEarlierResults(history, laterResult);
  const pickerLink = { label: t('comparison.changeDate'), onPress: (): void => setIsPickerOpen(true) };

  return (
    <>
      <SectionTitle title={laterResult.testTitle} link={earlierResults.length > 1 ? pickerLink : undefined} />
      <View className="flex-row gap-2">
        <ComparedResult result={earlierResult} history={history} side="earlier" />
        <ComparedResult result={laterResult} history={history} side="later" />
      </View>
      {isPickerOpen && (
        <ChoiceSheet
          title={t('comparison.chooseEarlier')}
          choices={earlierResults.map((result) => ({
            value: result.id,
            title: formatResultDate(result, history),
            detail: formatResultTitle(result),
          }))}
          selectedValue={earlierResult.id}
          onSelect={onSelectEarlier}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
