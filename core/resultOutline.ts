import {
  getLeadingScales,
  getProminence,
  isTotal,
  joinScores,
  LEADING_SCALE_COUNT,
  type ScoredScale,
} from '@/core/ranking';
import type { Test, TestPack } from '@/core/schemas/content';
import type { Result, Score } from '@/core/schemas/records';

export interface ResultSummary {
  /** Present when the test leads with its total. */
  total?: ScoredScale;
  standouts: ScoredScale[];
}

export interface ScaleNode extends ScoredScale {
  parts: ScaleNode[];
  /** The name of the built scale in which this one counts the opposite way. */
  reversedIn?: string;
}

export type OutlineSection = { nodes: ScaleNode[] } & (
  { kind: 'total' | 'totalParts' | 'ungrouped' } | { kind: 'group'; title: string }
);

/** `pack` if it is of the result's own version. Norms and band edges of any other version do not apply. */
export function getMatchingPack(
  pack: TestPack | undefined,
  { testVersion }: Pick<Result, 'testVersion'>,
): TestPack | undefined {
  return pack?.test.version === testVersion ? pack : undefined;
}

/** What a Result opens with. A scale that raised a support flag comes first among the standouts. */
export function getResultSummary(
  pack: TestPack,
  { scores, supportFlags }: Pick<Result, 'scores' | 'supportFlags'>,
): ResultSummary {
  const isFlagged = ({ category }: ScoredScale): boolean =>
    supportFlags.some(({ categoryId }) => categoryId === category.id);
  const leadingScales = getLeadingScales(pack, scores);
  const candidates = [
    ...joinScores(pack, scores).filter(isFlagged),
    ...leadingScales.filter((scale) => !isFlagged(scale)),
  ];
  return {
    total: leadingScales.find(({ category }) => isTotal(category)),
    standouts: candidates.filter(({ category }) => !isTotal(category)).slice(0, LEADING_SCALE_COUNT),
  };
}

/** Sibling scales are listed by descending sort key. Equal keys keep the pack's order. */
const SORT_KEYS: Record<Test['lead'], (scale: ScoredScale) => number> = {
  top: ({ score }) => score.pct,
  standout: getProminence,
  total: () => 0,
};

/** The scales that are part of no other, each with its parts nested under it. */
function buildRootNodes(pack: TestPack, scores: Score[]): ScaleNode[] {
  const scales = joinScores(pack, scores);
  const buildNode = (scale: ScoredScale, reversedIn?: string): ScaleNode => {
    const parts = scale.category.parts.flatMap(({ categoryId, reverse }) => {
      const part = scales.find(({ category }) => category.id === categoryId);
      return part ? [buildNode(part, reverse ? scale.category.name : undefined)] : [];
    });
    return { ...scale, parts: sortNodes(pack, parts), reversedIn };
  };
  const partIds = new Set(pack.categories.flatMap(({ parts }) => parts.map(({ categoryId }) => categoryId)));
  return scales.filter(({ category }) => !partIds.has(category.id)).map((scale) => buildNode(scale));
}

function sortNodes({ test }: TestPack, nodes: ScaleNode[]): ScaleNode[] {
  const getSortKey = SORT_KEYS[test.lead];
  return [...nodes].sort((a, b) => getSortKey(b) - getSortKey(a));
}

/** The sections below the summary. They hold every scale except a total that the summary already shows. */
export function getResultOutline(pack: TestPack, scores: Score[]): OutlineSection[] {
  const rootNodes = buildRootNodes(pack, scores);
  const total = rootNodes.find(({ category }) => isTotal(category));
  const isTotalInSummary = getLeadingScales(pack, scores).some(({ category }) => isTotal(category));
  const getGroupNodes = (group: string | undefined): ScaleNode[] =>
    sortNodes(
      pack,
      rootNodes.filter((node) => node !== total && node.category.group === group),
    );
  const groupTitles = [...new Set(pack.categories.flatMap(({ group }) => group ?? []))];

  const sections: OutlineSection[] = [
    { kind: 'total', nodes: total && !isTotalInSummary ? [{ ...total, parts: [] }] : [] },
    { kind: 'totalParts', nodes: total?.parts ?? [] },
    { kind: 'ungrouped', nodes: getGroupNodes(undefined) },
    ...groupTitles.map((title): OutlineSection => ({ kind: 'group', title, nodes: getGroupNodes(title) })),
  ];
  return sections.filter(({ nodes }) => nodes.length > 0);
}
