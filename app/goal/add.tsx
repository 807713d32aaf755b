import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Screen } from '@/components/kit/Screen';
import { LoadingIndicator } from '@/components/kit/StateMessage';
import { PackGate } from '@/components/library/PackGate';
import { addToPlan } from '@/components/plan/addToPlan';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { toAction, type Action } from '@/core/actions';
import { selectShorts } from '@/core/shorts';
import { closeGoalScreen, getGuestAddPath } from '@/store/planNavigation';
import { useCurrentFlags, useResult } from '@/store/results';
import { useTier } from '@/store/useSessionStore';
import { syncWithTimeout } from '@/store/useSyncStore';

function LoadingScreen(): ReactElement {
  return (
    <Screen>
      <LoadingIndicator />
    </Screen>
  );
}

/** The account may already hold the action's goal, which a write before the first pull would overwrite. */
function SyncGate({ children }: { children: ReactElement }): ReactElement {
  const [hasSyncEnded, setHasSyncEnded] = useState(false);
  useEffect(() => void syncWithTimeout().then(() => setHasSyncEnded(true)), []);
  return hasSyncEnded ? children : <LoadingScreen />;
}

function PendingAddition({ action, resultId }: { action: Action; resultId: string }): ReactElement {
  const addAndClose = useEffectEvent(() => addToPlan(action, resultId).then(closeGoalScreen));
  useEffect(() => void addAndClose(), []);
  return <LoadingScreen />;
}

/** Adds the action that a guest chose before signing in, then returns to the screen where they chose it. */
export default function AddActionScreen(): ReactElement {
  const { resultId, shortId } = useLocalSearchParams<{ resultId: string; shortId: string }>();
  const result = useResult(resultId);
  const currentFlags = useCurrentFlags();
  const tier = useTier();
  if (!result) return <NotFoundScreen />;
  if (tier === 'guest') return <Redirect href={getGuestAddPath(resultId, shortId)} />;

  return (
    <SyncGate>
      <PackGate testId={result.testId}>
        {(pack) => {
          const action = selectShorts(pack, result, currentFlags)
            .map(toAction)
            .find((candidate) => candidate?.shortId === shortId);
          return action ? <PendingAddition action={action} resultId={resultId} /> : <NotFoundScreen />;
        }}
      </PackGate>
    </SyncGate>
  );
}
