import { useQuery, type FetchQueryOptions } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { createPaintingRequest, listUnpaintedResults } from '@/core/paintings';
import type { Result, Visual } from '@/core/schemas/records';
import { getPaintingUri, requestVisual } from '@/lib/paintings';
import { queryClient } from '@/lib/queryClient';
import { getApi } from '@/store/api';
import { useRecordStore, writeRecords } from '@/store/useRecordStore';
import { useSessionStore } from '@/store/useSessionStore';
import { reportSaveFailure } from '@/store/useSnackbarStore';
import { useSyncStore } from '@/store/useSyncStore';

export interface PaintingRequest {
  status: 'ready' | 'pending' | 'offline' | 'failed';
  retry: () => void;
}

async function fetchAndStorePainting(result: Result): Promise<Visual> {
  const visual = await requestVisual(getApi(), createPaintingRequest(result));
  await writeRecords((transaction) =>
    transaction.updateRecord(
      'results',
      result.id,
      (current, stamp) => current && { ...current, ...visual, stamp },
    ),
  ).catch(reportSaveFailure);
  // Fills the disk cache, so that a painting that arrived in the background also shows offline.
  void Image.prefetch(getPaintingUri(visual.visualUrl), 'disk');
  return visual;
}

/** As a query, so that overlapping callers share one request, which outlives the screen that began it. */
function getPaintingQuery(result: Result): FetchQueryOptions<Visual> {
  return {
    queryKey: ['painting', useSessionStore.getState().user?.id, result.id],
    queryFn: () => fetchAndStorePainting(result),
  };
}

/** Requests the result's painting unless it has one. */
export function usePaintingRequest(result: Result): PaintingRequest {
  const isDeviceOnline = useSyncStore((state) => state.isDeviceOnline);
  const isPainted = result.visualUrl !== undefined;
  const { isFetching, refetch } = useQuery({ ...getPaintingQuery(result), enabled: !isPainted });

  const retry = (): void => void refetch();
  if (isPainted) return { status: 'ready', retry };
  if (!isDeviceOnline) return { status: 'offline', retry };
  return { status: isFetching ? 'pending' : 'failed', retry };
}

/** Requests the paintings of results that were made offline, one at a time. Rejects at the first failure. */
export async function requestMissingPaintings(): Promise<void> {
  const { results, repository } = useRecordStore.getState();
  for (const result of listUnpaintedResults(Object.values(results))) {
    // The account has changed, so the remaining results belong to someone else.
    if (useRecordStore.getState().repository !== repository) return;
    await queryClient.fetchQuery(getPaintingQuery(result));
  }
}
