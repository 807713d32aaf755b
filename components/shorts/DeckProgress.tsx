import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/components/kit/theme';
import type { AreaId } from '@/core/areas';
import { listCompletedShorts, type Chapter } from '@/core/shortDeck';

interface DeckProgressProps {
  areaId: AreaId;
  chapter: Chapter;
  cardIndex: number;
  completedIds: Set<string>;
}

/** A segment for each Short of the chapter: filled once completed, and outlined while current. */
export function DeckProgress({ areaId, chapter, cardIndex, completedIds }: DeckProgressProps): ReactElement {
  const { t } = useTranslation('shorts');
  const { palette } = useTheme();
  const { color } = palette.accents[areaId];
  const { shorts, startIndex } = chapter;
  const completedCount = listCompletedShorts(shorts, completedIds).length;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('readCount', { completed: completedCount, total: shorts.length })}
      aria-valuemin={0}
      aria-valuemax={shorts.length}
      aria-valuenow={completedCount}
      className="mb-1 h-2 flex-row items-center gap-1 px-4"
    >
      {shorts.map(({ id }, offset) => (
        <View
          key={id}
          className="flex-1 rounded-full"
          style={[
            { backgroundColor: completedIds.has(id) ? color : palette.line, borderColor: color },
            startIndex + offset === cardIndex ? { height: 8, borderWidth: 2 } : { height: 4 },
          ]}
        />
      ))}
    </View>
  );
}
