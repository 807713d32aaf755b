import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DetailRow } from '@/components/kit/DetailRow';
import { Icon } from '@/components/kit/Icon';
import { Touchable } from '@/components/kit/Touchable';

export interface Choice<T> {
  value: T;
  title: string;
  detail?: string;
  leading?: ReactNode;
}

interface ChoiceListProps<T> {
  label: string;
  choices: Choice<T>[];
  selectedValue: T;
  onSelect: (value: T) => void;
}

export function ChoiceList<T>({ label, choices, selectedValue, onSelect }: ChoiceListProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map(({ value, title, detail, leading }) => {
        const isSelected = value === selectedValue;
        const mark = (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            tone={isSelected ? 'action' : 'quiet'}
          />
        );
        return (
          <Touchable
            key={String(value)}
            role="radio"
            aria-checked={isSelected}
            className="min-h-12 justify-center py-1.5"
            onPress={() => onSelect(value)}
          >
            <DetailRow title={title} detail={detail} leading={leading} trailing={mark} />
          </Touchable>
        );
      })}
    </View>
  );
}
