import { type Bank, drawBank, FAR_BANK, NEAR_BANK } from '@/core/scene/drawing/banks';
import type { DrawingContext } from '@/core/scene/drawing/context';
import { type Drawing, HORIZON_Y, type Layer, type Shape } from '@/core/scene/drawing/drawing';
import { drawForeground } from '@/core/scene/drawing/foreground';
import { getSlotTransform, type Placement, placeMotifs } from '@/core/scene/drawing/layout';
import { getMaterials, type Materials } from '@/core/scene/drawing/materials';
import { drawMountains } from '@/core/scene/drawing/mountains';
import { getPalette } from '@/core/scene/drawing/palettes';
import { drawSky } from '@/core/scene/drawing/sky';
import { drawWater } from '@/core/scene/drawing/water';
import { MOTIF_ARTS } from '@/core/scene/motifs/motifArts';
import { createRandom } from '@/core/scene/random';
import { getMotifIds, type Scene } from '@/core/scene/scene';

function drawMotif({ art, slot }: Placement, materials: Materials): Shape[] {
  const transform = getSlotTransform(slot);
  return art.parts.map(({ material, ...part }) => ({ ...part, paint: materials[material], transform }));
}

/** The two headlands frame every scene, except that a hillside replaces an unused far one. */
function selectBanks(placements: Placement[]): Bank[] {
  const hasHillside = placements.some(({ art }) => art.habitat === 'hillside');
  const usedBanks = placements.flatMap(({ slot }) => slot.bank ?? []);
  return [...new Set([NEAR_BANK, ...(hasHillside ? [] : [FAR_BANK]), ...usedBanks])];
}

/** Banks and motifs with the same waterline share a layer, and so one reflection. */
function drawLakeLayers(banks: Bank[], placements: Placement[], context: DrawingContext): Layer[] {
  const isOccupied = (bank: Bank): boolean => placements.some(({ slot }) => slot.bank === bank);
  const elements = [
    ...banks.map((bank) => ({
      waterline: bank.waterline,
      shapes: drawBank(bank, isOccupied(bank), context),
    })),
    ...placements.map((placement) => ({
      waterline: placement.slot.waterline,
      shapes: drawMotif(placement, context.materials),
    })),
  ];
  const waterlines = [...new Set(elements.map(({ waterline }) => waterline))].sort((a, b) => a - b);
  return waterlines.map((waterline) => ({
    waterline,
    shapes: elements.filter((element) => element.waterline === waterline).flatMap(({ shapes }) => shapes),
  }));
}

/** Describes a scene as vector shapes in a 4:3 frame. Scenes with equal keys give equal drawings. */
export function drawScene(scene: Scene): Drawing {
  const motifIds = getMotifIds(scene);
  const palette = getPalette(scene);
  const materials = getMaterials(palette, scene.light);
  const random = createRandom([scene.land, ...motifIds].join());
  const context = { scene, palette, materials, random };
  const placements = placeMotifs(motifIds.map((motifId) => MOTIF_ARTS[motifId]));
  const flatMotifs = placements.filter(({ art }) => art.hasOwnReflection);
  const uprightMotifs = placements.filter(({ art }) => !art.hasOwnReflection);

  // The land consumes its random numbers before the sky does, so it keeps its shape under any light.
  const isFlipped = random(0, 1) < 0.5;
  const mountains = drawMountains(context);
  const lakeLayers = drawLakeLayers(selectBanks(placements), uprightMotifs, context);
  return {
    isFlipped,
    layers: [
      { waterline: HORIZON_Y, shapes: [...drawSky(context), ...mountains] },
      ...lakeLayers,
      {
        shapes: [
          ...flatMotifs.flatMap((placement) => drawMotif(placement, materials)),
          ...drawForeground(context),
        ],
      },
    ],
    water: drawWater(context),
  };
}
