/** On a phone, a gesture that activates has already cancelled the press under it. */
export function cancelPressAfterGesture(): void {}
