import type { Range } from '@/core/answerScales';

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: number[]): number {
  return getSum(values) / values.length;
}

export function getMedian(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Where `value` lies in a range, from 0 to 1. A range of zero width gives 1. */
export function getPosition(value: number, { min, max }: Range): number {
  return max === min ? 1 : clamp((value - min) / (max - min), 0, 1);
}
