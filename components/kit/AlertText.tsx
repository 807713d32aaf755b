import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import type { Tone } from '@/components/kit/theme';

interface AlertTextProps {
  text: string;
  tone?: Tone;
  className?: string;
}

/** Text that screen readers speak when it appears or changes. */
export function AlertText({ text, ...textProps }: AlertTextProps): ReactElement {
  // The alert role is announced by browsers only.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <AppText role="alert" variant="detail" {...textProps}>
      {text}
    </AppText>
  );
}
