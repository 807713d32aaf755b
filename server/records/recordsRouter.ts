import type { Database } from 'better-sqlite3';
import { type Request, type RequestHandler, Router } from 'express';
import type * as z from 'zod';

import { attemptSchema, attemptWithAnswersSchema } from '@/core/schemas/records';
import {
  guestMergeSchema,
  pullQuerySchema,
  putAnswersSchema,
  putCheckInsSchema,
  putGoalsSchema,
  putNotesSchema,
  putResultVisualsSchema,
  putShortProgressSchema,
} from '@/core/schemas/sync';
import { assertUserExists } from '@/server/accounts/users';
import type { AppContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';
import { requireUserId } from '@/server/http/authentication';
import { forEachInField } from '@/server/http/fieldPaths';
import { parseInput } from '@/server/http/requestParsing';
import { saveAnswers } from '@/server/records/answers';
import { saveAttempt } from '@/server/records/attempts';
import { listCheckInsOfUndeletedGoals, saveCheckIn } from '@/server/records/checkIns';
import { completeAttempt } from '@/server/records/completeAttempt';
import { listUndeletedGoals, saveGoal } from '@/server/records/goals';
import { mergeGuestAttempt } from '@/server/records/mergeGuestAttempt';
import { saveNote } from '@/server/records/notes';
import { pullChanges } from '@/server/records/pullChanges';
import { saveResultVisual } from '@/server/records/results';
import { saveShortProgress } from '@/server/records/shortProgress';

type Write<Input, Output = void> = (database: Database, userId: string, input: Input) => Output;

/** Authenticates the request, validates its body and commits `write` atomically. */
function commitRequest<Body, Output>(
  { database, commitWrite }: AppContext,
  request: Request,
  schema: z.ZodType<Body>,
  write: Write<Body, Output>,
): Promise<Output> {
  const userId = requireUserId(request);
  const body = parseInput(schema, request.body);
  return commitWrite(() => {
    assertUserExists(database, userId);
    return write(database, userId, body);
  });
}

/** Handles a body whose `field` is an array of independent records. */
function createBatchHandler<Field extends string, Entry>(
  context: AppContext,
  schema: z.ZodType<Record<Field, Entry[]>>,
  field: Field,
  saveEntry: Write<Entry>,
): RequestHandler {
  return async (request, response) => {
    await commitRequest(context, request, schema, (database, userId, body) =>
      forEachInField(field, body[field], (entry) => saveEntry(database, userId, entry)),
    );
    response.status(204).end();
  };
}

function addAttemptRoutes(router: Router, context: AppContext): void {
  router.put('/answers', async (request, response) => {
    await commitRequest(context, request, putAnswersSchema, (database, userId, { answers }) =>
      saveAnswers(database, userId, answers),
    );
    response.status(204).end();
  });

  router.put('/attempts/:id', async (request, response) => {
    await commitRequest(context, request, attemptSchema, (database, userId, attempt) => {
      if (attempt.id !== request.params.id)
        throw new ApiError('invalid_request', 'must equal the id in the path', 'id');
      saveAttempt(database, userId, attempt);
    });
    response.status(204).end();
  });

  router.post('/results', async (request, response) => {
    response.json({
      result: await commitRequest(context, request, attemptWithAnswersSchema, completeAttempt),
    });
  });
}

function addBatchRoutes(router: Router, context: AppContext): void {
  router.put('/goals', createBatchHandler(context, putGoalsSchema, 'goals', saveGoal));
  router.put('/checkins', createBatchHandler(context, putCheckInsSchema, 'checkIns', saveCheckIn));
  router.put('/notes', createBatchHandler(context, putNotesSchema, 'notes', saveNote));
  router.put(
    '/short-progress',
    createBatchHandler(context, putShortProgressSchema, 'shortProgress', saveShortProgress),
  );
  router.put(
    '/result-visuals',
    createBatchHandler(context, putResultVisualsSchema, 'visuals', saveResultVisual),
  );
  router.post('/guest/merge', createBatchHandler(context, guestMergeSchema, 'attempts', mergeGuestAttempt));
}

function addReadRoutes(router: Router, { database }: AppContext): void {
  router.get('/sync', (request, response) => {
    const userId = requireUserId(request);
    response.json(pullChanges(database, userId, parseInput(pullQuerySchema, request.query).cursor));
  });

  router.get('/goals', (request, response) => {
    response.json({ goals: listUndeletedGoals(database, requireUserId(request)) });
  });

  router.get('/checkins', (request, response) => {
    response.json({ checkIns: listCheckInsOfUndeletedGoals(database, requireUserId(request)) });
  });
}

export function createRecordsRouter(context: AppContext): Router {
  const router = Router();
  addAttemptRoutes(router, context);
  addBatchRoutes(router, context);
  addReadRoutes(router, context);
  return router;
}
