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

function formatDocument(shapes: Shape[], body: string, width: number): string {
  const size = `width="${width}" height="${(width * FRAME_HEIGHT) / FRAME_WIDTH}" viewBox="0 0 ${FRAME_WIDTH} ${FRAME_HEIGHT}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}><defs>${getGradients(shapes).map(formatGradient).join('')}</defs>${body}</svg>`;
}

/** An SVG document of the whole drawing, as the app renders it. */
export function formatDrawingSvg(drawing: Drawing, width: number): string {
  const formatGroup = (shapes: Shape[], transform = ''): string =>
    `<g transform="${transform}">${shapes.map(formatShape).join('')}</g>`;
  const groups = [
    ...drawing.layers.map(({ shapes, waterline }) =>
      waterline === undefined ? '' : formatGroup(shapes, getMirrorTransform(waterline)),
    ),
    formatGroup(drawing.water),
    ...drawing.layers.map(({ shapes }) => formatGroup(shapes)),
  ];
  return formatDocument(
    getShapes(drawing),
    `<g transform="${drawing.isFlipped ? FLIP_TRANSFORM : ''}">${groups.join('')}</g>`,
    width,
  );
}
