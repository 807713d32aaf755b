import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { TextLink } from '@/components/kit/TextLink';

interface SectionTitleProps {
  title: string;
  link?: { label: string; onPress: () => void };
}

export function SectionTitle({ title, link }: SectionTitleProps): ReactElement {
  return (
    <View className="-my-2 min-h-touch flex-row items-center justify-between gap-2">
      <AppText role="heading" aria-level={2} variant="section" className="shrink">
        {title}
      </AppText>
      {link && <TextLink label={link.label} onPress={() => link.onPress()} />}
    </View>
  );
}

export function GroupLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="caption"
      weight="bold"
      tone="quiet"
      className="mt-2 uppercase tracking-wide"
    >
      {text}
    </AppText>
  );
}
