import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { TouchableCard } from '@/components/kit/Card';
import { Icon } from '@/components/kit/Icon';
import { Meter } from '@/components/kit/Meter';
import { useTheme } from '@/components/kit/theme';
import { AREA_ICONS } from '@/constants/icons';
import { RADII } from '@/constants/metrics';
import type { AreaProgress } from '@/core/library';

/** The narrowest window, at standard text size, in which three area names fit side by side. */
const MIN_THREE_COLUMN_WIDTH = 370;

function AreaTile({ areaId, doneCount, testCount }: AreaProgress): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { palette, textScale } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasThreeColumns = width / (textScale * fontScale) >= MIN_THREE_COLUMN_WIDTH;

  return (
    <TouchableCard
      aria-label={t('areas.label', { area: t(`common:areas.${areaId}`), done: doneCount, total: testCount })}
      layoutStyle={{ flexGrow: 1, flexBasis: hasThreeColumns ? '30%' : '45%' }}
      isPadded={false}
      className="grow justify-between gap-2 px-2.5 py-3"
      onPress={() => router.navigate(`/area/${areaId}`)}
    >
      <LinearGradient
        colors={[palette.accents[areaId].wash, palette.card]}
        style={[StyleSheet.absoluteFill, { borderRadius: RADII.card - 1 }]}
      />
      <View className="flex-row items-center justify-between">
        <Icon name={AREA_ICONS[areaId]} tone={areaId} size={22} />
        <AppText variant="detail" weight="bold">{`${doneCount}/${testCount}`}</AppText>
      </View>
      <AppText variant="detail" weight="bold">
        {t(`common:shortAreas.${areaId}`)}
      </AppText>
      <Meter fraction={doneCount / Math.max(1, testCount)} accent={areaId} />
    </TouchableCard>
  );
}

export function AreaGrid({ areas }: { areas: AreaProgress[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {areas.map((area) => (
        <AreaTile key={area.areaId} {...area} />
      ))}
    </View>
  );
}
