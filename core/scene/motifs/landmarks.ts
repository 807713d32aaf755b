import { repeatPath, traceDome, traceEllipse } from '@/core/scene/drawing/paths';
import { createGlow, type MotifArt } from '@/core/scene/motifs/motifArt';

export const LANTERN: MotifArt = {
  habitat: 'land',
  bounds: { left: -18, top: -78, right: 26, bottom: 2 },
  parts: [
    createGlow(12, -45, 46),
    { material: 'lamp', opacity: 0.35, isDiffuse: true, path: traceEllipse(6, 0, 25, 3.6) },
    {
      material: 'shadow',
      strokeWidth: 2.4,
      path: 'M-11 0V-62C-11 -80 12 -80 12 -66M-11 -52C-3 -54 0 -62 -4.5 -64',
    },
    { material: 'lamp', path: 'M2.5 -56H21.5L19 -34H5Z' },
    {
      material: 'spark',
      path: 'M12 -52C14 -48 16 -45 15.4 -41.5C14.8 -37 9.2 -37 8.6 -41.5C8.2 -45 11 -47.5 12 -52Z',
    },
    {
      material: 'shadow',
      path:
        'M-0.5 -55Q7 -59 9 -64H15Q17 -59 24.5 -55ZM3.5 -35H20.5V-33L14 -31L12 -27.5L10 -31L3.5 -33ZM2 -56H3.4L5.8 -34H4.4ZM20.6 -56H22L19.6 -34H18.2ZM-16 2L-13.4 -3V-13H-8.6V-3L-6 2Z' +
        traceEllipse(12, -65, 2.2),
    },
  ],
};

export const CAMPFIRE: MotifArt = {
  habitat: 'land',
  bounds: { left: -34, top: -52, right: 32, bottom: 4 },
  parts: [
    createGlow(0, -16, 50),
    {
      material: 'white',
      opacity: 0.4,
      isDiffuse: true,
      path: 'M0 -40C-7 -50 5 -54 0 -62C-5 -71 5 -80 16 -79C8 -75 7 -70 9 -63C11 -53 0 -50 2 -40Z',
    },
    {
      material: 'ember',
      path: 'M-11 -4C-19 -12 -14 -20 -12 -27C-10 -24 -9 -22 -7 -21C-8 -31 -1 -35 0 -45C7 -38 8 -31 7 -25C10 -26 11 -29 12 -31C16 -22 19 -11 11 -4Z',
    },
    {
      material: 'lamp',
      path:
        'M-7 -4C-12 -10 -9 -14 -7.5 -17L-4 -14C-4 -21 0 -24 1 -31C5 -25 4 -20 4 -16L8.5 -19C11 -13 11 -8 7 -4Z' +
        traceEllipse(-9, -37, 0.9) +
        traceEllipse(10, -42, 1) +
        traceEllipse(-4, -51, 0.8) +
        traceEllipse(15, -52, 0.6),
    },
    { material: 'spark', path: 'M-3 -4C-6 -9 -1 -12 0.5 -18C3 -13 7 -9 3.5 -4Z' },
    {
      material: 'woodShade',
      strokeWidth: 4.6,
      path: 'M-14 0L10 -6M14 0L-10 -6M-38 -3.5H-25M-36 0H-35M-28 0H-27M24 -2H32M25 1H31',
    },
    {
      material: 'stone',
      path: repeatPath(6, (fraction) =>
        traceDome(-16 + fraction * 32, 2.5 + Math.sin(fraction * Math.PI) * 2, 3.1, 3.8),
      ),
    },
  ],
};

const CAIRN_STONES = [
  { x: 0, y: -5, radiusX: 22, radiusY: 8 },
  { x: -1.5, y: -18, radiusX: 17, radiusY: 6.5 },
  { x: 2, y: -29, radiusX: 14, radiusY: 5.8 },
  { x: -1, y: -38.5, radiusX: 10.5, radiusY: 4.8 },
  { x: 1.2, y: -46.5, radiusX: 7.5, radiusY: 4 },
  { x: 0, y: -53.2, radiusX: 4.5, radiusY: 3.3 },
  { x: 26, y: 0, radiusX: 5.5, radiusY: 3.4 },
  { x: -27, y: 0.5, radiusX: 4.5, radiusY: 2.8 },
];

/** Traces each stone at `scale`, moved towards the light by as much as it shrank. */
function traceCairnStones(scale: number): string {
  const shift = (1 - scale) * 0.72;
  return CAIRN_STONES.map(({ x, y, radiusX, radiusY }) =>
    traceEllipse(x + radiusX * shift, y - radiusY * shift, radiusX * scale, radiusY * scale ** 1.2),
  ).join('');
}

export const CAIRN: MotifArt = {
  habitat: 'land',
  bounds: { left: -26, top: -57, right: 28, bottom: 3 },
  parts: [
    { material: 'pine', opacity: 0.5, path: traceEllipse(-5, 2, 29, 3) },
    { material: 'stoneShade', path: traceCairnStones(1) },
    { material: 'stone', path: traceCairnStones(0.82) },
    { material: 'white', opacity: 0.55, path: traceCairnStones(0.4) },
  ],
};
