import type { ReactElement } from 'react';

import { TabNavigator } from '@/components/shell/TabNavigator';

export default function TabsLayout(): ReactElement {
  return <TabNavigator />;
}
