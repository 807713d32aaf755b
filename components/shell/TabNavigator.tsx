import { TabRouter, withLayoutContext } from 'expo-router';
import { createNavigatorFactory, useNavigationBuilder } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';

import { TabView } from '@/components/shell/TabView';
import { waitForPaint } from '@/lib/waitForPaint';

function TabRoutes({ id, children }: { id?: string; children: ReactNode }): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    id,
    children,
  });

  const navigateToTab = async (routeName: string): Promise<void> => {
    const route = navigation.getState().routes.find(({ name }) => name === routeName);
    navigation.emit({ type: 'tabPress', target: route?.key });
    // Navigating renders every navigator from the root, which takes as long as showing the tab.
    await waitForPaint();
    navigation.navigate(routeName);
  };

  return (
    <NavigationContent>
      <TabView
        tabs={state.routes.map(({ key, name }) => ({ routeName: name, screen: descriptors[key].render() }))}
        focusedRouteName={state.routes[state.index].name}
        onSelect={navigateToTab}
      />
    </NavigationContent>
  );
}

/** Tabs without the headers and transitions that the router's own navigator renders at every switch. */
export const TabNavigator = withLayoutContext(createNavigatorFactory(TabRoutes)().Navigator);
