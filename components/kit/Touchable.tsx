import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { HAS_NATIVE_DRIVER } from '@/components/kit/motion';
import { acceptPress } from '@/components/kit/tapThroughGuard';
import { useTheme } from '@/components/kit/theme';
import { DURATIONS_MS } from '@/constants/metrics';

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.7;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Places the control in its parent (flex, width, position). `className` and `style` draw the control itself. */
  layoutStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control. It shrinks while pressed, or dims under reduced motion. */
export function Touchable({ layoutStyle, onPress, ...pressableProps }: TouchableProps): ReactElement {
  const controlId = useId();
  const { isMotionReduced } = useTheme();
  const [feedback] = useState(() => new Animated.Value(1));

  const showPressed = (): void => {
    const toValue = isMotionReduced ? PRESSED_OPACITY : PRESSED_SCALE;
    Animated.timing(feedback, {
      toValue,
      duration: DURATIONS_MS.press,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  };
  const showReleased = (): void => {
    Animated.spring(feedback, {
      toValue: 1,
      speed: 40,
      bounciness: 6,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  };

  return (
    <Animated.View
      style={[layoutStyle, isMotionReduced ? { opacity: feedback } : { transform: [{ scale: feedback }] }]}
    >
      <Pressable
        role="button"
        onPressIn={showPressed}
        onPressOut={showReleased}
        onPress={(event) => {
          if (acceptPress(controlId, event)) onPress?.(event);
        }}
        {...pressableProps}
      />
    </Animated.View>
  );
}
