import { Router } from 'express';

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
import { parseInput } from '@/server/http/requestParsing';
import { addAttemptRoutes } from '@/server/records/attemptRoutes';
import { listCheckInsOfUndeletedGoals, saveCheckIn } from '@/server/records/checkIns';
import { listUndeletedGoals, saveGoal } from '@/server/records/goals';
import { saveNote } from '@/server/records/notes';
import { pullChanges } from '@/server/records/pullChanges';
import { saveResultVisual } from '@/server/records/results';
import { saveShortProgress } from '@/server/records/shortProgress';
import { createBatchHandlers } from '@/server/records/writeHandlers';

function addBatchRoutes(router: Router, context: AppContext): void {
  router.put(
    '/goals',
    createBatchHandlers(context, {
      schema: putGoalsSchema,
      field: 'goals',
      saveEntry: saveGoal,
      limitedTable: 'goals',
    }),
  );
  router.put(
    '/checkins',
    createBatchHandlers(context, {
      schema: putCheckInsSchema,
      field: 'checkIns',
      saveEntry: saveCheckIn,
      limitedTable: 'check_ins',
    }),
  );
  router.put(
    '/notes',
    createBatchHandlers(context, {
      schema: putNotesSchema,
      field: 'notes',
      saveEntry: saveNote,
      limitedTable: 'notes',
    }),
  );
  router.put(
    '/short-progress',
    createBatchHandlers(context, {
      schema: putShortProgressSchema,
      field: 'shortProgress',
      saveEntry: saveShortProgress,
      limitedTable: 'short_progress',
    }),
  );
  router.put(
    '/result-visuals',
    createBatchHandlers(context, {
      schema: putResultVisualsSchema,
      field: 'visuals',
      saveEntry: saveResultVisual,
    }),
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
