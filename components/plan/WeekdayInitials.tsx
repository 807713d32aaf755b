import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';

/** Column headings, Monday first. Hidden from screen readers, since each day speaks its full name. */
export function WeekdayInitials(): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <View aria-hidden className="flex-row">
      {t('weekdays', { returnObjects: true }).map((name) => (
        <AppText key={name} variant="caption" tone="quiet" className="flex-1 text-center">
          {name[0]}
        </AppText>
      ))}
    </View>
  );
}
