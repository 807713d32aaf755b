import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Touchable } from '@/components/kit/Touchable';

interface SegmentsProps<T> {
  /** Spoken, not shown. */
  label: string;
  options: { value: T; title: string }[];
  selectedValue: T;
  onSelect: (value: T) => void;
}

/** A choice among two or three short options, side by side. They wrap under very large text. */
export function Segments<T>({ label, options, selectedValue, onSelect }: SegmentsProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-sheet bg-well p-[3px]">
      {options.map(({ value, title }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={title}
            role="radio"
            aria-checked={isSelected}
            layoutStyle={{ flexGrow: 1 }}
            className={clsx(
              'min-h-touch items-center justify-center rounded-full border px-2',
              isSelected ? 'border-action bg-card' : 'border-well bg-well',
            )}
            onPress={() => onSelect(value)}
          >
            <AppText variant="detail" weight="bold" tone={isSelected ? 'action' : 'quiet'}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
