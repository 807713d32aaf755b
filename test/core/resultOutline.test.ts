import { getCategoryKey } from '@/core/ids';
import type { ScoredScale } from '@/core/ranking';
import { getMatchingPack, getResultOutline, getResultSummary, type ScaleNode } from '@/core/resultOutline';
import { scoreScales } from '@/test/core/scoreScales';
import { getContent, getPack } from '@/test/support/packs';
import { simulateResult } from '@/test/support/simulateResult';

type ScoreArguments = Parameters<typeof scoreScales>;

function getKeys(scales: ScoredScale[]) {
  return scales.map(({ category }) => getCategoryKey(category.id));
}

function flattenNodes(nodes: ScaleNode[]): ScaleNode[] {
  return nodes.flatMap((node) => [node, ...flattenNodes(node.parts)]);
}

function getSummaryFor(...scoreArguments: ScoreArguments) {
  return getResultSummary(getPack(scoreArguments[0]), scoreScales(...scoreArguments));
}

function getOutlineFor(...scoreArguments: ScoreArguments) {
  return getResultOutline(getPack(scoreArguments[0]), scoreScales(...scoreArguments));
}

describe('the summary', () => {
  test('leads with the total, and leaves out parts in their middle band', () => {
    const { mainScale, standouts } = getSummaryFor('sleep', 3, { timing: 1 });
    expect(mainScale?.category.id).toBe('sleep.total');
    expect(getKeys(standouts)).toEqual(['timing']);
  });

  test('shows the leading scales when nothing stands out', () => {
    expect(getSummaryFor('attachment', 4).standouts).toHaveLength(3);
  });

  test('prefers normed scales to more extreme scales of our own', () => {
    const { standouts } = getSummaryFor('inventory', 3, { nostalgia: 5, awe: 5, thrift: 5 });
    expect(standouts.map(({ category }) => category.evidenceLevel)).toEqual(Array(3).fill('validated'));
  });

  test('puts a flagged scale before higher ones', () => {
    const { standouts } = getSummaryFor('schema-modes', 1, {
      punitive: 4,
      contented: 5,
      'healthy-adult': 5,
      demanding: 5,
    });
    expect(getKeys(standouts)[0]).toBe('punitive');
  });

  test('holds only the scale on which fear was reported', () => {
    const { mainScale, standouts } = getSummaryFor('relationship-check-up', 5, { safety: 4 });
    expect(mainScale?.category.id).toBe('relationship-check-up.safety');
    expect(standouts).toEqual([]);
  });
});

describe('the outline', () => {
  test.each(getContent().packs.map(({ test }) => test.id))(
    'and main scale of %s hold every scale once',
    (testId) => {
      const pack = getPack(testId);
      const result = simulateResult(testId);
      const { mainScale } = getResultSummary(pack, result);
      const nodes = flattenNodes(getResultOutline(pack, result).flatMap((section) => section.nodes));
      const shownKeys = getKeys(mainScale ? [mainScale, ...nodes] : nodes);
      expect(shownKeys.sort()).toEqual(pack.categories.map(({ id }) => getCategoryKey(id)).sort());
    },
  );

  test('takes the total that a report of fear displaced from the summary', () => {
    const [firstSection] = getOutlineFor('relationship-check-up', 5, { safety: 4 });
    expect(getKeys(firstSection.nodes)).toEqual(['total']);
  });

  test('folds the inventory’s facets under their five domains', () => {
    const [domains] = getOutlineFor('inventory', 3);
    expect(domains.nodes.map(({ parts }) => parts.length)).toEqual([6, 6, 6, 6, 6]);
  });

  test('marks a part that counts the opposite way', () => {
    const [totalParts] = getOutlineFor('stress-and-coping', 3);
    expect(totalParts.nodes.map(({ reversedIn }) => reversedIn)).toEqual([undefined, 'Stress']);
  });

  test('lists the scales of a `top` test from the highest score', () => {
    const [section] = getOutlineFor('conflict-style', 1, { avoiding: 5, forcing: 3 });
    expect(getKeys(section.nodes).slice(0, 2)).toEqual(['avoiding', 'forcing']);
  });
});

test('a pack of another version does not match a result', () => {
  const pack = getPack('big-five');
  expect(getMatchingPack(pack, { testVersion: pack.test.version + 1 })).toBeUndefined();
});
