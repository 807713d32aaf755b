import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { PillButton } from '@/components/kit/PillButton';
import { Tag } from '@/components/kit/Tag';
import { DeckCard } from '@/components/shorts/DeckCard';
import { ReviewAreaButton } from '@/components/shorts/ReviewAreaButton';
import type { Result } from '@/core/schemas/records';
import type { ShortDeck } from '@/core/shortDeck';
import { getPaywallPath } from '@/lib/navigation';

const MAX_NAMED_SCALE_COUNT = 4;

interface LockedShortsCardProps {
  result: Result;
  deck: ShortDeck;
  isCurrent: boolean;
}

/** Ends a deck that has locked Shorts. */
export function LockedShortsCard({ result, deck, isCurrent }: LockedShortsCardProps): ReactElement {
  const { t } = useTranslation('shorts');
  const unnamedScaleCount = deck.lockedScaleNames.length - MAX_NAMED_SCALE_COUNT;
  const openPaywall = (): void => router.navigate(getPaywallPath({ feature: 'shorts', resultId: result.id }));

  return (
    <DeckCard
      result={result}
      title={t('end.lockedTitle', { count: deck.lockedCount })}
      isCurrent={isCurrent}
      tag={<Tag label={t('end.premium')} icon="lock-closed" accent={result.areaId} />}
      actions={
        <>
          <PillButton label={t('end.seePremium')} onPress={openPaywall} />
          <ReviewAreaButton areaId={result.areaId} />
        </>
      }
    >
      <AppText>{t('end.lockedMessage')}</AppText>
      <View className="flex-row flex-wrap gap-1.5">
        {deck.lockedScaleNames.slice(0, MAX_NAMED_SCALE_COUNT).map((name) => (
          <Tag key={name} label={name} accent={result.areaId} />
        ))}
        {unnamedScaleCount > 0 && (
          <Tag label={t('end.moreScales', { count: unnamedScaleCount })} accent="neutral" />
        )}
      </View>
    </DeckCard>
  );
}
