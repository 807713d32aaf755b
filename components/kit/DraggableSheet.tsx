import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/kit/AppText';
import { Overlay } from '@/components/kit/Overlay';
import { RoundButton } from '@/components/kit/RoundButton';
import { useTheme } from '@/components/kit/theme';
import { DURATIONS_MS, MAX_COLUMN_WIDTH, PAGE_GUTTER } from '@/constants/metrics';

const MAX_HEIGHT_FRACTION = 0.88;

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH, pointerEvents: 'box-none' },
});

// The library's own background and handle have a slider role without a value, which screen readers reject.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      className="pointer-events-none rounded-t-sheet border border-b-0 border-line bg-page"
      style={style}
    />
  );
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-10 rounded-full bg-line" />
    </View>
  );
}

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Import Sheet instead, which keeps this module's libraries out of the launch bundle. */
export function DraggableSheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { isMotionReduced } = useTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  // On Android a Modal needs its own gesture root, which ignores pointerEvents and so must contain the scrim.
  return (
    <Overlay label={title} RootView={GestureHandlerRootView} onDismiss={onClose}>
      <View style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          animateOnMount={!isMotionReduced}
          animationConfigs={{ duration: DURATIONS_MS.fill }}
          maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View className="gap-3 px-4" style={{ paddingBottom: insets.bottom + PAGE_GUTTER }}>
              <View className="flex-row items-center gap-2">
                <AppText role="heading" variant="heading" className="flex-1">
                  {title}
                </AppText>
                <RoundButton icon="close" label={t('close')} onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
  );
}
