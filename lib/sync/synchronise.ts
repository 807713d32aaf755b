import type { ApiClient } from '@/lib/api/apiClient';
import { getApiErrorCode } from '@/lib/api/ApiError';
import type { RecordRepository } from '@/lib/records/RecordRepository';
import { withClockCorrection } from '@/lib/sync/clockCorrection';
import { pullChanges } from '@/lib/sync/pull';
import { pushChanges } from '@/lib/sync/push';

/** `push` skips the pull, which would download a whole attempt again after every answer. */
export type SyncScope = 'push' | 'full';

export async function synchroniseRecords(
  repository: RecordRepository,
  api: ApiClient,
  scope: SyncScope,
): Promise<void> {
  const correctingApi = withClockCorrection(api, repository);
  try {
    await pushChanges(repository, correctingApi);
  } catch (error) {
    if (getApiErrorCode(error) !== 'clock_skew') throw error;
    // The refusal carried the server's time, so the queue has been restamped.
    await pushChanges(repository, correctingApi);
  }
  if (scope === 'full') await pullChanges(repository, correctingApi);
}
