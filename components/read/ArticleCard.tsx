import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { TouchableCard } from '@/components/kit/Card';
import { useAccent } from '@/components/kit/theme';
import { ArticleByline } from '@/components/read/ArticleByline';
import { ArticleCover } from '@/components/read/ArticleCover';
import type { Article } from '@/core/schemas/content';

interface ArticleCardProps {
  article: Article;
  /** A featured card has a wide cover and the summary. */
  isFeatured: boolean;
}

export const ArticleCard = memo(function ArticleCard({
  article,
  isFeatured,
}: ArticleCardProps): ReactElement {
  const { wash } = useAccent(article.areaIds[0]);
  // The text paints first, since a list of covers takes several frames to draw.
  const isCoverShown = useDeferredValue(true, false);

  return (
    <TouchableCard
      isPadded={false}
      className={clsx('overflow-hidden', isFeatured ? 'flex-col' : 'flex-row')}
      onPress={() => router.navigate(`/article/${article.id}`)}
    >
      <View
        className={clsx('web:[content-visibility:auto]', isFeatured ? 'h-44' : 'min-h-28 w-28')}
        style={{ backgroundColor: wash }}
      >
        {isCoverShown && <ArticleCover article={article} />}
      </View>
      <View className="shrink grow justify-center gap-2 p-4">
        <AppText variant={isFeatured ? 'section' : 'body'} weight="bold">
          {article.title}
        </AppText>
        {isFeatured && (
          <AppText variant="detail" tone="quiet">
            {article.summary}
          </AppText>
        )}
        <ArticleByline article={article} />
      </View>
    </TouchableCard>
  );
});
