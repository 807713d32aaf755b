import type { IconName } from '@/constants/icons';
import type { Short } from '@/core/schemas/content';
import { i18n } from '@/lib/i18n';

export const SHORT_ICONS: Record<Short['kind'], IconName> = { insight: 'bulb', action: 'footsteps' };

/** "Action · Leans introverted" */
export function formatShortLabel({ kind, band }: Short): string {
  return i18n.t('shorts:kindAndBand', { kind: i18n.t(`shorts:kinds.${kind}`), band });
}
