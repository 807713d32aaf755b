import type { Database } from 'better-sqlite3';

import type { AiNote, Owned } from '@/core/schemas/records';
import { getStatement } from '@/server/database/statements';
import { type ChangeRange, IN_CHANGE_RANGE } from '@/server/records/changes';
import { assertStampNotAhead, upsertIfNewer } from '@/server/records/lastWriteWins';

interface NoteRow {
  id: string;
  area_id: AiNote['areaId'];
  result_ids_json: string;
  text: string;
  is_ai_generated: number;
  created_at: string;
  is_saved: number;
  is_deleted: number;
  stamp: number;
}

export function listNotes(database: Database, range: ChangeRange): Owned<AiNote>[] {
  const rows = getStatement<NoteRow>(database, `SELECT * FROM notes WHERE ${IN_CHANGE_RANGE}`).all(range);
  return rows.map((row) => ({
    id: row.id,
    userId: range.userId,
    areaId: row.area_id,
    resultIds: JSON.parse(row.result_ids_json),
    text: row.text,
    isAiGenerated: Boolean(row.is_ai_generated),
    createdAt: row.created_at,
    saved: Boolean(row.is_saved),
    deleted: Boolean(row.is_deleted),
    stamp: row.stamp,
  }));
}

export function saveNote(database: Database, userId: string, note: AiNote): void {
  assertStampNotAhead(note.stamp, 'stamp');
  upsertIfNewer(database, userId, 'notes', {
    id: note.id,
    area_id: note.areaId,
    result_ids_json: JSON.stringify(note.resultIds),
    text: note.text,
    is_ai_generated: Number(note.isAiGenerated),
    created_at: note.createdAt,
    is_saved: Number(note.saved),
    is_deleted: Number(note.deleted),
    stamp: note.stamp,
  });
}
