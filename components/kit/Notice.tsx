import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AlertText } from '@/components/kit/AlertText';
import { AppText } from '@/components/kit/AppText';
import { Icon } from '@/components/kit/Icon';
import { TextLink } from '@/components/kit/TextLink';
import { useAccent } from '@/components/kit/theme';
import type { IconName } from '@/constants/icons';
import type { AccentName } from '@/constants/palette';

interface NoticeProps {
  text: string;
  accent?: AccentName;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Announces the text to screen readers when it appears. */
  isAlert?: boolean;
}

export function Notice({
  text,
  accent = 'action',
  icon = 'information-circle',
  action,
  isAlert,
}: NoticeProps): ReactElement {
  const { color, wash } = useAccent(accent);
  return (
    <View
      className="flex-row gap-3 rounded-note border-l-[3px] p-3"
      style={{ backgroundColor: wash, borderLeftColor: color }}
    >
      <Icon name={icon} tone={accent} />
      <View className="flex-1">
        {isAlert ? <AlertText text={text} /> : <AppText variant="detail">{text}</AppText>}
        {action && (
          <View className="-mb-2.5 -mt-1.5">
            <TextLink label={action.label} tone={accent} onPress={() => action.onPress()} />
          </View>
        )}
      </View>
    </View>
  );
}
