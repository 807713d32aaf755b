import { useRecordStore } from '@/store/useRecordStore';
import { useTier } from '@/store/useSessionStore';

/** Welcome shows until there is an attempt or an account. */
export function useIsNewcomer(): boolean {
  const hasAttempts = useRecordStore(({ attempts }) => Object.keys(attempts).length > 0);
  return useTier() === 'guest' && !hasAttempts;
}
