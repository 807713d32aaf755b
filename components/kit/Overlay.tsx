import { useEffect, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet, View, type ViewProps } from 'react-native';

import { acceptPress } from '@/components/kit/tapThroughGuard';
import { ThemeScope } from '@/components/kit/theme';

const styles = StyleSheet.create({ root: { flex: 1, alignItems: 'center', justifyContent: 'center' } });

interface OverlayProps {
  label: string;
  /** Called for a tap on the scrim, Escape, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** The parent of both the scrim and `children`. */
  RootView?: ComponentType<ViewProps>;
  children: ReactNode;
}

/** A modal layer with a scrim, which centres its children. */
export function Overlay({ label, onDismiss, RootView = View, children }: OverlayProps): ReactElement {
  // An open keyboard would cover a sheet, or a dialog's buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <ThemeScope>
        <RootView collapsable={false} style={styles.root} onAccessibilityEscape={onDismiss}>
          <View
            aria-hidden
            testID="scrim"
            className="absolute inset-0 bg-black/50"
            onStartShouldSetResponder={() => true}
            onResponderRelease={(event) => {
              // Otherwise the browser's click, which follows the touch, would reach the control underneath.
              event.preventDefault();
              if (acceptPress('scrim', event)) onDismiss();
            }}
          />
          {children}
        </RootView>
      </ThemeScope>
    </Modal>
  );
}
