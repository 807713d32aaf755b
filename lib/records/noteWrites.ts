import type { AiNote } from '@/core/schemas/records';
import { toDateTime } from '@/core/stamps';
import type { RecordTransaction } from '@/lib/records/RecordTransaction';

export type NoteContent = Pick<AiNote, 'areaId' | 'resultIds' | 'text' | 'isAiGenerated'>;

/** Each area has one record for its unsaved note, which the next generation overwrites. */
export async function writeUnsavedNote(transaction: RecordTransaction, content: NoteContent): Promise<void> {
  const id = `unsaved-${content.areaId}`;
  await transaction.updateRecord('notes', id, (_current, stamp) => ({
    ...content,
    id,
    createdAt: toDateTime(transaction.deviceTime),
    saved: false,
    stamp,
    deleted: false,
  }));
}

/** The tombstone keeps neither the text nor the result ids. */
export async function writeNoteDeletion(transaction: RecordTransaction, noteId: string): Promise<void> {
  await transaction.updateRecord('notes', noteId, (note, nextStamp) => {
    if (!note) return undefined;
    // An unsaved note's id is reused, so its tombstone must lose to a newer note from another device.
    const stamp = note.saved ? nextStamp : note.stamp + 1;
    return { ...note, text: '', resultIds: [], stamp, deleted: true };
  });
}

/**
 * Moves `unsavedNote` to a record of its own, which no generation on another device can overwrite.
 * The id derives from the note, so that saving it twice makes one record.
 */
export async function writeSavedNote(transaction: RecordTransaction, unsavedNote: AiNote): Promise<void> {
  const id = `saved-${unsavedNote.areaId}-${Date.parse(unsavedNote.createdAt)}`;
  await transaction.updateRecord('notes', id, (_current, stamp) => ({
    ...unsavedNote,
    id,
    saved: true,
    stamp,
  }));
  await writeNoteDeletion(transaction, unsavedNote.id);
}
