import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useTheme } from '@/components/kit/theme';

import type { FeedbackPressableProps } from './FeedbackPressable';

// A tapped answer would take focus and pass it straight to the next question, at the cost of two renders.
const RADIO_PROPS = { onMouseDown: (event: MouseEvent): void => event.preventDefault() };

/** Uses CSS, because without a native driver Animated renders every frame through React. */
export function FeedbackPressable({
  layoutStyle,
  className,
  ...pressableProps
}: FeedbackPressableProps): ReactElement {
  const feedbackClass = useTheme().isMotionReduced ? 'active:opacity-70' : 'press-spring';
  const roleProps = pressableProps.role === 'radio' ? RADIO_PROPS : undefined;
  const pressable = (
    <Pressable className={clsx(className, feedbackClass)} {...roleProps} {...pressableProps} />
  );
  return layoutStyle ? <View style={layoutStyle}>{pressable}</View> : pressable;
}
