import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Icon } from '@/components/kit/Icon';
import { TextLink } from '@/components/kit/TextLink';
import { addToPlan } from '@/components/plan/addToPlan';
import { useSuggestions } from '@/components/plan/useSuggestions';
import { getActionGoalId } from '@/core/actions';
import type { Result } from '@/core/schemas/records';
import { useRecordTable } from '@/store/useRecordStore';

/** Offers the next action of `result`, but not one whose goal the person has deleted. */
export function SuggestionHint({ result }: { result: Result }): ReactElement | null {
  const { t } = useTranslation('plan');
  const goalTable = useRecordTable('goals');
  const action = useSuggestions(result).find((candidate) => !(getActionGoalId(candidate) in goalTable));
  if (!action) return null;

  const { title } = action.template;
  return (
    <View className="flex-row items-center gap-3 rounded-note border-l-[3px] border-action bg-action-wash py-2.5 pl-3 pr-2">
      <Icon name="bulb" tone="action" />
      <View className="flex-1">
        <AppText variant="detail">{t('suggestionSource', { test: result.testTitle })}</AppText>
        <AppText variant="detail" weight="bold">
          {title}
        </AppText>
      </View>
      {/* The key makes each suggestion a separate control, so that a double tap does not add the next one. */}
      <TextLink
        key={action.shortId}
        label={t('actions.add')}
        aria-label={t('actions.addLabel', { title })}
        align="center"
        onPress={() => addToPlan(action, result.id)}
      />
    </View>
  );
}
