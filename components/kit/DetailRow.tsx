import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Icon } from '@/components/kit/Icon';
import type { Tone } from '@/components/kit/theme';

interface DetailRowProps {
  title: string;
  detail?: string;
  titleTone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the detail. */
  children?: ReactNode;
}

/** A bold title over a quiet line, between optional icons or controls. */
export function DetailRow({
  title,
  detail,
  titleTone,
  leading,
  trailing,
  children,
}: DetailRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <AppText weight="bold" tone={titleTone}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" tone="quiet">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}

export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" tone="quiet" />;
}
