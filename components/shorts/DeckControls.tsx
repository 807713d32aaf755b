import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { RoundButton } from '@/components/kit/RoundButton';
import { TextLink } from '@/components/kit/TextLink';
import { ChapterSheet } from '@/components/shorts/ChapterSheet';
import { getChapterIndex, type Chapter, type ShortDeck } from '@/core/shortDeck';
import { useKeyboardShortcuts } from '@/lib/useKeyboardShortcuts';

interface DeckControlsProps {
  deck: ShortDeck;
  /** `deck.shorts.length` is the index of the closing card. */
  cardIndex: number;
  completedIds: Set<string>;
  onIndexChange: (index: number) => void;
}

/** The alternatives to swiping: buttons, arrow keys and the list of chapters. */
export function DeckControls({
  deck,
  cardIndex,
  completedIds,
  onIndexChange,
}: DeckControlsProps): ReactElement {
  const { t } = useTranslation('shorts');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chapterIndex = getChapterIndex(deck, cardIndex);
  const lastIndex = deck.shorts.length;

  const showPrevious = (): void => onIndexChange(Math.max(cardIndex - 1, 0));
  const showNext = (): void => onIndexChange(Math.min(cardIndex + 1, lastIndex));
  const showChapter = ({ startIndex }: Chapter): void => {
    setIsSheetOpen(false);
    onIndexChange(startIndex);
  };
  useKeyboardShortcuts({ ArrowLeft: showPrevious, ArrowRight: showNext });

  return (
    <View className="flex-row items-center gap-2 px-4 pb-4 pt-1">
      <RoundButton
        icon="chevron-back"
        label={t('previous')}
        disabled={cardIndex === 0}
        onPress={showPrevious}
      />
      <View className="flex-1">
        {deck.chapters.length > 1 ? (
          <TextLink
            label={t('chapters.current', { number: chapterIndex + 1, total: deck.chapters.length })}
            icon="list"
            align="center"
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <AppText variant="detail" tone="quiet" className="text-center">
            {t('swipeHint')}
          </AppText>
        )}
      </View>
      <RoundButton
        icon="chevron-forward"
        label={t('next')}
        disabled={cardIndex === lastIndex}
        onPress={showNext}
      />
      {isSheetOpen && (
        <ChapterSheet
          chapters={deck.chapters}
          currentChapterIndex={chapterIndex}
          completedIds={completedIds}
          onSelect={showChapter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
