import type { ReactNode } from 'react';

/** In a browser, screen readers reach the dropdown's own list. */
export function ScreenReaderPicker({ children }: { children: ReactNode }): ReactNode {
  return children;
}
