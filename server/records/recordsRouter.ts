import type { Database } from 'better-sqlite3';
import { type Request, type RequestHandler, type Response, Router } from 'express';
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
import { parseInput, parseLargeBody } from '@/server/http/requestParsing';
import { saveAnswers } from '@/server/records/answers';
import { saveAttempt } from '@/server/records/attempts';
import { listCheckInsOfUndeletedGoals, saveCheckIn } from '@/server/records/checkIns';
import { completeAttempt } from '@/server/records/completeAttempt';
import { listUndeletedGoals, saveGoal } from '@/server/records/goals';
import { mergeGuestAttempt } from '@/server/records/mergeGuestAttempt';
import { saveNote } from '@/server/records/notes';
import { pullChanges } from '@/server/records/pullChanges';
import { saveResultVisual } from '@/server/records/results';
import { assertWithinRowLimit, type LimitedTable } from '@/server/records/rowLimits';
import { saveShortProgress } from '@/server/records/shortProgress';

/** Authenticates, validates the body and commits `write`. Its return value is the response, or else 204. */
function createWriteHandlers<Body>(
  { database, commitWrite }: AppContext,
  schema: z.ZodType<Body>,
  write: (userId: string, body: Body, params: Request['params']) => object | void,
): RequestHandler[] {
  async function handleWrite(request: Request, response: Response): Promise<void> {
    const userId = requireUserId(request);
    const body = parseInput(schema, request.body);
    const responseBody = await commitWrite(() => {
      assertUserExists(database, userId);
      return write(userId, body, request.params);
    });
    if (responseBody) response.json(responseBody);
    else response.status(204).end();
  }
  return [parseLargeBody, handleWrite];
}

/** Handles a body whose `field` is an array of independent records, which may add rows to `limitedTable`. */
function createBatchHandlers<Field extends string, Entry>(
  context: AppContext,
  schema: z.ZodType<Record<Field, Entry[]>>,
  field: Field,
  saveEntry: (database: Database, userId: string, entry: Entry) => void,
  limitedTable?: LimitedTable,
): RequestHandler[] {
  const { database } = context;
  return createWriteHandlers(context, schema, (userId, body) => {
    forEachInField(field, body[field], (entry) => saveEntry(database, userId, entry));
    if (limitedTable) assertWithinRowLimit(database, userId, limitedTable);
  });
}

/** A new attempt records whether it was begun under premium, so the stored purchases must be current. */
function createPurchaseRefresher({ billing }: AppContext): RequestHandler {
  return async (request, _response, next) => {
    await billing.refreshDuePurchases(requireUserId(request));
    next();
  };
}

function addAttemptRoutes(router: Router, context: AppContext): void {
  const { database } = context;
  router.put(
    '/answers',
    createWriteHandlers(context, putAnswersSchema, (userId, { answers }) =>
      saveAnswers(database, userId, answers),
    ),
  );
  router.put(
    '/attempts/:id',
    createPurchaseRefresher(context),
    createWriteHandlers(context, attemptSchema, (userId, attempt, { id }) => {
      if (attempt.id !== id) throw new ApiError('invalid_request', 'must equal the id in the path', 'id');
      saveAttempt(database, userId, attempt);
      assertWithinRowLimit(database, userId, 'attempts');
    }),
  );
  router.post(
    '/results',
    createPurchaseRefresher(context),
    createWriteHandlers(context, attemptWithAnswersSchema, (userId, completion) => {
      const result = completeAttempt(database, userId, completion);
      assertWithinRowLimit(database, userId, 'attempts');
      return { result };
    }),
  );
}

function addBatchRoutes(router: Router, context: AppContext): void {
  router.put('/goals', createBatchHandlers(context, putGoalsSchema, 'goals', saveGoal, 'goals'));
  router.put(
    '/checkins',
    createBatchHandlers(context, putCheckInsSchema, 'checkIns', saveCheckIn, 'check_ins'),
  );
  router.put('/notes', createBatchHandlers(context, putNotesSchema, 'notes', saveNote, 'notes'));
  router.put(
    '/short-progress',
    createBatchHandlers(
      context,
      putShortProgressSchema,
      'shortProgress',
      saveShortProgress,
      'short_progress',
    ),
  );
  router.put(
    '/result-visuals',
    createBatchHandlers(context, putResultVisualsSchema, 'visuals', saveResultVisual),
  );
  router.post(
    '/guest/merge',
    createPurchaseRefresher(context),
    createBatchHandlers(context, guestMergeSchema, 'attempts', mergeGuestAttempt, 'attempts'),
  );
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
