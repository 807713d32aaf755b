import { getSafetyTopic } from '@/core/headline';
import {
  getLeadingScales,
  getProminence,
  isTotal,
  joinScores,
  LEADING_SCALE_COUNT,
  rankScales,
  type ScoredScale,
} from '@/core/ranking';
import type { Test, TestPack } from '@/core/schemas/content';
import type { Result, Score } from '@/core/schemas/records';
import type { ResultOutcome } from '@/core/shorts';
import { isCategoryFlagged } from '@/core/support';

export interface ResultSummary {
  /** The scale on which an answer reported fear or harm, or else the total of a test that leads with one. */
  mainScale?: ScoredScale;
  /** Never empty without a `mainScale`: if nothing stands out, it holds the leading scales. */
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

export function isInMiddleBand({ category, band }: ScoredScale): boolean {
  return category.bands.indexOf(band) === (category.bands.length - 1) / 2;
}

/** The highest scales of a `top` test. Otherwise those outside their middle band, normed scales first. */
function rankStandouts(pack: TestPack, scores: Score[]): ScoredScale[] {
  if (pack.test.lead === 'top') return getLeadingScales(pack, scores);
  return rankScales(pack, scores)
    .filter((scale) => !isInMiddleBand(scale))
    .sort((a, b) => Number(b.category.norms !== undefined) - Number(a.category.norms !== undefined));
}

/** What a Result opens with. A flagged scale comes first, and nothing stands beside one of fear or harm. */
export function getResultSummary(pack: TestPack, { scores, supportFlags }: ResultOutcome): ResultSummary {
  const scales = joinScores(pack, scores);
  const safetyFlag = supportFlags.find(({ topic }) => topic === getSafetyTopic(supportFlags));
  const safetyScale = scales.find(({ category }) => category.id === safetyFlag?.categoryId);
  if (safetyScale) return { mainScale: safetyScale, standouts: [] };

  const isFlagged = ({ category }: ScoredScale): boolean => isCategoryFlagged(supportFlags, category.id);
  const leadingScales = getLeadingScales(pack, scores);
  const total = leadingScales.find(({ category }) => isTotal(category));
  const standouts = [
    ...scales.filter(isFlagged),
    ...rankStandouts(pack, scores).filter((scale) => !isFlagged(scale)),
  ]
    .filter(({ category }) => !isTotal(category))
    .slice(0, LEADING_SCALE_COUNT);
  return { mainScale: total, standouts: total || standouts.length > 0 ? standouts : leadingScales };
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
export function getResultOutline(pack: TestPack, outcome: ResultOutcome): OutlineSection[] {
  const rootNodes = buildRootNodes(pack, outcome.scores);
  const total = rootNodes.find(({ category }) => isTotal(category));
  const isTotalInSummary = getResultSummary(pack, outcome).mainScale?.category === total?.category;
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
