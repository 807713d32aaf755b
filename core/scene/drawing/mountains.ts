import type { DrawingContext } from '@/core/scene/drawing/context';
import {
  createVerticalGradient,
  FRAME_WIDTH,
  type Gradient,
  HORIZON_Y,
  type Shape,
  SUN_X,
} from '@/core/scene/drawing/drawing';
import { LANDFORMS, type Range } from '@/core/scene/drawing/landforms';
import { mixColors } from '@/core/scene/drawing/palettes';
import {
  interpolate,
  type Point,
  repeatPath,
  sampleRange,
  traceBand,
  tracePolygon,
} from '@/core/scene/drawing/paths';
import type { Random } from '@/core/scene/random';
import { isMoonlit } from '@/core/scene/scene';

/** Odd, so that the middle point is the summit. */
const OUTLINE_POINT_COUNT = 45;
const SUMMIT_INDEX = (OUTLINE_POINT_COUNT - 1) / 2;

/** One outline per mountain, each starting at the foot that faces away from the sun. */
function createOutlines({ profile, roughness, mountains }: Range, random: Random): Point[][] {
  return mountains.map(([x, nominalHeight, halfWidth]) => {
    const centerX = x + random(-10, 10);
    const height = nominalHeight * random(0.9, 1.06);
    const sunDirection = Math.sign(SUN_X - x);
    let noise = 0;
    return sampleRange(OUTLINE_POINT_COUNT, (fraction): Point => {
      const offset = fraction * 2 - 1;
      noise = noise * 0.65 + random(-roughness, roughness);
      const elevation = Math.abs(offset) === 1 ? 0 : Math.max(0, profile(Math.abs(offset)) * height + noise);
      return [centerX + offset * halfWidth * sunDirection, HORIZON_Y - elevation];
    });
  });
}

/** A jagged line that runs down from `start` and swings sideways by `drift`. */
function createSpur([startX, startY]: Point, drift: number, roughness: number, random: Random): Point[] {
  return sampleRange(10, (fraction): Point => [
    startX + drift * Math.sin(fraction * 2.4) + random(-3, 3) * roughness * Math.sqrt(fraction),
    interpolate(startY, HORIZON_Y, fraction),
  ]);
}

/** The face that is turned from the sun and, on rough ground, the gullies of the sunlit face. */
function traceShadows(outline: Point[], roughness: number, random: Random): string {
  const summit = outline[SUMMIT_INDEX];
  const reach = summit[0] - outline[0][0];
  const face = [
    ...outline.slice(0, SUMMIT_INDEX),
    ...createSpur(summit, reach * random(-0.26, 0.1), roughness, random),
  ];
  const gullyHeads = roughness > 0 ? [outline[SUMMIT_INDEX + 3], outline[SUMMIT_INDEX + 7]] : [];
  const gullies = gullyHeads.map((head) =>
    traceBand(
      createSpur(head, reach * 0.07, roughness / 2, random).slice(0, 4),
      createSpur(head, reach * 0.16, roughness / 2, random).slice(0, 6),
    ),
  );
  return tracePolygon(face) + gullies.join('');
}

function traceSnowCap(outline: Point[], random: Random): string {
  const snowlineY = interpolate(outline[SUMMIT_INDEX][1], HORIZON_Y, 0.3);
  const crest = outline.filter(([, y]) => y < snowlineY);
  const [[startX], [endX]] = [crest[0], crest[crest.length - 1]];
  const lowerEdge = sampleRange(13, (fraction, index): Point => {
    const depth = index % 2 ? random(0, 15) : random(-8, -1);
    const fanOut = (fraction - 0.5) * (0.8 + depth / 40);
    return [interpolate(endX, startX, 0.5 + fanOut) + random(-1, 1), snowlineY + depth];
  });
  return tracePolygon([...crest, ...lowerEdge]);
}

