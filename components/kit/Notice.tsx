import type { ReactElement } from 'react';
import { View } from 'react-native';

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
        <AppText
          variant="detail"
          role={isAlert ? 'alert' : undefined}
          aria-live={isAlert ? 'assertive' : undefined}
        >
          {text}
        </AppText>
        {action && (
          <View className="-mb-2.5 -mt-1.5">
            <TextLink label={action.label} tone={accent} onPress={() => action.onPress()} />
          </View>
        )}
      </View>
    </View>
  );
}
