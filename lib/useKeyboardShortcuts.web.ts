import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { KeyboardShortcuts } from './useKeyboardShortcuts';

/** Active while the calling screen is focused and no dialog is open. */
export function useKeyboardShortcuts(shortcuts: KeyboardShortcuts): void {
  const isFocused = useIsFocused();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = shortcuts[event.key];
    const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
    if (!handler || hasModifier || document.querySelector('[aria-modal="true"]')) return;
    event.preventDefault();
    if (!event.repeat) handler();
  });

  useEffect(() => {
    if (!isFocused) return;
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, [isFocused]);
}
