import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/kit/PillButton';
import { Screen, ScreenFooter } from '@/components/kit/Screen';
import { TestGate } from '@/components/library/TestGate';
import { ItemPage } from '@/components/runner/ItemPage';
import { RunnerHeader } from '@/components/runner/RunnerHeader';
import { SectionBreak } from '@/components/runner/SectionBreak';
import { SupportBreak } from '@/components/runner/SupportBreak';
import { useResultPreload } from '@/components/runner/useResultPreload';
import { useResultRedirect } from '@/components/runner/useResultRedirect';
import { useRunner } from '@/components/runner/useRunner';
import { getResumeIndex } from '@/core/attempts';
import type { TestPack } from '@/core/schemas/content';
import { goBack } from '@/lib/navigation';
import { useHardwareBack } from '@/lib/useHardwareBack';
import { useKeyboardShortcuts } from '@/lib/useKeyboardShortcuts';

function TestRunner({ pack, onOutdated }: { pack: TestPack; onOutdated: () => void }): ReactElement {
  const { t } = useTranslation('runner');
  const { test } = pack;
  const runner = useRunner(pack, onOutdated);
  const { attempt, itemIndex, interstitial, hasSaveFailed, showItem } = runner;

  const showPrevious = itemIndex > 0 ? (): void => showItem(itemIndex - 1) : undefined;
  // Never passes the first unanswered item.
  const showNext = (): void => showItem(Math.min(itemIndex + 1, getResumeIndex(attempt, test.itemCount)));

  useResultPreload(pack, attempt);
  useResultRedirect(runner.attemptId);
  useHardwareBack(showPrevious);
  useKeyboardShortcuts({ ArrowLeft: showPrevious, ArrowRight: showNext });

  return (
    <>
      <RunnerHeader
        test={test}
        attempt={attempt}
        itemOrder={itemIndex + 1}
        isSaved={attempt !== undefined && !hasSaveFailed}
        onBack={showPrevious ?? goBack}
      />
      {interstitial === 'section' && <SectionBreak test={test} nextItemOrder={itemIndex + 1} />}
      {interstitial === 'support' && <SupportBreak items={pack.items} attempt={attempt} />}
      {interstitial ? (
        <ScreenFooter>
          <PillButton label={t('continue')} onPress={() => showItem(itemIndex)} />
        </ScreenFooter>
      ) : (
        <ItemPage pack={pack} runner={runner} />
      )}
    </>
  );
}

export default function RunnerScreen(): ReactElement {
  const [mountCount, setMountCount] = useState(0);
  // A version published mid-attempt remounts the runner, which then restarts with the message.
  return (
    <TestGate>
      {(pack) => (
        <Screen>
          <TestRunner
            key={`${pack.test.version}:${mountCount}`}
            pack={pack}
            onOutdated={() => setMountCount((count) => count + 1)}
          />
        </Screen>
      )}
    </TestGate>
  );
}
