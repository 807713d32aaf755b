import type { ReactElement } from 'react';

import { Bar, BarCanvas, GrowingLayer, Marker, Span, Tick } from '@/components/charts/barParts';
import { ChartFrame, toPlotX } from '@/components/charts/ChartFrame';
import { useTheme } from '@/components/kit/theme';
import type { AccentName } from '@/constants/palette';

interface DivergingBarProps {
  /** From 0 to 1. The bar grows from 0.5. */
  position: number;
  accent: AccentName;
  label: string;
  isAnimated?: boolean;
}

export function DivergingBar({ position, accent, label, isAnimated }: DivergingBarProps): ReactElement {
  const { palette } = useTheme();
  const { color } = palette.accents[accent];
  const fill = (
    <>
      <Span from={0.5} to={position} color={color} />
      <Marker x={toPlotX(position)} color={color} />
    </>
  );
  return (
    <ChartFrame label={label}>
      <BarCanvas>
        <Bar color={palette.line} />
        <Tick x="50%" />
        {!isAnimated && fill}
      </BarCanvas>
      {isAnimated && <GrowingLayer origin="center">{fill}</GrowingLayer>}
    </ChartFrame>
  );
}
