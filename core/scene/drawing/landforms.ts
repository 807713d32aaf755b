import { traceBroadleaf, tracePine, type TreeTracer } from '@/core/scene/drawing/vegetation';
import type { Land } from '@/core/scene/scene';
import { clamp } from '@/core/statistics';

/** The height of a mountain, from 0 to 1, at `distance` from its centre (0) to its foot (1). */
type Profile = (distance: number) => number;

export type Mountain = [x: number, height: number, halfWidth: number];

export interface Range {
  profile: Profile;
  /** The amplitude of the outline's noise, in frame units. */
  roughness: number;
  mountains: Mountain[];
}

export interface Landform {
  far: Range;
  middle: Range;
  hasSnow: boolean;
  traceTree: TreeTracer;
}

const getPeakHeight: Profile = (distance) => 1 - distance ** 0.9;
const getFellHeight: Profile = (distance) => (1.01 - Math.hypot(distance, 0.14)) / 0.87;
const getHillHeight: Profile = (distance) => (1 + Math.cos(distance * Math.PI)) / 2;
const getSpireHeight: Profile = (distance) =>
  0.68 * (1 - distance ** 1.25) + 0.32 / (1 + (distance / 0.42) ** 8);
const getConeHeight: Profile = (distance) => Math.min(1, ((1 - distance) / 0.94) ** 1.6);
const getMesaHeight: Profile = (distance) =>
  0.32 * clamp((0.4 - distance) / 0.06, 0, 1) +
  0.2 * clamp((0.58 - distance) / 0.05, 0, 1) +
  0.48 * clamp((1 - distance) / 0.56, 0, 1);

// prettier-ignore
export const LANDFORMS: Record<Land, Landform> = {
  peaks: {
    far: { profile: getPeakHeight, roughness: 2.6, mountains: [[0, 80, 90], [72, 90, 85], [148, 114, 105], [322, 88, 88], [392, 100, 95]] },
    middle: { profile: getPeakHeight, roughness: 2, mountains: [[20, 66, 100], [105, 50, 90], [195, 30, 70], [292, 38, 75], [375, 62, 100]] },
    hasSnow: true,
    traceTree: tracePine,
  },
  fells: {
    far: { profile: getFellHeight, roughness: 1.9, mountains: [[15, 76, 120], [135, 92, 135], [335, 72, 125], [420, 84, 100]] },
    middle: { profile: getFellHeight, roughness: 1.6, mountains: [[45, 58, 140], [165, 32, 90], [305, 36, 90], [395, 54, 110]] },
    hasSnow: false,
    traceTree: tracePine,
  },
  hills: {
    far: { profile: getHillHeight, roughness: 0, mountains: [[5, 62, 130], [130, 74, 170], [345, 64, 170]] },
    middle: { profile: getHillHeight, roughness: 0, mountains: [[50, 50, 160], [200, 26, 120], [400, 48, 190]] },
    hasSnow: false,
    traceTree: traceBroadleaf,
  },
  mesas: {
    far: { profile: getMesaHeight, roughness: 1, mountains: [[25, 76, 80], [140, 94, 88], [305, 66, 44], [385, 84, 80]] },
    middle: { profile: getMesaHeight, roughness: 0.9, mountains: [[50, 52, 110], [190, 26, 60], [355, 44, 100]] },
    hasSnow: false,
    traceTree: tracePine,
  },
  spires: {
    far: { profile: getSpireHeight, roughness: 3.2, mountains: [[22, 86, 50], [58, 70, 36], [122, 92, 44], [150, 114, 48], [182, 72, 40], [312, 72, 44], [352, 102, 48], [384, 80, 40]] },
    middle: { profile: getSpireHeight, roughness: 2.4, mountains: [[-2, 70, 56], [76, 50, 62], [180, 30, 56], [322, 40, 56], [402, 66, 58]] },
    hasSnow: false,
    traceTree: tracePine,
  },
  summit: {
    far: { profile: getConeHeight, roughness: 0.7, mountains: [[132, 112, 176]] },
    middle: { profile: getFellHeight, roughness: 1, mountains: [[10, 54, 130], [290, 34, 110], [390, 58, 120]] },
    hasSnow: true,
    traceTree: traceBroadleaf,
  },
};
