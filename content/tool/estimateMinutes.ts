export const SECONDS_PER_ITEM = { min: 4, usual: 7, max: 14 };

export function estimateMinutes(itemCount: number, secondsPerItem = SECONDS_PER_ITEM.usual): number {
  return Math.ceil((itemCount * secondsPerItem) / 60);
}
