import type { AreaId } from '@/core/areas';
import { getSafetyTopic } from '@/core/headline';
import { MAX_BAND_LABEL_COUNT } from '@/core/limits';
import { createPaintingRequest } from '@/core/paintings';
import { getCurrentFlags, getLatestResults, sortNewestFirst } from '@/core/results';
import type { AiRequest } from '@/core/schemas/ai';
import type { AiNote, Result } from '@/core/schemas/records';
import { isCategoryFlagged, type SupportFlag } from '@/core/support';

export interface NoteInput {
  /** All that is sent to generate the note. */
  request: AiRequest;
  resultIds: string[];
}

function listFlaggedLabels({ scores, supportFlags }: Result): string[] {
  return scores
    .filter(({ categoryId }) => isCategoryFlagged(supportFlags, categoryId))
    .map(({ band }) => band);
}

/** Each result gives its next most prominent band in turn, so that all are represented. */
function listProminentLabels(results: Result[]): string[] {
  return results
    .flatMap((result) => createPaintingRequest(result).bandLabels.map((label, rank) => ({ label, rank })))
    .sort((a, b) => a.rank - b.rank)
    .map(({ label }) => label);
}

/** Flagged scales come first. After an answer of fear or harm, no other scale joins them. */
function selectBandLabels(results: Result[]): string[] {
  const otherLabels = getSafetyTopic(getCurrentFlags(results)) ? [] : listProminentLabels(results);
  const labels = new Set([...results.flatMap(listFlaggedLabels), ...otherLabels]);
  return [...labels].slice(0, MAX_BAND_LABEL_COUNT);
}

/** From the latest result of each test in the area, and the latest type code. Undefined if the area has no result. */
export function createNoteInput(areaId: AreaId, results: Result[]): NoteInput | undefined {
  const latestResults = getLatestResults(results);
  const areaResults = latestResults.filter((result) => result.areaId === areaId);
  if (areaResults.length === 0) return undefined;

  const typeResult = latestResults.find(({ typeCode }) => typeCode !== undefined);
  const sourceResults = latestResults.filter((result) => result.areaId === areaId || result === typeResult);
  return {
    request: { area: areaId, bandLabels: selectBandLabels(areaResults), typeCode: typeResult?.typeCode },
    resultIds: sourceResults.map(({ id }) => id),
  };
}

/** The flags of the results that `notes` were written from, and of the latest results in their areas. */
export function listNoteFlags(
  notes: Pick<AiNote, 'areaId' | 'resultIds'>[],
  results: Result[],
): SupportFlag[] {
  const areaIds = new Set(notes.map(({ areaId }) => areaId));
  const sourceResultIds = new Set(notes.flatMap(({ resultIds }) => resultIds));
  const latestResults = getLatestResults(results.filter(({ areaId }) => areaIds.has(areaId)));
  return results
    .filter((result) => latestResults.includes(result) || sourceResultIds.has(result.id))
    .flatMap(({ supportFlags }) => supportFlags);
}

/** Omits tombstones. Newest first. */
export function listNotes(noteTable: Record<string, AiNote>): AiNote[] {
  return sortNewestFirst(Object.values(noteTable).filter(({ deleted }) => !deleted));
}

/** The area's unsaved note, or else its first in `notes`. */
export function findCurrentNote(notes: AiNote[], areaId: AreaId): AiNote | undefined {
  const areaNotes = notes.filter((note) => note.areaId === areaId);
  return areaNotes.find(({ saved }) => !saved) ?? areaNotes.at(0);
}
