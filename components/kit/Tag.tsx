import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Icon } from '@/components/kit/Icon';
import { useAccent } from '@/components/kit/theme';
import type { IconName } from '@/constants/icons';
import type { AccentName } from '@/constants/palette';

interface TagProps {
  label: string;
  accent: AccentName;
  icon?: IconName;
}

/** A small label that cannot be pressed. Place it in a row, where it keeps its own width. */
export function Tag({ label, accent, icon }: TagProps): ReactElement {
  const { wash } = useAccent(accent);
  return (
    <View
      className="max-w-full shrink flex-row items-center gap-1 rounded-xl px-2.5 py-1"
      style={{ backgroundColor: wash }}
    >
      {icon && <Icon name={icon} size={13} tone={accent} />}
      <AppText variant="caption" weight="bold" tone={accent} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
