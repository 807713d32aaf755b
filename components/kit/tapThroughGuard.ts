import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_MS } from '@/constants/metrics';

const SAME_POINT_DISTANCE = 20;

let lastPress: { controlId: string; time: number; x: number; y: number } | undefined;

/**
 * Records a press, and returns false if it is the second tap of a double tap that has landed on a
 * different control, because the first tap changed the screen.
 */
export function acceptPress(controlId: string, event: GestureResponderEvent | undefined): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent?.changedTouches?.[0] ?? event?.nativeEvent ?? {};
  // Keyboard and screen-reader activations have no position.
  if (!event || !x || !y) return true;

  const isTapThrough =
    lastPress !== undefined &&
    lastPress.controlId !== controlId &&
    event.timeStamp - lastPress.time < DOUBLE_TAP_MS &&
    Math.hypot(x - lastPress.x, y - lastPress.y) < SAME_POINT_DISTANCE;
  if (!isTapThrough) lastPress = { controlId, time: event.timeStamp, x, y };
  return !isTapThrough;
}
