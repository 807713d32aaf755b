import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/kit/Icon';
import { useTheme } from '@/components/kit/theme';
import { Touchable } from '@/components/kit/Touchable';
import { Celebration } from '@/components/plan/Celebration';
import { toggleCheckIn } from '@/components/plan/toggleCheckIn';
import type { Goal } from '@/core/schemas/records';

interface CheckInButtonProps {
  goal: Goal;
  date: string;
  isChecked: boolean;
}

export function CheckInButton({ goal, date, isChecked }: CheckInButtonProps): ReactElement {
  const { t } = useTranslation('plan');
  const { accents, card, line } = useTheme().palette;
  const [celebrationCount, setCelebrationCount] = useState(0);

  const handlePress = async (): Promise<void> => {
    const hasReachedTarget = await toggleCheckIn(goal, date);
    if (hasReachedTarget) setCelebrationCount((count) => count + 1);
  };

  return (
    <View>
      {celebrationCount > 0 && <Celebration key={celebrationCount} />}
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={t('goal.checkIn', { title: goal.title })}
        className="h-touch w-touch items-center justify-center rounded-full border-[1.5px]"
        style={{
          backgroundColor: isChecked ? accents.done.color : card,
          borderColor: isChecked ? accents.done.color : line,
        }}
        onPress={handlePress}
      >
        <Icon name="checkmark" size={24} tone={isChecked ? 'onFill' : 'quiet'} />
      </Touchable>
    </View>
  );
}
