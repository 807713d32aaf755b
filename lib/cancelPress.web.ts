/** Call when a gesture ends. A browser follows a mouse drag with a click on the element where it began. */
export function cancelPressAfterGesture(): void {
  const stopClick = (event: MouseEvent): void => event.stopPropagation();
  window.addEventListener('click', stopClick, { capture: true });
  setTimeout(() => window.removeEventListener('click', stopClick, { capture: true }));
}
