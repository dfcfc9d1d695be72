import { describe, expect, it } from 'vitest';

import { createTestPricePoint } from '../../test/marketFixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/time';
import {
  appendPricePoint,
  clipToRange,
  getDailyChangePercent,
  getPriceHistory,
  isRangeCovered,
  PRICE_RANGE_SPANS,
  PRICE_RANGES,
  summarizeHistory,
} from './priceSeries';

const START_TIME = Date.UTC(2026, 0, 5);

function createPoint(offsetMs, goldUsd = '4000', ratesPerEur = undefined) {
  return createTestPricePoint(START_TIME + offsetMs, { gold: goldUsd }, ratesPerEur);
}

function createSeries(range, points) {
  return points.reduce((series, point) => appendPricePoint(series, point, range), []);
}

function getOffsets(points) {
  return points.map(({ time }) => time - START_TIME);
}

describe('appendPricePoint', () => {
  it('keeps only the last quote of an interval', () => {
    const quotes = [0, 15, 45, 60].map((minutes) => createPoint(minutes * MINUTE_MS));
    expect(getOffsets(createSeries('1W', quotes))).toEqual([45 * MINUTE_MS, HOUR_MS]);
  });

  it.each([
    ['an equal', HOUR_MS],
    ['an earlier', 0],
  ])('ignores a quote with %s time', (_, offsetMs) => {
    const points = [createPoint(HOUR_MS)];
    expect(appendPricePoint(points, createPoint(offsetMs, '1'), '1D')).toBe(points);
  });

  it.each(PRICE_RANGES)('keeps the %s series bounded', (range) => {
    const { durationMs, intervalMs } = PRICE_RANGE_SPANS[range];
    const intervalCount = durationMs / intervalMs;
    const quotes = Array.from({ length: 9 * intervalCount }, (_, index) => createPoint((index * intervalMs) / 3));
    expect(createSeries(range, quotes)).toHaveLength(intervalCount + 1);
  });

  it("keeps Friday's last quote as the price at the start of Monday's range", () => {
    const quotes = [0, HOUR_MS, 50 * HOUR_MS].map((offsetMs) => createPoint(offsetMs));
    expect(getOffsets(createSeries('1D', quotes))).toEqual([HOUR_MS, 50 * HOUR_MS]);
  });
});

describe('clipToRange', () => {
  it('moves a point from before the range to its start', () => {
    expect(getOffsets(clipToRange([createPoint(0), createPoint(3 * DAY_MS)], '1D'))).toEqual([2 * DAY_MS, 3 * DAY_MS]);
  });
});

describe('isRangeCovered', () => {
  it.each([
    ['1D', true],
    ['1W', false],
  ])('for one day of history and %s is %s', (range, expected) => {
    expect(isRangeCovered([createPoint(0), createPoint(DAY_MS)], range)).toBe(expected);
  });
});

describe('getPriceHistory', () => {
  it('converts each point at its own exchange rate', () => {
    const points = [createPoint(0, '4000', { USD: '1.25', EUR: '1' }), createPoint(1, '4000', { USD: '1', EUR: '1' })];
    expect(getPriceHistory(points, 'gold', 'EUR').map(({ value }) => value.toString())).toEqual(['3200', '4000']);
  });

  it('leaves out a point without the exchange rate', () => {
    expect(getPriceHistory([createPoint(0, '4000', { USD: '1.1' })], 'gold', 'GBP')).toEqual([]);
  });
});

describe('getDailyChangePercent', () => {
  it('compares with the quote from a day earlier', () => {
    const quotes = [createPoint(0, '3000'), createPoint(HOUR_MS, '4000'), createPoint(25 * HOUR_MS, '4100')];
    expect(getDailyChangePercent(createSeries('1D', quotes), 'gold', 'USD').toString()).toBe('2.5');
  });

  it('includes the move of the exchange rate', () => {
    const points = [
      createPoint(0, '4000', { USD: '1', EUR: '1' }),
      createPoint(DAY_MS, '4000', { USD: '1.25', EUR: '1' }),
    ];
    expect(getDailyChangePercent(points, 'gold', 'EUR').toString()).toBe('-20');
  });

  it.each([
    ['before a full day is stored', 23 * HOUR_MS],
    ['after a week-long outage', 7 * DAY_MS],
  ])('is absent %s', (_, offsetMs) => {
    expect(getDailyChangePercent([createPoint(0), createPoint(offsetMs, '4100')], 'gold', 'USD')).toBeNull();
  });
});

describe('summarizeHistory', () => {
  function summarizePrices(prices) {
    const points = prices.map((price, index) => createPoint(index, price));
    return summarizeHistory(getPriceHistory(points, 'gold', 'USD'));
  }

  it('finds the low, the high and the change', () => {
    const { low, high, changePercent } = summarizePrices(['100', '90', '130', '110']);
    expect([low, high, changePercent].map(String)).toEqual(['90', '130', '10']);
  });

  it('has no change for a single point', () => {
    expect(summarizePrices(['100']).changePercent).toBeNull();
  });

  it('is null without points', () => {
    expect(summarizePrices([])).toBeNull();
  });
});
