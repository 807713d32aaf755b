import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { PillButton } from '@/components/kit/PillButton';
import { useTheme } from '@/components/kit/theme';
import { SceneDrawing } from '@/components/scene/SceneDrawing';
import { WELCOME_SCENES } from '@/core/scene/welcomeScenes';
import type { TestSummary } from '@/core/schemas/content';

/** Home's empty state. */
export function StarterCard({ test }: { test: TestSummary }): ReactElement {
  const { t } = useTranslation('home');
  const { scheme } = useTheme();
  return (
    <Card isPadded={false} className="overflow-hidden">
      <View className="h-32">
        <SceneDrawing scene={WELCOME_SCENES[scheme]} />
      </View>
      <View className="gap-3 p-4">
        <DetailRow title={t('empty.title')} detail={t('empty.message', { minutes: test.estMinutes })} />
        <PillButton label={t('empty.start')} onPress={() => router.navigate(`/test/${test.id}/run`)} />
      </View>
    </Card>
  );
}
