import type { Database } from 'better-sqlite3';
import { type RequestHandler, Router } from 'express';
import type * as z from 'zod';

import {
  pullQuerySchema,
  putCheckInsSchema,
  putGoalsSchema,
  putNotesSchema,
  putResultVisualsSchema,
  putShortProgressSchema,
} from '@/core/schemas/sync';
import type { AppContext } from '@/server/context';
import { requireUserId } from '@/server/http/authentication';
import { forEachInField } from '@/server/http/fieldPaths';
import { parseInput } from '@/server/http/requestParsing';
import { addAttemptRoutes } from '@/server/records/attemptRoutes';
import { listCheckInsOfUndeletedGoals, saveCheckIn } from '@/server/records/checkIns';
import { listUndeletedGoals, saveGoal } from '@/server/records/goals';
import { saveNote } from '@/server/records/notes';
import { pullChanges } from '@/server/records/pullChanges';
import { saveResultVisual } from '@/server/records/results';
import { assertWithinRowLimit, type LimitedTable } from '@/server/records/rowLimits';
import { saveShortProgress } from '@/server/records/shortProgress';
import { createWriteHandlers } from '@/server/records/writeHandlers';

/** Handles a body whose `field` is an array of independent records, which may add rows to `limitedTable`. */
function createBatchHandlers<Field extends string, Entry>(
  context: AppContext,
  schema: z.ZodType<Record<Field, Entry[]>>,
  field: Field,
  saveEntry: (database: Database, userId: string, entry: Entry) => void,
  limitedTable?: LimitedTable,
): RequestHandler[] {
  const { database } = context;
  return createWriteHandlers(context, {
    schema,
    write: (userId, body) => {
      forEachInField(field, body[field], (entry) => saveEntry(database, userId, entry));
      if (limitedTable) assertWithinRowLimit(database, userId, limitedTable);
    },
  });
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
