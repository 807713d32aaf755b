import {
  type Drawing,
  FLIP_TRANSFORM,
  formatPaint,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  getGradients,
  getMirrorTransform,
  getShapes,
  type Gradient,
  type Shape,
} from '@/core/scene/drawing/drawing';

function formatGradient(gradient: Gradient): string {
  const stops = gradient.stops
    .map(
      ({ offset, color, opacity }) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('');
  if (gradient.kind === 'radial') return `<radialGradient id="${gradient.id}">${stops}</radialGradient>`;
  const vector = `gradientUnits="userSpaceOnUse" x2="0" y1="${gradient.top}" y2="${gradient.bottom}"`;
  return `<linearGradient id="${gradient.id}" ${vector}>${stops}</linearGradient>`;
}

function formatShape({ path, paint, opacity = 1, strokeWidth, transform = '' }: Shape): string {
  const style = strokeWidth
    ? `fill="none" stroke="${formatPaint(paint)}" stroke-opacity="${opacity}" stroke-width="${strokeWidth}" stroke-linecap="round"`
    : `fill="${formatPaint(paint)}" fill-opacity="${opacity}"`;
  return `<path d="${path}" transform="${transform}" ${style}/>`;
}

/** A rectangle of the frame, in pixels. */
export interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

function formatGroup(shapes: Shape[], transform = ''): string {
  return `<g transform="${transform}">${shapes.map(formatShape).join('')}</g>`;
}

function formatDocument(
  shapes: Shape[],
  body: string,
  { left, top, width, height }: Region,
  scale: number,
): string {
  const viewBox = [left, top, width, height].map((pixels) => pixels / scale).join(' ');
  const definitions = `<defs>${getGradients(shapes).map(formatGradient).join('')}</defs>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${definitions}${body}</svg>`;
}

/** `scale` is the number of pixels per frame unit. */
export function getFrameRegion(scale: number): Region {
  return { left: 0, top: 0, width: FRAME_WIDTH * scale, height: FRAME_HEIGHT * scale };
}

export function formatShapeSvg(shape: Shape, scale: number, region = getFrameRegion(scale)): string {
  return formatDocument([shape], formatShape(shape), region, scale);
}

/** An SVG document of the whole drawing, as the app renders it. */
export function formatDrawingSvg(drawing: Drawing, scale: number): string {
  const groups = [
    ...drawing.layers.map(({ shapes, waterline }) =>
      waterline === undefined ? '' : formatGroup(shapes, getMirrorTransform(waterline)),
    ),
    formatGroup(drawing.water),
    ...drawing.layers.map(({ shapes }) => formatGroup(shapes)),
  ];
  const body = `<g transform="${drawing.isFlipped ? FLIP_TRANSFORM : ''}">${groups.join('')}</g>`;
  return formatDocument(getShapes(drawing), body, getFrameRegion(scale), scale);
}
