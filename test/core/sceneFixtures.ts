import { boolean, constantFrom, shuffledSubarray, tuple } from 'fast-check';

import { AREA_IDS, type AreaId } from '@/core/areas';
import { MOTIF_IDS, type MotifId } from '@/core/motifs';
import { composeScene } from '@/core/scene/composeScene';

export function createCue(label: string, motifs: MotifId[], isDifficult = false) {
  return { label, motifs, isDifficult };
}

export function createScene(area: AreaId, motifIds: MotifId[], isDifficult = false) {
  return composeScene({
    area,
    cues: motifIds.map((motifId, index) => createCue(`Label ${index}`, [motifId], isDifficult)),
  });
}

export const sceneArbitrary = tuple(
  constantFrom(...AREA_IDS),
  shuffledSubarray([...MOTIF_IDS], { minLength: 2, maxLength: 4 }),
  boolean(),
).map((values) => createScene(...values));
