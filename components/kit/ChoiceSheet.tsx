import type { ReactElement } from 'react';

import { ChoiceList, type Choice } from '@/components/kit/ChoiceList';
import { Sheet } from '@/components/kit/Sheet';

interface ChoiceSheetProps<T> {
  title: string;
  choices: Choice<T>[];
  selectedValue: T;
  onSelect: (value: T) => void;
  onClose: () => void;
}

/** A Sheet that closes once a choice is made. */
export function ChoiceSheet<T>({
  title,
  onSelect,
  onClose,
  ...listProps
}: ChoiceSheetProps<T>): ReactElement {
  const selectValue = (value: T): void => {
    onClose();
    onSelect(value);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <ChoiceList label={title} onSelect={selectValue} {...listProps} />
    </Sheet>
  );
}
