import {
  movePoint,
  type Point,
  repeatPath,
  traceEllipse,
  traceLine,
  tracePolygon,
  traceRectangle,
} from '@/core/scene/drawing/paths';
import { createGlow, type MotifArt } from '@/core/scene/motifs/motifArt';

export const CABIN: MotifArt = {
  habitat: 'land',
  bounds: { left: -35, top: -52, right: 35, bottom: 2 },
  parts: [
    {
      material: 'white',
      opacity: 0.6,
      isDiffuse: true,
      path: 'M-15 -49C-20 -57 -9 -59 -13 -66C-17 -74 -6 -82 6 -80C-3 -77 -5 -73 -3 -67C-1 -58 -13 -56 -12 -49Z',
    },
    { material: 'woodShade', path: 'M-30 0V-21H3V2ZM-17 -36V-46H-18V-48.5H-9V-46H-10V-36Z' },
    { material: 'wood', path: 'M2 2V-20L16 -39L30 -20V0.5Z' },
    {
      material: 'shadow',
      opacity: 0.35,
      strokeWidth: 0.6,
      path: repeatPath(5, (_, index) => `M-30 ${-3 - index * 3.8}l32 1.2l28 -1`) + 'M4 -21.5H28M7 -25.5H25',
    },
    {
      material: 'redShade',
      path: 'M-36 -18L-22 -40L16 -42L35 -19L32 -17L16 -37L2 -16.5ZM6.5 1.8V-11Q10.5 -16 14.5 -11V1.4Z',
    },
    createGlow(4, -9, 34),
    {
      material: 'lamp',
      path:
        [-24, -11, 18.5]
          .map((x) =>
            repeatPath(4, (_, pane) =>
              traceRectangle(x + (pane % 2) * 4.2, -13.5 + Math.floor(pane / 2) * 4.4, 3.5, 3.7),
            ),
          )
          .join('') + traceEllipse(16, -25, 2.8),
    },
  ],
};

export const LIGHTHOUSE: MotifArt = {
  habitat: 'land',
  bounds: { left: -30, top: -88, right: 18, bottom: 2 },
  parts: [
    {
      material: 'spark',
      opacity: 0.3,
      isDiffuse: true,
      path: 'M0 -70L104 -83Q112 -71 104 -59ZM0 -70L-58 -63Q-63 -70 -58 -78Z',
    },
    createGlow(0, -70, 30),
    { material: 'white', path: 'M-12.5 1L-7 -61H7L12.5 1Q0 3.5 -12.5 1ZM-29 0.5V-13H-9V1Z' },
    {
      material: 'red',
      path: 'M-8 -50Q0 -48 8 -50L9 -39Q0 -37 -9 -39ZM-10 -28Q0 -26 10 -28L11 -17Q0 -14.5 -11 -17ZM-8 -75Q-6 -82 0 -83.5Q6 -82 8 -75ZM-32 -12L-27 -21H-10.6L-11.4 -12Z',
    },
    { material: 'lamp', path: 'M-5.5 -75H5.5V-63H-5.5ZM-24 -9H-18V-4H-24Z' },
    { material: 'pine', opacity: 0.28, path: 'M-12.5 1L-7 -61H-2L-4 2.2ZM-29 -12H-11V-10H-29Z' },
    {
      material: 'shadow',
      path:
        'M-11 -63H11L8 -59.5H-8ZM-10.5 -67.6H10.5V-66.9H-10.5ZM-8.5 -75.6H8.5V-74.2H-8.5ZM-0.5 -88H0.5V-83H-0.5ZM0 2.2V-6Q3 -10.5 6 -6V1.9ZM0.5 -30V-34Q2 -36 3.5 -34V-30ZM0 -52V-55.5Q1.4 -57.4 2.8 -55.5V-52Z' +
        repeatPath(6, (fraction) => traceRectangle(-10.5 + fraction * 20.3, -67, 0.7, 4)),
    },
  ],
};

const WINDMILL_HUB: Point = [2, -48];

/** Repeats a path for the four sails. `getPoint` converts distances along and across a sail to a point. */
function traceSails(traceSail: (getPoint: (along: number, across: number) => Point) => string): string {
  return repeatPath(4, (_, index) => {
    const angle = 0.62 + (index * Math.PI) / 2;
    return traceSail((along, across) =>
      movePoint(movePoint(WINDMILL_HUB, angle, along), angle + Math.PI / 2, across),
    );
  });
}

export const WINDMILL: MotifArt = {
  habitat: 'land',
  bounds: { left: -32, top: -84, right: 36, bottom: 2 },
  parts: [
    { material: 'red', path: 'M-16 1L-9 -44H9L16 1Q0 4 -16 1Z' },
    { material: 'redShade', path: 'M-16 1L-9 -44H-3L-6 2.4Z' },
    {
      material: 'shadow',
      path: 'M-11.5 -43Q-11 -56 0 -58Q11 -56 11.5 -43ZM-19 -16.5H19L15 -14H-15ZM-1 2.5V-7Q3 -12 7 -7V2.2Z',
    },
    { material: 'lamp', path: 'M0 -21V-26Q2.3 -29.5 4.6 -26V-21Z' },
    {
      material: 'white',
      path: traceSails((getPoint) =>
        tracePolygon([getPoint(8, 0), getPoint(38, 0), getPoint(38, 10), getPoint(8, 7.5)]),
      ),
    },
    {
      material: 'woodShade',
      strokeWidth: 0.5,
      path: traceSails(
        (getPoint) =>
          traceLine([getPoint(8, 3.8), getPoint(38, 5)]) +
          repeatPath(7, (fraction) =>
            traceLine([getPoint(8 + fraction * 30, 0), getPoint(8 + fraction * 30, 7.5 + fraction * 2.5)]),
          ),
      ),
    },
    {
      material: 'woodShade',
      strokeWidth: 1.6,
      path:
        traceSails((getPoint) => traceLine([WINDMILL_HUB, getPoint(40, 0)])) +
        traceEllipse(...WINDMILL_HUB, 1.5),
    },
  ],
};
