import type { Band, Category, TypePortrait } from '@/core/schemas/content';
import type { SceneCue } from '@/core/schemas/records';

export const MAX_SCENE_CUE_COUNT = 3;

function isDifficultBand(category: Category, band: Band): boolean {
  if (band.support) return true;
  const offsetFromMiddle = category.bands.indexOf(band) - (category.bands.length - 1) / 2;
  if (category.direction === 'higher-worse') return offsetFromMiddle > 0;
  return category.direction === 'higher-better' && offsetFromMiddle < 0;
}

export function getBandCue(category: Category, band: Band): SceneCue {
  return { label: band.label, motifs: band.motifs, isDifficult: isDifficultBand(category, band) };
}

/** A type's scene depends on its code alone, so that all 16 can be painted ahead of time. */
export function getTypeCues(portrait: TypePortrait): SceneCue[] {
  return portrait.motifs.map(({ motif, trait }) => ({ label: trait, motifs: [motif], isDifficult: false }));
}
