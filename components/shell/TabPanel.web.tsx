import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasBeenTrue } from '@/lib/useHasBeenTrue';

import type { TabPanelProps } from './TabPanel';

export function TabPanel({ isActive, isTouched, children }: TabPanelProps): ReactElement {
  // `invisible` lays a preloaded tab out in advance. After that, `content-visibility` is quicker to toggle.
  const hiddenClass = useHasBeenTrue(isActive) ? 'web:[content-visibility:hidden]' : 'web:invisible';
  const isHidden = !isActive && !isTouched;
  return (
    <View
      aria-hidden={!isActive}
      className={clsx('absolute inset-0', isActive && 'z-10', isHidden && hiddenClass)}
    >
      {children}
    </View>
  );
}
