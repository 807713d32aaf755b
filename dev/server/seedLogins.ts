import type { Database } from 'better-sqlite3';

import { seedHistory } from '@/dev/server/seedHistory';
import { parseDevReceipt } from '@/dev/server/standIns';
import { TEST_LOGINS } from '@/dev/testLogins';
import { hashPassword } from '@/server/accounts/passwords';
import { createUser, findCredentials } from '@/server/accounts/users';
import { savePurchase } from '@/server/billing/purchases';
import { DAY_MS } from '@/server/durations';

const SUBSCRIPTION_LENGTH_MS = 365 * DAY_MS;

async function seedLogin(
  database: Database,
  { email, password }: { email: string; password: string },
  seedRecords?: (userId: string) => void,
): Promise<void> {
  if (findCredentials(database, email)) return;
  const passwordHash = await hashPassword(password);
  database.transaction(() => {
    const userId = createUser(database, { email, passwordHash });
    seedRecords?.(userId);
  })();
}

/** Creates each of TEST_LOGINS that does not exist. Content must already be published. */
export async function seedLogins(database: Database): Promise<void> {
  const subscription = await parseDevReceipt(`dev-receipt:seeded:${Date.now() + SUBSCRIPTION_LENGTH_MS}`);
  await seedLogin(database, TEST_LOGINS.free);
  await seedLogin(database, TEST_LOGINS.premium, (userId) => {
    savePurchase(database, userId, { ...subscription, store: 'apple', checkedAtMs: Date.now() });
    seedHistory(database, userId);
  });
}
