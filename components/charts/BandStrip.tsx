import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Bar, BarCanvas, Marker } from '@/components/charts/barParts';
import { ChartFrame, PLOT_INSET_PERCENT } from '@/components/charts/ChartFrame';
import { AppText } from '@/components/kit/AppText';
import { useAccent } from '@/components/kit/theme';
import type { AccentName } from '@/constants/palette';

const GAP_PERCENT = 1;
const MIN_OPACITY = 0.2;
const OPACITY_RANGE = 0.65;
/** A longer label does not fit under one segment on a narrow phone. */
const MAX_SEGMENT_LABEL_LENGTH = 10;

interface BandStripProps {
  /** From the lowest band to the highest. */
  bandLabels: string[];
  bandIndex: number;
  /** From 0 to 1. */
  positionInBand: number;
  accent: AccentName;
  label: string;
}

/** Labels every band if the labels are short, and otherwise the two ends. */
function BandLabels({ bandLabels, bandIndex, accent }: BandStripProps): ReactElement {
  const showsEveryBand = bandLabels.every(({ length }) => length <= MAX_SEGMENT_LABEL_LENGTH);
  const indices = showsEveryBand ? [...bandLabels.keys()] : [0, bandLabels.length - 1];
  return (
    <View className={clsx('flex-row', showsEveryBand ? 'gap-1' : 'gap-6')}>
      {indices.map((index, column) => (
        <AppText
          key={column}
          variant="caption"
          weight={index === bandIndex ? 'bold' : 'regular'}
          tone={index === bandIndex ? accent : 'quiet'}
          className={clsx('flex-1', showsEveryBand ? 'text-center' : column > 0 && 'text-right')}
        >
          {bandLabels[index]}
        </AppText>
      ))}
    </View>
  );
}

/** One segment of equal width for each band, with a marker inside the person's. */
export function BandStrip(props: BandStripProps): ReactElement {
  const { bandLabels, bandIndex, positionInBand, accent, label } = props;
  const { color } = useAccent(accent);
  const stride = (100 + GAP_PERCENT) / bandLabels.length;
  const segmentWidth = stride - GAP_PERCENT;
  const markerOffset = PLOT_INSET_PERCENT + positionInBand * (segmentWidth - 2 * PLOT_INSET_PERCENT);

  return (
    <ChartFrame label={label}>
      <BarCanvas>
        {bandLabels.map((bandLabel, index) => (
          <Bar
            key={bandLabel}
            x={`${index * stride}%`}
            width={`${segmentWidth}%`}
            color={color}
            opacity={MIN_OPACITY + (OPACITY_RANGE * index) / Math.max(1, bandLabels.length - 1)}
          />
        ))}
        <Marker x={`${bandIndex * stride + markerOffset}%`} color={color} />
      </BarCanvas>
      <BandLabels {...props} />
    </ChartFrame>
  );
}
