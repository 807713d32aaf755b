import { composeScene } from '@/core/scene/composeScene';
import type { Scene } from '@/core/scene/scene';
import { getTypeCues, MAX_SCENE_CUE_COUNT } from '@/core/sceneCues';
import type { ResolvedRequest } from '@/server/ai/publishedBands';

/** The scene that the device composes from the `sceneCues` of the same result. */
export function composeRequestedScene({ area, bands, portrait }: ResolvedRequest): Scene {
  const cues = portrait ? getTypeCues(portrait) : bands.slice(0, MAX_SCENE_CUE_COUNT).map(({ cue }) => cue);
  return composeScene({ area, typeCode: portrait?.code, cues });
}
