import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEasedValue } from '@/components/kit/motion';
import { TopBar } from '@/components/kit/TopBar';
import { ShareButton } from '@/components/painting/ShareButton';
import { DURATIONS_MS } from '@/constants/metrics';
import type { Result } from '@/core/schemas/records';

const styles = StyleSheet.create({ overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 } });

/** Fades in over the list, in place of the hero's buttons. */
export function ResultTopBar({ result }: { result: Result }): ReactElement {
  const opacity = useEasedValue(1, DURATIONS_MS.fade, 0);
  const insets = useSafeAreaInsets();
  return (
    <Animated.View style={[styles.overlay, { opacity }]}>
      <View className="bg-page" style={{ paddingTop: insets.top }}>
        <TopBar
          title={result.testTitle}
          trailing={result.supportFlags.length === 0 && <ShareButton result={result} />}
        />
      </View>
    </Animated.View>
  );
}
