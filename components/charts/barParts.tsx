import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { toPlotX, type Percentage } from '@/components/charts/ChartFrame';
import { useEasedValue } from '@/components/kit/motion';
import { useTheme } from '@/components/kit/theme';
import { DURATIONS_MS } from '@/constants/metrics';

const CANVAS_HEIGHT = 20;
const CENTRE_Y = CANVAS_HEIGHT / 2;
const BAR_THICKNESS = 8;

export function BarCanvas({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg width="100%" height={CANVAS_HEIGHT}>
      {children}
    </Svg>
  );
}

interface BarProps {
  x?: Percentage;
  width?: Percentage;
  color: string;
  opacity?: number;
}

export function Bar({ x = '0%', width = '100%', color, opacity }: BarProps): ReactElement {
  const radius = BAR_THICKNESS / 2;
  return (
    <Rect
      x={x}
      y={CENTRE_Y - radius}
      width={width}
      height={BAR_THICKNESS}
      rx={radius}
      fill={color}
      fillOpacity={opacity}
    />
  );
}

/** Fills the bar between two positions from 0 to 1. */
export function Span({ from, to, color }: { from: number; to: number; color: string }): ReactElement {
  return (
    <Line
      x1={toPlotX(from)}
      x2={toPlotX(to)}
      y1={CENTRE_Y}
      y2={CENTRE_Y}
      stroke={color}
      strokeWidth={BAR_THICKNESS}
    />
  );
}

export function Tick({ x }: { x: Percentage }): ReactElement {
  const { palette } = useTheme();
  return <Line x1={x} x2={x} y1={2} y2={CANVAS_HEIGHT - 2} stroke={palette.quiet} strokeWidth={2} />;
}

interface MarkerProps {
  x: Percentage;
  y?: number;
  color: string;
  isFilled?: boolean;
}

export function Marker({ x, y = CENTRE_Y, color, isFilled }: MarkerProps): ReactElement {
  const { palette } = useTheme();
  return (
    <Circle cx={x} cy={y} r={6.5} fill={isFilled ? color : palette.card} stroke={color} strokeWidth={4} />
  );
}

interface GrowingLayerProps {
  origin: 'left' | 'center';
  children: ReactNode;
}

/** A layer over a BarCanvas that grows from `origin` when it mounts. */
export function GrowingLayer({ origin, children }: GrowingLayerProps): ReactElement {
  const scaleX = useEasedValue(1, DURATIONS_MS.fill, 0);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin: origin, transform: [{ scaleX }] }]}>
      <BarCanvas>{children}</BarCanvas>
    </Animated.View>
  );
}
