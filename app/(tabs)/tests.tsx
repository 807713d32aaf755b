import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/kit/Screen';
import { TabHeader } from '@/components/kit/TopBar';
import { TestBrowser } from '@/components/library/TestBrowser';
import { useTests } from '@/store/content';

export default function LibraryScreen(): ReactElement {
  const { t } = useTranslation('library');
  const tests = useTests();
  return (
    <Screen edges={['top']}>
      <TabHeader title={t('title')} />
      <TestBrowser tests={tests} />
    </Screen>
  );
}
