import { buildResult } from '@/core/results';
import { simulateAttempt } from '@/dev/server/simulateAttempt';
import { getPack } from '@/test/support/packs';

/** The result of a simulated respondent, built without a server. */
export function simulateResult(testId: string, { startMs = 0, wellbeing = 0.7 } = {}) {
  const pack = getPack(testId);
  return buildResult(pack, simulateAttempt(pack, { startMs, wellbeing }));
}

/** The result of a contented respondent who gives the mildest flagged answer to one safety item. */
export function simulateFlaggedResult(testId: string, startMs = 0) {
  const pack = getPack(testId);
  const { attempt, answers } = simulateAttempt(pack, { startMs, wellbeing: 1 });
  const itemIndex = pack.items.findIndex(({ support }) => support);
  answers[itemIndex].value = pack.items[itemIndex].support!.answers[0];
  return buildResult(pack, { attempt, answers });
}
