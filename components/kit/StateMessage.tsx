import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { IconDisc } from '@/components/kit/Icon';
import { PillButton } from '@/components/kit/PillButton';
import { useAccent } from '@/components/kit/theme';
import type { IconName } from '@/constants/icons';
import type { AccentName } from '@/constants/palette';

interface StateMessageProps {
  icon: IconName;
  accent?: AccentName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

/** An empty, error or offline state, with the next step. */
export function StateMessage({
  icon,
  accent = 'action',
  title,
  message,
  action,
}: StateMessageProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <IconDisc name={icon} accent={accent} size={88} />
      <AppText role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText tone="quiet" className="mb-4 text-center">
        {message}
      </AppText>
      {action && (
        <PillButton
          label={action.label}
          isLoading={action.isLoading}
          layoutStyle={{ maxWidth: '100%' }}
          onPress={() => action.onPress()}
        />
      )}
    </View>
  );
}

export function LoadingIndicator(): ReactElement {
  const { t } = useTranslation();
  const { color } = useAccent('action');
  return (
    <View className="grow items-center justify-center py-8">
      <ActivityIndicator accessible accessibilityLabel={t('loading')} size="large" color={color} />
    </View>
  );
}
