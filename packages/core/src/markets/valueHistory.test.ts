import { describe, expect, it } from 'vitest';

import { createSampleHoldings } from '../../dev/bench/sampleHoldings';
import { createTestHolding, createTestPrices } from '../../test/fixtures';
import { createTestPricePoints } from '../../test/marketFixtures';
import { Decimal } from '../common/decimal';
import { DAY_MS } from '../common/time';
import { getFineOzt } from '../common/weight';
import { getMeltValue } from './prices';
import { createWeightTimeline, getTimelineStart, getValueHistory } from './valueHistory';

const LAST_TIME = new Date(2026, 2, 4, 12).getTime();

/** Noon on 1 to 4 March 2026. */
const POINTS = createTestPricePoints(['100', '200', '300', '400'], DAY_MS, LAST_TIME);

function createOunce(overrides) {
  return createTestHolding({ purity: '1', purchasedAt: '2020-01-01', ...overrides });
}

function createSoldOunce(overrides) {
  return { ...createOunce(), holdingCreatedAt: 1, ...overrides };
}

function getValues(holdings, soldLots = [], currency = 'USD', points = POINTS) {
  const timeline = createWeightTimeline(holdings, soldLots, getTimelineStart(LAST_TIME));
  return getValueHistory(timeline, points, currency).map(({ value }) => value.toNumber());
}

describe('getValueHistory', () => {
  it('values a holding from before the range at every point', () => {
    expect(getValues([createOunce()])).toEqual([100, 200, 300, 400]);
  });

  it('counts a holding from its purchase date', () => {
    expect(getValues([createOunce(), createOunce({ purchasedAt: '2026-03-03' })])).toEqual([100, 200, 600, 800]);
  });

  it('counts a holding without a purchase date from its creation', () => {
    const undated = createOunce({ purchasedAt: null, createdAt: LAST_TIME - DAY_MS });
    expect(getValues([createOunce(), undated])).toEqual([100, 200, 600, 800]);
  });

  it('starts at the first point at which anything is held', () => {
    expect(getValues([createOunce({ purchasedAt: '2026-03-03' })])).toEqual([300, 400]);
  });

  it('includes a holding that was added after the last quote in the last value', () => {
    const added = createOunce({ purchasedAt: null, createdAt: LAST_TIME + 1 });
    expect(getValues([createOunce(), added])).toEqual([100, 200, 300, 800]);
  });

  it('counts a sold lot from its purchase until its sale', () => {
    const soldLot = createSoldOunce({ purchasedAt: '2026-03-02', soldAt: '2026-03-04' });
    expect(getValues([createOunce()], [soldLot])).toEqual([100, 400, 600, 400]);
  });

  it.each([
    ['was sold before the range', { soldAt: '2025-01-01' }],
    [
      'was sold before its holding was created',
      { purchasedAt: null, holdingCreatedAt: LAST_TIME, soldAt: '2026-03-02' },
    ],
  ])('ignores a lot that %s', (_, overrides) => {
    expect(getValues([createOunce()], [createSoldOunce(overrides)])).toEqual([100, 200, 300, 400]);
  });

  it('skips the points after an earlier lot was sold and before the next was bought', () => {
    const soldLot = createSoldOunce({ soldAt: '2026-02-01' });
    expect(getValues([createOunce({ purchasedAt: '2026-03-03' })], [soldLot])).toEqual([300, 400]);
  });

  it('is empty when the exchange rate is missing', () => {
    const points = POINTS.map((point) => ({ ...point, ratesPerEur: { USD: '1.1' } }));
    expect(getValues([createOunce()], [], 'GBP', points)).toEqual([]);
  });

  it('is empty without points', () => {
    expect(getValues([createOunce()], [], 'USD', [])).toEqual([]);
  });

  it('ends at the sum of the current melt values', () => {
    const holdings = createSampleHoldings(200);
    const prices = createTestPrices({ gold: '400' });
    const meltValues = holdings.map((holding) => getMeltValue(holding.metal, getFineOzt(holding), 'CAD', prices));
    expect(getValues(holdings, [], 'CAD').at(-1)).toBeCloseTo(Decimal.sum(...meltValues).toNumber(), 4);
  });
});
