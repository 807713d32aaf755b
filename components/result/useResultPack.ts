import { usePackLoading } from '@/components/library/usePackLoading';
import type { TestPack } from '@/core/schemas/content';
import { getApiErrorCode } from '@/lib/api/ApiError';
import { useTestPack } from '@/store/content';

export interface ResultPack {
  /** Of any version: pass it through getMatchingPack before using its norms or bands. */
  pack: TestPack | undefined;
  isLoading: boolean;
  /** The server refused the pack, because premium has ended. */
  isLocked: boolean;
  reloadPack: () => void;
}

export function useResultPack(testId: string): ResultPack {
  const { data: pack, error, isPending, refetch } = useTestPack(testId);
  const isLoading = usePackLoading(isPending);
  const isLocked = getApiErrorCode(error) === 'premium_required';
  return { pack, isLoading, isLocked, reloadPack: () => void refetch() };
}
