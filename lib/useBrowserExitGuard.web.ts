import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * While `isEnabled`, Back and Forward wait for `confirmExit`, and the browser asks before it closes or reloads
 * the tab. The router sees a history traversal only afterwards, so the Navigation API cancels it first.
 */
export function useBrowserExitGuard(isEnabled: boolean, confirmExit: () => Promise<boolean>): void {
  const isFocused = useIsFocused();
  const isExitConfirmed = useRef(false);

  const handleNavigate = useEffectEvent(async (event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.cancelable || !isFocused || isExitConfirmed.current)
      return;
    event.preventDefault();
    isExitConfirmed.current = await confirmExit();
    if (isExitConfirmed.current) window.navigation.traverseTo(event.destination.key);
  });

  useEffect(() => {
    if (!isEnabled) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    // Older browsers have no Navigation API.
    window.navigation?.addEventListener('navigate', (event) => handleNavigate(event), { signal });
    return () => abortController.abort();
  }, [isEnabled]);
}
