/** Handlers by `KeyboardEvent.key`. */
export type KeyboardShortcuts = Record<string, (() => void) | undefined>;

/** React Native has no hardware keyboard events, so shortcuts exist on the web only. */
export function useKeyboardShortcuts(_shortcuts: KeyboardShortcuts): void {}
