import { buildResult } from '@/core/results';
import { simulateAttempt } from '@/dev/server/simulateAttempt';
import { getPack } from '@/test/support/packs';

/** The result of a simulated respondent, built without a server. */
export function simulateResult(testId: string, { startMs = 0, wellbeing = 0.7 } = {}) {
  const pack = getPack(testId);
  return buildResult(pack, simulateAttempt(pack, { startMs, wellbeing }));
}
