import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
  /** The safe-area edges to pad. A tab omits `bottom`, and a screen that starts with artwork omits `top`. */
  edges?: ('top' | 'bottom')[];
}

/** The page: compose it from a TopBar, a ScreenBody or a list, and a ScreenFooter. */
export function Screen({ children, edges = ['top', 'bottom'] }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingTop = edges.includes('top') ? insets.top : 0;
  const paddingBottom = edges.includes('bottom') ? insets.bottom : 0;
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop, paddingBottom }}>
      {/* Android needs `padding` too, since an edge-to-edge window does not resize for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScreenBody({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3.5 px-4 pb-6 pt-1"
    >
      {children}
    </ScrollView>
  );
}

/** Pins the main actions within thumb's reach. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-2 px-4 pb-4 pt-3">{children}</View>;
}
