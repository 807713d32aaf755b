export const GOAL_CATEGORIES = ['mind', 'body', 'social', 'career', 'love', 'growth'] as const;
export const GOAL_STATUSES = ['active', 'paused', 'done', 'archived'] as const;
export const MAX_GOAL_TITLE_LENGTH = 80;

export type GoalCategory = (typeof GOAL_CATEGORIES)[number];
export type GoalStatus = (typeof GOAL_STATUSES)[number];
