import type { Router } from 'express';

import { attemptSchema, attemptWithAnswersSchema } from '@/core/schemas/records';
import { guestMergeSchema, putAnswersSchema } from '@/core/schemas/sync';
import type { AppContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';
import { saveAnswers } from '@/server/records/answers';
import { findAttempt, saveAttempt } from '@/server/records/attempts';
import { completeAttempt } from '@/server/records/completeAttempt';
import { mergeGuestAttempt } from '@/server/records/mergeGuestAttempt';
import { assertWithinRowLimit } from '@/server/records/rowLimits';
import { createBatchHandlers, createWriteHandlers } from '@/server/records/writeHandlers';

/** A new attempt records whether it was begun under premium. A stored one need not wait for the store. */
async function refreshPurchasesForNewAttempt(
  { database, billing }: AppContext,
  userId: string,
  attemptId: string,
): Promise<void> {
  if (!findAttempt(database, userId, attemptId)) await billing.refreshDuePurchases(userId);
}

export function addAttemptRoutes(router: Router, context: AppContext): void {
  const { database } = context;
  router.put(
    '/answers',
    createWriteHandlers(context, {
      schema: putAnswersSchema,
      write: (userId, { answers }) => saveAnswers(database, userId, answers),
    }),
  );
  router.put(
    '/attempts/:id',
    createWriteHandlers(context, {
      schema: attemptSchema,
      prepare: (userId, attempt) => refreshPurchasesForNewAttempt(context, userId, attempt.id),
      write: (userId, attempt, { id }) => {
        if (attempt.id !== id) throw new ApiError('invalid_request', 'must equal the id in the path', 'id');
        saveAttempt(database, userId, attempt);
        assertWithinRowLimit(database, userId, 'attempts');
      },
    }),
  );
  router.post(
    '/results',
    createWriteHandlers(context, {
      schema: attemptWithAnswersSchema,
      prepare: (userId, { attempt }) => refreshPurchasesForNewAttempt(context, userId, attempt.id),
      write: (userId, completion) => {
        const result = completeAttempt(database, userId, completion);
        assertWithinRowLimit(database, userId, 'attempts');
        return { result };
      },
    }),
  );
  router.post(
    '/guest/merge',
    createBatchHandlers(context, {
      schema: guestMergeSchema,
      prepare: (userId) => context.billing.refreshDuePurchases(userId),
      field: 'attempts',
      saveEntry: mergeGuestAttempt,
      limitedTable: 'attempts',
    }),
  );
}
