import { getCategoryKey } from '@/core/ids';
import type { TestPack, TypePortrait } from '@/core/schemas/content';
import type { Score } from '@/core/schemas/records';
import { toTypeCode, type TypeCode } from '@/core/typeCodes';

/** The prefixes of an axis's band ids, such as "close" in "close-first". */
const AXIS_STRENGTHS = ['clear', 'moderate', 'close', 'balanced'] as const;

export type AxisStrength = (typeof AXIS_STRENGTHS)[number];

export interface Pole {
  letter: string;
  name: string;
}

export interface TypeAxis {
  score: Score;
  poles: Pole[];
  /** The pole whose letter is in the type code. A tie takes the first. */
  codePole: Pole;
  otherPole: Pole;
  strength: AxisStrength;
  /** From 0 at the first pole to 1 at the second. */
  position: number;
}

export interface NeighbouringType {
  axis: TypeAxis;
  typeCode: TypeCode;
}

/** `pack` supplies only the poles' names, so it may be of any version. Without it a pole is named by its letter. */
export function getTypeAxis(score: Score, pack: TestPack | undefined): TypeAxis {
  const poles =
    pack?.categories.find(({ id }) => id === score.categoryId)?.poles ??
    [...getCategoryKey(score.categoryId)].map((letter) => ({ letter, name: letter }));
  const [codePole, otherPole] = score.raw >= 0 ? poles : [...poles].reverse();
  const strength = AXIS_STRENGTHS.find((prefix) => score.bandId.startsWith(prefix)) ?? 'moderate';
  return { score, poles, codePole, otherPole, strength, position: 1 - score.pct / 100 };
}

export function isNearTie({ strength }: TypeAxis): boolean {
  return strength === 'close' || strength === 'balanced';
}

/** For each tied or nearly tied axis, the type that differs in that letter alone. The closest comes first. */
export function getNeighbouringTypes(axes: TypeAxis[]): NeighbouringType[] {
  return axes
    .filter(isNearTie)
    .sort((a, b) => Math.abs(a.score.raw) - Math.abs(b.score.raw))
    .map((closeAxis) => ({
      axis: closeAxis,
      typeCode: toTypeCode(axes.map((axis) => (axis === closeAxis ? axis.otherPole : axis.codePole).letter)),
    }));
}

export function findPortrait(
  pack: TestPack | undefined,
  typeCode: TypeCode | undefined,
): TypePortrait | undefined {
  return pack?.test.types.find(({ code }) => code === typeCode);
}
