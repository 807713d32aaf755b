import { clsx } from 'clsx';
import { useRef, type ReactElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { useTheme } from '@/components/kit/theme';

import type { FeedbackPressableProps } from './FeedbackPressable';

const MAX_TAP_DISTANCE = 10;

/**
 * Presses as the finger lifts, like a phone. Pressable would first wait for the mouse events, focus change
 * and click that a browser derives from a tap.
 */
function useTouchPress({ onPress, disabled }: PressableProps): PressableProps {
  const startRef = useRef({ pageX: 0, pageY: 0 });
  return {
    onTouchStart: ({ nativeEvent }) => {
      const { pageX, pageY } = nativeEvent.changedTouches[0];
      startRef.current = { pageX, pageY };
    },
    onTouchEnd: (event) => {
      const { pageX, pageY } = event.nativeEvent.changedTouches[0];
      const distance = Math.hypot(pageX - startRef.current.pageX, pageY - startRef.current.pageY);
      // A touch that stops a scroll is not cancelable.
      if (disabled || distance > MAX_TAP_DISTANCE || !event.cancelable) return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

/** Uses CSS, because without a native driver Animated renders every frame through React. */
export function FeedbackPressable({
  layoutStyle,
  className,
  ...pressableProps
}: FeedbackPressableProps): ReactElement {
  const feedbackClass = useTheme().isMotionReduced ? 'active:opacity-70' : 'press-spring';
  const touchProps = useTouchPress(pressableProps);
  // Other controls keep the click, which also moves focus to them.
  const isChoice = pressableProps.role === 'radio' || pressableProps.role === 'tab';
  const pressable = (
    <Pressable className={clsx(className, feedbackClass)} {...(isChoice && touchProps)} {...pressableProps} />
  );
  return layoutStyle ? <View style={layoutStyle}>{pressable}</View> : pressable;
}
