import type { Short } from '@/core/schemas/content';
import { findViolation } from '@/server/ai/notes/noteRules';
import type { ResolvedBand, ResolvedRequest } from '@/server/ai/publishedBands';

export interface Finding extends Pick<ResolvedBand, 'scaleName' | 'label' | 'meaning' | 'answerTopic'> {
  needsSupport: boolean;
  insight?: string;
  action?: string;
}

/** The pack text that a note is written from. */
export interface NoteSource extends Omit<ResolvedRequest, 'bands'> {
  /** Those that need support come first. */
  findings: Finding[];
}

/**
 * Advice to confront a partner is always left out, because labels do not show whether a single answer
 * flagged fear of that partner. So is text that would fail the note's rules if a model repeated it.
 */
function findSafeShort({ shorts }: ResolvedBand, kind: Short['kind']): string | undefined {
  return shorts.find((short) => short.kind === kind && !short.confronts && !findViolation(short.body))?.body;
}

function toFinding(band: ResolvedBand): Finding {
  const { scaleName, label, meaning, answerTopic, support } = band;
  const [insight, action] = [findSafeShort(band, 'insight'), findSafeShort(band, 'action')];
  return { scaleName, label, meaning, answerTopic, needsSupport: support !== undefined, insight, action };
}

/** The app sends flagged scales first, so a leading scale with an `answerTopic` may hold a flagged answer. */
export function mayNeedSupport({ findings: [leadingFinding] }: NoteSource): boolean {
  return leadingFinding.needsSupport || leadingFinding.answerTopic !== undefined;
}

export function buildNoteSource({ area, bands, portrait }: ResolvedRequest): NoteSource {
  const uniqueBands = [...new Map(bands.map((band) => [band.label, band])).values()];
  const findings = uniqueBands.map(toFinding).sort((a, b) => Number(b.needsSupport) - Number(a.needsSupport));
  return { area, findings, portrait };
}
