import { describe, expect, it } from 'vitest';

import { createTestMeasurements } from '../../test/aiFixtures';
import { CATALOG } from '../catalog/catalog';
import { getFailedChecks } from './counterfeitResult';
import { getAlloyDensity } from './density';
import { checkMeasurements } from './measurementCheck';

const BASE_METAL_DENSITIES = { brass: 8.5, lead: 11.34, copper: 8.96 };
const COPIES = [
  { metal: 'gold', baseMetal: 'brass' },
  { metal: 'gold', baseMetal: 'lead' },
  { metal: 'silver', baseMetal: 'copper' },
];
const UNKNOWN_BAR = { name: '', form: 'bar', purity: '0.9999', diameterMm: null, lengthMm: '41', widthMm: '24' };

function getDensity({ metal, purity }) {
  return getAlloyDensity(metal, purity, 'copper').toNumber();
}

function measureProduct({ name, metal, form, purity, grossWeightGrams, diameterMm, thicknessMm }, overrides = {}) {
  return createTestMeasurements({
    name,
    metal,
    form,
    purity,
    weightGrams: grossWeightGrams,
    diameterMm,
    thicknessMm,
    ...overrides,
  });
}

/** The reading of a scale with 0.01 g steps under a tared cup. */
function getWaterWeight(weightGrams, density) {
  return ((weightGrams / density) * 0.998).toFixed(2);
}

function getFailedKinds(measurements) {
  return getFailedChecks(checkMeasurements(measurements)).map(({ kind }) => kind);
}

/** Returns the ids of the products for which `getMeasurements` is not flagged by the check `kind`. */
function findUnflaggedIds(products, kind, getMeasurements) {
  return products.filter((product) => !getFailedKinds(getMeasurements(product)).includes(kind)).map(({ id }) => id);
}

describe('real pieces', () => {
  it('passes every catalog product at its own specifications', () => {
    const flaggedProducts = CATALOG.filter((product) => {
      const waterWeightGrams = getWaterWeight(product.grossWeightGrams, getDensity(product));
      return [{}, { waterWeightGrams }].some(
        (overrides) => getFailedKinds(measureProduct(product, overrides)).length > 0,
      );
    });
    expect(flaggedProducts).toEqual([]);
  });

  it('passes bullion that is 0.5% heavy', () => {
    expect(getFailedKinds(createTestMeasurements({ weightGrams: '34.10' }))).toEqual([]);
  });

  it('passes a circulated silver dime that has lost 5%', () => {
    const dime = CATALOG.find(({ id }) => id === 'us-90-dime');
    expect(getFailedKinds(measureProduct(dime, { weightGrams: '2.375' }))).toEqual([]);
  });

  it('flags modern bullion that is 1% light', () => {
    expect(getFailedKinds(createTestMeasurements({ weightGrams: '33.59' }))).toEqual(['weight']);
  });

  it.each(['2.30', '3.44'])('passes a rim of %s mm, 20% from the specification', (thicknessMm) => {
    expect(getFailedKinds(createTestMeasurements({ thicknessMm }))).toEqual([]);
  });

  it('passes a coin outside the catalog, whose rim understates its density', () => {
    expect(getFailedKinds(createTestMeasurements({ name: 'Unknown coin' }))).toEqual([]);
  });

  it('passes a minted gold bar by the density from its size', () => {
    const checks = checkMeasurements(
      createTestMeasurements({ ...UNKNOWN_BAR, weightGrams: '31.1', thicknessMm: '1.7' }),
    );
    expect(checks).toContainEqual(expect.objectContaining({ kind: 'densityFromSize', status: 'withinRange' }));
  });
});

describe.each(COPIES)('a $baseMetal copy of $metal', ({ metal, baseMetal }) => {
  const products = CATALOG.filter((product) => product.metal === metal);
  const density = BASE_METAL_DENSITIES[baseMetal];
  const getSameSizeWeight = (product) => ((product.grossWeightGrams * density) / getDensity(product)).toFixed(2);

  it('is flagged by its weight at the right size', () => {
    const measureCopy = (product) => measureProduct(product, { weightGrams: getSameSizeWeight(product) });
    expect(findUnflaggedIds(products, 'weight', measureCopy)).toEqual([]);
  });

  it('is flagged in water at the right weight', () => {
    const measureCopy = (product) =>
      measureProduct(product, { waterWeightGrams: getWaterWeight(product.grossWeightGrams, density) });
    expect(findUnflaggedIds(products, 'densityInWater', measureCopy)).toEqual([]);
  });

  it('is flagged at the right size with a weight in water', () => {
    const passedProducts = products.filter((product) => {
      const weightGrams = getSameSizeWeight(product);
      const copy = measureProduct(product, { weightGrams, waterWeightGrams: getWaterWeight(weightGrams, density) });
      return getFailedKinds(copy).length === 0;
    });
    expect(passedProducts).toEqual([]);
  });
});

it('flags a flat brass disc with the weight and diameter of a gold coin by its thickness', () => {
  const coins = CATALOG.filter(({ metal, thicknessMm }) => metal === 'gold' && thicknessMm);
  function measureCopy(coin) {
    const areaMm2 = Math.PI * (coin.diameterMm / 2) ** 2;
    const thicknessMm = ((coin.grossWeightGrams / BASE_METAL_DENSITIES.brass / areaMm2) * 1000).toFixed(2);
    return measureProduct(coin, { thicknessMm });
  }
  expect(findUnflaggedIds(coins, 'thickness', measureCopy)).toEqual([]);
});

it('flags a lead bar outside the catalog by the density from its size', () => {
  const bar = createTestMeasurements({ ...UNKNOWN_BAR, weightGrams: '31.1', thicknessMm: '2.8' });
  expect(getFailedKinds(bar)).toEqual(['densityFromSize']);
});

it('does not check a dimension that the catalog lacks', () => {
  const checks = checkMeasurements(createTestMeasurements({ name: 'Gold Britannia 1 oz (1987-2012)' }));
  expect(checks).toContainEqual({ kind: 'thickness', status: 'notChecked', reason: 'noSpecification' });
});

it('reads the displaced water and the apparent weight as the same density', () => {
  const checkInWater = (waterWeightGrams) => checkMeasurements(createTestMeasurements({ waterWeightGrams }));
  expect(checkInWater('32.02')).toEqual(checkInWater('1.91'));
});

it('does not weigh a piece in water that displaces less than the scale resolves', () => {
  const checks = checkMeasurements(
    createTestMeasurements({ ...UNKNOWN_BAR, weightGrams: '0.3', waterWeightGrams: '0.02' }),
  );
  expect(checks).toContainEqual({ kind: 'densityInWater', status: 'notChecked', reason: 'tooSmall' });
});

it.each([
  ['gold', '0.9', 17.3],
  ['gold', '0.9167', 17.6],
  ['silver', '0.9', 10.31],
  ['silver', '0.925', 10.36],
])('gives %s of purity %s its published density', (metal, purity, expectedDensity) => {
  expect(getDensity({ metal, purity })).toBeCloseTo(expectedDensity, 1);
});
