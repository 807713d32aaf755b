import type { AreaId } from '@/core/areas';
import { createRandom, pickOption, type Random } from '@/core/scene/random';
import { getMotifIds } from '@/core/scene/scene';
import type { Land, Light, PaletteId, Scene, SceneMotif, Sky } from '@/core/scene/scene';
import type { SceneCue } from '@/core/schemas/records';
import type { TypeCode } from '@/core/typeCodes';

const PREFERRED_MOTIF_COUNT = 3;
const MAX_MOTIF_COUNT = 4;

export interface SceneInput {
  area: AreaId;
  typeCode?: TypeCode;
  /** Most prominent first. */
  cues: SceneCue[];
}

type Landscape = Omit<Scene, 'motifs'>;

interface AreaStyle {
  palette: PaletteId;
  lands: Land[];
  skies: Sky[];
}

const AREA_STYLES: Record<AreaId, AreaStyle> = {
  mental: { palette: 'teal', lands: ['fells', 'spires'], skies: ['clear', 'streaks', 'halo'] },
  social: { palette: 'amber', lands: ['hills', 'mesas'], skies: ['clouds', 'streaks', 'halo'] },
  career: { palette: 'blue', lands: ['peaks', 'summit'], skies: ['clear', 'clouds', 'streaks'] },
  personality: {
    palette: 'violet',
    lands: ['peaks', 'spires', 'fells'],
    skies: ['halo', 'ribbons', 'streaks'],
  },
  family_love: { palette: 'rose', lands: ['summit', 'hills'], skies: ['clouds', 'halo', 'streaks'] },
  positive: { palette: 'green', lands: ['hills', 'fells'], skies: ['clouds', 'ribbons', 'halo'] },
};

/** Intuition raises the land and Feeling smooths it. Thinking is cool in colour and Feeling warm. */
const TYPE_TERRAINS: Record<string, Pick<Scene, 'land' | 'palette'>> = {
  ST: { land: 'mesas', palette: 'green' },
  SF: { land: 'hills', palette: 'amber' },
  NT: { land: 'peaks', palette: 'blue' },
  NF: { land: 'summit', palette: 'violet' },
};
/** Extraverts have the sun and introverts the moon. Perceiving moves the hour later. */
const TYPE_LIGHTS: Record<string, Light> = { EJ: 'day', EP: 'sunset', IJ: 'dusk', IP: 'night' };
/** Sensing has everyday weather and Intuition a rare sight. Judging is orderly and Perceiving drifts. */
const TYPE_SKIES: Record<string, Sky> = { SJ: 'streaks', SP: 'clouds', NJ: 'halo', NP: 'ribbons' };

const SHELTERED_SUNRISE: Partial<Landscape> = { water: 'cove', sky: 'rays', light: 'dawn' };

/** Each cue gives its best unused motif. While the scene is sparse, the cues then give a second in turn. */
function selectMotifs(cues: SceneCue[]): SceneMotif[] {
  const motifs: SceneMotif[] = [];
  for (const limit of [MAX_MOTIF_COUNT, PREFERRED_MOTIF_COUNT]) {
    for (const cue of cues) {
      const motif = cue.motifs.find((motifId) => !getMotifIds({ motifs }).includes(motifId));
      if (motif && motifs.length < limit) motifs.push({ motif, trait: cue.label });
    }
  }
  return motifs;
}

function getTypeLandscape(typeCode: TypeCode): Landscape {
  const [energy, perception, judgement, lifestyle] = typeCode;
  return {
    ...TYPE_TERRAINS[perception + judgement],
    water: lifestyle === 'J' ? 'still' : 'rippled',
    sky: TYPE_SKIES[perception + lifestyle],
    light: TYPE_LIGHTS[energy + lifestyle],
  };
}

function pickAreaLandscape({ palette, lands, skies }: AreaStyle, random: Random): Landscape {
  return {
    palette,
    land: pickOption(lands, random),
    water: pickOption(['still', 'rippled'], random),
    sky: pickOption(skies, random),
    light: pickOption(['dawn', 'day', 'sunset', 'dusk', 'night'], random),
  };
}

/** Deterministic, and independent of label text except for each motif's `trait`. */
export function composeScene({ area, typeCode, cues }: SceneInput): Scene {
  const motifs = selectMotifs(cues);
  const landscape = typeCode
    ? getTypeLandscape(typeCode)
    : pickAreaLandscape(AREA_STYLES[area], createRandom([area, ...getMotifIds({ motifs })].join()));
  const isDifficult = cues.some((cue) => cue.isDifficult);
  return { ...landscape, ...(isDifficult && SHELTERED_SUNRISE), motifs };
}
