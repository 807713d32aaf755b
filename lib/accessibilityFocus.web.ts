export function moveAccessibilityFocus(element: HTMLElement | null): void {
  if (!element) return;
  element.tabIndex = -1;
  // Deferred, because focusing forces a layout before the frame's own.
  requestAnimationFrame(() => setTimeout(() => element.focus({ preventScroll: true })));
}
