import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AreaPills } from '@/components/kit/AreaPills';
import { PillButton } from '@/components/kit/PillButton';
import { RoundButton } from '@/components/kit/RoundButton';
import { Screen } from '@/components/kit/Screen';
import { TabHeader } from '@/components/kit/TopBar';
import { ArticleList } from '@/components/read/ArticleList';
import { ArticlesPlaceholder } from '@/components/read/ArticlesPlaceholder';
import { ReadFilterSheet } from '@/components/read/ReadFilterSheet';
import type { ArticleFilter } from '@/core/reading';
import { useArticles } from '@/store/articles';

export default function ReadScreen(): ReactElement {
  const { t } = useTranslation('read');
  const library = useArticles();
  const [filter, setFilter] = useState<ArticleFilter>({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const clearFilter = (): void => setFilter({});

  return (
    <Screen edges={['top']}>
      <TabHeader
        title={t('title')}
        subtitle={t('subtitle')}
        trailing={
          <RoundButton
            icon="options-outline"
            label={t('filter.title')}
            onPress={() => setIsFilterOpen(true)}
          />
        }
      />
      <View className="pb-3">
        {filter.typeCode ? (
          <View className="flex-row px-4">
            <PillButton
              label={filter.typeCode}
              aria-label={t('filter.clearType', { code: filter.typeCode })}
              icon="close"
              accent="personality"
              size="compact"
              onPress={clearFilter}
            />
          </View>
        ) : (
          <AreaPills areaId={filter.areaId} onChange={(areaId) => setFilter({ areaId })} />
        )}
      </View>
      {library.articles.length > 0 ? (
        <ArticleList
          key={filter.typeCode ?? filter.areaId}
          articles={library.articles}
          filter={filter}
          onClearFilter={clearFilter}
        />
      ) : (
        <ArticlesPlaceholder library={library} />
      )}
      {isFilterOpen && (
        <ReadFilterSheet filter={filter} onChange={setFilter} onClose={() => setIsFilterOpen(false)} />
      )}
    </Screen>
  );
}
