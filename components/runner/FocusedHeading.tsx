import { useEffect, useRef, type ReactElement } from 'react';
import type { Text } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import type { TextVariant } from '@/constants/typography';
import { moveAccessibilityFocus } from '@/lib/accessibilityFocus';

/** Takes screen-reader focus when it mounts. */
export function FocusedHeading({
  text,
  variant = 'title',
}: {
  text: string;
  variant?: TextVariant;
}): ReactElement {
  const headingRef = useRef<Text>(null);
  useEffect(() => moveAccessibilityFocus(headingRef.current), []);
  return (
    <AppText ref={headingRef} role="heading" variant={variant} className="text-center">
      {text}
    </AppText>
  );
}
