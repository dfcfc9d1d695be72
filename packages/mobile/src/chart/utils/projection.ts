import type { Bounds, ChartPoint } from './chartPoint';

/** A flat series is centered in a domain that extends this fraction of its value to each side. */
const FLAT_MARGIN_RATIO = 0.005;
const MIN_FLAT_MARGIN = 0.05;

export interface Domain {
  min: number;
  max: number;
}

export interface Projection {
  timeDomain: Domain;
  getX: (time: number) => number;
  getY: (value: number) => number;
}

/** `points` must not be empty. The domain always has a positive extent. */
export function getValueDomain(points: ChartPoint[]): Domain {
  const values = points.map(({ value }) => value);
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = min === max ? Math.max(max * FLAT_MARGIN_RATIO, MIN_FLAT_MARGIN) : 0;
  return { min: min - margin, max: max + margin };
}

/** Fits `points`, in ascending order of time, into `bounds`. A single point lies on the right edge. */
export function createProjection(points: ChartPoint[], { left, top, right, bottom }: Bounds): Projection {
  const timeDomain = { min: points[0]?.time ?? 0, max: points.at(-1)?.time ?? 0 };
  const durationMs = timeDomain.max - timeDomain.min;
  const { min, max } = getValueDomain(points);
  return {
    timeDomain,
    getX: (time) => (durationMs === 0 ? right : left + ((time - timeDomain.min) / durationMs) * (right - left)),
    getY: (value) => bottom - ((value - min) / (max - min)) * (bottom - top),
  };
}
