import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EvidenceTag } from '@/components/evidence/EvidenceTag';
import { TextLink } from '@/components/kit/TextLink';
import type { EvidenceLevel } from '@/core/schemas/content';

/** The last row of a summary card. */
export function TrustLink({ resultId, level }: { resultId: string; level: EvidenceLevel }): ReactElement {
  const { t } = useTranslation('evidence');
  return (
    <View className="-mb-3 -mt-1.5 flex-row flex-wrap items-center justify-between gap-x-2">
      <TextLink label={t('trustTitle')} onPress={() => router.navigate(`/result/${resultId}/evidence`)} />
      <View className="min-h-touch shrink flex-row items-center">
        <EvidenceTag level={level} />
      </View>
    </View>
  );
}
