import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppText } from '@/components/kit/AppText';
import { Screen } from '@/components/kit/Screen';
import { TopBar } from '@/components/kit/TopBar';
import { ActionPlanSheet } from '@/components/plan/ActionPlanSheet';
import { Carousel } from '@/components/shorts/Carousel';
import { DeckControls } from '@/components/shorts/DeckControls';
import { DeckEndCard } from '@/components/shorts/DeckEndCard';
import { DeckProgress } from '@/components/shorts/DeckProgress';
import { DeckScrollView } from '@/components/shorts/DeckScrollView';
import { LockedShortsCard } from '@/components/shorts/LockedShortsCard';
import { ShortCard } from '@/components/shorts/ShortCard';
import { SupportCard } from '@/components/support/SupportCard';
import type { TestPack } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';
import { getChapterIndex, getOpeningIndex, listCompletedShorts, type ShortDeck } from '@/core/shortDeck';
import { useCompletedShortIds } from '@/store/shortProgress';

interface ShortsViewerProps {
  result: Result;
  pack: TestPack;
  deck: ShortDeck;
  requestedShortId?: string;
}

export function ShortsViewer({ result, pack, deck, requestedShortId }: ShortsViewerProps): ReactElement {
  const { t } = useTranslation('shorts');
  const completedIds = useCompletedShortIds(result.id);
  const [selectedIndex, setSelectedIndex] = useState(() =>
    getOpeningIndex(deck, completedIds, requestedShortId),
  );
  const [isActionSheetOpen, setIsActionSheetOpen] = useState(false);
  const shortCount = deck.shorts.length;
  // The deck shrinks if premium ends while it is open.
  const cardIndex = Math.min(selectedIndex, shortCount);

  const renderCard = (index: number, visibleHeight: number): ReactElement => {
    const short = deck.shorts.at(index);
    const cardProps = { result, isCurrent: index === cardIndex };
    if (short) {
      const isCompleted = completedIds.has(short.id);
      return (
        <ShortCard {...cardProps} short={short} isCompleted={isCompleted} visibleHeight={visibleHeight} />
      );
    }
    if (deck.lockedCount > 0) return <LockedShortsCard {...cardProps} deck={deck} />;
    return (
      <DeckEndCard
        {...cardProps}
        unreadCount={shortCount - listCompletedShorts(deck.shorts, completedIds).length}
        onShowUnread={() => setSelectedIndex(getOpeningIndex(deck, completedIds))}
        onChooseAction={() => setIsActionSheetOpen(true)}
      />
    );
  };

  const position = cardIndex < shortCount && (
    <AppText variant="detail" tone="quiet">
      {t('position', { position: cardIndex + 1, total: shortCount })}
    </AppText>
  );
  const supportCard = result.supportFlags.length > 0 && (
    <View className="px-4 pt-2">
      <SupportCard flags={result.supportFlags} />
    </View>
  );

  return (
    <Screen>
      <TopBar exit="close" title={t('title')} trailing={position} />
      <DeckProgress
        areaId={result.areaId}
        chapter={deck.chapters[getChapterIndex(deck, cardIndex)]}
        cardIndex={cardIndex}
        completedIds={completedIds}
      />
      <GestureHandlerRootView>
        <DeckScrollView header={supportCard} cardIndex={cardIndex}>
          {(visibleHeight) => (
            <Carousel
              currentIndex={cardIndex}
              cardCount={shortCount + 1}
              onIndexChange={setSelectedIndex}
              renderCard={(index) => renderCard(index, visibleHeight)}
            />
          )}
        </DeckScrollView>
      </GestureHandlerRootView>
      <DeckControls
        deck={deck}
        cardIndex={cardIndex}
        completedIds={completedIds}
        onIndexChange={setSelectedIndex}
      />
      {isActionSheetOpen && (
        <ActionPlanSheet result={result} pack={pack} onClose={() => setIsActionSheetOpen(false)} />
      )}
    </Screen>
  );
}
