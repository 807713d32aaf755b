import { type Request, type RequestHandler, Router, static as serveStatic } from 'express';

import { getSceneKey, type Scene } from '@/core/scene/scene';
import { aiRequestSchema } from '@/core/schemas/ai';
import type { Visual } from '@/core/schemas/records';
import { rejectGeneration } from '@/server/ai/generationErrors';
import { resolveRequest } from '@/server/ai/publishedBands';
import { composeRequestedScene } from '@/server/ai/visuals/requestedScene';
import { createVisualQueue } from '@/server/ai/visuals/visualQueue';
import { createVisualStore, VISUALS_PATH } from '@/server/ai/visuals/visualStore';
import type { AppContext } from '@/server/context';
import { getOptionalUserId, isSignedIn, requireSession } from '@/server/http/authentication';
import { createRateLimiter, getAddressKey } from '@/server/http/rateLimits';
import { parseInput } from '@/server/http/requestParsing';
import { requireService } from '@/server/serviceCalls';

const RETRY_AFTER_SECONDS = 2;

function getCallerKey(request: Request): string {
  return getOptionalUserId(request) ?? getAddressKey(request);
}

function createFileHandler(directory: string): RequestHandler {
  return serveStatic(directory, {
    index: false,
    redirect: false,
    setHeaders: (response) => response.setHeader('Cache-Control', 'public, max-age=31536000, immutable'),
  });
}

export function createVisualsRouter({
  database,
  settings,
  services,
  logger,
  rateLimits,
}: AppContext): Router {
  const store = createVisualStore(database, settings.DATA_DIR);
  const queue = createVisualQueue();

  /** A guest may ask for a type's scene only. */
  function parseScene(request: Request): Scene {
    const resolvedRequest = resolveRequest(database, parseInput(aiRequestSchema, request.body));
    if (!resolvedRequest.portrait) requireSession(request);
    return composeRequestedScene(resolvedRequest);
  }

  /** What a model painted earlier is still served after its setting is removed. */
  function findStoredVisual(scene: Scene): Visual | undefined {
    return store.findVisual(scene, services.painter?.isAiGenerated ?? true);
  }

  function startsNoJob(request: Request): boolean {
    const scene = parseScene(request);
    return (
      queue.hasJob(getSceneKey(scene)) ||
      findStoredVisual(scene) !== undefined ||
      queue.isCallerAtLimit(getCallerKey(request))
    );
  }

  function generateVisual(scene: Scene, callerKey: string): Promise<Visual | undefined> {
    const painter = requireService(services.painter, 'image generation');
    return queue.waitForJob(getSceneKey(scene), callerKey, () =>
      store.ensureVisual(scene, painter).catch((error: unknown) => rejectGeneration(error, 'visual', logger)),
    );
  }

  const limitGuests = createRateLimiter(rateLimits.guestVisualRequestsPerAddress, getAddressKey, {
    skip: isSignedIn,
  });
  const limitNewJobs = createRateLimiter(rateLimits.visualJobsPerCaller, getCallerKey, {
    skip: startsNoJob,
  });
  const router = Router();

  router.use(VISUALS_PATH, createFileHandler(store.directory));
  router.post('/ai/visual', limitGuests, limitNewJobs, async (request, response) => {
    const scene = parseScene(request);
    const visual = findStoredVisual(scene) ?? (await generateVisual(scene, getCallerKey(request)));
    if (visual) response.json(visual);
    else response.status(202).set('Retry-After', String(RETRY_AFTER_SECONDS)).json({});
  });

  return router;
}
