/** On a phone only this process writes to storage, so there is nothing to observe. */
export function observeExternalChanges(_listener: (key: string) => void): () => void {
  return () => {};
}
