import type { Database } from 'better-sqlite3';

import type { AttemptWithAnswers } from '@/core/schemas/records';
import { runInField } from '@/server/http/fieldPaths';
import { assertAnswersBelongToAttempt, saveAnswers } from '@/server/records/answers';
import { saveAttempt } from '@/server/records/attempts';
import { completeAttempt } from '@/server/records/completeAttempt';

export function mergeGuestAttempt(
  database: Database,
  userId: string,
  guestAttempt: AttemptWithAnswers,
): void {
  if (guestAttempt.attempt.status === 'completed') {
    completeAttempt(database, userId, guestAttempt);
    return;
  }
  assertAnswersBelongToAttempt(guestAttempt);
  runInField('attempt', () => saveAttempt(database, userId, guestAttempt.attempt));
  saveAnswers(database, userId, guestAttempt.answers);
}
