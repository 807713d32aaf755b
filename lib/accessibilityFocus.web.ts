import { waitForPaint } from '@/lib/waitForPaint';

export function moveAccessibilityFocus(element: HTMLElement | null): void {
  if (!element) return;
  element.tabIndex = -1;
  // Deferred, because focusing forces a layout before the frame's own.
  void waitForPaint().then(() => element.focus({ preventScroll: true }));
}
