import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Marker } from '@/components/charts/barParts';
import { ChartFrame, type Percentage } from '@/components/charts/ChartFrame';
import { AppText } from '@/components/kit/AppText';
import { useTheme } from '@/components/kit/theme';
import type { AccentName } from '@/constants/palette';
import type { Range } from '@/core/answerScales';

const HEIGHT = 140;
const VERTICAL_INSET = 10;
const GRID_POSITIONS = [0, 0.5, 1];

export interface TrendChartPoint {
  /** From 0 at the bottom to 1 at the top, as are the ends of `errorRange`. */
  position: number;
  errorRange?: Range;
  valueLabel: string;
  dateLabel: string;
}

interface TrendChartProps {
  /** Oldest first. They are evenly spaced, whatever their dates. */
  points: TrendChartPoint[];
  accent: AccentName;
  label: string;
}

function toY(position: number): number {
  return HEIGHT - VERTICAL_INSET - position * (HEIGHT - 2 * VERTICAL_INSET);
}

export function TrendChart({ points, accent, label }: TrendChartProps): ReactElement {
  const { palette } = useTheme();
  const { color } = palette.accents[accent];
  const toX = (index: number): Percentage => `${((index + 0.5) * 100) / points.length}%`;

  return (
    <ChartFrame label={label}>
      <Svg width="100%" height={HEIGHT}>
        {GRID_POSITIONS.map(toY).map((y) => (
          <Line key={y} x1="0%" x2="100%" y1={y} y2={y} stroke={palette.line} />
        ))}
        {points.map(
          ({ errorRange }, index) =>
            errorRange && (
              <Line
                key={index}
                x1={toX(index)}
                x2={toX(index)}
                y1={toY(errorRange.min)}
                y2={toY(errorRange.max)}
                stroke={color}
                strokeOpacity={0.25}
                strokeWidth={30}
              />
            ),
        )}
        {points.slice(1).map(({ position }, index) => (
          <Line
            key={index}
            x1={toX(index)}
            x2={toX(index + 1)}
            y1={toY(points[index].position)}
            y2={toY(position)}
            stroke={color}
            strokeWidth={3}
          />
        ))}
        {points.map(({ position }, index) => (
          <Marker key={index} x={toX(index)} y={toY(position)} color={color} />
        ))}
      </Svg>
      <View className="flex-row">
        {points.map(({ valueLabel, dateLabel }, index) => (
          <View key={index} className="flex-1">
            <AppText variant="detail" weight="bold" className="text-center">
              {valueLabel}
            </AppText>
            <AppText variant="caption" tone="quiet" className="text-center">
              {dateLabel}
            </AppText>
          </View>
        ))}
      </View>
    </ChartFrame>
  );
}
