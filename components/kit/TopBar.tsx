import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { RoundButton } from '@/components/kit/RoundButton';
import { goBack } from '@/lib/navigation';

interface TopBarProps {
  title?: string;
  exit?: 'back' | 'close';
  onExit?: () => void;
  trailing?: ReactNode;
}

export function TopBar({ title, exit = 'back', onExit = goBack, trailing }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-4 py-3">
      <RoundButton icon={exit === 'back' ? 'chevron-back' : 'close'} label={t(exit)} onPress={onExit} />
      <View className="flex-1">
        {title !== undefined && (
          <AppText role="heading" weight="bold" numberOfLines={2} className="text-center">
            {title}
          </AppText>
        )}
      </View>
      <View className="min-w-touch items-end">{trailing}</View>
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown beside the subtitle. */
  status?: ReactNode;
  trailing?: ReactNode;
}

export function TabHeader({ title, subtitle, status, trailing }: TabHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-4 pb-3 pt-5">
      <View className="flex-1">
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <View className="flex-row flex-wrap items-center gap-x-3">
            <AppText variant="detail" tone="quiet" className="shrink">
              {subtitle}
            </AppText>
            {status}
          </View>
        )}
      </View>
      {trailing}
    </View>
  );
}
