import { getLatestStamp } from '@/lib/records/mergeRules';
import type { RecordRepository } from '@/lib/records/RecordRepository';

/** Moves the records of `source` into `account`. Copies before it removes, so it can be repeated after a crash. */
export async function adoptRecords(source: RecordRepository, account: RecordRepository): Promise<void> {
  await source.load();
  const sourceEntries = source.listEntries();
  if (sourceEntries.length === 0) return;

  await account.transact(async (transaction) => {
    for (const entry of sourceEntries) {
      const adopted = await transaction.getEntry(entry.kind, entry.record.id);
      if (adopted && getLatestStamp(adopted) >= getLatestStamp(entry)) continue;
      transaction.putEntry({ ...entry, pending: entry.pending && { baseStamp: 0, isGuestMerge: true } });
    }
  });
  await source.removeAll();
}
