import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/components/kit/theme';
import { DURATIONS_MS } from '@/constants/metrics';

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.7;

export interface FeedbackPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Positions the control in its parent (flex, width, position). `className` and `style` draw the control itself. */
  layoutStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Shrinks while pressed, or dims under reduced motion. */
export function FeedbackPressable({ layoutStyle, ...pressableProps }: FeedbackPressableProps): ReactElement {
  const { isMotionReduced } = useTheme();
  const [feedback] = useState(() => new Animated.Value(1));

  const showPressed = (): void => {
    const toValue = isMotionReduced ? PRESSED_OPACITY : PRESSED_SCALE;
    Animated.timing(feedback, { toValue, duration: DURATIONS_MS.press, useNativeDriver: true }).start();
  };
  const showReleased = (): void => {
    Animated.spring(feedback, { toValue: 1, speed: 40, bounciness: 6, useNativeDriver: true }).start();
  };

  return (
    <Animated.View
      style={[layoutStyle, isMotionReduced ? { opacity: feedback } : { transform: [{ scale: feedback }] }]}
    >
      <Pressable onPressIn={showPressed} onPressOut={showReleased} {...pressableProps} />
    </Animated.View>
  );
}
