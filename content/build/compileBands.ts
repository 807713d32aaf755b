import { assertNoProblems, type Located, type Problem, reportUnless } from '@/content/build/problems';
import type { BandSource, ScaleSource } from '@/content/build/sourceSchemas';
import type { Range } from '@/core/answerScales';
import { getPercentile } from '@/core/norms';
import type { Band, Norms } from '@/core/schemas/content';

/** The lowest sum whose percentile reaches `percentile`, so that a band agrees with the percentile shown. */
function findScoreAtPercentile(norms: Norms, range: Range, percentile: number): number {
  let score = range.min;
  while (score < range.max && getPercentile(norms, score) < percentile) score += 1;
  return score;
}

function getLowerEdge(band: BandSource, range: Range, norms: Norms | undefined): number {
  if ('from' in band) return band.from;
  if (!norms) throw new Error(`band "${band.id}" has fromPercentile, but norms is undefined`);
  return findScoreAtPercentile(norms, range, band.fromPercentile);
}

/** Edges that start at the minimum and ascend strictly put every score in exactly one band. */
function checkEdges(scale: Located<ScaleSource>, edges: number[], range: Range): Problem[] {
  return scale.value.bands.flatMap((band, index) => {
    const path = ['bands', index, 'from' in band ? 'from' : 'fromPercentile'];
    if (index === 0) {
      const expected = 'from' in band ? `from: ${range.min}` : 'fromPercentile: 0';
      const message = `The first band must start at the lowest possible score. Write "${expected}".`;
      return reportUnless(edges[0] === range.min, scale, path, message);
    }
    const message = `This band starts at a score of ${edges[index]}, and the one before it at ${edges[index - 1]}. Make each band start higher than the last.`;
    return reportUnless(edges[index] > edges[index - 1], scale, path, message);
  });
}

export function compileBands(scale: Located<ScaleSource>, range: Range, norms: Norms | undefined): Band[] {
  const edges = scale.value.bands.map((band) => getLowerEdge(band, range, norms));
  assertNoProblems(checkEdges(scale, edges, range));
  return scale.value.bands.map(({ id, label, meaning, motifs, support }, index) => ({
    id,
    label,
    from: edges[index],
    to: edges[index + 1] ?? range.max,
    meaning,
    motifs,
    support,
  }));
}
