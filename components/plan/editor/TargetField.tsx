import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { LiveRegion } from '@/components/kit/LiveRegion';
import { RoundButton } from '@/components/kit/RoundButton';
import { FieldFrame } from '@/components/kit/TextField';
import type { GoalFields } from '@/core/schemas/records';
import { WEEKDAYS } from '@/core/weeks';

export function TargetField({ control }: { control: Control<GoalFields> }): ReactElement {
  const { t } = useTranslation('plan');
  const { value: target, onChange } = useController({ control, name: 'targetPerWeek' }).field;
  const frequency = t('frequency', { count: target });

  return (
    <FieldFrame label={t('editor.target')}>
      <View className="flex-row items-center gap-2 rounded-note border-[1.5px] border-line bg-card p-1.5">
        <RoundButton
          icon="remove"
          label={t('editor.decreaseTarget')}
          disabled={target === 1}
          onPress={() => onChange(target - 1)}
        />
        <LiveRegion announcement={frequency} className="flex-1">
          <AppText weight="bold" className="text-center">
            {frequency}
          </AppText>
        </LiveRegion>
        <RoundButton
          icon="add"
          label={t('editor.increaseTarget')}
          disabled={target === WEEKDAYS.length}
          onPress={() => onChange(target + 1)}
        />
      </View>
    </FieldFrame>
  );
}
