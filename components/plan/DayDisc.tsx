import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Icon } from '@/components/kit/Icon';
import { useAccent, type Tone } from '@/components/kit/theme';
import type { IconName } from '@/constants/icons';
import type { AccentName } from '@/constants/palette';

export type DayVariant = 'solid' | 'tinted' | 'outlined' | 'plain' | 'disabled';

interface DayDiscProps {
  text: string;
  /** Replaces `text`. */
  icon?: IconName;
  accent: AccentName;
  variant: DayVariant;
}

/** One day in a row of seven. The enclosing control carries the spoken label. */
export function DayDisc({ text, icon, accent, variant }: DayDiscProps): ReactElement {
  const { color, wash } = useAccent(accent);
  const appearances: Record<DayVariant, { tone: Tone; fill?: string; outline?: string }> = {
    solid: { tone: 'onFill', fill: color },
    tinted: { tone: accent, fill: wash },
    outlined: { tone: accent, outline: color },
    plain: { tone: 'ink' },
    disabled: { tone: 'quiet' },
  };
  const { tone, fill = 'transparent', outline = fill } = appearances[variant];

  return (
    <View
      aria-hidden
      className="h-9 w-9 items-center justify-center overflow-hidden rounded-full border-[1.5px]"
      style={{ backgroundColor: fill, borderColor: outline }}
    >
      {icon ? (
        <Icon name={icon} size={18} tone={tone} />
      ) : (
        <AppText
          variant="detail"
          weight={variant === 'disabled' ? 'regular' : 'bold'}
          tone={tone}
          maxFontSizeMultiplier={1.3}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}
