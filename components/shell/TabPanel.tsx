import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from 'react-native-screens';

const ACTIVITY_STATES = { detached: 0, onTop: 2 } as const;

export interface TabPanelProps {
  isActive: boolean;
  /** A browser then lays the panel out beneath the active one. A phone keeps every panel laid out. */
  isTouched: boolean;
  children: ReactNode;
}

/** Hides an inactive tab and keeps its scroll position. The parent must be a ScreenContainer. */
export function TabPanel({ isActive, children }: TabPanelProps): ReactElement {
  return (
    <Screen
      aria-hidden={!isActive}
      activityState={isActive ? ACTIVITY_STATES.onTop : ACTIVITY_STATES.detached}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Screen>
  );
}
