import { MAX_CLOCK_SKEW_MS } from '@/core/limits';
import type { ApiClient } from '@/lib/api/apiClient';
import { ApiError } from '@/lib/api/ApiError';
import { getLatestStamp, restampEntry } from '@/lib/records/mergeRules';
import type { RecordRepository } from '@/lib/records/RecordRepository';

/** Stores the clock offset, and moves unsent stamps that lie in the future back to when they were written. */
function correctClock(
  repository: RecordRepository,
  serverTime: number,
  requestDeviceTime: number,
): Promise<void> {
  return repository.transact(async (transaction) => {
    // The server read its clock at some point during the round trip, which bounds the offset on both sides.
    const roundTripMs = Math.abs(transaction.deviceTime - requestDeviceTime);
    const storedOffsetMs = transaction.syncState.clockOffsetMs;
    const minOffsetMs = serverTime - transaction.deviceTime;
    const isStoredOffsetValid = storedOffsetMs >= minOffsetMs && storedOffsetMs <= minOffsetMs + roundTripMs;
    const correctionMs = isStoredOffsetValid ? 0 : minOffsetMs - storedOffsetMs;

    const isInFuture = (stamp: number): boolean => stamp > serverTime + roundTripMs + MAX_CLOCK_SKEW_MS;
    const skewedEntries = repository
      .listPendingEntries()
      .filter((entry) => isInFuture(getLatestStamp(entry)));
    if (correctionMs === 0 && skewedEntries.length === 0) return;

    for (const { kind, record, pending } of skewedEntries) {
      const earliestStamp = pending.baseStamp + 1;
      const correctStamp = (stamp: number): number => {
        if (!isInFuture(stamp)) return stamp;
        // Still in the future: the clock changed again after the write, so its time is unknown.
        if (isInFuture(stamp + correctionMs)) return earliestStamp;
        return Math.max(earliestStamp, stamp + correctionMs);
      };
      const current = await transaction.getEntry(kind, record.id);
      if (current) transaction.putEntry(restampEntry(current, correctStamp));
    }

    // A restamped record may now lose to a remote write that it beat before, so pull everything again.
    const cursor = skewedEntries.length > 0 ? 0 : transaction.syncState.cursor;
    transaction.syncState = {
      ...transaction.syncState,
      cursor,
      clockOffsetMs: storedOffsetMs + correctionMs,
    };
  });
}

/** Wraps `api` so that every reply corrects the clock before the caller sees it. */
export function withClockCorrection(api: ApiClient, repository: RecordRepository): ApiClient {
  return async (request) => {
    const requestDeviceTime = repository.getDeviceTime();
    try {
      const response = await api(request);
      await correctClock(repository, response.serverTime, requestDeviceTime);
      return response;
    } catch (error) {
      if (error instanceof ApiError && error.serverTime)
        await correctClock(repository, error.serverTime, requestDeviceTime);
      throw error;
    }
  };
}
