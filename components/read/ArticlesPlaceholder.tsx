import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenBody } from '@/components/kit/Screen';
import { LoadingIndicator, StateMessage } from '@/components/kit/StateMessage';
import type { ArticleLibrary } from '@/store/articles';

/** The loading, offline or error state while there are no articles on the device. */
export function ArticlesPlaceholder({
  library: { status, retry },
}: {
  library: ArticleLibrary;
}): ReactElement {
  const { t } = useTranslation(['read', 'common']);
  if (status === 'loading') return <LoadingIndicator />;
  return (
    <ScreenBody>
      <StateMessage
        icon={status === 'offline' ? 'cloud-offline' : 'rainy'}
        title={t(`${status}.title`)}
        message={t(`${status}.message`)}
        action={{ label: t('common:tryAgain'), onPress: retry }}
      />
    </ScreenBody>
  );
}
