import { ANSWER_VALUES } from '@/core/answerScales';
import { applyAnswer, getResumeIndex, toAttemptWithAnswers, type StoredAttempt } from '@/core/attempts';
import { getHeadline, getSafetyTopic } from '@/core/headline';
import { getResultId } from '@/core/ids';
import { getMedianIntervalMs } from '@/core/pace';
import { rankScales } from '@/core/ranking';
import { getBandCue, getTypeCues, selectSceneCues } from '@/core/sceneCues';
import type { TestPack } from '@/core/schemas/content';
import type { Answer, AttemptWithAnswers, Result, SceneCue } from '@/core/schemas/records';
import { scoreAnswers, type Scoring } from '@/core/scoring';
import { findAnswerTopic, isCategoryFlagged, type SupportFlag } from '@/core/support';
import { findPortrait } from '@/core/typeAxes';

/** On a short symptom screener, one answer throughout is a common and truthful response. */
const MIN_UNIFORM_ITEM_COUNT = 10;
const RUSHED_INTERVAL_MS = 1000;

function detectResponsePattern(answers: Answer[]): Result['responsePattern'] {
  const isUniform = answers.every(({ value }) => value === answers[0].value);
  if (isUniform && answers.length >= MIN_UNIFORM_ITEM_COUNT) return 'uniform';
  const intervalMs = getMedianIntervalMs(answers.map(({ answeredAt }) => Date.parse(answeredAt)));
  return intervalMs !== undefined && intervalMs < RUSHED_INTERVAL_MS ? 'rushed' : undefined;
}

function sortByItemOrder(pack: TestPack, answers: Answer[]): Answer[] {
  const answersByItemId = new Map(answers.map((answer) => [answer.itemId, answer]));
  return pack.items.map((item) => {
    const answer = answersByItemId.get(item.id);
    if (!answer) throw new Error(`answers has no entry for item ${item.id}`);
    return answer;
  });
}

/** Flagged scales come first. After an answer of fear or harm, no other scale joins them. */
function selectBandCues(pack: TestPack, { scores, supportFlags }: Scoring): SceneCue[] {
  const scales = rankScales(pack, scores);
  const flaggedScales = scales.filter(({ category }) => isCategoryFlagged(supportFlags, category.id));
  const otherScales = getSafetyTopic(supportFlags)
    ? []
    : scales.filter((scale) => !flaggedScales.includes(scale));
  const orderedScales = [...flaggedScales, ...otherScales];
  return selectSceneCues(
    orderedScales.map(({ category, band }) => getBandCue(category, band)),
    findAnswerTopic(pack.items, orderedScales[0].category.id),
  );
}

/** Deterministic: the device and the server build the same Result from a completed attempt. */
export function buildResult(pack: TestPack, { attempt, answers }: AttemptWithAnswers): Result {
  if (!attempt.completedAt) throw new Error(`attempt ${attempt.id} has no completedAt`);
  const orderedAnswers = sortByItemOrder(pack, answers);
  const scoring = scoreAnswers(
    pack,
    orderedAnswers.map(({ value }) => value),
  );
  const portrait = findPortrait(pack, scoring.typeCode);

  return {
    id: getResultId(attempt.id),
    attemptId: attempt.id,
    testId: pack.test.id,
    testVersion: pack.test.version,
    testTitle: pack.test.title,
    areaId: pack.test.areaId,
    headline: portrait?.name ?? getHeadline(pack, scoring),
    ...scoring,
    responsePattern: detectResponsePattern(orderedAnswers),
    sceneCues: portrait ? getTypeCues(portrait) : selectBandCues(pack, scoring),
    createdAt: attempt.completedAt,
    stamp: 0,
  };
}

/** The Result if the one unanswered item of `attempt` got its first option. Never store or show it. */
export function buildProvisionalResult(pack: TestPack, attempt: StoredAttempt): Result {
  const itemCount = pack.items.length;
  const { order, scale } = pack.items[getResumeIndex(attempt, itemCount)];
  const { stamp } = attempt;
  const answer = { itemOrder: order, value: ANSWER_VALUES[scale][0], itemCount, nowMs: stamp, stamp };
  return buildResult(pack, toAttemptWithAnswers(applyAnswer(attempt, answer)));
}

export function sortNewestFirst<T extends { createdAt: string }>(records: T[]): T[] {
  return [...records].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/** The newest result of each test, newest first. */
export function getLatestResults(results: Result[]): Result[] {
  const latestByTestId = new Map<string, Result>();
  for (const result of sortNewestFirst(results)) {
    if (!latestByTestId.has(result.testId)) latestByTestId.set(result.testId, result);
  }
  return [...latestByTestId.values()];
}

/** The flags that still apply. A retake without a flag clears it. */
export function getCurrentFlags(results: Result[]): SupportFlag[] {
  return getLatestResults(results).flatMap(({ supportFlags }) => supportFlags);
}
