import { compileTest } from '@/content/build/compileTest';
import { readNormsSource } from '@/content/build/sourceFiles';
import { loadTest } from '@/content/tool/loadTest';
import { keepAnsweredPart, readResponses } from '@/content/tool/readResponses';
import { createScorer, type Scoring } from '@/core/scoring';

function formatScoring({ scores, typeCode, balanced, supportFlags }: Scoring): string {
  return JSON.stringify({
    scores: scores.map(({ categoryId, raw, pct, band, percentile }) => ({
      categoryId,
      raw,
      pct,
      band,
      percentile,
    })),
    typeCode,
    balanced,
    support: supportFlags.length > 0,
  });
}

/** Yields one JSON line a person. The whole file is validated before the first line. */
export function* runScore(contentDirectory: string, testId: string, responsesFile: string): Iterable<string> {
  const test = loadTest(contentDirectory, testId);
  const pack = compileTest(test, readNormsSource(contentDirectory, testId));
  const responses = readResponses(responsesFile, test);
  const scoreValues = createScorer(keepAnsweredPart(pack, responses[0].length));
  for (const values of responses) yield formatScoring(scoreValues(values));
}
