import {
  interpolate,
  type Point,
  repeatPath,
  traceDome,
  traceEllipse,
  traceLens,
  traceLine,
} from '@/core/scene/drawing/paths';
import { tracePine } from '@/core/scene/drawing/vegetation';
import { createWake, type MotifArt } from '@/core/scene/motifs/motifArt';
import { createRandom } from '@/core/scene/random';

function tracePines(pines: [...base: Point, height: number][]): string {
  const random = createRandom('pines');
  return pines.map(([x, y, height]) => tracePine([x, y], height, random)).join('');
}

// prettier-ignore
const PATH_PINES = tracePines([[-78, -8, 46], [-65, -5, 34], [-54, -4, 22], [-56, -62, 13], [-62, -59, 15], [-68, -57, 11], [20, -27, 17], [27, -22, 12]]);

/** Posts that shrink as they follow the path uphill: the base and the height of each. */
// prettier-ignore
const FENCE_POSTS = [[44, -3, 10], [33, -10, 8.5], [20, -14.5, 7.5], [7, -17.5, 6.5], [-4, -20.5, 5.5]];

function traceFence(): string {
  const posts = FENCE_POSTS.map(([x, y, height]) => `M${x} ${y}v${-height}`);
  const rails = [0.4, 0.8].map((level) =>
    traceLine(FENCE_POSTS.map(([x, y, height]) => [x, y - height * level])),
  );
  return [...posts, ...rails].join('');
}

export const PATH: MotifArt = {
  habitat: 'hillside',
  bounds: { left: -44, top: -70, right: 44, bottom: -2 },
  parts: [
    { material: 'grassShade', path: 'M-112 0V-46C-80 -50 -60 -70 -34 -70C-8 -70 6 -42 50 -8V0Z' },
    { material: 'grass', path: 'M-112 0V-28C-70 -30 -44 -50 -12 -47C18 -44 36 -14 72 0Z' },
    { material: 'grassHighlight', path: 'M-112 0V-36C-84 -38 -60 -32 -30 -29C10 -25 50 -14 80 0Z' },
    {
      material: 'sand',
      path: 'M2 0C10 -7 -8 -10 -20 -15C-34 -21 -30 -27 -18 -31C-8 -34 2 -36 -2 -40C-6 -44 -20 -45 -32 -49C-46 -54 -34 -58 -26 -61C-20 -64 -28 -67 -34 -70H-32C-22 -67 -16 -63 -24 -59.5C-32 -56 -36 -54 -28 -51.5C-16 -48 2 -47 5 -40C7 -33 -6 -31 -13 -27C-20 -22 -6 -19 8 -16C26 -12 38 -7 38 0Z',
    },
    {
      material: 'pine',
      path:
        PATH_PINES +
        'M-112 0V-9Q-60 -9 -30 -3.5Q-12 -4 1 0ZM40 0Q52 -5 66 -3L82 0Z' +
        traceDome(-40, -2, 7, 7) +
        traceDome(56, -2, 5, 6),
    },
    { material: 'woodShade', strokeWidth: 1, path: traceFence() + 'M-22 -2V-22M-21.4 -2V-22' },
    { material: 'red', path: 'M-28 -20.5H-15L-12 -18L-15 -15.5H-28Z' },
  ],
};

// prettier-ignore
const WATERFALL_PINES = tracePines([[-78, -82, 32], [-64, -83, 24], [-48, -82, 29], [-34, -80, 18], [25, -76, 18], [48, -28, 17]]);

function traceWhiteWater(): string {
  const random = createRandom('white-water');
  const streams = repeatPath(24, (fraction) => {
    const getPoint = (drop: number): Point => [
      interpolate(-11, 12, fraction) * (1 + drop ** 1.4 * 0.7),
      interpolate(-76, 0, drop),
    ];
    const startDrop = Math.max(0, random(-0.2, 0.7));
    return traceLens(
      getPoint(startDrop),
      getPoint(Math.min(1, startDrop + random(0.3, 0.65))),
      random(1.2, 3),
    );
  });
  const foam = repeatPath(16, (fraction) => {
    const height = 2 + Math.sin(fraction * Math.PI) * random(3, 9);
    return traceDome(interpolate(-30, 34, fraction), 0.5, 2 + height * 0.5, height);
  });
  const spray = repeatPath(14, (fraction) =>
    traceEllipse(interpolate(-30, 35, fraction), -random(7, 19), random(0.4, 1)),
  );
  return streams + foam + spray;
}

export const WATERFALL: MotifArt = {
  habitat: 'hillside',
  bounds: { left: -36, top: -88, right: 44, bottom: 4 },
  parts: [
    {
      material: 'cliffShade',
      path: 'M-112 0V-80L-60 -84L-18 -80L-12 -74H12L17 -78L31 -74L35 -58L40 -54L42 -32L54 -27L58 -11L68 0Z',
    },
    {
      material: 'cliff',
      path: 'M19 -74H31L35 -58L27 -54L21 -57ZM26 -50L40 -54L42 -32L33 -27L27 -32ZM36 -23L54 -27L58 -11L68 0H41ZM-42 -78L-22 -77L-20 -54L-29 -48L-39 -53ZM-70 -78L-50 -79L-48 -60L-64 -54ZM-52 -44L-30 -41L-27 -18L-36 -10L-49 -15ZM-84 -46L-62 -48L-58 -24L-78 -18Z',
    },
    {
      material: 'grass',
      path: 'M-112 -74V-84Q-60 -90 -20 -83Q-13 -81 -12 -74Q-20 -77 -26 -73Q-34 -77 -44 -72Q-54 -78 -66 -73Q-84 -78 -112 -74ZM12 -74Q15 -81 24 -79Q32 -78 33 -70Q26 -74 22 -71Q17 -75 12 -74ZM34 -27Q44 -35 54 -29L56 -22Q46 -28 34 -27ZM-56 -43Q-42 -50 -28 -42L-29 -38Q-42 -43 -56 -43Z',
    },
    {
      material: 'pine',
      path:
        WATERFALL_PINES +
        traceDome(-72, 0, 18, 15) +
        traceDome(-50, 0, 13, 9) +
        traceDome(-96, 0, 18, 22) +
        traceDome(38, 0, 9, 7),
    },
    { material: 'cascade', path: 'M-13 -75Q0 -78 13 -75C17 -58 17 -30 24 0H-19C-15 -28 -16 -58 -13 -75Z' },
    { material: 'white', opacity: 0.9, path: traceWhiteWater() },
    createWake(92),
  ],
};
