import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/kit/AppText';
import { PillButton } from '@/components/kit/PillButton';
import { Tag } from '@/components/kit/Tag';
import { DeckCard } from '@/components/shorts/DeckCard';
import { ReviewAreaButton } from '@/components/shorts/ReviewAreaButton';
import type { Result } from '@/core/schemas/records';

interface DeckEndCardProps {
  result: Result;
  unreadCount: number;
  isCurrent: boolean;
  onShowUnread: () => void;
  onChooseAction: () => void;
}

/** Ends a deck that has no locked Shorts. */
export function DeckEndCard(props: DeckEndCardProps): ReactElement {
  const { result, unreadCount, isCurrent, onShowUnread, onChooseAction } = props;
  const { t } = useTranslation('shorts');
  const isFinished = unreadCount === 0;

  return (
    <DeckCard
      result={result}
      title={t(isFinished ? 'end.finishedTitle' : 'end.unreadTitle')}
      isCurrent={isCurrent}
      tag={<Tag label={result.testTitle} icon={isFinished ? 'checkmark' : 'flag'} accent={result.areaId} />}
      actions={
        <>
          <PillButton
            label={t(isFinished ? 'end.addActions' : 'end.showUnread')}
            onPress={isFinished ? onChooseAction : onShowUnread}
          />
          <ReviewAreaButton areaId={result.areaId} />
        </>
      }
    >
      <AppText variant="reading">
        {isFinished ? t('end.finishedMessage') : t('end.unreadMessage', { count: unreadCount })}
      </AppText>
    </DeckCard>
  );
}
