import type { ReactElement } from 'react';

import { Bar, BarCanvas, Marker, Span } from '@/components/charts/barParts';
import { ChartFrame, toPlotX } from '@/components/charts/ChartFrame';
import { useTheme } from '@/components/kit/theme';
import type { AccentName } from '@/constants/palette';

interface ChangeBarProps {
  /** From 0 to 1, drawn as a ring. */
  earlierPosition: number;
  /** From 0 to 1, drawn as a disc. */
  laterPosition: number;
  accent: AccentName;
  label: string;
}

export function ChangeBar({ earlierPosition, laterPosition, accent, label }: ChangeBarProps): ReactElement {
  const { palette } = useTheme();
  const { color } = palette.accents[accent];
  return (
    <ChartFrame label={label}>
      <BarCanvas>
        <Bar color={palette.line} />
        <Span from={earlierPosition} to={laterPosition} color={color} />
        <Marker x={toPlotX(earlierPosition)} color={palette.quiet} />
        <Marker x={toPlotX(laterPosition)} color={color} isFilled />
      </BarCanvas>
    </ChartFrame>
  );
}
