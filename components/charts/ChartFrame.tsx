import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Leaves room for a marker at either end, since Android clips an SVG to its box. */
export const PLOT_INSET_PERCENT = 3.5;

export type Percentage = `${number}%`;

/** The x coordinate of a position from 0 to 1. Percentages let charts draw without measuring their width. */
export function toPlotX(position: number): Percentage {
  return `${PLOT_INSET_PERCENT + position * (100 - 2 * PLOT_INSET_PERCENT)}%`;
}

/** Presents a chart to screen readers as one image, described by `label`. */
export function ChartFrame({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View accessible role="img" aria-label={label}>
      {children}
    </View>
  );
}
