import type { TimedValue } from '@fineweight/core/markets/priceSeries';

/** A value as a float, which is exact enough for a position. Labels are formatted from the decimal. */
export interface ChartPoint {
  time: number;
  value: number;
}

export interface Position {
  x: number;
  y: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function toChartPoints(history: TimedValue[]): ChartPoint[] {
  return history.map(({ time, value }) => ({ time, value: value.toNumber() }));
}
