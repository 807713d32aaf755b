import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AreaPills } from '@/components/kit/AreaPills';
import { StateMessage } from '@/components/kit/StateMessage';
import { AreaFilterSheet } from '@/components/library/AreaFilterSheet';
import { SearchField } from '@/components/library/SearchField';
import { TestList } from '@/components/library/TestList';
import type { AreaId } from '@/core/areas';
import { filterTests } from '@/core/library';
import type { TestSummary } from '@/core/schemas/content';

/** The search field, the area filter and the tests that match them. */
export function TestBrowser({ tests }: { tests: TestSummary[] }): ReactElement {
  const { t } = useTranslation('library');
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
    <>
      <SearchField
        query={query}
        testCount={tests.length}
        onChangeQuery={setQuery}
        onOpenFilter={() => setIsFilterOpen(true)}
      />
      <View className="py-3">
        <AreaPills areaId={areaId} onChange={setAreaId} />
      </View>
      <TestList
        tests={matchingTests}
        emptyMessage={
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
    </>
  );
}
