import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { ResultTile } from '@/components/painting/ResultTile';
import type { Result } from '@/core/schemas/records';

const TILE_WIDTH = 208;
const SINGLE_TILE_ASPECT_RATIO = 2.4;

export function AreaResults({ results }: { results: Result[] }): ReactElement {
  if (results.length === 1) {
    return <ResultTile result={results[0]} width="100%" aspectRatio={SINGLE_TILE_ASPECT_RATIO} />;
  }
  return (
    <View className="-mx-4 -my-2">
      <FlatList
        horizontal
        data={results}
        renderItem={({ item }) => <ResultTile result={item} width={TILE_WIDTH} />}
        initialNumToRender={3}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-3 px-4 py-2"
      />
    </View>
  );
}