/** Land fades into the colour of the horizon towards its foot, like mist lying in a valley. */
function createMistGradient(id: string, top: number, color: string, mistColor: string): Gradient {
  return createVerticalGradient(id, top, HORIZON_Y, [[color], [mixColors(color, mistColor, 0.62)]]);
}

function drawRanges({ scene, palette, random }: DrawingContext): Shape[] {
  const { far, middle, hasSnow } = LANDFORMS[scene.land];
  const [farOutlines, middleOutlines] = [createOutlines(far, random), createOutlines(middle, random)];
  const shade = createVerticalGradient('range-shade', 60, HORIZON_Y - 4, [
    [palette.nearLand, 0.5],
    [palette.nearLand, 0.04],
  ]);
  const drawShade = (outlines: Point[][], { roughness }: Range): Shape => ({
    path: outlines.map((outline) => traceShadows(outline, roughness, random)).join(''),
    paint: shade,
  });
  const drawSnow = (): Shape => ({
    path: farOutlines.map((outline) => traceSnowCap(outline, random)).join(''),
    paint: mixColors(palette.horizon, '#FFFFFF', 0.55),
    opacity: isMoonlit(scene.light) ? 0.75 : 0.95,
  });
  const middleColor = mixColors(palette.farLand, palette.nearLand, 0.55);
  return [
    {
      path: farOutlines.map(tracePolygon).join(''),
      paint: createMistGradient('far-range', 80, palette.farLand, palette.horizon),
    },
    ...(hasSnow ? [drawSnow()] : []),
    drawShade(farOutlines, far),
    {
      path: middleOutlines.map(tracePolygon).join(''),
      paint: createMistGradient('middle-range', 116, middleColor, palette.horizon),
    },
    drawShade(middleOutlines, middle),
  ];
}

/** The wooded slopes that run down to the far shore. They rise higher around a cove. */
function drawFarShore({ scene, palette, random }: DrawingContext): Shape[] {
  const { traceTree, middle } = LANDFORMS[scene.land];
  const edgeHeight = scene.water === 'cove' ? 52 : 26;
  const phase = random(0, Math.PI * 2);
  const getCrestY = (x: number): number => {
    const distance = x < SUN_X ? 1 - x / SUN_X : (x - SUN_X) / (FRAME_WIDTH - SUN_X);
    return HORIZON_Y - 1.5 - distance ** 1.3 * (edgeHeight + Math.sin(x / 24 + phase) * 4);
  };
  const crest = sampleRange(51, (fraction): Point => [
    fraction * FRAME_WIDTH,
    getCrestY(fraction * FRAME_WIDTH) + random(-0.4, 0.4) * middle.roughness,
  ]);
  const traceWoods = (getBaseY: (x: number) => number, maxHeight: number, woodsPhase: number): string =>
    repeatPath(90, (fraction) => {
      const x = fraction * FRAME_WIDTH + random(-2, 2);
      const density = Math.sin(x / 17 + woodsPhase) * 0.4 + Math.min(0.6, Math.abs(x - SUN_X) / 130);
      return density < 0.4 ? '' : traceTree([x, getBaseY(x)], maxHeight * density * random(0.7, 1), random);
    });
  return [
    {
      path:
        tracePolygon([...crest, [FRAME_WIDTH, HORIZON_Y], [0, HORIZON_Y]]) +
        traceWoods((x) => getCrestY(x) + 1.5, 11, phase),
      paint: createVerticalGradient('far-shore', 135, HORIZON_Y, [
        [palette.nearLand],
        [mixColors(palette.nearLand, palette.horizon, 0.26)],
      ]),
    },
    {
      path: traceWoods(() => HORIZON_Y, 15, phase + 2),
      paint: mixColors(palette.nearLand, palette.shadow, 0.22),
    },
  ];
}

export function drawMountains(context: DrawingContext): Shape[] {
  return [...drawRanges(context), ...drawFarShore(context)];
}
