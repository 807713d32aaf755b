import { traceEllipse } from '@/core/scene/drawing/paths';
import { createWake, type MotifArt } from '@/core/scene/motifs/motifArt';

/** Scales and moves path data that holds only absolute coordinate pairs (the commands M, L, Q and C). */
function transformPath(path: string, [scaleX, scaleY, offsetX, offsetY]: number[]): string {
  return path.replace(
    /(-?[\d.]+) (-?[\d.]+)/g,
    (_, x: string, y: string) =>
      `${(Number(x) * scaleX + offsetX).toFixed(1)} ${(Number(y) * scaleY + offsetY).toFixed(1)}`,
  );
}

const BIRD_WINGS_UP =
  'M-14 -7Q-5 -9 -0.5 -1.5Q3 -11 13 -12Q5 -7 3 0L6.5 0.6L3 2Q-1 4 -8 4.5L-4 1.5Q-7 -5 -14 -7Z';
const BIRD_GLIDING = 'M-15 0Q-7 -7 0 -1Q6 -9 15 -5Q7 -4.5 2.5 1.5L-1 4L-2.5 1.5Q-7 -2.5 -15 0Z';
const FLOCK = [
  { x: 44, y: -16, scale: 1 },
  { x: 16, y: -27, scale: 0.75 },
  { x: 20, y: -3, scale: 0.7 },
  { x: 0, y: -13, scale: 0.5 },
  { x: 66, y: -28, scale: 0.5 },
  { x: 68, y: -6, scale: 0.45 },
];

export const BIRDS: MotifArt = {
  habitat: 'sky',
  bounds: { left: -8, top: -35, right: 75, bottom: 2 },
  parts: [
    {
      material: 'silhouette',
      path: FLOCK.map(({ x, y, scale }, index) =>
        transformPath(index % 2 ? BIRD_GLIDING : BIRD_WINGS_UP, [scale, scale, x, y]),
      ).join(''),
    },
  ],
};

/** Adds a slightly smaller swan that faces the one in `path`. */
function traceSwanPair(path: string): string {
  return path + transformPath(path, [-0.94, 0.94, 0, 0]);
}

const SWAN_BODIES = traceSwanPair(
  'M-35 0Q-42 -5 -45 -15Q-41 -13 -38 -13L-39 -19Q-35 -17 -33 -17.5L-32 -21C-22 -20 -17 -14 -12 -10C-11 -15 -17 -21 -16 -28C-15 -37 -4 -37 -2.5 -29L-2.2 -26L-5 -25C-7 -27 -7 -31 -10 -31C-14 -30 -12 -24 -8 -18C-3 -11 -1 -4 -7 0Z',
);

export const SWANS: MotifArt = {
  habitat: 'water',
  bounds: { left: -44, top: -36, right: 42, bottom: 2 },
  parts: [
    createWake(98),
    { material: 'slate', opacity: 0.7, strokeWidth: 1.1, path: SWAN_BODIES },
    { material: 'white', path: SWAN_BODIES },
    {
      material: 'whiteShade',
      path: traceSwanPair(
        'M-35 0Q-39 -3 -41 -7Q-28 0 -5 -2L-7 0ZM-37 -13Q-27 -4 -15 -8Q-27 0 -37 -13ZM-33 -17Q-27 -11 -19 -11.5Q-28 -8 -33 -17Z',
      ),
    },
    { material: 'ember', path: traceSwanPair('M-4.8 -25.4L-2.2 -26.4L-0.6 -20.6Z') },
    { material: 'shadow', path: traceSwanPair('M-5.2 -25L-5 -29L-2.2 -27.2L-1.9 -25.8Z') },
  ],
};

const HERON_BODY =
  'M-14 -24C-9 -36 -2 -41 5 -40C8 -42 3 -47 2.5 -53C2 -61 8 -64 13 -61L15 -59.5L14.5 -56.8C11 -56 7 -57 7 -53C8 -48 14 -43 12 -35L11 -27L9 -30C5 -23 -4 -22 -14 -24Z';

export const HERON: MotifArt = {
  habitat: 'water',
  bounds: { left: -22, top: -64, right: 26, bottom: 2 },
  parts: [
    createWake(38),
    { material: 'shadow', strokeWidth: 1.1, path: 'M-1 -25L-2.5 -13L-1 0M2 -26L5 -14L3.5 0' },
    { material: 'slate', strokeWidth: 1, path: HERON_BODY },
    { material: 'white', path: HERON_BODY },
    {
      material: 'slate',
      path: 'M-22 -19C-15 -30 -8 -42 3 -40.5C9 -38 6 -30 0 -26Q-7 -22 -14 -21L-13 -22.5Z',
    },
    { material: 'gold', path: 'M14 -60.2L27 -56L14 -56.8Z' },
    {
      material: 'shadow',
      path:
        'M12 -61.6Q6 -60 3.5 -58.5Q-2 -59 -6 -55Q-2 -61 4 -61Q8 -64 12 -61.6ZM-22 -19Q-8 -26 3 -33Q-3 -23 -22 -19Z' +
        traceEllipse(11.5, -59, 0.7),
    },
  ],
};
