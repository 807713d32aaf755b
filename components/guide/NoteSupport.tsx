import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/kit/Notice';
import { SupportCard } from '@/components/support/SupportCard';
import { getSafetyTopic } from '@/core/headline';
import type { SupportFlag } from '@/core/support';

/** Stands above notes, which are written from labels and so can miss an answer of fear or harm. */
export function NoteSupport({ flags }: { flags: SupportFlag[] }): ReactElement | null {
  const { t } = useTranslation('guide');
  if (flags.length === 0) return null;
  return (
    <View className="gap-3">
      <SupportCard flags={flags} />
      {getSafetyTopic(flags) && <Notice accent="mental" text={t('safety')} />}
    </View>
  );
}
