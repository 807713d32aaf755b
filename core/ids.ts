export function getCategoryId(testId: string, key: string): string {
  return `${testId}.${key}`;
}

export function getCategoryKey(categoryId: string): string {
  return categoryId.slice(categoryId.indexOf('.') + 1);
}

/** `order` is 1-based. */
export function getItemId(testId: string, order: number): string {
  return `${testId}.${order}`;
}

export function getItemOrder(itemId: string): number {
  return Number(itemId.slice(itemId.lastIndexOf('.') + 1));
}

/** Deterministic, so that retries and other devices produce the same Result. */
export function getResultId(attemptId: string): string {
  return `result-${attemptId}`;
}
