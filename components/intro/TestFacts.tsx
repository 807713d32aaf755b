import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import type { Test } from '@/core/schemas/content';

function Fact({ value, caption }: { value: string; caption: string }): ReactElement {
  return (
    <Card accessible isPadded={false} className="flex-1 items-center px-1 py-3.5">
      <AppText variant="section" className="text-center">
        {value}
      </AppText>
      <AppText variant="caption" tone="quiet" className="text-center">
        {caption}
      </AppText>
    </Card>
  );
}

export function TestFacts({ test }: { test: Test }): ReactElement {
  const { t } = useTranslation('intro');
  return (
    <View className="flex-row gap-2">
      <Fact value={String(test.itemCount)} caption={t('questions')} />
      <Fact value={t('minutes', { count: test.estMinutes })} caption={t('pause')} />
      <Fact value={t(`scales.${test.answerScale}`)} caption={t('answerScale')} />
    </View>
  );
}
