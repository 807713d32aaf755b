import {
  skipToken,
  useQueries,
  useQuery,
  type FetchQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { canDownloadPack } from '@/core/access';
import type { Catalogue, TestPack, TestSummary } from '@/core/schemas/content';
import { getApiErrorCode } from '@/lib/api/ApiError';
import {
  downloadCatalogue,
  downloadPack,
  getStoredRevision,
  listPackCacheNames,
  readStoredCatalogue,
  readStoredPack,
} from '@/lib/content/packs';
import { STARTER_CONTENT } from '@/lib/content/starterContent';
import { delay } from '@/lib/delay';
import { queryClient } from '@/lib/queryClient';
import { getApi, reportUnexpectedError } from '@/store/api';
import { useRecordStore } from '@/store/useRecordStore';
import { getCurrentTier, useSessionStore } from '@/store/useSessionStore';

const CATALOGUE_QUERY_KEY = ['catalogue'];
/** Leaves the JavaScript thread free for input between validating and compressing packs. */
const DOWNLOAD_INTERVAL_MS = 150;

export async function loadCatalogue(): Promise<void> {
  queryClient.setQueryDefaults(CATALOGUE_QUERY_KEY, { gcTime: Infinity });
  queryClient.setQueryData(CATALOGUE_QUERY_KEY, await readStoredCatalogue());
}

function getCatalogue(): Catalogue {
  return queryClient.getQueryData<Catalogue>(CATALOGUE_QUERY_KEY) ?? STARTER_CONTENT.catalogue;
}

export function getTests(): TestSummary[] {
  return getCatalogue().tests;
}

/** Every test's summary, in display order. Always available, since the app ships a catalogue. */
export function useTests(): TestSummary[] {
  const { data } = useQuery<Catalogue>({ queryKey: CATALOGUE_QUERY_KEY, queryFn: skipToken });
  return (data ?? STARTER_CONTENT.catalogue).tests;
}

function getPackQuery(testId: string): FetchQueryOptions<TestPack> {
  return {
    queryKey: ['pack', testId],
    queryFn: async () => (await readStoredPack(testId)) ?? downloadPack(getApi(), testId),
    // refreshContent invalidates the query when it stores a newer revision.
    staleTime: Infinity,
  };
}

/** The pack from the device, or else from the server. */
export function useTestPack(testId: string): UseQueryResult<TestPack> {
  return useQuery(getPackQuery(testId));
}

export function useTestPacks(testIds: string[]): UseQueryResult<TestPack>[] {
  return useQueries({ queries: testIds.map(getPackQuery) });
}

export function fetchTestPack(testId: string): Promise<TestPack> {
  return queryClient.fetchQuery(getPackQuery(testId));
}

/** Tests that the person has begun come first, since a new version of one of them forces a restart. */
function listDownloadableTests(tests: TestSummary[]): TestSummary[] {
  const tier = getCurrentTier();
  if (tier === 'guest') return tests.filter(({ isStarter }) => isStarter);
  const begunTestIds = new Set(Object.values(useRecordStore.getState().attempts).map(({ testId }) => testId));
  return tests
    .filter((test) => canDownloadPack(test, tier, begunTestIds.has(test.id)))
    .sort((a, b) => Number(begunTestIds.has(b.id)) - Number(begunTestIds.has(a.id)));
}

async function downloadOutdatedContent(): Promise<Catalogue> {
  const api = getApi();
  const catalogue = await downloadCatalogue(api, getCatalogue());
  queryClient.setQueryData(CATALOGUE_QUERY_KEY, catalogue);

  const packCacheNames = await listPackCacheNames();
  for (const test of listDownloadableTests(catalogue.tests)) {
    if (getStoredRevision(packCacheNames, test.id) >= test.revision) continue;
    await delay(DOWNLOAD_INTERVAL_MS);
    try {
      await downloadPack(api, test.id);
      await queryClient.invalidateQueries({ queryKey: getPackQuery(test.id).queryKey, refetchType: 'all' });
    } catch (error) {
      if (getApiErrorCode(error) === 'offline' || getApiErrorCode(error) === 'session_expired') throw error;
      // One refused or invalid pack must not hold back the others.
      reportUnexpectedError(error);
    }
  }
  return catalogue;
}

/** Downloads the catalogue and every pack that the person may open, so that they work offline. */
export async function refreshContent(): Promise<void> {
  // As a query, so that overlapping calls share one run.
  const queryKey = ['content-refresh', useSessionStore.getState().user?.id, getCurrentTier()];
  await queryClient.fetchQuery({ queryKey, queryFn: downloadOutdatedContent, gcTime: 0 });
}
