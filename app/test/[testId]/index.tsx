import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EvidenceCard } from '@/components/evidence/EvidenceCard';
import { IntroActions } from '@/components/intro/IntroActions';
import { TestFacts } from '@/components/intro/TestFacts';
import { TestGuidance } from '@/components/intro/TestGuidance';
import { AppText } from '@/components/kit/AppText';
import { IconDisc, toIconName } from '@/components/kit/Icon';
import { Notice } from '@/components/kit/Notice';
import { Screen, ScreenBody } from '@/components/kit/Screen';
import { TopBar } from '@/components/kit/TopBar';
import { TestGate } from '@/components/library/TestGate';
import { AttemptNotice } from '@/components/runner/AttemptNotice';
import { SupportLinesNotice } from '@/components/support/SupportLinesNotice';
import type { TestPack } from '@/core/schemas/content';
import { useAttemptStates } from '@/store/attempts';

function TestIntro({ pack }: { pack: TestPack }): ReactElement {
  const { t } = useTranslation('intro');
  const { test } = pack;
  const getAttemptState = useAttemptStates();
  const attemptState = getAttemptState(test);

  return (
    <Screen>
      <TopBar />
      <ScreenBody>
        <View className="items-center gap-1">
          <IconDisc name={toIconName(test.icon)} accent={test.areaId} size={88} />
          <AppText role="heading" variant="title" className="mt-2 text-center">
            {test.title}
          </AppText>
          <AppText tone="quiet" className="text-center">
            {test.purpose}
          </AppText>
        </View>
        <AttemptNotice state={attemptState} />
        <TestFacts test={test} />
        {test.areaId === 'mental' && <SupportLinesNotice />}
        <EvidenceCard pack={pack} />
        <Notice text={t('disclaimer')} />
        <TestGuidance test={test} />
      </ScreenBody>
      <IntroActions test={test} state={attemptState} />
    </Screen>
  );
}

export default function IntroScreen(): ReactElement {
  return <TestGate>{(pack) => <TestIntro pack={pack} />}</TestGate>;
}
