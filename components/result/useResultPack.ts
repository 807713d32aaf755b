import { usePackLoading } from '@/components/library/usePackLoading';
import type { TestPack } from '@/core/schemas/content';
import { useTestPack } from '@/store/content';

export interface ResultPack {
  /** Of any version: pass it through getMatchingPack before using its norms or bands. */
  pack: TestPack | undefined;
  isLoading: boolean;
  reloadPack: () => void;
}

export function useResultPack(testId: string): ResultPack {
  const { data: pack, isPending, refetch } = useTestPack(testId);
  const isLoading = usePackLoading(isPending);
  return { pack, isLoading, reloadPack: () => void refetch() };
}
