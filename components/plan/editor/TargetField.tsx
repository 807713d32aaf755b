import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { RoundButton } from '@/components/kit/RoundButton';
import { FieldFrame } from '@/components/kit/TextField';
import type { GoalFields } from '@/core/schemas/records';
import { WEEKDAYS } from '@/core/weeks';

export function TargetField({ control }: { control: Control<GoalFields> }): ReactElement {
  const { t } = useTranslation('plan');
  const { value: target, onChange } = useController({ control, name: 'targetPerWeek' }).field;

  const changeTarget = (count: number): void => {
    onChange(count);
    AccessibilityInfo.announceForAccessibility(t('frequency', { count }));
  };

  return (
    <FieldFrame label={t('editor.target')}>
      <View className="flex-row items-center gap-2 rounded-note border-[1.5px] border-line bg-card p-1.5">
        <RoundButton
          icon="remove"
          label={t('editor.decreaseTarget')}
          disabled={target === 1}
          onPress={() => changeTarget(target - 1)}
        />
        <AppText role="status" weight="bold" className="flex-1 text-center">
          {t('frequency', { count: target })}
        </AppText>
        <RoundButton
          icon="add"
          label={t('editor.increaseTarget')}
          disabled={target === WEEKDAYS.length}
          onPress={() => changeTarget(target + 1)}
        />
      </View>
    </FieldFrame>
  );
}
