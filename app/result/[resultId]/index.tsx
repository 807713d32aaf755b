import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { PillButton } from '@/components/kit/PillButton';
import { Screen, ScreenBody, ScreenFooter } from '@/components/kit/Screen';
import { TopBar } from '@/components/kit/TopBar';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { SupportCard } from '@/components/support/SupportCard';
import { formatResultTitle } from '@/lib/formatting';
import { useResult } from '@/store/results';

export default function ResultScreen(): ReactElement {
  const { t } = useTranslation('result');
  const result = useResult(useLocalSearchParams<{ resultId: string }>().resultId);
  if (!result) return <NotFoundScreen />;
  return (
    <Screen>
      <TopBar exit="close" title={formatResultTitle(result)} />
      <ScreenBody>
        <SupportCard flags={result.supportFlags} />
        {result.scores.map(({ categoryId, name, band }) => (
          <Card key={categoryId}>
            <DetailRow title={name} detail={band} />
          </Card>
        ))}
      </ScreenBody>
      <ScreenFooter>
        <PillButton
          label={t('actions.openShorts')}
          onPress={() => router.navigate(`/result/${result.id}/shorts`)}
        />
      </ScreenFooter>
    </Screen>
  );
}
