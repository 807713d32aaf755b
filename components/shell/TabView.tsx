import { startTransition, useOptimistic, useState, type ReactElement, type ReactNode } from 'react';
import { ScreenContainer } from 'react-native-screens';

import { PreloadedTab } from '@/components/shell/PreloadedTab';
import { TabBar } from '@/components/shell/TabBar';
import { TabPanel } from '@/components/shell/TabPanel';

interface TabViewProps {
  tabs: { routeName: string; screen: ReactNode }[];
  focusedRouteName: string;
  /** Must change `focusedRouteName`. The selected tab shows while it is pending. */
  onSelect: (routeName: string) => Promise<void>;
}

export function TabView({ tabs, focusedRouteName, onSelect }: TabViewProps): ReactElement {
  const [activeRouteName, setActiveRouteName] = useOptimistic(focusedRouteName);
  // A tab is prepared while a finger is on its button, and shown when the finger lifts.
  const [touchedRouteName, setTouchedRouteName] = useState<string>();

  const selectTab = (routeName: string): void =>
    startTransition(async () => {
      setActiveRouteName(routeName);
      await onSelect(routeName);
    });

  return (
    <>
      <ScreenContainer hasTwoStates style={{ flex: 1 }}>
        {tabs.map(({ routeName, screen }) => {
          const isActive = routeName === activeRouteName;
          const isTouched = routeName === touchedRouteName;
          return (
            <TabPanel key={routeName} isActive={isActive} isTouched={isTouched}>
              <PreloadedTab isNeeded={isActive || isTouched}>{screen}</PreloadedTab>
            </TabPanel>
          );
        })}
      </ScreenContainer>
      <TabBar activeRouteName={activeRouteName} onSelect={selectTab} onTouchChange={setTouchedRouteName} />
    </>
  );
}
