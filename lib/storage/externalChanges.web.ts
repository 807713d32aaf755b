/** Calls `listener` with each key that another tab changes. Returns the unsubscribe function. */
export function observeExternalChanges(listener: (key: string) => void): () => void {
  const handleStorage = (event: StorageEvent): void => {
    if (event.key) listener(event.key);
  };
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
