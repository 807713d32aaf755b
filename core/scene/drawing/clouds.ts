import type { DrawingContext } from '@/core/scene/drawing/context';
import { createVerticalGradient, FRAME_WIDTH, type Shape } from '@/core/scene/drawing/drawing';
import { mixColors } from '@/core/scene/drawing/palettes';
import {
  interpolate,
  type Point,
  repeatPath,
  sampleRange,
  traceBand,
  traceDome,
  traceEllipse,
  traceStreak,
} from '@/core/scene/drawing/paths';
import type { Random } from '@/core/scene/random';
import { isMoonlit } from '@/core/scene/scene';

const AURORA_BANDS = [
  { height: 44, color: '#8FA8FF', opacity: 0.1 },
  { height: 29, color: '#58D8F0', opacity: 0.13 },
  { height: 16, color: '#4FE8C8', opacity: 0.22 },
  { height: 6, color: '#B4FFD4', opacity: 0.42 },
];

function getCloudColor({ scene, palette }: DrawingContext): string {
  return mixColors(palette.horizon, '#FFFFFF', scene.light === 'day' ? 0.9 : 0.2);
}

export function drawStreaks(context: DrawingContext): Shape[] {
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

export function drawClouds(context: DrawingContext): Shape[] {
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

/** An aurora under the moon, and high wind-blown cloud under the sun. */
export function drawRibbons(context: DrawingContext): Shape[] {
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
