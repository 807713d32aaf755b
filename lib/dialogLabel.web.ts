/** Names the Modal around `element`, for a library that passes no props to its Modal. */
export function labelEnclosingDialog(element: HTMLElement | null, label: string): void {
  element?.closest('[aria-modal]')?.setAttribute('aria-label', label);
}
