export const FRAME_WIDTH = 400;
export const FRAME_HEIGHT = 300;
export const HORIZON_Y = 166;
/** The x of the sun or moon, and of the valley under it. */
export const SUN_X = 240;

export const FLIP_TRANSFORM = `matrix(-1 0 0 1 ${FRAME_WIDTH} 0)`;

export interface GradientStop {
  offset: number;
  color: string;
  opacity: number;
}

/** A radial gradient fits the bounding box of its shape. A vertical one runs from `top` to `bottom`. */
export type Gradient = { id: string; stops: GradientStop[] } & (
  { kind: 'radial' } | { kind: 'vertical'; top: number; bottom: number }
);

/** A hex colour or a gradient. */
export type Paint = string | Gradient;

export interface Shape {
  /** SVG path data. */
  path: string;
  paint: Paint;
  opacity?: number;
  /** When set, the path is stroked and not filled. */
  strokeWidth?: number;
  transform?: string;
  /** Marks light and vapour, which have no firm outline in a painting. */
  isDiffuse?: boolean;
}

export interface Layer {
  shapes: Shape[];
  /** The y about which the layer is mirrored. A layer without one has no reflection. */
  waterline?: number;
}

/** Rendered in this order: the reflection of each layer, `water`, then the layers. */
export interface Drawing {
  /** Furthest first. */
  layers: Layer[];
  water: Shape[];
  /** Whether FLIP_TRANSFORM applies to the whole picture. */
  isFlipped: boolean;
}

export type ColorStop = [color: string, opacity?: number];

function spaceStops(colorStops: ColorStop[]): GradientStop[] {
  return colorStops.map(([color, opacity = 1], index) => ({
    offset: index / (colorStops.length - 1),
    color,
    opacity,
  }));
}

export function createVerticalGradient(
  id: string,
  top: number,
  bottom: number,
  colorStops: ColorStop[],
): Gradient {
  return { kind: 'vertical', id, top, bottom, stops: spaceStops(colorStops) };
}

export function createGlowGradient(id: string, color: string, opacity: number): Gradient {
  return {
    kind: 'radial',
    id,
    stops: spaceStops([
      [color, opacity],
      [color, opacity * 0.26],
      [color, 0],
    ]),
  };
}

export function getGradients(shapes: Shape[]): Gradient[] {
  return [...new Set(shapes.flatMap(({ paint }) => (typeof paint === 'string' ? [] : [paint])))];
}

export function getShapes({ layers, water }: Drawing): Shape[] {
  return [...layers.flatMap(({ shapes }) => shapes), ...water];
}

export function getMirrorTransform(waterline: number): string {
  return `matrix(1 0 0 -1 0 ${waterline * 2})`;
}

/** The value of an SVG `fill` or `stroke` attribute. */
export function formatPaint(paint: Paint, idPrefix = ''): string {
  return typeof paint === 'string' ? paint : `url(#${idPrefix}${paint.id})`;
}
