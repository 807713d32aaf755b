import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { GroupLabel } from '@/components/kit/SectionTitle';

interface SettingsSectionProps {
  title?: string;
  children: ReactNode;
}

/** A card of SettingsRow, LinkRow and SwitchRow children. */
export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && <GroupLabel text={title} />}
      <Card isPadded={false}>
        {/* Every row draws a divider above itself, and the first row's is clipped. */}
        <View className="overflow-hidden px-4">
          <View className="-mt-px">{children}</View>
        </View>
      </Card>
    </View>
  );
}
