import { useCallback, useLayoutEffect, useRef } from 'react';

/** An event handler that keeps its identity, for memoised children, and always calls the latest `callback`. */
export function useStableCallback<Args extends unknown[], Output>(
  callback: (...args: Args) => Output,
): (...args: Args) => Output {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
