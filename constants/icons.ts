import type Ionicons from '@expo/vector-icons/Ionicons';

import type { AreaId } from '@/core/areas';

export type IconName = keyof typeof Ionicons.glyphMap;

export const AREA_ICONS: Record<AreaId, IconName> = {
  mental: 'leaf',
  social: 'people',
  career: 'briefcase',
  personality: 'finger-print',
  family_love: 'heart',
  positive: 'sunny',
};
