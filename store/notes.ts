import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { AreaId } from '@/core/areas';
import { listNotes, type NoteInput } from '@/core/notes';
import { noteResponseSchema, type NoteResponse } from '@/core/schemas/ai';
import type { AiNote } from '@/core/schemas/records';
import { getApiErrorCode } from '@/lib/api/ApiError';
import { queryClient } from '@/lib/queryClient';
import { writeNoteDeletion, writeSavedNote, writeUnsavedNote } from '@/lib/records/noteWrites';
import { getApi, reportUnexpectedError } from '@/store/api';
import { useRecordTable, writeRecords } from '@/store/useRecordStore';
import { reportSaveFailure } from '@/store/useSnackbarStore';

/** Twice the server's default timeout for the text model. */
const GENERATION_TIMEOUT_MS = 180_000;

export type GenerationFailure = 'daily_limit' | 'error';

interface GenerationState {
  isPending: boolean;
  failure?: GenerationFailure;
}

function getGenerationKey(areaId: AreaId): string[] {
  return ['note-generation', areaId];
}

function toGenerationFailure(error: unknown): GenerationFailure {
  return getApiErrorCode(error) === 'daily_note_limit' ? 'daily_limit' : 'error';
}

async function fetchAndStoreNote({ request, resultIds }: NoteInput): Promise<NoteResponse> {
  const { data } = await getApi()({
    method: 'POST',
    url: '/ai/note',
    data: request,
    timeout: GENERATION_TIMEOUT_MS,
  });
  const response = noteResponseSchema.parse(data);
  const content = { ...response, areaId: request.area, resultIds };
  await writeRecords((transaction) => writeUnsavedNote(transaction, content)).catch(reportSaveFailure);
  return response;
}

/** As a query, so that a double tap makes one request, which outlives the screen that began it. Never rejects. */
export async function generateNote(input: NoteInput): Promise<GenerationFailure | 'success'> {
  try {
    const queryKey = getGenerationKey(input.request.area);
    await queryClient.fetchQuery({ queryKey, queryFn: () => fetchAndStoreNote(input) });
    return 'success';
  } catch (error) {
    reportUnexpectedError(error);
    return toGenerationFailure(error);
  }
}

/** The state of the area's latest generateNote call. */
export function useGenerationState(areaId: AreaId): GenerationState {
  const { isFetching, error } = useQuery({ queryKey: getGenerationKey(areaId), queryFn: skipToken });
  return { isPending: isFetching, failure: error && !isFetching ? toGenerationFailure(error) : undefined };
}

/** Saved and unsaved notes, newest first. */
export function useNotes(): AiNote[] {
  const noteTable = useRecordTable('notes');
  return useMemo(() => listNotes(noteTable), [noteTable]);
}

export function saveNote(unsavedNote: AiNote): Promise<void> {
  return writeRecords((transaction) => writeSavedNote(transaction, unsavedNote));
}

export function deleteNote(noteId: string): Promise<void> {
  return writeRecords((transaction) => writeNoteDeletion(transaction, noteId));
}
