import { AccessibilityInfo, type HostInstance } from 'react-native';

export function moveAccessibilityFocus(element: HostInstance | null): void {
  if (element) AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
}
