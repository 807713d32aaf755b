import type { IconName } from '@/constants/icons';
import type { AccentName } from '@/constants/palette';
import type { GoalCategory } from '@/core/goals';

export const CATEGORY_APPEARANCES: Record<GoalCategory, { icon: IconName; accent: AccentName }> = {
  mind: { icon: 'leaf', accent: 'mental' },
  body: { icon: 'walk', accent: 'positive' },
  social: { icon: 'people', accent: 'social' },
  career: { icon: 'briefcase', accent: 'career' },
  love: { icon: 'heart', accent: 'family_love' },
  growth: { icon: 'trending-up', accent: 'personality' },
};
