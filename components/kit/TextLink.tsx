import type { ReactElement } from 'react';

import { AppText } from '@/components/kit/AppText';
import { Icon } from '@/components/kit/Icon';
import type { Tone } from '@/components/kit/theme';
import { Touchable, type TouchableProps } from '@/components/kit/Touchable';
import type { IconName } from '@/constants/icons';

interface TextLinkProps extends Omit<TouchableProps, 'children' | 'className' | 'style' | 'layoutStyle'> {
  label: string;
  icon?: IconName;
  tone?: Tone;
  align?: 'flex-start' | 'center';
}

export function TextLink({
  label,
  icon,
  tone = 'action',
  align = 'flex-start',
  ...touchableProps
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      layoutStyle={{ alignSelf: align, maxWidth: '100%' }}
      className="min-h-touch min-w-touch flex-row items-center justify-center gap-1"
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText variant="detail" weight="bold" tone={tone} className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}
