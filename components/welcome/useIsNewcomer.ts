import { useRecordTable } from '@/store/useRecordStore';
import { useTier } from '@/store/useSessionStore';

/** Welcome shows until there is an attempt or an account. */
export function useIsNewcomer(): boolean {
  const attempts = useRecordTable('attempts');
  return useTier() === 'guest' && Object.keys(attempts).length === 0;
}
