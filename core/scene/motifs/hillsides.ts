import { interpolate, type Point, repeatPath, traceDome, traceEllipse } from '@/core/scene/drawing/paths';
import { tracePine } from '@/core/scene/drawing/vegetation';
import { createWake, type MotifArt } from '@/core/scene/motifs/motifArt';
import { createRandom } from '@/core/scene/random';

function tracePines(pines: [...base: Point, height: number][]): string {
  const random = createRandom('pines');
  return pines.map(([x, y, height]) => tracePine([x, y], height, random)).join('');
}

// prettier-ignore
const PATH_PINES = tracePines([[-78, -6, 40], [-64, -3, 30], [-52, -2, 20], [-56, -44, 19], [-66, -39, 23], [44, -6, 20], [53, -3, 16]]);

export const PATH: MotifArt = {
  habitat: 'hillside',
  bounds: { left: -44, top: -90, right: 46, bottom: 0 },
  parts: [
    {
      material: 'grass',
      path: 'M-112 0V-34C-80 -36 -62 -46 -44 -60C-28 -73 -12 -77 2 -68C22 -55 34 -16 76 0Z',
    },
    {
      material: 'grassShade',
      opacity: 0.6,
      path: 'M-112 0V-34C-80 -36 -62 -46 -44 -60Q-32 -70 -20 -72.5C-36 -62 -36 -50 -52 -38Q-36 -40 -28 -36C-44 -28 -38 -12 -20 0Z',
    },
    {
      material: 'sand',
      path: 'M-6 0C6 -6 22 -11 16 -16C10 -20 -24 -20 -23 -31C-22 -41 8 -42 6 -48C4 -52 -21 -52 -20 -59C-19 -65 -8 -66 -11 -72.5H-8.5C-4 -65 -15 -63 -15 -59.5C-14 -55.5 11 -56 12 -48C13 -38 -13 -37 -13 -31.5C-12 -26 26 -29 32 -18C35 -11 28 -5 24 0Z',
    },
    {
      material: 'pine',
      path:
        PATH_PINES +
        'M-112 0V-7Q-60 -8 -30 -3.5Q-16 -4 -7 0ZM26 0Q44 -6 62 -4L78 0ZM-10.5 -90H-9.3V-72H-10.5Z' +
        traceDome(0, -31, 4, 4) +
        traceDome(5, -31, 3, 2.6) +
        traceDome(-26, -48, 4, 3.5),
    },
    { material: 'woodShade', path: 'M-15 -2V-19H-13.2V-2ZM-20 -17.5H-8L-5 -15L-8 -12.5H-20Z' },
    { material: 'red', path: 'M-9.3 -90Q-3 -90 4 -86.5Q-3 -85 -9.3 -82Z' },
  ],
};

// prettier-ignore
const WATERFALL_PINES = tracePines([[-78, -82, 32], [-64, -83, 24], [-48, -82, 29], [-34, -80, 18], [25, -76, 18], [48, -28, 17]]);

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
    {
      material: 'cascade',
      path: 'M-13 -75Q0 -78 13 -75Q16 -62 15.5 -44Q21 -42 22 -32L24 0H-21L-19 -34Q-18 -41 -14.5 -43Q-15 -62 -13 -75Z',
    },
    {
      material: 'white',
      path:
        'M-13 -75Q0 -78 13 -75L13.5 -54L10.5 -69L8 -47L5 -68L2 -56L-1 -70L-4 -46L-7 -68L-11 -52ZM-17 -39Q-14 -47 -8 -43Q-3 -48 3 -44Q10 -48 15 -44Q20 -42 20.5 -36L21 -12L16 -35L13 -6L9 -35L5 -18L2 -36L-2 -4L-6 -35L-10 -16L-13 -35L-17.5 -10Z' +
        repeatPath(8, (fraction, index) =>
          traceDome(
            interpolate(-25, 28, fraction),
            0.5,
            6.5,
            5 + Math.sin(fraction * Math.PI) * 3 + (index % 2) * 2.5,
          ),
        ) +
        traceEllipse(-28, -12, 1) +
        traceEllipse(30, -14, 1.2) +
        traceEllipse(35, -9, 0.8),
    },
    createWake(92),
  ],
};
