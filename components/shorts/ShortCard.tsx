import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/kit/AppText';
import { Tag } from '@/components/kit/Tag';
import { AddToPlanButton } from '@/components/plan/AddToPlanButton';
import { DeckCard } from '@/components/shorts/DeckCard';
import { formatShortLabel, SHORT_ICONS } from '@/components/shorts/shortLabels';
import { useShortCompletion } from '@/components/shorts/useShortCompletion';
import type { Short } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';

interface ShortCardProps {
  result: Result;
  short: Short;
  isCurrent: boolean;
  isCompleted: boolean;
  /** The distance from the top of the card to the bottom of the viewport. */
  visibleHeight: number;
}

export function ShortCard({
  result,
  short,
  isCurrent,
  isCompleted,
  visibleHeight,
}: ShortCardProps): ReactElement {
  const { t } = useTranslation('shorts');
  const [textEndY, setTextEndY] = useState(Infinity);
  const isEndInView = isCurrent && textEndY <= visibleHeight;
  useShortCompletion(result.id, short.id, isEndInView && !isCompleted);

  return (
    <DeckCard
      result={result}
      title={short.title}
      isCurrent={isCurrent}
      badge={isCompleted && <Tag label={t('read')} icon="checkmark" accent="done" />}
      tag={<Tag label={formatShortLabel(short)} icon={SHORT_ICONS[short.kind]} accent={result.areaId} />}
      actions={short.kind === 'action' && <AddToPlanButton short={short} resultId={result.id} />}
      onTextEndLayout={setTextEndY}
    >
      <AppText variant="reading">{short.body}</AppText>
    </DeckCard>
  );
}
