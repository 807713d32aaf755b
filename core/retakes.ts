import dayjs from 'dayjs';

import type { Goal, Result } from '@/core/schemas/records';

const RETAKE_AFTER_WEEKS = 4;
const COMPARISON_PROMPT_DAYS = 3;

export interface RetakePrompt {
  kind: 'invitation' | 'comparison';
  goal: Goal;
  /** Whole weeks since the goal was created. */
  weekCount: number;
  /** The latest result of the goal's source test. */
  result: Result;
}

function getRetakePrompt(goal: Goal, results: Result[], nowMs: number): RetakePrompt | undefined {
  const testId = results.find(({ id }) => id === goal.sourceResultId)?.testId;
  const result = results.find((candidate) => candidate.testId === testId);
  const weekCount = dayjs(nowMs).diff(goal.createdAt, 'week');
  if (!result || weekCount < RETAKE_AFTER_WEEKS) return undefined;

  const isRetaken = dayjs(result.createdAt).diff(goal.createdAt, 'week') >= RETAKE_AFTER_WEEKS;
  if (isRetaken) {
    const isRecent = dayjs(nowMs).diff(result.createdAt, 'day') < COMPARISON_PROMPT_DAYS;
    const hasEarlierResult = result.id !== goal.sourceResultId;
    return isRecent && hasEarlierResult ? { kind: 'comparison', goal, weekCount, result } : undefined;
  }
  const isDue = dayjs(nowMs).diff(result.createdAt, 'week') >= RETAKE_AFTER_WEEKS;
  return isDue ? { kind: 'invitation', goal, weekCount, result } : undefined;
}

/**
 * Invites a retake once both a goal and the latest result of its source test are four weeks old,
 * and offers the comparison for a few days after that retake. `results` is newest first.
 */
export function findRetakePrompt(goals: Goal[], results: Result[], nowMs: number): RetakePrompt | undefined {
  const prompts = goals
    .filter(({ status }) => status === 'active' || status === 'done')
    .flatMap((goal) => getRetakePrompt(goal, results, nowMs) ?? []);
  return prompts.find(({ kind }) => kind === 'comparison') ?? prompts.at(0);
}
