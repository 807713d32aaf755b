import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useGrowingWindow } from '@/components/kit/useGrowingWindow';
import { TestRow } from '@/components/library/TestRow';
import { useTestStatuses } from '@/components/library/useTestStatuses';
import type { TestSummary } from '@/core/schemas/content';

interface TestListProps {
  tests: TestSummary[];
  emptyMessage: ReactElement;
}

export function TestList({ tests, emptyMessage }: TestListProps): ReactElement {
  const getStatus = useTestStatuses();
  const windowProps = useGrowingWindow();
  return (
    <FlatList
      data={tests}
      renderItem={({ item }) => <TestRow test={item} {...getStatus(item)} />}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      {...windowProps}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-4 pb-6"
      ListEmptyComponent={emptyMessage}
    />
  );
}
