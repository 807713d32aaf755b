import { LAST_CHANGE_HEADER } from '@/core/protocol';
import type { ApiClient } from '@/lib/api/apiClient';
import type { RecordRepository } from '@/lib/records/RecordRepository';

/** Wraps `api` so that it rejects with `server_restored` if the server has lost a change that this device has seen. */
export function withRestoreDetection(api: ApiClient, repository: RecordRepository): ApiClient {
  return async (request) => {
    const headers = { [LAST_CHANGE_HEADER]: String(repository.getSyncState().lastChangeMs) };
    const response = await api({ ...request, headers });
    const { lastChangeMs } = response;
    if (lastChangeMs) {
      await repository.transact(async (transaction) => {
        transaction.syncState = { ...transaction.syncState, lastChangeMs };
      });
    }
    return response;
  };
}

/** Stamps are unchanged, so the uploads overwrite nothing newer. */
export function requeueAllEntries(repository: RecordRepository): Promise<void> {
  return repository.transact(async (transaction) => {
    for (const { kind, record } of repository.listEntries()) {
      const current = await transaction.getEntry(kind, record.id);
      if (current) transaction.putEntry({ ...current, pending: { baseStamp: 0 } });
    }
    transaction.syncState = { ...transaction.syncState, cursor: 0, lastChangeMs: 0 };
  });
}
