import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/kit/Tag';
import type { EvidenceLevel } from '@/core/schemas/content';

export const LEVEL_APPEARANCES = {
  validated: { icon: 'shield-checkmark', accent: 'done' },
  'research-based': { icon: 'library', accent: 'action' },
  reflection: { icon: 'chatbubble-ellipses', accent: 'neutral' },
} as const;

export function EvidenceTag({ level }: { level: EvidenceLevel }): ReactElement {
  const { t } = useTranslation('evidence');
  return <Tag label={t(`levels.${level}`)} {...LEVEL_APPEARANCES[level]} />;
}
