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
import type { Random } from '@/core/scene/random';
import { isMoonlit, type Light, type Sky } from '@/core/scene/scene';

const SUN_DISCS: Record<Light, { y: number; radius: number }> = {
  dawn: { y: 124, radius: 19 },
  day: { y: 60, radius: 16 },
  sunset: { y: 116, radius: 23 },
  dusk: { y: 62, radius: 14 },
  night: { y: 61, radius: 15 },
};

const AURORA_BANDS = [
  { height: 44, color: '#8FA8FF', opacity: 0.1 },
  { height: 29, color: '#58D8F0', opacity: 0.13 },
  { height: 16, color: '#4FE8C8', opacity: 0.22 },
  { height: 6, color: '#B4FFD4', opacity: 0.42 },
];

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

function traceCloud([x, y]: Point, halfWidth: number, height: number, random: Random): string {
  return repeatPath(11, (fraction, index) => {
    const swell = Math.sin(fraction ** 1.4 * Math.PI);
    const radius = height * random(0.15, 0.24) * (0.6 + swell * 0.4);
    const billowX = x + interpolate(-halfWidth, halfWidth, fraction);
    const elevation = radius + swell * height * (index % 2 ? 0.58 : 0.44);
    return (
      traceEllipse(billowX, y - elevation, radius * 1.2, radius) +
      traceDome(billowX, y, halfWidth * 0.36, elevation)
    );
  });
}

function drawClouds(context: DrawingContext): Shape[] {
  const { scene, random } = context;
  const color = getCloudColor(context);
  const opacity = isMoonlit(scene.light) ? 0.5 : 0.92;
  const banks =
    traceCloud([random(50, 80), 128], 92, 82, random) + traceCloud([random(345, 370), 128], 72, 70, random);
  const wisps = traceStreak(random(140, 170), 40, 90, 4) + traceStreak(random(290, 320), 30, 64, 3);
  const paint = createVerticalGradient('clouds', 40, 122, [
    [color, opacity],
    [color, 0.05],
  ]);
  return [{ path: banks + wisps, paint, isDiffuse: true }];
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
  const edges = [60, 102].map((baseY) =>
    sampleRange(48, (fraction): Point => [
      fraction * FRAME_WIDTH,
      baseY - fraction * 30 + Math.sin(fraction * 8 + phase + baseY / 40) * 12,
    ]),
  );
  const isAurora = isMoonlit(scene.light);
  const traceRibbon = (edge: Point[], height: number): string => {
    const getHeight = (x: number): number => height * Math.sin(x / 105 + edge[0][1]) ** 2;
    return traceBand(
      edge.map(([x, y]): Point => [x, y - getHeight(x)]),
      edge,
    );
  };
  return AURORA_BANDS.map(({ height, color, opacity }) => ({
    path: edges.map((edge) => traceRibbon(edge, height)).join(''),
    paint: isAurora ? color : getCloudColor(context),
    opacity,
    isDiffuse: true,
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
