import type { DrawingContext } from '@/core/scene/drawing/context';
import {
  createGlowGradient,
  createVerticalGradient,
  FRAME_WIDTH,
  HORIZON_Y,
  type Shape,
  SUN_X,
} from '@/core/scene/drawing/drawing';
import { mixColors } from '@/core/scene/drawing/palettes';
import {
  interpolate,
  movePoint,
  type Point,
  repeatPath,
  sampleRange,
  traceBand,
  traceDome,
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

function drawSun({ scene, palette }: DrawingContext): Shape {
  const { y, radius } = SUN_DISCS[scene.light];
  const crescent = `M${SUN_X - 2} ${y - radius}a${radius} ${radius} 0 1 1 -10 22a12.6 12.6 0 0 0 10 -22Z`;
  return { path: scene.light === 'dusk' ? crescent : traceEllipse(SUN_X, y, radius), paint: palette.sun };
}

function getCloudColor({ scene, palette }: DrawingContext): string {
  return mixColors(palette.horizon, '#FFFFFF', scene.light === 'day' ? 0.9 : 0.2);
}

function drawStreaks(context: DrawingContext): Shape[] {
  const { random } = context;
  const centers: Point[] = [
    [70, 40],
    [185, 24],
    [325, 46],
    [205, 88],
    [300, 98],
    [20, 76],
  ];
  return [0.3, 0.55].map((opacity) => ({
    path: centers
      .map(([x, y]) =>
        repeatPath(2, () =>
          traceStreak(x + random(-26, 26), y + random(-5, 5), random(60, 130), random(0.9, 2.2) / opacity),
        ),
      )
      .join(''),
    paint: getCloudColor(context),
    opacity,
    isDiffuse: true,
  }));
}

function drawClouds(context: DrawingContext): Shape[] {
  const { scene, palette, random } = context;
  const clouds = [
    { x: random(55, 95), y: random(56, 68), size: 50 },
    { x: random(310, 345), y: random(72, 86), size: 44 },
    { x: random(165, 190), y: random(30, 40), size: 24 },
  ];
  const traceClouds = (heightRatio: number, offsetRatio: number): string =>
    clouds
      .map(({ x, y, size }) =>
        repeatPath(7, (fraction) => {
          const height = size * heightRatio * (0.22 + Math.sin(fraction * Math.PI) ** 2 * random(0.55, 1));
          return traceDome(
            x + size * interpolate(-1, 1 - offsetRatio, fraction),
            y,
            size * 0.2 + height * 0.42,
            height,
          );
        }),
      )
      .join('');
  const color = getCloudColor(context);
  const opacity = isMoonlit(scene.light) ? 0.45 : 0.88;
  return [
    { path: traceClouds(0.52, 0), paint: color, opacity, isDiffuse: true },
    {
      path: traceClouds(0.2, 0.45),
      paint: mixColors(color, palette.zenith, 0.4),
      opacity: opacity / 2,
      isDiffuse: true,
    },
  ];
}

function drawHalo({ scene, palette }: DrawingContext): Shape[] {
  const { y, radius } = SUN_DISCS[scene.light];
  return [12, 29, 52].map((gap) => ({
    path: traceEllipse(SUN_X, y, radius + gap),
    paint: palette.sun,
    opacity: isMoonlit(scene.light) ? 0.09 : 0.2,
  }));
}

/** An aurora under the moon, and high wind-blown cloud under the sun. */
function drawRibbons(context: DrawingContext): Shape[] {
  const { scene, random } = context;
  const phase = random(0, Math.PI * 2);
  const traceRibbon = (baseY: number, height: number): string => {
    const lowerEdge = sampleRange(41, (fraction): Point => [
      fraction * FRAME_WIDTH,
      baseY - fraction * 34 + Math.sin(fraction * 8 + phase + baseY / 40) * 13,
    ]);
    const upperEdge = lowerEdge.map(([x, y]): Point => [
      x,
      y - height * Math.sin(x / 105 + phase + baseY) ** 2,
    ]);
    return traceBand(upperEdge, lowerEdge);
  };
  const cloudColor = getCloudColor(context);
  const colors = isMoonlit(scene.light)
    ? ['#8F8CFF', '#4FE0D0', '#9CFFCB']
    : [cloudColor, cloudColor, cloudColor];
  return [38, 20, 7].map((height, index) => ({
    path: traceRibbon(62, height) + traceRibbon(106, height * 0.7),
    paint: colors[index],
    opacity: 0.18 + index * 0.09,
    isDiffuse: true,
  }));
}

function drawRays({ scene, palette, random }: DrawingContext): Shape[] {
  const origin: Point = [SUN_X, SUN_DISCS[scene.light].y];
  const path = repeatPath(9, (fraction) => {
    const angle = interpolate(-2.85, -0.3, fraction) + random(-0.04, 0.04);
    const spread = random(0.04, 0.085);
    return tracePolygon([
      origin,
      movePoint(origin, angle - spread, 300),
      movePoint(origin, angle + spread, 300),
    ]);
  });
  const paint = createVerticalGradient('rays', 0, origin[1], [
    [palette.sun, 0.04],
    [palette.sun, 0.55],
  ]);
  return [{ path, paint, isDiffuse: true }];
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
