import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Line, Path, Rect } from 'react-native-svg';

import { ChartFrame, PLOT_INSET_PERCENT, toPlotX } from '@/components/charts/ChartFrame';
import { AppText } from '@/components/kit/AppText';
import { useTheme } from '@/components/kit/theme';
import type { AccentName } from '@/constants/palette';
import type { Range } from '@/core/answerScales';
import { tracePolygon, type Point } from '@/core/scene/drawing/paths';
import { getPosition } from '@/core/statistics';

const HEIGHT = 92;
const PEAK_HEIGHT = 68;
const PIN_RADIUS = 6;
const PIN_Y = 9;
const VIEW_BOX_WIDTH = 1000;
const VIEW_BOX_INSET = (VIEW_BOX_WIDTH * PLOT_INSET_PERCENT) / 100;
/** Past this position the pin's label moves to its left. */
const LABEL_FLIP_POSITION = 0.75;

interface DistributionChartProps {
  /** [score, count] pairs in ascending score order. */
  frequencies: [number, number][];
  scaleRange: Range;
  value: number;
  errorRange: Range;
  accent: AccentName;
  label: string;
}

function SampleArea({ frequencies, scaleRange, errorRange, accent }: DistributionChartProps): ReactElement {
  // On the web, SVG ids are global to the page.
  const clipId = useId();
  const { color } = useTheme().palette.accents[accent];
  const toX = (score: number): number =>
    VIEW_BOX_INSET + getPosition(score, scaleRange) * (VIEW_BOX_WIDTH - 2 * VIEW_BOX_INSET);
  const maxCount = Math.max(...frequencies.map(([, count]) => count));
  const outline = frequencies.map(([score, count]): Point => [
    toX(score),
    HEIGHT - (PEAK_HEIGHT * count) / maxCount,
  ]);
  const path = tracePolygon([[outline[0][0], HEIGHT], ...outline, [outline[outline.length - 1][0], HEIGHT]]);

  return (
    <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={toX(errorRange.min)} width={toX(errorRange.max) - toX(errorRange.min)} height={HEIGHT} />
        </ClipPath>
      </Defs>
      <Path d={path} fill={color} fillOpacity={0.16} />
      <Path d={path} fill={color} fillOpacity={0.34} clipPath={`url(#${clipId})`} />
    </Svg>
  );
}

/** How a sample scored, with a pin at `value` and the error range shaded. */
export function DistributionChart(props: DistributionChartProps): ReactElement {
  const { scaleRange, value, accent, label } = props;
  const { t } = useTranslation('result');
  const { palette } = useTheme();
  const { color } = palette.accents[accent];
  const position = getPosition(value, scaleRange);
  const pinX = toPlotX(position);

  return (
    <ChartFrame label={label}>
      <SampleArea {...props} />
      <Svg style={StyleSheet.absoluteFill} width="100%" height={HEIGHT}>
        <Line x1={toPlotX(0)} x2={toPlotX(1)} y1={HEIGHT} y2={HEIGHT} stroke={palette.line} strokeWidth={2} />
        <Line x1={pinX} x2={pinX} y1={PIN_Y} y2={HEIGHT} stroke={color} strokeWidth={3} />
        <Circle cx={pinX} cy={PIN_Y} r={PIN_RADIUS} fill={color} />
      </Svg>
      <AppText
        variant="caption"
        weight="bold"
        tone={accent}
        className="absolute top-0 px-3"
        style={position > LABEL_FLIP_POSITION ? { right: toPlotX(1 - position) } : { left: pinX }}
      >
        {t('charts.you')}
      </AppText>
      <View className="flex-row justify-between px-1 pt-0.5">
        {[scaleRange.min, scaleRange.max].map((bound) => (
          <AppText key={bound} variant="caption" tone="quiet">
            {bound}
          </AppText>
        ))}
      </View>
    </ChartFrame>
  );
}
