import type { NoteSource } from '@/server/ai/notes/noteSource';

export interface NoteWriter {
  isAiGenerated: boolean;
  /** Resolves to a draft, which the caller trims and checks. */
  writeNote(source: NoteSource, signal: AbortSignal): Promise<string>;
}
