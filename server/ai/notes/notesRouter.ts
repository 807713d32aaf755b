import { Router } from 'express';

import { aiRequestSchema, type NoteResponse } from '@/core/schemas/ai';
import { rejectGeneration } from '@/server/ai/generationErrors';
import { createDailyLimit } from '@/server/ai/notes/dailyLimit';
import { finishNote } from '@/server/ai/notes/finishNote';
import { buildNoteSource, type NoteSource } from '@/server/ai/notes/noteSource';
import { resolveRequest } from '@/server/ai/publishedBands';
import type { AppContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';
import { requireUserId } from '@/server/http/authentication';
import { createRateLimiter } from '@/server/http/rateLimits';
import { parseInput } from '@/server/http/requestParsing';
import { requireService } from '@/server/serviceCalls';

export const MAX_CONCURRENT_NOTE_COUNT = 16;

export function createNotesRouter(context: AppContext): Router {
  const { database, services, logger, rateLimits } = context;
  const runWithinDailyLimit = createDailyLimit(context);
  let activeNoteCount = 0;

  async function generateNote(source: NoteSource, signal: AbortSignal): Promise<NoteResponse> {
    const noteWriter = requireService(services.noteWriter, 'note generation');
    if (activeNoteCount >= MAX_CONCURRENT_NOTE_COUNT)
      throw new ApiError('unavailable', 'too many notes are in progress');
    activeNoteCount += 1;
    try {
      const draft = await noteWriter.writeNote(source, signal);
      return { text: finishNote(draft), isAiGenerated: noteWriter.isAiGenerated };
    } catch (error) {
      return rejectGeneration(error, 'note', logger);
    } finally {
      activeNoteCount -= 1;
    }
  }

  const limitNoteRequests = createRateLimiter(rateLimits.noteRequestsPerUser, requireUserId);
  const router = Router();

  router.post('/ai/note', limitNoteRequests, async (request, response) => {
    const userId = requireUserId(request);
    const source = buildNoteSource(resolveRequest(database, parseInput(aiRequestSchema, request.body)));
    // A note that can no longer be delivered is cancelled, so it does not use up the daily limit.
    const abortController = new AbortController();
    response.on('close', () => abortController.abort());
    response.json(await runWithinDailyLimit(userId, () => generateNote(source, abortController.signal)));
  });

  return router;
}
