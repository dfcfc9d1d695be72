import { DAY_MS, HOUR_MS } from '@fineweight/core/common/time';
import { createChartLayout, TAG_HEIGHT } from './chartLayout';
import { getLineVertices } from './linePath';
import { createProjection } from './projection';
import { getTimeTicks } from './timeTicks';
import { getValueTicks } from './valueTicks';

const WIDTH = 390;
const START_TIME = new Date(2026, 0, 5, 3).getTime();

function createLayout(values, options = {}) {
  const points = values.map((value, index) => ({
    time: START_TIME + index * HOUR_MS,
    value,
    valueText: value.toFixed(2),
    timeText: '5 Jan 12:00',
  }));
  const getTextWidth = (text) => text.length * 6;
  return createChartLayout({
    points,
    intervalMs: HOUR_MS,
    width: WIDTH,
    height: 240,
    hasAxes: true,
    getTextWidth,
    ...options,
  });
}

describe('createChartLayout', () => {
  it('is null without points', () => {
    expect(createLayout([])).toBeNull();
  });

  it('draws a single point as a level line across the plot', () => {
    const { linePath, plot } = createLayout([4000]);
    expect(linePath).toBe(`M0.00 109.00L${plot.right.toFixed(2)} 109.00`);
  });

  it.each([4000, 0])('centers a flat series at %d', (value) => {
    const { stops, plot } = createLayout([value, value, value]);
    for (const { y } of stops) expect(y).toBeCloseTo(plot.bottom / 2);
  });

  it('widens the price axis for longer prices', () => {
    expect(createLayout([1, 123_456_789]).plot.right).toBeLessThan(createLayout([1, 2]).plot.right);
  });

  it('leaves out the tick label under the last-price tag', () => {
    const { tickLabels, lastValueTag } = createLayout([4000, 4100, 4061]).axes;
    expect(tickLabels.filter(({ y }) => Math.abs(y - lastValueTag.y) < TAG_HEIGHT)).toEqual([]);
  });

  it.each([true, false])("keeps the crosshair's tags inside the chart when hasAxes is %s", (hasAxes) => {
    const tags = createLayout([10, 30, 20], { hasAxes }).stops.flatMap(({ valueTag, timeTag }) => [valueTag, timeTag]);
    expect(tags.filter(({ x, y, width }) => x < 0 || y < 0 || x + width > WIDTH)).toEqual([]);
  });
});

describe('getLineVertices', () => {
  it('stays level through a gap until the last interval', () => {
    const points = [
      { time: 0, value: 1 },
      { time: 50, value: 2 },
    ];
    const projection = createProjection(points, { left: 0, top: 0, right: 100, bottom: 10 });
    expect(getLineVertices(points, 1, projection)).toEqual([
      { x: 0, y: 10 },
      { x: 98, y: 10 },
      { x: 100, y: 0 },
    ]);
  });
});

describe('getValueTicks', () => {
  it.each([
    [4061.2, 4239.8, { values: [4100, 4150, 4200], decimalPlaces: 0 }],
    [60.8, 62.1, { values: [61, 61.5, 62], decimalPlaces: 2 }],
    [62, 62.01, { values: [62, 62.01], decimalPlaces: 2 }],
  ])('gives round values between %d and %d', (min, max, expectedTicks) => {
    expect(getValueTicks({ min, max }, 4)).toEqual(expectedTicks);
  });
});

describe('getTimeTicks', () => {
  function getTickTexts(durationMs) {
    return getTimeTicks({ min: START_TIME, max: START_TIME + durationMs }, 5).map(({ text }) => text);
  }

  it('marks every sixth hour of a day, and midnight with the date', () => {
    expect(getTickTexts(DAY_MS)).toEqual([expect.any(String), expect.any(String), expect.any(String), '6 Jan']);
  });

  it('marks the Mondays of a month', () => {
    expect(getTickTexts(30 * DAY_MS)).toEqual(['12 Jan', '19 Jan', '26 Jan', '2 Feb']);
  });

  it('marks the quarters of a year, and January with the year', () => {
    expect(getTickTexts(365 * DAY_MS)).toEqual(['Apr', 'Jul', 'Oct', '2027']);
  });

  it('has no ticks for a single instant', () => {
    expect(getTickTexts(0)).toEqual([]);
  });
});
