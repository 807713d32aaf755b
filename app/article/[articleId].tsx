import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { deferComponent } from '@/components/deferred/deferComponent';
import { AppText } from '@/components/kit/AppText';
import { Screen, ScreenBody } from '@/components/kit/Screen';
import { SectionTitle } from '@/components/kit/SectionTitle';
import { LoadingIndicator } from '@/components/kit/StateMessage';
import { TopBar } from '@/components/kit/TopBar';
import { TestRow } from '@/components/library/TestRow';
import { useTestStatuses } from '@/components/library/useTestStatuses';
import { ArticleByline } from '@/components/read/ArticleByline';
import { ArticleCover } from '@/components/read/ArticleCover';
import { ArticlesPlaceholder } from '@/components/read/ArticlesPlaceholder';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import type { Article } from '@/core/schemas/content';
import { useArticles } from '@/store/articles';
import { useTests } from '@/store/content';

const ArticleBody = deferComponent('ArticleBody', LoadingIndicator);

function ArticleReader({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation('read');
  const relatedTest = useTests().find(({ id }) => id === article.relatedTestId);
  const getStatus = useTestStatuses();

  return (
    <ScreenBody>
      <View className="h-52 overflow-hidden rounded-card">
        <ArticleCover article={article} />
      </View>
      <ArticleByline article={article} />
      <AppText role="heading" variant="title">
        {article.title}
      </AppText>
      <ArticleBody markdown={article.body} />
      {relatedTest && (
        <>
          <SectionTitle title={t('relatedTest')} />
          <TestRow test={relatedTest} {...getStatus(relatedTest)} />
        </>
      )}
    </ScreenBody>
  );
}

export default function ArticleScreen(): ReactElement {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const library = useArticles();
  const article = library.articles.find(({ id }) => id === articleId);
  if (!article && library.articles.length > 0 && library.status !== 'loading') return <NotFoundScreen />;

  return (
    <Screen>
      <TopBar />
      {article ? <ArticleReader article={article} /> : <ArticlesPlaceholder library={library} />}
    </Screen>
  );
}
