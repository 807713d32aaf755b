import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { GroupLabel } from '@/components/kit/SectionTitle';
import { StateMessage } from '@/components/kit/StateMessage';
import { useGrowingWindow } from '@/components/kit/useGrowingWindow';
import { ArticleCard } from '@/components/read/ArticleCard';
import { filterArticles, recommendArticles, type ArticleFilter } from '@/core/reading';
import type { Article } from '@/core/schemas/content';
import { useResults } from '@/store/results';

interface ArticleListProps {
  articles: Article[];
  filter: ArticleFilter;
  onClearFilter: () => void;
}

export function ArticleList({ articles, filter, onClearFilter }: ArticleListProps): ReactElement {
  const { t } = useTranslation('read');
  const windowProps = useGrowingWindow();
  const matchingArticles = filterArticles(articles, filter);
  const recommendations = recommendArticles(matchingArticles, useResults());
  const groupLabels: Record<number, string | undefined> =
    recommendations.length > 0 ? { 0: t('recommended'), [recommendations.length]: t('more') } : {};

  return (
    <FlatList
      data={[...new Set([...recommendations, ...matchingArticles])]}
      renderItem={({ item, index }) => (
        <View className="gap-2">
          {groupLabels[index] !== undefined && <GroupLabel text={groupLabels[index]} />}
          <ArticleCard article={item} isFeatured={index === 0} />
        </View>
      )}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      {...windowProps}
      contentContainerClassName="grow gap-3 px-4 pb-6"
      ListEmptyComponent={
        <StateMessage
          icon="book"
          title={t('noMatches.title')}
          message={t('noMatches.message')}
          action={{ label: t('noMatches.reset'), onPress: onClearFilter }}
        />
      }
    />
  );
}
