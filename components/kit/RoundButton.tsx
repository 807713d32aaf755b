import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { Icon } from '@/components/kit/Icon';
import { Touchable } from '@/components/kit/Touchable';
import type { IconName } from '@/constants/icons';

interface RoundButtonProps {
  icon: IconName;
  /** Spoken, not shown. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function RoundButton({ icon, label, onPress, disabled }: RoundButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-full border border-line bg-card',
        disabled ? 'opacity-45' : 'opacity-100',
      )}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}
