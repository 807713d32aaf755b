import { startTransition, useOptimistic, type ReactElement, type ReactNode } from 'react';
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

  const selectTab = (routeName: string): void =>
    startTransition(async () => {
      setActiveRouteName(routeName);
      await onSelect(routeName);
    });

  return (
    <>
      <ScreenContainer hasTwoStates style={{ flex: 1 }}>
        {tabs.map(({ routeName, screen }) => (
          <TabPanel key={routeName} isActive={routeName === activeRouteName}>
            <PreloadedTab isActive={routeName === activeRouteName}>{screen}</PreloadedTab>
          </TabPanel>
        ))}
      </ScreenContainer>
      <TabBar activeRouteName={activeRouteName} onSelect={selectTab} />
    </>
  );
}
