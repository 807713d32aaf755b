import { getLatestStamp } from '@/lib/records/mergeRules';
import type { RecordRepository } from '@/lib/records/RecordRepository';

/** Moves the guest's records into an account. Copies before it removes, so it can be repeated after a crash. */
export async function adoptGuestRecords(guest: RecordRepository, account: RecordRepository): Promise<void> {
  await guest.load();
  const guestEntries = guest.listEntries();
  if (guestEntries.length === 0) return;

  await account.transact(async (transaction) => {
    for (const entry of guestEntries) {
      const adopted = await transaction.getEntry(entry.kind, entry.record.id);
      if (adopted && getLatestStamp(adopted) >= getLatestStamp(entry)) continue;
      transaction.putEntry({ ...entry, pending: entry.pending && { baseStamp: 0, isGuestMerge: true } });
    }
  });
  await guest.removeAll();
}
