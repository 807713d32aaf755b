import { TabRouter, withLayoutContext } from 'expo-router';
import { createNavigatorFactory, useNavigationBuilder } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { ScreenContainer } from 'react-native-screens';

import { PreloadedTab } from '@/components/shell/PreloadedTab';
import { TabBar } from '@/components/shell/TabBar';
import { TabPanel } from '@/components/shell/TabPanel';

function TabView({ id, children }: { id?: string; children: ReactNode }): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    id,
    children,
  });
  return (
    <NavigationContent>
      <ScreenContainer hasTwoStates style={{ flex: 1 }}>
        {state.routes.map(({ key }, index) => (
          <TabPanel key={key} isActive={index === state.index}>
            <PreloadedTab isActive={index === state.index}>{descriptors[key].render()}</PreloadedTab>
          </TabPanel>
        ))}
      </ScreenContainer>
      <TabBar activeRouteName={state.routes[state.index].name} onSelect={navigation.navigate} />
    </NavigationContent>
  );
}

/** Tabs without the headers and transitions that the router's own navigator renders at every switch. */
export const TabNavigator = withLayoutContext(createNavigatorFactory(TabView)().Navigator);
