import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { TestRow } from '@/components/library/TestRow';
import { useTestStatuses, type TestStatus } from '@/components/library/useTestStatuses';
import type { TestSummary } from '@/core/schemas/content';
import { useGrowingCount } from '@/lib/useGrowingCount';

const ROWS_PER_SCREEN = 7;
const RETAINED_ROW_COUNT = 60;
/** Lets a browser skip the style and layout of a row outside the viewport. */
const LAZY_LAYOUT_CLASSES = 'web:[content-visibility:auto] web:[contain-intrinsic-height:auto_110px]';

interface Row extends TestStatus {
  test: TestSummary;
}

const ListRow = memo(function ListRow({ isHidden, ...row }: Row & { isHidden?: boolean }): ReactElement {
  return (
    <View className={clsx('px-4 pb-2 pt-1', LAZY_LAYOUT_CLASSES)} style={isHidden && { display: 'none' }}>
      <TestRow {...row} />
    </View>
  );
});

interface TestListProps {
  tests: TestSummary[];
  matchingTests: TestSummary[];
  emptyMessage: ReactElement;
}

/** A filter hides the retained rows, which is faster than mounting its matches. Any further rows are virtualised. */
export function TestList({ tests, matchingTests, emptyMessage }: TestListProps): ReactElement {
  const getStatus = useTestStatuses();

  const rows = tests.map((test) => ({ test, ...getStatus(test) }));
  const isMatch = ({ test }: Row): boolean => matchingTests.includes(test);
  const retainedRows = rows.slice(0, RETAINED_ROW_COUNT);
  const preloadedCount = useGrowingCount(retainedRows.length, ROWS_PER_SCREEN);
  const firstMatches = retainedRows.filter(isMatch).slice(0, ROWS_PER_SCREEN);
  const mountedRows = retainedRows.filter(
    (row, index) => index < preloadedCount || firstMatches.includes(row),
  );

  return (
    <FlatList
      ListHeaderComponent={
        <>
          {mountedRows.map((row) => (
            <ListRow key={row.test.id} isHidden={!isMatch(row)} {...row} />
          ))}
        </>
      }
      data={rows.slice(RETAINED_ROW_COUNT).filter(isMatch)}
      keyExtractor={({ test }) => test.id}
      renderItem={({ item }) => <ListRow {...item} />}
      ListEmptyComponent={matchingTests.length === 0 ? emptyMessage : null}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow pb-4"
    />
  );
}
