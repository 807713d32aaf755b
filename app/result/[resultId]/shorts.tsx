import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferComponent } from '@/components/deferred/deferComponent';
import { LoadingScreen } from '@/components/kit/LoadingScreen';
import { Screen, ScreenBody } from '@/components/kit/Screen';
import { StateMessage } from '@/components/kit/StateMessage';
import { TopBar } from '@/components/kit/TopBar';
import { PackGate } from '@/components/library/PackGate';
import { ResultGate } from '@/components/result/ResultGate';
import { SupportCard } from '@/components/support/SupportCard';
import type { TestPack } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';
import { buildShortDeck } from '@/core/shortDeck';
import { useCurrentFlags } from '@/store/results';
import { useTier } from '@/store/useSessionStore';

const ShortsViewer = deferComponent('ShortsViewer', LoadingScreen);

/** For a result none of whose bands is still in its test's pack. */
function OutdatedShorts({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation('shorts');
  return (
    <Screen>
      <TopBar exit="close" title={t('title')} />
      <ScreenBody>
        <SupportCard flags={result.supportFlags} />
        <StateMessage
          icon="refresh"
          accent={result.areaId}
          title={t('outdated.title')}
          message={t('outdated.message')}
          action={{ label: t('outdated.retake'), onPress: () => router.replace(`/test/${result.testId}`) }}
        />
      </ScreenBody>
    </Screen>
  );
}

function ResultShorts({ result, pack }: { result: Result; pack: TestPack }): ReactElement {
  const { shortId } = useLocalSearchParams<{ shortId?: string }>();
  const deck = buildShortDeck(pack, result, { tier: useTier(), currentFlags: useCurrentFlags() });
  if (deck.shorts.length === 0) return <OutdatedShorts result={result} />;
  return (
    <>
      {/* From iOS 26, a swipe to the previous card would also go back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <ShortsViewer key={shortId} result={result} pack={pack} deck={deck} requestedShortId={shortId} />
    </>
  );
}

export default function ShortsScreen(): ReactElement {
  return (
    <ResultGate>
      {(result) => (
        <PackGate testId={result.testId}>{(pack) => <ResultShorts result={result} pack={pack} />}</PackGate>
      )}
    </ResultGate>
  );
}
