import type { Band, Category, TypePortrait } from '@/core/schemas/content';
import type { SceneCue } from '@/core/schemas/records';
import type { SupportTopic } from '@/core/support';

const MAX_SCENE_CUE_COUNT = 3;

function isDifficultBand(category: Category, band: Band): boolean {
  if (band.support) return true;
  const offsetFromMiddle = category.bands.indexOf(band) - (category.bands.length - 1) / 2;
  if (category.direction === 'higher-worse') return offsetFromMiddle > 0;
  return category.direction === 'higher-better' && offsetFromMiddle < 0;
}

export function getBandCue(category: Category, band: Band): SceneCue {
  return { label: band.label, motifs: band.motifs, isDifficult: isDifficultBand(category, band) };
}

/**
 * `cues` is most prominent first. A leading scale that one answer can flag is difficult in every band,
 * because the server paints from labels and cannot tell whether that answer was given.
 */
export function selectSceneCues(cues: SceneCue[], leadingAnswerTopic: SupportTopic | undefined): SceneCue[] {
  const [leadingCue, ...otherCues] = cues.slice(0, MAX_SCENE_CUE_COUNT);
  return [leadingAnswerTopic ? { ...leadingCue, isDifficult: true } : leadingCue, ...otherCues];
}

/** A type's scene depends on its code alone, so that all 16 can be painted ahead of time. */
export function getTypeCues(portrait: TypePortrait): SceneCue[] {
  return portrait.motifs.map(({ motif, trait }) => ({ label: trait, motifs: [motif], isDifficult: false }));
}
