import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { useTheme } from '@/components/kit/theme';
import { Touchable, type TouchableProps } from '@/components/kit/Touchable';
import { RADII } from '@/constants/metrics';
import type { AccentName } from '@/constants/palette';

const LIGHT_SHADOW = '0 2px 8px rgba(20, 37, 69, 0.06)';

interface CardAppearance {
  /** Draws a coloured left edge. */
  edge?: AccentName;
  /** Fills the card with the accent's wash. */
  wash?: AccentName;
  isPadded?: boolean;
}

function useCardStyle({ edge, wash }: CardAppearance): ViewStyle {
  const { palette, scheme } = useTheme();
  return {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: wash ? palette.accents[wash].wash : palette.card,
    ...(scheme === 'light' && { boxShadow: LIGHT_SHADOW }),
    ...(edge && { borderLeftWidth: 5, borderLeftColor: palette.accents[edge].color }),
  };
}

export function Card({
  edge,
  wash,
  isPadded = true,
  className,
  style,
  ...viewProps
}: CardAppearance & ViewProps): ReactElement {
  const cardStyle = useCardStyle({ edge, wash });
  return <View className={clsx(isPadded && 'p-card', className)} style={[cardStyle, style]} {...viewProps} />;
}

export function TouchableCard({
  edge,
  wash,
  isPadded = true,
  className,
  style,
  ...touchableProps
}: CardAppearance & TouchableProps): ReactElement {
  const cardStyle = useCardStyle({ edge, wash });
  return (
    <Touchable
      className={clsx(isPadded && 'p-card', className)}
      style={[cardStyle, style]}
      {...touchableProps}
    />
  );
}
