import { composeScene } from '@/core/scene/composeScene';
import type { Scene } from '@/core/scene/scene';
import { getTypeCues, selectSceneCues } from '@/core/sceneCues';
import type { TypePortrait } from '@/core/schemas/content';
import type { ResolvedRequest } from '@/server/ai/publishedBands';

export function composeTypeScene(portrait: TypePortrait): Scene {
  return composeScene({ area: 'personality', typeCode: portrait.code, cues: getTypeCues(portrait) });
}

/** The scene that the device composes from the `sceneCues` of the same result. */
export function composeRequestedScene({ area, bands, portrait }: ResolvedRequest): Scene {
  if (portrait) return composeTypeScene(portrait);
  const cues = bands.map(({ cue }) => cue);
  return composeScene({ area, cues: selectSceneCues(cues, bands[0].answerTopic) });
}
