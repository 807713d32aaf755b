import { Redirect, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { memo, type ReactElement } from 'react';

import { PreloadedTab } from '@/components/shell/PreloadedTab';
import { TabBar } from '@/components/shell/TabBar';
import { useIsNewcomer } from '@/components/welcome/useIsNewcomer';

const TabNavigator = memo(function TabNavigator(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ children }) => <PreloadedTab>{children}</PreloadedTab>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
});

export default function TabsLayout(): ReactElement {
  const isHome = usePathname() === '/';
  // Here rather than in Home, so that a first launch does not mount the tabs on its way to Welcome.
  return useIsNewcomer() && isHome ? <Redirect href="/welcome" /> : <TabNavigator />;
}
