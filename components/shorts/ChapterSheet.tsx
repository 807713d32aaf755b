import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { TouchableCard } from '@/components/kit/Card';
import { Chevron, DetailRow } from '@/components/kit/DetailRow';
import { Sheet } from '@/components/kit/Sheet';
import { Tag } from '@/components/kit/Tag';
import { listCompletedShorts, type Chapter } from '@/core/shortDeck';

interface ChapterSheetProps {
  chapters: Chapter[];
  currentChapterIndex: number;
  completedIds: Set<string>;
  onSelect: (chapter: Chapter) => void;
  onClose: () => void;
}

export function ChapterSheet(props: ChapterSheetProps): ReactElement {
  const { chapters, currentChapterIndex, completedIds, onSelect, onClose } = props;
  const { t } = useTranslation('shorts');

  return (
    <Sheet title={t('chapters.title')} onClose={onClose}>
      <AppText tone="quiet">{t('chapters.introduction')}</AppText>
      {chapters.map((chapter, index) => {
        const isCurrent = index === currentChapterIndex;
        const total = chapter.shorts.length;
        const completed = listCompletedShorts(chapter.shorts, completedIds).length;
        return (
          <TouchableCard
            key={chapter.startIndex}
            edge={isCurrent ? 'action' : undefined}
            onPress={() => onSelect(chapter)}
          >
            <DetailRow
              title={t('chapters.name', { number: index + 1 })}
              detail={chapter.scaleNames.join(' · ')}
              trailing={<Chevron />}
            >
              <View className="mt-1.5 flex-row flex-wrap gap-1.5">
                <Tag
                  label={t('readCount', { completed, total })}
                  accent={completed === total ? 'done' : 'neutral'}
                />
                {isCurrent && <Tag label={t('chapters.here')} accent="action" />}
              </View>
            </DetailRow>
          </TouchableCard>
        );
      })}
    </Sheet>
  );
}
