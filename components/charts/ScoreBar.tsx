import type { ReactElement } from 'react';

import { Bar, BarCanvas, GrowingLayer, Tick } from '@/components/charts/barParts';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { useTheme } from '@/components/kit/theme';
import type { AccentName } from '@/constants/palette';

/** The lowest score still draws a dot, so that it does not look like a missing value. */
const MIN_FILL_PERCENT = 3;

interface ScoreBarProps {
  /** From 0 to 1. */
  position: number;
  /** Draws a tick at the sample's average. */
  averagePosition?: number;
  accent: AccentName;
  label: string;
  isAnimated?: boolean;
}

export function ScoreBar({
  position,
  averagePosition,
  accent,
  label,
  isAnimated,
}: ScoreBarProps): ReactElement {
  const { palette } = useTheme();
  const fill = (
    <Bar width={`${Math.max(MIN_FILL_PERCENT, position * 100)}%`} color={palette.accents[accent].color} />
  );
  return (
    <ChartFrame label={label}>
      <BarCanvas>
        <Bar color={palette.line} />
        {averagePosition !== undefined && <Tick x={`${averagePosition * 100}%`} />}
        {!isAnimated && fill}
      </BarCanvas>
      {isAnimated && <GrowingLayer origin="left">{fill}</GrowingLayer>}
    </ChartFrame>
  );
}
