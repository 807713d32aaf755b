import { getTier, type Tier } from '@/core/access';
import type { User } from '@/core/schemas/records';
import { getUser } from '@/server/accounts/users';
import type { AppContext } from '@/server/context';

/** The user, after any store check of their purchases that is due. */
export async function getCurrentUser({ database, billing }: AppContext, userId: string): Promise<User> {
  await billing.refreshDuePurchases(userId);
  return getUser(database, userId);
}

/** `userId` is undefined for a guest. */
export async function getCurrentTier(context: AppContext, userId: string | undefined): Promise<Tier> {
  const user = userId === undefined ? undefined : await getCurrentUser(context, userId);
  return getTier(user, Date.now());
}
