import { create } from 'zustand';

import { getTier, type Tier } from '@/core/access';
import type { User } from '@/core/schemas/records';
import { useClockStore } from '@/store/useClockStore';

/** A `user` without a `token` has an expired session: their records and queue stay until they sign in again. */
export interface SessionState {
  user?: User;
  token?: string;
  /** The server reported that the account was deleted, and the device is about to be wiped. */
  isAccountDeleted?: boolean;
  /** This guest session began with that wipe, which Welcome explains. */
  isAfterDeletion?: boolean;
}

export const useSessionStore = create<SessionState>(() => ({}));

export function selectIsSessionExpired({ user, token }: SessionState): boolean {
  return user !== undefined && token === undefined;
}

export function getCurrentTier(): Tier {
  return getTier(useSessionStore.getState().user, Date.now());
}

export function useTier(): Tier {
  const user = useSessionStore((state) => state.user);
  return useClockStore(({ nowMs }) => getTier(user, nowMs));
}
