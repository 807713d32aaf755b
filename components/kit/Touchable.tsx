import { useId, type ReactElement } from 'react';

import { FeedbackPressable, type FeedbackPressableProps } from '@/components/kit/FeedbackPressable';
import { acceptPress } from '@/components/kit/tapThroughGuard';

export type TouchableProps = FeedbackPressableProps;

/** The base of every control. */
export function Touchable({ role = 'button', onPress, ...pressableProps }: TouchableProps): ReactElement {
  const instanceId = useId();
  // A checkbox never changes the screen, so the tap-through guard treats them all as one control.
  const controlId = role === 'checkbox' ? role : instanceId;
  return (
    <FeedbackPressable
      role={role}
      onPress={(event) => {
        if (acceptPress(controlId, event)) onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}
