import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getToneColor, useAccent, useTheme, type Tone } from '@/components/kit/theme';
import type { IconName } from '@/constants/icons';
import type { AccentName } from '@/constants/palette';

/** A pack published after this release may name an icon that its font lacks. */
export function toIconName(name: string): IconName {
  return name in Ionicons.glyphMap ? (name as IconName) : 'sparkles';
}

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the enclosing control or text carries the spoken label. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'ink' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={getToneColor(useTheme().palette, tone)} />;
});

interface IconDiscProps {
  name: IconName;
  accent: AccentName;
  size?: number;
}

export function IconDisc({ name, accent, size = 44 }: IconDiscProps): ReactElement {
  const { wash } = useAccent(accent);
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: wash }}
    >
      <Icon name={name} size={Math.round(size / 2)} tone={accent} />
    </View>
  );
}
