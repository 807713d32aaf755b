import { startTransition, useEffect, useMemo, useState, type ReactElement } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';

import { DisclosureProvider } from '@/components/result/disclosure';
import { renderOutlineCards } from '@/components/result/outlineCards';
import { ResultLinks } from '@/components/result/ResultLinks';
import { ResultTopBar } from '@/components/result/ResultTopBar';
import { StoredScoreCard } from '@/components/result/StoredScoreCard';
import { renderTypeCards } from '@/components/result/typeCards';
import { TOUCH_TARGET } from '@/constants/metrics';
import { getMatchingPack } from '@/core/resultOutline';
import type { TestPack } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';

/** The scroll offset at which the hero's buttons begin to leave the screen. */
const TOP_BAR_OFFSET = TOUCH_TARGET / 2;

interface ResultListProps {
  result: Result;
  pack: TestPack | undefined;
  isLoading: boolean;
  summary: ReactElement;
}

function renderDetailCards(result: Result, pack: TestPack | undefined): ReactElement[] {
  if (result.typeCode) return pack ? renderTypeCards(result, pack) : [];
  const matchingPack = getMatchingPack(pack, result);
  if (matchingPack) return renderOutlineCards(result, matchingPack);
  return result.scores.map((score) => (
    <StoredScoreCard key={score.categoryId} score={score} accent={result.areaId} />
  ));
}

function renderCard({ item: card }: ListRenderItemInfo<ReactElement>): ReactElement {
  return <View className="px-4 pt-3.5">{card}</View>;
}

/** The first frame holds `summary` alone, and the cards below it follow in a background render. */
export function ResultList({ result, pack, isLoading, summary }: ResultListProps): ReactElement {
  const [isScrolled, setIsScrolled] = useState(false);
  const [areCardsShown, setAreCardsShown] = useState(false);
  // An effect rather than useDeferredValue, so that a preloaded, hidden Result renders no cards.
  useEffect(() => startTransition(() => setAreCardsShown(!isLoading)), [isLoading]);
  const cards = useMemo(
    () =>
      areCardsShown ? [...renderDetailCards(result, pack), <ResultLinks key="links" result={result} />] : [],
    [areCardsShown, result, pack],
  );

  return (
    <DisclosureProvider>
      {isScrolled && <ResultTopBar result={result} />}
      <FlatList
        data={cards}
        renderItem={renderCard}
        ListHeaderComponent={summary}
        initialNumToRender={3}
        maxToRenderPerBatch={4}
        contentContainerClassName="pb-4"
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > TOP_BAR_OFFSET)}
      />
    </DisclosureProvider>
  );
}
