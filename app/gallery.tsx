import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { AreaPills } from '@/components/kit/AreaPills';
import { Screen } from '@/components/kit/Screen';
import { StateMessage } from '@/components/kit/StateMessage';
import { useTheme } from '@/components/kit/theme';
import { TopBar } from '@/components/kit/TopBar';
import { ResultTile } from '@/components/painting/ResultTile';
import { MAX_COLUMN_WIDTH, PAGE_GUTTER } from '@/constants/metrics';
import { isAreaId } from '@/core/areas';
import { useResults } from '@/store/results';

const TILE_GAP = 12;
/** The narrowest window, at standard text size, in which the longest words of a headline fit two abreast. */
const MIN_TWO_COLUMN_WIDTH = 320;

function useGridLayout(): { columnCount: number; tileWidth: number } {
  const { textScale } = useTheme();
  const window = useWindowDimensions();
  const width = Math.min(window.width, MAX_COLUMN_WIDTH);
  const columnCount = width / (textScale * window.fontScale) >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
  return { columnCount, tileWidth: (width - 2 * PAGE_GUTTER - (columnCount - 1) * TILE_GAP) / columnCount };
}

/** FlatList leaves a flex `gap` out of its row measurements, which makes a long list jump. */
function RowSeparator(): ReactElement {
  return <View style={{ height: TILE_GAP }} />;
}

export default function GalleryScreen(): ReactElement {
  const { t } = useTranslation(['painting', 'common']);
  const { area } = useLocalSearchParams<{ area?: string }>();
  const areaId = isAreaId(area) ? area : undefined;
  const results = useResults().filter((result) => !areaId || result.areaId === areaId);
  const { columnCount, tileWidth } = useGridLayout();

  return (
    <Screen>
      <TopBar title={t('gallery.title')} />
      <View className="pb-3">
        <AreaPills
          areaId={areaId}
          onChange={(selectedAreaId) => router.setParams({ area: selectedAreaId })}
        />
      </View>
      {/* FlatList cannot change numColumns once mounted, and a new filter starts at the top. */}
      <FlatList
        key={`${columnCount}-${areaId}`}
        data={results}
        renderItem={({ item }) => <ResultTile result={item} width={tileWidth} />}
        numColumns={columnCount}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        windowSize={5}
        columnWrapperStyle={columnCount > 1 && { gap: TILE_GAP }}
        ItemSeparatorComponent={RowSeparator}
        contentContainerClassName="grow px-4 pb-6"
        ListEmptyComponent={
          <StateMessage
            icon="color-palette"
            accent={areaId}
            title={
              areaId
                ? t('gallery.emptyAreaTitle', { area: t(`common:areas.${areaId}`) })
                : t('gallery.emptyTitle')
            }
            message={t('gallery.emptyMessage')}
            action={{ label: t('gallery.findTest'), onPress: () => router.dismissTo('/tests') }}
          />
        }
      />
    </Screen>
  );
}
