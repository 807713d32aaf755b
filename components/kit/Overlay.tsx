import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';

import { acceptPress } from '@/components/kit/tapThroughGuard';
import { ThemeScope } from '@/components/kit/theme';

interface OverlayProps {
  label: string;
  /** Called for a tap on the scrim, Escape and Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal layer with a scrim, which centres its children. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <ThemeScope>
        <View className="flex-1 items-center justify-center">
          <View
            aria-hidden
            className="absolute inset-0 bg-black/50"
            onStartShouldSetResponder={() => true}
            onResponderRelease={(event) => {
              // Otherwise the browser's click, which follows the touch, would reach the control underneath.
              event.preventDefault();
              if (acceptPress('scrim', event)) onDismiss();
            }}
          />
          {children}
        </View>
      </ThemeScope>
    </Modal>
  );
}
