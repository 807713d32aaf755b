import { catalogueSchema, testPackSchema, type Catalogue, type TestPack } from '@/core/schemas/content';
import type { ApiClient } from '@/lib/api/apiClient';
import { listCacheNames, readCache, removeCache, updateCache, writeCache } from '@/lib/content/contentCache';
import { STARTER_CONTENT } from '@/lib/content/starterContent';

const CATALOGUE_CACHE_NAME = 'catalogue';
const PACKS_PREFIX = 'packs/';

// The revision is part of the cache name, so that finding outdated packs reads no values.
function getPackPrefix(testId: string): string {
  return `${PACKS_PREFIX}${testId}/`;
}

export function listPackCacheNames(): Promise<string[]> {
  return listCacheNames(PACKS_PREFIX);
}

/** The revision of the pack on this device, or 0 when there is none. */
export function getStoredRevision(packCacheNames: string[], testId: string): number {
  const prefix = getPackPrefix(testId);
  const cachedRevisions = packCacheNames
    .filter((name) => name.startsWith(prefix))
    .map((name) => Number(name.slice(prefix.length)));
  const starterTest = STARTER_CONTENT.pack.test;
  return Math.max(testId === starterTest.id ? starterTest.revision : 0, ...cachedRevisions);
}

export async function readStoredPack(testId: string): Promise<TestPack | undefined> {
  const revision = getStoredRevision(await listPackCacheNames(), testId);
  const cachedPack = await readCache<TestPack>(getPackPrefix(testId) + revision);
  return cachedPack ?? (testId === STARTER_CONTENT.pack.test.id ? STARTER_CONTENT.pack : undefined);
}

/** The old revision is removed only after the new one has been validated and stored. */
export async function downloadPack(api: ApiClient, testId: string): Promise<TestPack> {
  const { data } = await api({ method: 'GET', url: `/content/packs/${encodeURIComponent(testId)}` });
  const pack = testPackSchema.parse(data);
  const cacheName = getPackPrefix(testId) + pack.test.revision;
  if (await writeCache(cacheName, pack)) {
    const outdatedNames = (await listCacheNames(getPackPrefix(testId))).filter((name) => name !== cacheName);
    await Promise.all(outdatedNames.map(removeCache));
  }
  return pack;
}

export async function readStoredCatalogue(): Promise<Catalogue> {
  return (await readCache<Catalogue>(CATALOGUE_CACHE_NAME)) ?? STARTER_CONTENT.catalogue;
}

export async function downloadCatalogue(api: ApiClient, storedCatalogue: Catalogue): Promise<Catalogue> {
  const { data } = await api({ method: 'GET', url: '/content/catalogue' });
  return updateCache(CATALOGUE_CACHE_NAME, catalogueSchema.parse(data), storedCatalogue);
}
