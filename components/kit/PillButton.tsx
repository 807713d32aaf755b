import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Icon } from '@/components/kit/Icon';
import { getToneColor, useTheme } from '@/components/kit/theme';
import { Touchable, type TouchableProps } from '@/components/kit/Touchable';
import type { IconName } from '@/constants/icons';
import type { AccentName } from '@/constants/palette';

interface PillButtonProps extends Omit<TouchableProps, 'children' | 'className' | 'style'> {
  label: string;
  /** `plain` is for buttons on a washed background. */
  variant?: 'solid' | 'tinted' | 'plain';
  accent?: AccentName;
  size?: 'large' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
}

export function PillButton({
  label,
  variant = 'solid',
  accent = 'action',
  size = 'large',
  icon,
  isLoading = false,
  disabled,
  ...touchableProps
}: PillButtonProps): ReactElement {
  const { palette } = useTheme();
  const { color, wash } = palette.accents[accent];
  const backgroundColor = { solid: color, tinted: wash, plain: palette.card }[variant];
  const tone = variant === 'solid' ? 'onFill' : accent;
  const isLarge = size === 'large';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2',
        isLarge ? 'min-h-[54px] px-6' : 'min-h-touch px-4',
        disabled ? 'opacity-45' : 'opacity-100',
      )}
      style={{ backgroundColor }}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={getToneColor(palette, tone)} />}
      {icon && !isLoading && <Icon name={icon} size={isLarge ? 20 : 16} tone={tone} />}
      <AppText
        variant={isLarge ? 'section' : 'detail'}
        weight="bold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
