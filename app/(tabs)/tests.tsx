import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AreaPills } from '@/components/kit/AreaPills';
import { Screen } from '@/components/kit/Screen';
import { StateMessage } from '@/components/kit/StateMessage';
import { TabHeader } from '@/components/kit/TopBar';
import { AreaFilterSheet } from '@/components/library/AreaFilterSheet';
import { SearchField } from '@/components/library/SearchField';
import { TestRow } from '@/components/library/TestRow';
import { useTestStatuses } from '@/components/library/useTestStatuses';
import type { AreaId } from '@/core/areas';
import { filterTests } from '@/core/library';
import { useTests } from '@/store/content';

export default function LibraryScreen(): ReactElement {
  const { t } = useTranslation('library');
  const tests = useTests();
  const getStatus = useTestStatuses();
  const [query, setQuery] = useState('');
  const [areaId, setAreaId] = useState<AreaId>();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const deferredQuery = useDeferredValue(query);
  const matchingTests = useMemo(
    () => filterTests(tests, { query: deferredQuery, areaId }),
    [tests, deferredQuery, areaId],
  );

  const resetFilters = (): void => {
    setQuery('');
    setAreaId(undefined);
  };

  return (
    <Screen edges={['top']}>
      <TabHeader title={t('title')} />
      <View className="gap-3 pb-3">
        <SearchField
          query={query}
          testCount={tests.length}
          onChangeQuery={setQuery}
          onOpenFilter={() => setIsFilterOpen(true)}
        />
        <AreaPills areaId={areaId} onChange={setAreaId} />
      </View>
      <FlatList
        data={matchingTests}
        renderItem={({ item }) => <TestRow test={item} {...getStatus(item)} />}
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-3 px-4 pb-6"
        ListEmptyComponent={
          <StateMessage
            icon="search"
            title={t('noMatches.title')}
            message={t('noMatches.message')}
            action={{ label: t('noMatches.reset'), onPress: resetFilters }}
          />
        }
      />
      {isFilterOpen && (
        <AreaFilterSheet
          tests={tests}
          selectedAreaId={areaId}
          onSelect={setAreaId}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}
