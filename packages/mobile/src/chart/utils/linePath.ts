import type { ChartPoint, Position } from './chartPoint';
import type { Projection } from './projection';

/** Neighboring points more intervals apart than this have a gap between them. */
const MAX_JOINED_INTERVALS = 3;

/**
 * Returns the vertices of the line. It stays level through a gap, such as a weekend, because a slope would show
 * prices that were never quoted. A single point extends to `left`.
 */
export function getLineVertices(
  points: ChartPoint[],
  intervalMs: number,
  { getX, getY }: Projection,
  left = 0,
): Position[] {
  return points.flatMap(({ time, value }, index) => {
    const vertex = { x: getX(time), y: getY(value) };
    if (points.length === 1) return [{ x: left, y: vertex.y }, vertex];
    const previous = points[index - 1];
    const isAfterGap = previous && time - previous.time > MAX_JOINED_INTERVALS * intervalMs;
    return isAfterGap ? [{ x: getX(time - intervalMs), y: getY(previous.value) }, vertex] : [vertex];
  });
}

/** Returns SVG path data, which both Skia and react-native-svg accept. */
export function toLinePath(vertices: Position[]): string {
  return vertices.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(2)} ${y.toFixed(2)}`).join('');
}

/** Closes the line along `baselineY`. */
export function toAreaPath(vertices: Position[], baselineY: number): string {
  return `${toLinePath(vertices)}V${baselineY}H${vertices[0]?.x ?? 0}Z`;
}
