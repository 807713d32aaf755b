import { compileTest } from '@/content/build/compileTest';
import { readNormsSource } from '@/content/build/sourceFiles';
import { loadTest } from '@/content/tool/loadTest';
import { keepAnsweredPart, readResponses } from '@/content/tool/readResponses';
import type { Score } from '@/core/schemas/records';
import { createScorer } from '@/core/scoring';

/** A scale has few distinct scores, and serializing them anew for each person would dominate the run time. */
function createScoreSerializer(): (score: Score) => string {
  const jsonByRaw = new Map<number, string>();
  return ({ categoryId, raw, pct, band, percentile }) => {
    const json = jsonByRaw.get(raw) ?? JSON.stringify({ categoryId, raw, pct, band, percentile });
    jsonByRaw.set(raw, json);
    return json;
  };
}

/** Yields one JSON line a person. The whole file is validated before the first line. */
export function* runScore(contentDirectory: string, testId: string, responsesFile: string): Iterable<string> {
  const test = loadTest(contentDirectory, testId);
  const pack = compileTest(test, readNormsSource(contentDirectory, testId));
  const responses = readResponses(responsesFile, test);
  const answeredPack = keepAnsweredPart(pack, responses[0].length);
  const scoreValues = createScorer(answeredPack);
  const serializers = answeredPack.categories.map(createScoreSerializer);

  for (const values of responses) {
    const { scores, typeCode, balanced, supportFlags } = scoreValues(values);
    const scoresJson = scores.map((score, index) => serializers[index](score)).join(',');
    const outcomeJson = JSON.stringify({ typeCode, balanced, support: supportFlags.length > 0 });
    yield `{"scores":[${scoresJson}],${outcomeJson.slice('{'.length)}`;
  }
}
