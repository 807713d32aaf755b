import { createWake, type MotifArt } from '@/core/scene/motifs/motifArt';

export const BOAT: MotifArt = {
  habitat: 'water',
  bounds: { left: -28, top: -68, right: 30, bottom: 2 },
  parts: [
    createWake(74),
    {
      material: 'white',
      path: 'M-0.5 -61Q-3 -36 -0.5 -14L-26 -13Q-19 -42 -0.5 -61ZM3 -56Q22 -37 27 -12Q15 -16 4 -13Q8 -34 3 -56Z',
    },
    {
      material: 'whiteShade',
      path: 'M-0.5 -61Q-15 -38 -18 -13.3L-26 -13Q-19 -42 -0.5 -61ZM3 -56Q12 -34 9 -14L4 -13Q8 -34 3 -56Z',
    },
    { material: 'woodShade', strokeWidth: 1.4, path: 'M1 -8V-67M1 -12.5L-27 -11.8' },
    {
      material: 'red',
      path: 'M-27 -8.5Q2 -5.5 31 -11Q27 -3 20 0H-22Q-26 -3 -27 -8.5ZM0.5 -68V-62.5Q-5 -65 -11 -63.5Q-6 -68 0.5 -68ZM-21.4 -27L-1.6 -28.5L-1.3 -23.5L-23.2 -22.5Z',
    },
    { material: 'redShade', path: 'M-25.4 -3.5Q2 -1.5 26.5 -4.6Q24 -1.7 20 0H-22Z' },
  ],
};

/** The part of the balloon's envelope within `width` (0 to 1) of its centre line. */
function traceEnvelope(width: number): string {
  const [neck, waist, belly, crown] = [5, 12, 24, 14].map((x) => (x * width).toFixed(1));
  return `M-${neck} 18C-${waist} 9 -${belly} 1 -${belly} -13C-${belly} -27 -${crown} -36 0 -36C${crown} -36 ${belly} -27 ${belly} -13C${belly} 1 ${waist} 9 ${neck} 18Z`;
}

export const BALLOON: MotifArt = {
  habitat: 'sky',
  bounds: { left: -25, top: -36, right: 25, bottom: 34 },
  parts: [
    { material: 'red', path: traceEnvelope(1) },
    { material: 'white', path: traceEnvelope(0.7) },
    { material: 'gold', path: traceEnvelope(0.28) + 'M0 19.5Q3 24 0 25.5Q-3 24 0 19.5Z' },
    {
      material: 'shadow',
      opacity: 0.22,
      path: 'M-5 18C-12 9 -24 1 -24 -13C-24 -27 -14 -36 0 -36C-17 -27 -16 0 5 18Z',
    },
    {
      material: 'woodShade',
      path: 'M-5.5 17H5.5L4.6 20H-4.6ZM-4.8 27H4.8L4 34H-4ZM-4.6 20H-4L-3.4 27H-4ZM4 20H4.6L4 27H3.4Z',
    },
  ],
};
