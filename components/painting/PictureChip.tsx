import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Icon } from '@/components/kit/Icon';
import { useAccent } from '@/components/kit/theme';
import { Touchable } from '@/components/kit/Touchable';
import type { IconName } from '@/constants/icons';
import type { AccentName } from '@/constants/palette';

interface PictureChipProps {
  label: string;
  /** Without one, the chip shows a spinner. */
  icon?: IconName;
  accent: AccentName;
}

/** A solid ground for a short text over a picture. */
export function PictureChip({ label, icon, accent }: PictureChipProps): ReactElement {
  const { color } = useAccent(accent);
  return (
    <View className="min-h-8 max-w-full flex-row items-center gap-1.5 rounded-2xl bg-card px-3 py-1">
      {icon ? <Icon name={icon} size={16} tone={accent} /> : <ActivityIndicator aria-hidden color={color} />}
      <AppText variant="caption" weight="bold" maxFontSizeMultiplier={1.3} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

export function PictureChipButton({
  onPress,
  ...chipProps
}: PictureChipProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable layoutStyle={{ maxWidth: '100%' }} className="min-h-touch justify-center" onPress={onPress}>
      <PictureChip {...chipProps} />
    </Touchable>
  );
}
