import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DropdownField } from '@/components/kit/DropdownField';
import { TextLink } from '@/components/kit/TextLink';
import { NO_SOURCE } from '@/components/plan/editor/useGoalForm';
import type { GoalFields } from '@/core/schemas/records';
import { formatDate } from '@/lib/formatting';
import { useResults } from '@/store/results';

export function SourceField({ control }: { control: Control<GoalFields> }): ReactElement | null {
  const { t } = useTranslation('plan');
  const { value: resultId, onChange } = useController({ control, name: 'sourceResultId' }).field;
  const results = useResults();
  if (results.length === 0) return null;

  const source = results.find(({ id }) => id === resultId);
  const options = [
    { value: NO_SOURCE, title: t('editor.noSource') },
    ...results.map(({ id, testTitle, createdAt }) => ({
      value: id,
      title: `${testTitle} · ${formatDate(createdAt)}`,
    })),
  ];

  return (
    <View>
      <DropdownField
        label={t('editor.source')}
        options={options}
        value={source?.id ?? NO_SOURCE}
        onChange={onChange}
      />
      {source && (
        <View className="-mb-2">
          <TextLink
            label={t('editor.openSource')}
            icon="stats-chart"
            onPress={() => router.navigate(`/result/${source.id}`)}
          />
        </View>
      )}
    </View>
  );
}
