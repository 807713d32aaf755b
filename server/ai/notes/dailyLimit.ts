import type { Database } from 'better-sqlite3';

import { FREE_NOTES_PER_DAY } from '@/core/access';
import { getCurrentTier } from '@/server/accounts/currentUser';
import type { AppContext } from '@/server/context';
import { getStatement } from '@/server/database/statements';
import { ApiError } from '@/server/http/ApiError';

/** Runs `generateNote` if the user has a note left today, and counts the note if it resolves. */
export type RunWithinDailyLimit = <Note>(userId: string, generateNote: () => Promise<Note>) => Promise<Note>;

function getNoteCount(database: Database, userId: string, date: string): number {
  const row = getStatement<{ note_count: number }>(
    database,
    'SELECT note_count FROM note_usage WHERE user_id = ? AND date = ?',
  ).get(userId, date);
  return row?.note_count ?? 0;
}

/** Selects from `users`, so that it does nothing for an account that was deleted during generation. */
function saveNoteCount(database: Database, userId: string, date: string, noteCount: number): void {
  getStatement(
    database,
    'INSERT OR REPLACE INTO note_usage (user_id, date, note_count) SELECT id, ?, ? FROM users WHERE id = ?',
  ).run(date, noteCount, userId);
}

/** A user's requests run in turn, so that each sees whether the one before it succeeded. */
export function createDailyLimit(context: AppContext): RunWithinDailyLimit {
  const { database, commitWrite } = context;
  const lastRunsByUserId = new Map<string, Promise<unknown>>();

  const runAndCount: RunWithinDailyLimit = async (userId, generateNote) => {
    if ((await getCurrentTier(context, userId)) === 'premium') return generateNote();
    const utcDate = new Date(Date.now()).toISOString().slice(0, 10);
    const noteCount = getNoteCount(database, userId, utcDate);
    if (noteCount >= FREE_NOTES_PER_DAY) {
      throw new ApiError('daily_note_limit', `the free limit of ${FREE_NOTES_PER_DAY} per day is reached`);
    }
    const note = await generateNote();
    await commitWrite(() => saveNoteCount(database, userId, utcDate, noteCount + 1));
    return note;
  };

  return async (userId, generateNote) => {
    const run = Promise.allSettled([lastRunsByUserId.get(userId)]).then(() =>
      runAndCount(userId, generateNote),
    );
    lastRunsByUserId.set(userId, run);
    try {
      return await run;
    } finally {
      if (lastRunsByUserId.get(userId) === run) lastRunsByUserId.delete(userId);
    }
  };
}
