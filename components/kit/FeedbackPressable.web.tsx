import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useTheme } from '@/components/kit/theme';

import type { FeedbackPressableProps } from './FeedbackPressable';

/** Uses CSS, because without a native driver Animated renders every frame through React. */
export function FeedbackPressable({
  layoutStyle,
  className,
  ...pressableProps
}: FeedbackPressableProps): ReactElement {
  const feedbackClass = useTheme().isMotionReduced ? 'active:opacity-70' : 'press-spring';
  const pressable = <Pressable className={clsx(className, feedbackClass)} {...pressableProps} />;
  return layoutStyle ? <View style={layoutStyle}>{pressable}</View> : pressable;
}
