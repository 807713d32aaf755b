import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

const PRELOAD_DELAY_MS = 1000;

/** Mounts a tab when it is first opened, or before that in an interruptible background render. */
export function PreloadedTab({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsMounted(true)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  // On the web the navigator only stacks inactive tabs behind, where they would be painted and take keyboard focus.
  return (
    <View className={clsx('flex-1', !isFocused && 'web:[content-visibility:hidden]')}>
      {isMounted && children}
    </View>
  );
}
