import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { Icon } from '@/components/kit/Icon';
import { useEasedValue } from '@/components/kit/motion';
import { TextLink } from '@/components/kit/TextLink';
import { DURATIONS_MS } from '@/constants/metrics';
import { dismissSnackbar, useSnackbarStore, type SnackbarMessage } from '@/store/useSnackbarStore';

const BRIEF_DISPLAY_MS = 2500;
const LONG_DISPLAY_MS = 6000;
const TONE_ICONS = {
  done: 'checkmark-circle',
  danger: 'alert-circle',
  action: 'information-circle',
} as const;

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

function SnackbarCard({ text, tone = 'done', action }: SnackbarMessage): ReactElement {
  const opacity = useEasedValue(1, DURATIONS_MS.fade, 0);
  const handleAction = (): void => {
    dismissSnackbar();
    action?.onPress();
  };
  // Without an action it lets taps through, since it covers the top bar's buttons.
  return (
    <Animated.View style={{ opacity, pointerEvents: action ? 'auto' : 'none' }}>
      <Card wash={tone} isPadded={false} className="min-h-14 flex-row items-center gap-3 px-4 py-1.5">
        <Icon name={TONE_ICONS[tone]} tone={tone} size={22} />
        <AppText role="alert" variant="detail" weight="bold" className="flex-1">
          {text}
        </AppText>
        {action && <TextLink label={action.label} tone={tone} align="center" onPress={handleAction} />}
      </Card>
    </Animated.View>
  );
}

/** Shows the message of showSnackbar for a few seconds. */
export function Snackbar(): ReactElement | null {
  const message = useSnackbarStore((state) => state.message);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      dismissSnackbar,
      message.action || message.tone === 'danger' ? LONG_DISPLAY_MS : BRIEF_DISPLAY_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <View className="absolute inset-x-4 mt-2" style={[styles.passThrough, { top: insets.top }]}>
      <SnackbarCard key={message.text} {...message} />
    </View>
  );
}
