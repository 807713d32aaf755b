import { type Request, type RequestHandler, Router } from 'express';
import { LRUCache } from 'lru-cache';

import { canDownloadPack } from '@/core/access';
import type { Content } from '@/core/contentExport';
import type { TestPack } from '@/core/schemas/content';
import { getCurrentTier } from '@/server/accounts/currentUser';
import { buildArticlePack, buildCatalogue, buildContentTables } from '@/server/content/contentBodies';
import { type EncodedBody, encodeJson, sendEncodedJson } from '@/server/http/encodedBody';
import { getPublishedContent } from '@/server/content/publishedContent';
import type { AppContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';
import { getOptionalUserId } from '@/server/http/authentication';
import { listBegunTestIds } from '@/server/records/attempts';

/** Holds the full tables of a catalogue ten times the size of the shipped one. */
const MAX_CACHE_BYTES = 64 * 1024 * 1024;

interface ContentRequest {
  context: AppContext;
  content: Content;
  userId: string | undefined;
  params: Request['params'];
}

/** `buildBody` runs only when `cacheKey` is not cached for the current content. */
interface Resource {
  cacheKey: string;
  buildBody(): unknown;
}

async function listDownloadablePacks({ context, content, userId }: ContentRequest): Promise<TestPack[]> {
  const tier = await getCurrentTier(context, userId);
  const begunTestIds = userId === undefined ? [] : listBegunTestIds(context.database, userId);
  return content.packs.filter(({ test }) => canDownloadPack(test, tier, begunTestIds.includes(test.id)));
}

function resolveCatalogue({ content }: ContentRequest): Resource {
  return { cacheKey: 'catalogue', buildBody: () => buildCatalogue(content) };
}

function resolveArticles({ content }: ContentRequest): Resource {
  return { cacheKey: 'articles', buildBody: () => buildArticlePack(content) };
}

async function resolveTables(request: ContentRequest): Promise<Resource> {
  const packs = await listDownloadablePacks(request);
  return {
    cacheKey: `tables:${packs.map(({ test }) => test.id).join()}`,
    buildBody: () => buildContentTables(request.content, packs),
  };
}

async function resolvePack(request: ContentRequest): Promise<Resource> {
  const pack = request.content.packs.find(({ test }) => test.id === request.params.id);
  if (!pack) throw new ApiError('not_found', 'no such test');
  const downloadablePacks = await listDownloadablePacks(request);
  if (!downloadablePacks.includes(pack)) throw new ApiError('premium_required', 'this test requires premium');
  return { cacheKey: `pack:${pack.test.id}`, buildBody: () => pack };
}

export function createContentRouter(context: AppContext): Router {
  const bodyCache = new LRUCache<string, EncodedBody, Resource>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ bytes, gzipBytes }) => bytes.length + gzipBytes.length,
    fetchMethod: (_key, _staleBody, { context: resource }) => encodeJson(resource.buildBody()),
    // A body that is evicted while it is being encoded is still sent.
    ignoreFetchAbort: true,
  });

  function createHandler(
    resolveResource: (request: ContentRequest) => Resource | Promise<Resource>,
  ): RequestHandler {
    return async (request, response) => {
      const userId = getOptionalUserId(request);
      const content = getPublishedContent(context.database);
      const resource = await resolveResource({ context, content, userId, params: request.params });
      const body = await bodyCache.forceFetch(`${content.generation}:${resource.cacheKey}`, {
        context: resource,
      });
      sendEncodedJson(request, response, body);
    };
  }

  const router = Router();
  router.get('/content/catalogue', createHandler(resolveCatalogue));
  router.get('/content/articles', createHandler(resolveArticles));
  router.get('/content/packs', createHandler(resolveTables));
  router.get('/content/packs/:id', createHandler(resolvePack));
  return router;
}
