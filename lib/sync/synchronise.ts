import type { ApiClient } from '@/lib/api/apiClient';
import { getApiErrorCode } from '@/lib/api/ApiError';
import type { RecordRepository } from '@/lib/records/RecordRepository';
import { withClockCorrection } from '@/lib/sync/clockCorrection';
import { pullChanges } from '@/lib/sync/pull';
import { pushChanges } from '@/lib/sync/push';
import { requeueAllEntries, withRestoreDetection } from '@/lib/sync/restoreDetection';

/** `push` skips the pull, which would download a whole attempt again after every answer. */
export type SyncScope = 'push' | 'full';

async function exchangeChanges(
  repository: RecordRepository,
  api: ApiClient,
  scope: SyncScope,
): Promise<void> {
  await pushChanges(repository, api);
  if (scope === 'full') await pullChanges(repository, api);
}

export async function synchroniseRecords(
  repository: RecordRepository,
  api: ApiClient,
  scope: SyncScope,
): Promise<void> {
  const syncApi = withRestoreDetection(withClockCorrection(api, repository), repository);
  try {
    await exchangeChanges(repository, syncApi, scope);
  } catch (error) {
    const code = getApiErrorCode(error);
    if (code !== 'server_restored' && code !== 'clock_skew') throw error;
    // After `clock_skew`, withClockCorrection has already restamped the queue.
    if (code === 'server_restored') await requeueAllEntries(repository);
    await exchangeChanges(repository, syncApi, scope);
  }
}
