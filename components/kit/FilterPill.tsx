import type { ReactElement } from 'react';

import { PillButton } from '@/components/kit/PillButton';
import type { AccentName } from '@/constants/palette';

interface FilterPillProps {
  label: string;
  accent?: AccentName;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a `radiogroup`. */
export function FilterPill({ label, accent, isSelected, onPress }: FilterPillProps): ReactElement {
  return (
    <PillButton
      role="radio"
      aria-checked={isSelected}
      label={label}
      accent={accent}
      size="compact"
      variant={isSelected ? 'solid' : 'tinted'}
      onPress={onPress}
    />
  );
}
