import { getMedian } from '@/core/statistics';

const MIN_INTERVAL_COUNT = 5;
/** A longer gap between answers is a pause, not reading time. */
const MAX_INTERVAL_MS = 60_000;
const MINUTE_MS = 60_000;

/** The median time between consecutive answers, or undefined with too few of them. */
export function getMedianIntervalMs(answerTimesMs: number[]): number | undefined {
  const sortedTimes = [...answerTimesMs].sort((a, b) => a - b);
  const intervals = sortedTimes
    .slice(1)
    .map((time, index) => time - sortedTimes[index])
    .filter((interval) => interval <= MAX_INTERVAL_MS);
  return intervals.length >= MIN_INTERVAL_COUNT ? getMedian(intervals) : undefined;
}

/** Uses the person's own pace once it is known, and the test's estimate until then. */
export function estimateMinutesLeft(
  test: { itemCount: number; estMinutes: number },
  answerTimesMs: number[],
): number {
  const intervalMs = getMedianIntervalMs(answerTimesMs) ?? (test.estMinutes * MINUTE_MS) / test.itemCount;
  const remainingCount = test.itemCount - answerTimesMs.length;
  return Math.max(1, Math.round((remainingCount * intervalMs) / MINUTE_MS));
}
