import { getProminence, joinScores, type ScoredScale } from '@/core/ranking';
import type { GoalTemplate, Short, Test, TestPack } from '@/core/schemas/content';
import type { Goal } from '@/core/schemas/records';
import { selectShorts, type ResultOutcome } from '@/core/shorts';
import { isCategoryFlagged, type SupportFlag } from '@/core/support';

const SUGGESTED_ACTION_COUNT = 4;

/** Priorities are relative to a scale at its least favourable score, which has priority 1. */
const SAFETY_PRIORITY = 2;
const MAX_TRAIT_PRIORITY = 0.7;
const MAX_STRENGTH_PRIORITY = 0.5;

/** The part of an action Short that the free planner may use. It excludes the Short's title and body. */
export interface Action {
  shortId: string;
  template: GoalTemplate;
}

export type ActionReason = 'safety' | 'growth' | 'trait' | 'strength';

export interface RankedAction extends Action {
  reason: ActionReason;
  bandLabel: string;
  priority: number;
}

export function toAction({ id, goal }: Short): Action | undefined {
  return goal && { shortId: id, template: goal };
}

function getReason({ category, band }: ScoredScale, { supportFlags }: ResultOutcome): ActionReason {
  if (isCategoryFlagged(supportFlags, category.id)) return 'safety';
  if (category.direction === 'neutral') return 'trait';
  const bestBand = category.bands.at(category.direction === 'higher-better' ? -1 : 0);
  return band === bestBand ? 'strength' : 'growth';
}

function getPriority(scale: ScoredScale, reason: ActionReason, lead: Test['lead']): number {
  switch (reason) {
    case 'safety':
      return SAFETY_PRIORITY;
    case 'growth':
      return scale.category.direction === 'higher-worse' ? scale.level : 1 - scale.level;
    case 'trait':
      // A test that ranks styles or interests is about the highest ones, not the most extreme.
      return MAX_TRAIT_PRIORITY * (lead === 'top' ? scale.level : getProminence(scale));
    case 'strength':
      return MAX_STRENGTH_PRIORITY * getProminence(scale);
  }
}

/** The few actions that best fit `result`, best first. */
export function suggestActions(
  pack: TestPack,
  result: ResultOutcome,
  currentFlags: SupportFlag[],
): RankedAction[] {
  const scales = joinScores(pack, result.scores);
  return selectShorts(pack, result, currentFlags)
    .flatMap((short) => {
      const action = toAction(short);
      const scale = scales.find(({ category }) => category.id === short.categoryId);
      if (!action || !scale) return [];
      const reason = getReason(scale, result);
      const priority = getPriority(scale, reason, pack.test.lead);
      return { ...action, reason, priority, bandLabel: scale.band.label };
    })
    .sort((a, b) => b.priority - a.priority)
    .slice(0, SUGGESTED_ACTION_COUNT);
}

/** Deterministic, so that two devices which add the same action create one goal. */
export function getActionGoalId({ shortId }: Action): string {
  return `goal-${shortId}`;
}

/** Also matches by title, because tests that share a scale offer one action under several Short ids. */
export function findActionGoal(goals: Goal[], { shortId, template }: Action): Goal | undefined {
  return (
    goals.find(({ sourceShortId }) => sourceShortId === shortId) ??
    goals.find(({ title }) => title === template.title)
  );
}
