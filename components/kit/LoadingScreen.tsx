import type { ReactElement } from 'react';

import { Screen, ScreenBody } from '@/components/kit/Screen';
import { LoadingIndicator } from '@/components/kit/StateMessage';
import { TopBar } from '@/components/kit/TopBar';

export function LoadingScreen(): ReactElement {
  return (
    <Screen>
      <TopBar />
      <ScreenBody>
        <LoadingIndicator />
      </ScreenBody>
    </Screen>
  );
}
