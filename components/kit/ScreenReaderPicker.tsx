import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Choice } from '@/components/kit/ChoiceList';
import { ChoiceSheet } from '@/components/kit/ChoiceSheet';

interface ScreenReaderPickerProps<T> {
  title: string;
  spokenLabel: string;
  choices: Choice<T>[];
  selectedValue: T;
  onSelect: (value: T) => void;
  /** The dropdown, which still receives touches. */
  children: ReactNode;
}

/**
 * The dropdown library wraps its open list in one accessible view, which hides the options from VoiceOver.
 * To a screen reader, this presents the field as a button that opens a ChoiceSheet instead.
 */
export function ScreenReaderPicker<T>({
  spokenLabel,
  children,
  ...sheetProps
}: ScreenReaderPickerProps<T>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <>
      <View
        accessible
        role="button"
        aria-label={spokenLabel}
        // VoiceOver reports a double tap as onAccessibilityTap, and TalkBack as the activate action.
        onAccessibilityTap={openSheet}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={openSheet}
      >
        <View aria-hidden>{children}</View>
      </View>
      {isSheetOpen && <ChoiceSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
