import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { IconDisc } from '@/components/kit/Icon';
import type { IconName } from '@/constants/icons';
import type { AccentName } from '@/constants/palette';

interface TitledCardProps {
  title: string;
  icon: IconName;
  accent: AccentName;
  children: ReactNode;
}

export function TitledCard({ title, icon, accent, children }: TitledCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconDisc name={icon} accent={accent} size={36} />
        <AppText role="heading" aria-level={2} variant="section" className="flex-1">
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
