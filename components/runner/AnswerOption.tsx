import type { ReactElement, Ref } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { TouchableCard } from '@/components/kit/Card';
import { Icon } from '@/components/kit/Icon';
import { useAccent } from '@/components/kit/theme';
import type { AreaId } from '@/core/areas';

interface AnswerOptionProps {
  label: string;
  areaId: AreaId;
  ringSize: number;
  minHeight: number;
  isSelected: boolean;
  onPress: (event: GestureResponderEvent) => void;
  onFocus: () => void;
  onBlur: () => void;
  ref: Ref<View>;
}

export function AnswerOption({
  label,
  areaId,
  ringSize,
  minHeight,
  isSelected,
  ...touchableProps
}: AnswerOptionProps): ReactElement {
  const { color } = useAccent(areaId);
  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      isPadded={false}
      className="flex-row items-center gap-3 px-card py-2"
      style={[{ minHeight }, isSelected && { backgroundColor: color, borderColor: color }]}
      {...touchableProps}
    >
      <View className="h-7 w-7 items-center justify-center">
        {isSelected ? (
          <Icon name="checkmark-circle" tone="onFill" size={26} />
        ) : (
          <View
            className="rounded-full border-2"
            style={{ width: ringSize, height: ringSize, borderColor: color }}
          />
        )}
      </View>
      <AppText weight="bold" tone={isSelected ? 'onFill' : 'ink'} className="flex-1">
        {label}
      </AppText>
    </TouchableCard>
  );
}
