// Every closed path here runs clockwise, so overlapping paths can be concatenated without leaving holes.

export type Point = [x: number, y: number];

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

function formatPoint(x: number, y: number): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/** Calls `getValue` with `count` evenly spaced fractions from 0 to 1 inclusive. */
export function sampleRange<T>(count: number, getValue: (fraction: number, index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => getValue(index / Math.max(1, count - 1), index));
}

export function repeatPath(count: number, getPath: (fraction: number, index: number) => string): string {
  return sampleRange(count, getPath).join('');
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** `angle` is in radians, clockwise from the positive x axis. */
export function movePoint([x, y]: Point, angle: number, distance: number): Point {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

export function traceLine(points: Point[]): string {
  return `M${points.map((point) => formatPoint(point[0], point[1])).join('L')}`;
}

export function tracePolygon(points: Point[]): string {
  const signedArea = points.reduce((sum, point, index) => {
    const next = points[(index + 1) % points.length];
    return sum + point[0] * next[1] - next[0] * point[1];
  }, 0);
  return `${traceLine(signedArea < 0 ? [...points].reverse() : points)}Z`;
}

export function traceRectangle(x: number, y: number, width: number, height: number): string {
  return tracePolygon([
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ]);
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${formatPoint(radiusX, radiusY)} 0 0 1`;
  const diameter = roundCoordinate(radiusX) * 2;
  return `M${formatPoint(x - radiusX, y)}${arc} ${diameter} 0${arc} ${-diameter} 0Z`;
}

/** The upper half of an ellipse. */
export function traceDome(x: number, y: number, radiusX: number, height: number): string {
  return `M${formatPoint(x - radiusX, y)}a${formatPoint(radiusX, height)} 0 0 1 ${roundCoordinate(radiusX) * 2} 0Z`;
}

/** A shape that is pointed at both ends: a leaf, a petal, a ripple. */
export function traceLens([fromX, fromY]: Point, [toX, toY]: Point, width: number): string {
  const ratio = width / Math.hypot(toX - fromX, toY - fromY);
  const [offsetX, offsetY] = [(toY - fromY) * ratio, (fromX - toX) * ratio];
  const [middleX, middleY] = [(fromX + toX) / 2, (fromY + toY) / 2];
  const start = formatPoint(fromX, fromY);
  const firstSide = `Q${formatPoint(middleX + offsetX, middleY + offsetY)} ${formatPoint(toX, toY)}`;
  return `M${start}${firstSide}Q${formatPoint(middleX - offsetX, middleY - offsetY)} ${start}Z`;
}

/** A horizontal lens centred on `x` and `y`. */
export function traceStreak(x: number, y: number, length: number, width: number): string {
  return traceLens([x - length / 2, y], [x + length / 2, y], width);
}

/** A stem or blade of grass that rises vertically from its base and bends to its tip. */
export function traceBlade([baseX, baseY]: Point, [tipX, tipY]: Point, width: number): string {
  const bendY = interpolate(baseY, tipY, 0.7);
  const [left, right] = [baseX - width / 2, baseX + width / 2];
  const leftSide = `Q${formatPoint(left, bendY)} ${formatPoint(tipX, tipY)}`;
  return `M${formatPoint(left, baseY)}${leftSide}Q${formatPoint(right, bendY)} ${formatPoint(right, baseY)}Z`;
}

/** The area between two edges that run in the same direction. */
export function traceBand(firstEdge: Point[], secondEdge: Point[]): string {
  return tracePolygon([...firstEdge, ...[...secondEdge].reverse()]);
}
