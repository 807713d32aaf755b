import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import type { AccentName } from '@/constants/palette';

export function BulletList({ texts, accent }: { texts: string[]; accent: AccentName }): ReactElement {
  return (
    <View role="list" className="gap-2">
      {texts.map((text) => (
        <View key={text} role="listitem" className="flex-row gap-2.5">
          <AppText aria-hidden weight="heavy" tone={accent}>
            •
          </AppText>
          <AppText className="flex-1">{text}</AppText>
        </View>
      ))}
    </View>
  );
}
