import type { Bounds, ChartPoint, Position } from './chartPoint';
import type { Projection } from './projection';

import { formatNumber } from '../../ui/formatNumber';
import { getLineVertices, toAreaPath, toLinePath } from './linePath';
import { createProjection, getValueDomain } from './projection';
import { getTimeTicks } from './timeTicks';
import { getValueTicks } from './valueTicks';

export const TAG_HEIGHT = 18;
export const TAG_PADDING = 5;

const GAP = 4;
const TIME_AXIS_HEIGHT = TAG_HEIGHT + GAP;
/** Keeps the highest and lowest values, and a tag beside them, inside the plot. */
const PLOT_PADDING = 14;
const MIN_VALUE_TICK_SPACING = 32;
const MIN_TIME_TICK_SPACING = 56;

export interface LabeledPoint extends ChartPoint {
  valueText: string;
  timeText: string;
}

/** A line of text in a box of `TAG_HEIGHT`. `x` and `y` are the top left corner of the box. */
export interface Label extends Position {
  text: string;
  width: number;
}

/** Where the crosshair and its tags are drawn for one point. */
export interface CrosshairStop extends Position {
  valueTag: Label;
  timeTag: Label;
}

export interface AxesLayout {
  gridYs: number[];
  tickLabels: Label[];
  lastValueTag: Label;
}

export interface ChartLayout {
  plot: Bounds;
  linePath: string;
  areaPath: string;
  axes: AxesLayout | null;
  stops: CrosshairStop[];
}

export interface ChartLayoutOptions {
  /** In ascending order of time. */
  points: LabeledPoint[];
  intervalMs: number;
  width: number;
  height: number;
  hasAxes: boolean;
  getTextWidth: (text: string) => number;
}

function createLabel(text: string, { getTextWidth }: ChartLayoutOptions): Label {
  return { text, width: getTextWidth(text) + 2 * TAG_PADDING, x: 0, y: 0 };
}

/** Centers a box of `width` on `centerX`, as far as the chart's edges allow. */
function getCenteredX(centerX: number, width: number, chartWidth: number): number {
  return Math.min(Math.max(centerX - width / 2, GAP), chartWidth - GAP - width);
}

function positionValueLabel(label: Label, centerY: number, plot: Bounds): Label {
  return { ...label, x: plot.right + GAP, y: centerY - TAG_HEIGHT / 2 };
}

function positionTimeLabel(label: Label, centerX: number, plot: Bounds): Label {
  return { ...label, x: getCenteredX(centerX, label.width, plot.right + 2 * GAP), y: plot.bottom + GAP };
}

/** Without axes, the plot spans the chart. */
function getPlotBounds(valueTags: Label[], { width, height, hasAxes }: ChartLayoutOptions): Bounds {
  if (!hasAxes) return { left: 0, top: GAP, right: width, bottom: height };
  const valueAxisWidth = Math.max(...valueTags.map((tag) => tag.width)) + 2 * GAP;
  return { left: 0, top: 0, right: width - valueAxisWidth, bottom: height - TIME_AXIS_HEIGHT };
}

function createAxesLayout(
  lastValueTag: Label,
  plot: Bounds,
  { getX, getY, timeDomain }: Projection,
  options: ChartLayoutOptions,
): AxesLayout {
  const maxValueStepCount = (plot.bottom - plot.top - 2 * PLOT_PADDING) / MIN_VALUE_TICK_SPACING;
  const { values, decimalPlaces } = getValueTicks(getValueDomain(options.points), maxValueStepCount);
  const valueLabels = values
    .map((value) => positionValueLabel(createLabel(formatNumber(value, decimalPlaces), options), getY(value), plot))
    .filter(({ y }) => Math.abs(y - lastValueTag.y) >= TAG_HEIGHT);
  const timeLabels = getTimeTicks(timeDomain, (plot.right - plot.left) / MIN_TIME_TICK_SPACING)
    .map(({ time, text }) => ({ label: createLabel(text, options), centerX: getX(time) }))
    .filter(({ label, centerX }) => centerX - label.width / 2 >= plot.left)
    .map(({ label, centerX }) => ({ ...label, x: centerX - label.width / 2, y: plot.bottom + GAP }));
  return { gridYs: values.map(getY), tickLabels: [...valueLabels, ...timeLabels], lastValueTag };
}

/** Puts the tags on the axes, or side by side at the top of a chart without axes. */
function createStop(
  position: Position,
  valueTag: Label,
  timeTag: Label,
  plot: Bounds,
  { width, hasAxes }: ChartLayoutOptions,
): CrosshairStop {
  if (hasAxes) {
    return {
      ...position,
      valueTag: positionValueLabel(valueTag, position.y, plot),
      timeTag: positionTimeLabel(timeTag, position.x, plot),
    };
  }
  const x = getCenteredX(position.x, valueTag.width + GAP + timeTag.width, width);
  return { ...position, valueTag: { ...valueTag, x }, timeTag: { ...timeTag, x: x + valueTag.width + GAP } };
}

/** Computes everything that the layers draw, so that a drag only selects a stop. Returns null without points. */
export function createChartLayout(options: ChartLayoutOptions): ChartLayout | null {
  const { points, intervalMs, hasAxes } = options;
  const taggedPoints = points.map((point) => ({
    point,
    valueTag: createLabel(point.valueText, options),
    timeTag: createLabel(point.timeText, options),
  }));
  const plot = getPlotBounds(
    taggedPoints.map(({ valueTag }) => valueTag),
    options,
  );
  const projection = createProjection(points, {
    ...plot,
    top: plot.top + PLOT_PADDING,
    bottom: plot.bottom - PLOT_PADDING,
  });
  const stops = taggedPoints.map(({ point, valueTag, timeTag }) =>
    createStop({ x: projection.getX(point.time), y: projection.getY(point.value) }, valueTag, timeTag, plot, options),
  );
  const lastStop = stops.at(-1);
  if (!lastStop) return null;

  const vertices = getLineVertices(points, intervalMs, projection);
  return {
    plot,
    linePath: toLinePath(vertices),
    areaPath: toAreaPath(vertices, plot.bottom),
    axes: hasAxes ? createAxesLayout(lastStop.valueTag, plot, projection, options) : null,
    stops,
  };
}
