import { drawClouds, drawRibbons, drawStreaks } from '@/core/scene/drawing/clouds';
import type { DrawingContext } from '@/core/scene/drawing/context';
import {
  createGlowGradient,
  createVerticalGradient,
  FRAME_WIDTH,
  HORIZON_Y,
  type Shape,
  SUN_X,
} from '@/core/scene/drawing/drawing';
import {
  interpolate,
  movePoint,
  type Point,
  repeatPath,
  traceEllipse,
  traceLens,
  tracePolygon,
  traceRectangle,
  traceStreak,
} from '@/core/scene/drawing/paths';
import { isMoonlit, type Light, type Sky } from '@/core/scene/scene';

const SUN_DISCS: Record<Light, { y: number; radius: number }> = {
  dawn: { y: 124, radius: 19 },
  day: { y: 60, radius: 16 },
  sunset: { y: 116, radius: 23 },
  dusk: { y: 62, radius: 14 },
  night: { y: 61, radius: 15 },
};

function drawStars({ scene, palette, random }: DrawingContext): Shape {
  const [starCount, maxY] = scene.light === 'night' ? [60, 125] : [28, 70];
  const dots = repeatPath(starCount, (fraction) =>
    traceEllipse(fraction * FRAME_WIDTH + random(-6, 6), random(3, maxY), random(0.3, 0.85)),
  );
  const sparkles = repeatPath(4, (fraction) => {
    const [x, y, size] = [interpolate(75, 345, fraction) + random(-14, 14), random(12, 40), random(2.4, 3.8)];
    return traceStreak(x, y, size * 2, 0.8) + traceLens([x, y - size], [x, y + size], 0.8);
  });
  return { path: dots + sparkles, paint: palette.sun, opacity: 0.85 };
}

function traceCrescent(x: number, y: number, radius: number): string {
  const [chordX, chordY, innerRadius] = [0.71, 1.57, 0.9].map((ratio) => (ratio * radius).toFixed(1));
  const outerArc = `a${radius} ${radius} 0 1 1 -${chordX} ${chordY}`;
  return `M${x - 2} ${y - radius}${outerArc}a${innerRadius} ${innerRadius} 0 0 0 ${chordX} -${chordY}Z`;
}

function drawSun({ scene, palette }: DrawingContext): Shape {
  const { y, radius } = SUN_DISCS[scene.light];
  const traceDisc = scene.light === 'dusk' ? traceCrescent : traceEllipse;
  return { path: traceDisc(SUN_X, y, radius), paint: palette.sun };
}

function drawHalo({ scene, palette }: DrawingContext): Shape[] {
  const { y, radius } = SUN_DISCS[scene.light];
  return [12, 29, 52].map((gap) => ({
    path: traceEllipse(SUN_X, y, radius + gap),
    paint: palette.sun,
    opacity: isMoonlit(scene.light) ? 0.09 : 0.2,
  }));
}

/** Uneven, overlapping shafts, since evenly spaced rays would read as a flag. */
function drawRays({ scene, palette, random }: DrawingContext): Shape[] {
  const origin: Point = [SUN_X, SUN_DISCS[scene.light].y];
  const paint = createVerticalGradient('rays', 10, origin[1], [
    [palette.sun, 0],
    [palette.sun, 0.42],
  ]);
  const traceRay = (angle: number, spread: number): string =>
    tracePolygon([origin, movePoint(origin, angle - spread, 260), movePoint(origin, angle + spread, 260)]);
  return [0.2, 0.05].map((maxSpread) => ({
    path: repeatPath(4, (fraction) =>
      traceRay(interpolate(-2.5, -0.65, fraction) + random(-0.18, 0.18), maxSpread * random(0.45, 1)),
    ),
    paint,
    isDiffuse: true,
  }));
}

const WEATHER_RENDERERS: Record<Sky, (context: DrawingContext) => Shape[]> = {
  clear: () => [],
  streaks: drawStreaks,
  clouds: drawClouds,
  halo: drawHalo,
  ribbons: drawRibbons,
  rays: drawRays,
};

export function drawSky(context: DrawingContext): Shape[] {
  const { scene, palette } = context;
  const { y, radius } = SUN_DISCS[scene.light];
  const hasMoon = isMoonlit(scene.light);
  return [
    {
      path: traceRectangle(0, 0, FRAME_WIDTH, HORIZON_Y + 0.5),
      paint: createVerticalGradient('sky', 0, 138, [[palette.zenith], [palette.sky], [palette.horizon]]),
    },
    {
      path: traceEllipse(SUN_X, y, radius * 4.4),
      paint: createGlowGradient('sun-glow', hasMoon ? palette.sun : '#FFE9AE', hasMoon ? 0.42 : 0.95),
      isDiffuse: true,
    },
    ...(hasMoon ? [drawStars(context)] : []),
    ...WEATHER_RENDERERS[scene.sky](context),
    drawSun(context),
  ];
}
