import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { GroupLabel } from '@/components/kit/SectionTitle';
import { useGrowingWindow } from '@/components/kit/useGrowingWindow';
import type { Goal } from '@/core/schemas/records';

/** A string is a section's title. */
type Row = string | Goal;

/** About one screenful, so that the first render costs the same however many goals there are. */
const INITIAL_ROW_COUNT = 7;

interface GoalSectionListProps extends Pick<
  FlatListProps<Row>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  /** Sections without goals are omitted. */
  sections: { title: string; goals: Goal[] }[];
  renderGoal: (goal: Goal) => ReactElement;
}

export function GoalSectionList({ sections, renderGoal, ...listProps }: GoalSectionListProps): ReactElement {
  const windowProps = useGrowingWindow();
  const rows = sections.flatMap(({ title, goals }): Row[] => (goals.length > 0 ? [title, ...goals] : []));
  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={({ item: row }) => (typeof row === 'string' ? <GroupLabel text={row} /> : renderGoal(row))}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={4}
      {...windowProps}
      contentContainerClassName="grow gap-3 px-4 pb-24 pt-1"
      {...listProps}
    />
  );
}
