import type { Short } from '@/core/schemas/content';
import { findViolation } from '@/server/ai/notes/noteRules';
import type { PublishedBand, ResolvedRequest } from '@/server/ai/publishedBands';

export interface Finding extends Pick<PublishedBand, 'scaleName' | 'label' | 'meaning'> {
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
function findSafeShort({ shorts }: PublishedBand, kind: Short['kind']): string | undefined {
  return shorts.find((short) => short.kind === kind && !short.confronts && !findViolation(short.body))?.body;
}

function toFinding(band: PublishedBand): Finding {
  const { scaleName, label, meaning, support } = band;
  const [insight, action] = [findSafeShort(band, 'insight'), findSafeShort(band, 'action')];
  return { scaleName, label, meaning, needsSupport: support !== undefined, insight, action };
}

export function buildNoteSource({ area, bands, portrait }: ResolvedRequest): NoteSource {
  const uniqueBands = [...new Map(bands.map((band) => [band.label, band])).values()];
  const findings = uniqueBands.map(toFinding).sort((a, b) => Number(b.needsSupport) - Number(a.needsSupport));
  return { area, findings, portrait };
}
